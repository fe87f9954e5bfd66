import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import type { Board } from '@contract/board-request';

import { changeBoard } from '../board-navigation';
import type { BoardView } from '../use-board';
import type { EarlierTrains } from '../use-earlier-trains';
import { useSignLayout } from '../use-sign-layout';
import { ColumnHeadings } from './column-headings';
import { EarlierButton } from './earlier-button';
import { FilterChip } from './filter-chip';
import { StationHeading } from './station-heading';
import { TopBar } from './top-bar';
import { TypeToggle } from './type-toggle';

interface Props {
  board: Board;
  view: BoardView;
  earlier: EarlierTrains;
}

export function SignHeader({ board, view, earlier }: Props): ReactNode {
  const { rowLayout, isNarrow } = useSignLayout();
  return (
    <View>
      <TopBar isNarrow={isNarrow} />
      <StationHeading board={board} view={view} />
      <View style={styles.controls}>
        <TypeToggle
          type={board.type}
          onChange={(type) => changeBoard({ ...board, type })}
        />
        <FilterChip board={board} isNarrow={isNarrow} />
      </View>
      <EarlierButton earlier={earlier} />
      <ColumnHeadings type={board.type} layout={rowLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.small,
    paddingHorizontal: space.gutter,
  },
});
