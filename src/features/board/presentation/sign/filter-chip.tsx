import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { colors, radii, space, tint } from '@/core/theme';
import { addressParams } from '@/features/links/domain/board-address';
import { useGate } from '@/features/premium/presentation/gate';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import type { Board } from '@contract/board-request';

import { changeBoard } from '../board-navigation';

interface Props {
  board: Board;
  isNarrow: boolean;
}

/** The button that sets a filter, or the chip that shows the one in force. */
export function FilterChip({ board, isNarrow }: Props): ReactNode {
  const gate = useGate();
  const { nameOf } = useDirectory();
  const label = t(`board.${board.type}.filter`);
  const pick = (): void =>
    gate(() =>
      router.navigate({
        pathname: '/calling-at',
        params: addressParams(board),
      }),
    );

  if (board.filterCrs === null) {
    return (
      <FadePressable
        aria-label={label}
        onPress={pick}
        style={[styles.target, styles.button]}
      >
        <Icon name="funnel-outline" size={17} />
        {!isNarrow && (
          <Text strong size={15}>
            {label}
          </Text>
        )}
      </FadePressable>
    );
  }

  const station = nameOf(board.filterCrs);
  return (
    <View style={styles.chip}>
      <FadePressable
        aria-label={`${label} ${t('board.changeFilter', { station })}`}
        onPress={pick}
        style={[styles.target, styles.name]}
      >
        <Text strong size={15} color="primary" style={styles.shrink}>
          {station}
        </Text>
      </FadePressable>
      <FadePressable
        aria-label={t('board.clearFilter')}
        onPress={() => changeBoard({ ...board, filterCrs: null })}
        style={styles.target}
      >
        <Icon name="close-circle" size={18} color="primary" />
      </FadePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: space.target,
    minHeight: space.target,
  },
  button: {
    gap: 6,
    paddingHorizontal: space.medium,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: tint('primary'),
  },
  name: { flexShrink: 1, paddingLeft: space.medium },
  shrink: { flexShrink: 1 },
});
