import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/core/components/list-row';
import { t } from '@/core/l10n';
import type { Directory } from '@/features/stations/domain/directory';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import type { Board } from '@contract/board-request';

import { openBoard } from './board-navigation';

/** "Reading · Departures · calling at Slough" */
export function boardSummary(board: Board, { nameOf }: Directory): string {
  const { stationCrs, type, filterCrs } = board;
  return [
    nameOf(stationCrs),
    t(`board.${type}.name`),
    filterCrs && t(`board.${type}.filtered`, { station: nameOf(filterCrs) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A list row that stands for a board, and by default opens it. */
export function BoardRow({
  board,
  ...props
}: ListRowProps & { board: Board }): ReactNode {
  return (
    <ListRow
      detail={boardSummary(board, useDirectory())}
      onPress={() => openBoard(board)}
      {...props}
    />
  );
}
