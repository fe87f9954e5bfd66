import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/core/services/services-context';
import { journeyFeedsOf } from '@/features/journey/data/journey-feeds';
import { callingAtText } from '@/features/journey/presentation/journey-wording';
import type { Board } from '@contract/board-request';

import { firstTrain } from '../domain/board';
import type { Row } from './row-notes';
import type { BoardView } from './use-board';

/** The rows, with the first departure's stops. They are asked for once a train. */
export function useWithCallingAt(board: Board, view: BoardView): Row[] {
  const { rows, reply, live } = view;
  const first =
    board.type === 'departures' ? firstTrain(reply?.services ?? []) : undefined;
  const feed = journeyFeedsOf(useServices())(first?.serviceId ?? '');
  const journey = useStore(feed.store);

  // `first` is new with each reply, so a failure is tried again with the next.
  useEffect(() => {
    if (first && live && !feed.store.getState().reply) void feed.refresh();
  }, [feed, first, live]);

  const isAwaited = live && journey.kind === 'loading';
  return useMemo(() => {
    if (!first || !(journey.reply || isAwaited)) return rows;
    const callingAt = journey.reply
      ? callingAtText(journey.reply, board, first.scheduled)
      : '';
    return rows.map((row) =>
      row.service === first ? { ...row, callingAt } : row,
    );
  }, [rows, board, first, journey.reply, isAwaited]);
}
