import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colors, space } from '../theme';
import { useIsCramped } from '../theme/use-width-band';
import { FadePressable } from './fade-pressable';
import { Icon } from './icon';
import { RoundIcon, type RoundIconProps } from './round-icon';
import { Text } from './text';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  detail?: string;
  icon?: RoundIconProps;
  /** A row that can be pressed has a chevron unless it is given this. */
  trailing?: ReactNode;
  /** Draws the line that parts it from the row above. */
  divided?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, icon, trailing, divided, ...rest } = props;
  const Frame = props.onPress ? FadePressable : View;
  const isCramped = useIsCramped();
  return (
    <Frame {...rest} style={[styles.row, divided && styles.divided]}>
      {icon && !isCramped && <RoundIcon {...icon} />}
      <View style={styles.words}>
        <Text size={isCramped ? 15 : 17}>{title}</Text>
        {detail !== undefined && (
          <Text size={13} color="hint">
            {detail}
          </Text>
        )}
      </View>
      {trailing ??
        (props.onPress && (
          <Icon name="chevron-forward" size={18} color="hint" />
        ))}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 52,
    paddingVertical: space.medium,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  words: { flex: 1 },
});
