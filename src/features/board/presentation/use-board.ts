import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useFeed, type FeedView } from '@/core/live/use-feed';
import { useServices } from '@/core/services/services-context';
import { rememberBoard } from '@/features/settings/data/settings-store';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import type { Board } from '@contract/board-request';
import type { BoardReply } from '@contract/replies';

import { previousPlatform } from '../domain/platform-history';
import { boardFeedsOf, platformHistoryOf } from './board-feeds';
import { filterNotes, type Row } from './row-notes';

export interface BoardView extends FeedView<BoardReply> {
  rows: Row[];
}

function useRows(board: Board, reply: BoardReply | null): Row[] {
  const history = useStore(platformHistoryOf(useServices()));
  const { nameOf } = useDirectory();
  return useMemo(() => {
    if (!reply) return [];
    const { type, filterCrs } = board;
    const notes = filterCrs ? filterNotes(reply, type, nameOf(filterCrs)) : [];
    return reply.services.map((service, index) => ({
      service,
      type,
      filterNote: notes[index],
      previousPlatform: previousPlatform(history, board, service),
    }));
  }, [board, reply, history, nameOf]);
}

/** A live board. Showing it makes it the last board. */
export function useBoard(board: Board): BoardView {
  const services = useServices();
  useFocusEffect(
    useCallback(() => rememberBoard(services, board), [services, board]),
  );
  const view = useFeed(boardFeedsOf(services).live(board));
  return { ...view, rows: useRows(board, view.reply) };
}

/** A board's previous 60 minutes, fetched only while they are wanted. */
export function useEarlierBoard(board: Board, wanted: boolean): BoardView {
  const view = useFeed(boardFeedsOf(useServices()).earlier(board), wanted);
  return { ...view, rows: useRows(board, view.reply) };
}
