import { router } from 'expo-router';

import { addressParams } from '@/features/links/domain/board-address';
import { boardPath } from '@/features/links/domain/board-link';
import type { Board } from '@contract/board-request';

/** Changes the open board's direction or filter, and closes its train. */
export function changeBoard(board: Board): void {
  router.setParams(addressParams(board));
}

/** Opens a board in place of the screen that it was chosen on. */
export function openBoard(board: Board): void {
  router.replace(boardPath(board));
}
