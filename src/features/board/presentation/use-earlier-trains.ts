import { useState } from 'react';

import { isActive } from '@/features/premium/domain/entitlement';
import { useAccess, useGate } from '@/features/premium/presentation/gate';
import type { Board } from '@contract/board-request';

import { rowKey } from '../domain/board';
import { useEarlierBoard, type BoardView } from './use-board';

export interface EarlierTrains extends BoardView {
  isShown: boolean;
  toggle: () => void;
}

/** The trains that have gone, on request. A change of board puts them away. */
export function useEarlierTrains(board: Board, live: BoardView): EarlierTrains {
  const gate = useGate();
  const [askedFor, setAskedFor] = useState<Board | null>(null);
  const isShown = isActive(useAccess()) && askedFor === board;
  const view = useEarlierBoard(board, isShown);

  // The two replies differ in age, so a train may be in both.
  const stillLive = new Set(live.rows.map(({ service }) => rowKey(service)));
  return {
    ...view,
    rows: view.rows
      .filter(({ service }) => !stillLive.has(rowKey(service)))
      .map((row) => ({ ...row, isEarlier: true, previousPlatform: undefined })),
    isShown,
    toggle: () =>
      isShown ? setAskedFor(null) : gate(() => setAskedFor(board)),
  };
}
