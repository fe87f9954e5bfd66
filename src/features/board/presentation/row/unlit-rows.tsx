import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Shimmer } from '@/core/components/shimmer';
import { t } from '@/core/l10n';
import { colors, radii, space } from '@/core/theme';

import { ROW_GAP } from './row-layout';

/** The sign before it lights up. */
export function UnlitRows({ count }: { count: number }): ReactNode {
  return (
    <Shimmer label={t('board.loading')} style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.lamps, styles.time]} />
          <View style={[styles.lamps, styles.place]} />
          <View style={[styles.lamps, styles.platform]} />
        </View>
      ))}
    </Shimmer>
  );
}

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP },
  row: {
    flexDirection: 'row',
    gap: space.gutter,
    height: 60,
    padding: space.small,
    paddingTop: space.medium,
    borderRadius: radii.row,
    backgroundColor: colors.row,
  },
  lamps: { height: 16, borderRadius: 4, backgroundColor: colors.unlit },
  time: { width: '16%' },
  place: { width: '48%' },
  platform: { width: '7%', marginLeft: 'auto' },
});
