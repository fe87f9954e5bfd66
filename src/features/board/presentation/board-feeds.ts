import { createStore } from 'zustand';

import { createFeed, type Feed } from '@/core/live/feed';
import { createFeedPool } from '@/core/live/feed-pool';
import { perApp } from '@/core/services/per-app';
import type { Board } from '@contract/board-request';
import type { BoardReply } from '@contract/replies';

import { boardCacheOf } from '../data/board-cache';
import { boardKey, boardOf, liveRequest } from '../domain/board';
import {
  withSightings,
  type PlatformHistory,
} from '../domain/platform-history';

export const platformHistoryOf = perApp(() =>
  createStore<PlatformHistory>(() => new Map()),
);

interface BoardFeeds {
  live(board: Board): Feed<BoardReply>;
  /** The previous 60 minutes. */
  earlier(board: Board): Feed<BoardReply>;
  /** Settles when any live board has first been answered. */
  firstAnswer: Promise<void>;
}

export const boardFeedsOf = perApp((services): BoardFeeds => {
  const { rail } = services;
  const cache = boardCacheOf(services);
  const history = platformHistoryOf(services);
  const pooled = createFeedPool<BoardReply>();
  let onAnswer: () => void;
  const firstAnswer = new Promise<void>((resolve) => (onAnswer = resolve));

  function createLiveFeed(board: Board): Feed<BoardReply> {
    const feed = createFeed(
      () => rail.getBoard(liveRequest(board)),
      cache.read(board),
    );
    feed.store.subscribe(({ kind, reply }, before) => {
      if (!reply || reply === before.reply) return;
      history.setState((known) => withSightings(known, board, reply), true);
      if (kind !== 'answered') return;
      void cache.save(board, reply);
      onAnswer();
    });
    return feed;
  }

  return {
    firstAnswer,
    live: (board) => pooled(boardKey(board), () => createLiveFeed(board)),
    earlier: (board) =>
      pooled(`${boardKey(board)}:earlier`, () =>
        createFeed(() =>
          rail.getBoard({ ...boardOf(board), offsetMinutes: -60 }),
        ),
      ),
  };
});
