import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { colors, radii, space } from '@/core/theme';
import { useTextScale } from '@/core/theme/appearance';
import { boardTypeSchema, type BoardType } from '@contract/board-request';

interface Props {
  type: BoardType;
  onChange: (type: BoardType) => void;
}

export function TypeToggle({ type, onChange }: Props): ReactNode {
  const scale = useTextScale();
  const size = { flexBasis: 200 * scale, maxWidth: 280 * scale };
  return (
    <View role="tablist" style={[styles.track, size]}>
      {boardTypeSchema.options.map((option) => (
        <FadePressable
          key={option}
          role="tab"
          aria-selected={option === type}
          onPress={() => option !== type && onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === type && styles.chosen]}>
            <Text strong size={15} color={option === type ? 'text' : 'hint'}>
              {t(`board.${option}.name`)}
            </Text>
          </View>
        </FadePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, minHeight: space.target, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card - 3,
  },
  chosen: { backgroundColor: colors.outline },
});
