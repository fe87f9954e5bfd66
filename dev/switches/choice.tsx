import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Text } from '@/core/components/text';
import { colors, radii, space } from '@/core/theme';

interface Props<Option> {
  title: string;
  options: readonly Option[];
  chosen?: Option;
  onChoose: (option: Option) => void;
}

export function Choice<Option extends string>(props: Props<Option>): ReactNode {
  const { title, options, chosen, onChoose } = props;
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text strong size={13} color="hint" style={styles.title}>
        {title}
      </Text>
      {options.map((option) => (
        <FadePressable
          key={option}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={[styles.option, option === chosen && styles.chosen]}
        >
          <Text size={15} color={option === chosen ? 'ground' : 'text'}>
            {option}
          </Text>
        </FadePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiny },
  title: { width: '100%' },
  option: {
    minHeight: space.target,
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  chosen: { backgroundColor: colors.primary },
});
