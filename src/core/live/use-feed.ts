import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { FeedFailure } from '../failure';
import { useClock } from '../hooks/use-clock';
import { useIsSeen } from '../hooks/use-is-seen';
import { isExpired, isLive } from '../time';
import type { Dated, Feed } from './feed';

export interface FeedView<Reply> {
  /** The latest reply, whether live or not. */
  reply: Reply | null;
  /** False for anything cached, old or followed by a failure. */
  live: boolean;
  failure: FeedFailure | null;
  refresh: () => Promise<void>;
}

/** Shows a feed, and keeps it fresh while the user can see it. */
export function useFeed<Reply extends Dated>(
  feed: Feed<Reply>,
  wanted = true,
): FeedView<Reply> {
  const state = useStore(feed.store);
  const watching = useIsSeen() && wanted;
  useEffect(() => (watching ? feed.watch() : undefined), [feed, watching]);

  const age = useClock((now) => {
    if (state.kind === 'answered' && isLive(state.asOf, now)) return 'live';
    return state.reply && !isExpired(state.reply.fetchedAt, now)
      ? 'stale'
      : 'none';
  });

  return {
    reply: wanted && age !== 'none' ? state.reply : null,
    live: age === 'live',
    failure: state.kind === 'failed' ? state.failure : null,
    refresh: feed.refresh,
  };
}
