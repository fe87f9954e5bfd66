import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Icon, type IconName } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import type { Action } from '@/core/notify';
import { colors, radii, space, type Color } from '@/core/theme';

interface Props extends Action {
  icon: IconName;
  color?: Color;
  detail?: string;
}

export function WatchButton(props: Props): ReactNode {
  const { icon, color = 'hint', label, detail, onPress } = props;
  return (
    <FadePressable onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color={color} />
      <View style={styles.words}>
        <Text strong size={13}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text size={12} color="hint">
            {detail}
          </Text>
        )}
      </View>
    </FadePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: space.target,
    paddingVertical: space.tiny,
    paddingHorizontal: space.medium,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  words: { flex: 1 },
});
