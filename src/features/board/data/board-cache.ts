import { z } from 'zod/v3';

import { perApp } from '@/core/services/per-app';
import { storageKeys } from '@/core/storage/keys';
import { soundItems, type StoredFormat } from '@/core/storage/stored-format';
import { createStoredStore } from '@/core/storage/stored-store';
import { isExpired } from '@/core/time';
import type { Board } from '@contract/board-request';
import { boardReplySchema, type BoardReply } from '@contract/replies';

import { boardKey } from '../domain/board';

const MOST_BOARDS = 20;
const MOST_ROWS = 1000;

const cachedBoardSchema = boardReplySchema.extend({ key: z.string() });

type CachedBoard = z.infer<typeof cachedBoardSchema>;

const boardCacheFormat: StoredFormat<CachedBoard[]> = {
  key: storageKeys.boardCache,
  schema: soundItems(cachedBoardSchema),
  initial: [],
};

/** The newest boards that fit. The very newest is kept whatever its size. */
function worthKeeping(newestFirst: CachedBoard[]): CachedBoard[] {
  let rows = 0;
  return newestFirst
    .filter((board) => !isExpired(board.fetchedAt, Date.now()))
    .slice(0, MOST_BOARDS)
    .filter((board, index) => {
      rows += board.services.length;
      return index === 0 || rows <= MOST_ROWS;
    });
}

interface BoardCache {
  /** The last reply for a board, if it is under a day old. Never rejects. */
  read(board: Board): Promise<BoardReply | null>;
  save(board: Board, reply: BoardReply): Promise<void>;
}

export const boardCacheOf = perApp(({ storage }): BoardCache => {
  const store = createStoredStore(storage, boardCacheFormat, {
    replaceable: true,
  });
  return {
    async read(board) {
      await store.ready;
      const boards = worthKeeping(store.getState());
      return boards.find(({ key }) => key === boardKey(board)) ?? null;
    },
    save(board, reply) {
      const key = boardKey(board);
      return store.update((boards) =>
        worthKeeping([
          { ...reply, key },
          ...boards.filter((other) => other.key !== key),
        ]),
      );
    },
  };
});
