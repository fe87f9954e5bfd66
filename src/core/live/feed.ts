import type { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import { MINUTE, SECOND } from '@contract/uk-time';

import type { FeedFailure } from '../failure';
import { t } from '../l10n';
import { notify } from '../notify';
import type { Unsubscribe } from '../services/device-links';

const REFRESH_EVERY = 30 * SECOND;
const BACKED_OFF_EVERY = 2 * MINUTE;
const FAILURES_BEFORE_BACKOFF = 3;

export interface Dated {
  fetchedAt: string;
}

export type FeedState<Reply> =
  | { kind: 'loading'; reply: Reply | null }
  | { kind: 'failed'; reply: Reply | null; failure: FeedFailure }
  | { kind: 'answered'; reply: Reply; asOf: number };

/** One board or one train, kept up to date for as long as it is watched. */
export interface Feed<Reply> {
  store: StoreApi<FeedState<Reply>>;
  /** Fetches now, unless a fetch is already under way. Never rejects. */
  refresh(): Promise<void>;
  /** The first watcher starts a fetch at once; the last one stops the timer. */
  watch(): Unsubscribe;
  isWatched(): boolean;
}

export function createFeed<Reply extends Dated>(
  fetchReply: () => ResultAsync<Reply, FeedFailure>,
  cached?: Promise<Reply | null>,
): Feed<Reply> {
  const store = createStore<FeedState<Reply>>(() => ({
    kind: 'loading',
    reply: null,
  }));
  let watchers = 0;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let underWay: Promise<void> | null = null;

  void cached?.then((reply) => {
    if (reply && !store.getState().reply) store.setState({ reply });
  });

  function accept(reply: Reply): void {
    failures = 0;
    // On a device whose clock is slow, a reply would otherwise never age.
    const asOf = Math.min(Date.parse(reply.fetchedAt), Date.now());
    store.setState({ kind: 'answered', reply, asOf }, true);
  }

  function fail(failure: FeedFailure): void {
    failures += 1;
    const { reply } = store.getState();
    store.setState({ kind: 'failed', reply, failure }, true);
    if (failure.kind === 'busy' && watchers > 0) notify(t('live.busy'));
  }

  function fetchNow(): Promise<void> {
    clearTimeout(timer);
    const attempt = Promise.resolve(fetchReply()).then((result) => {
      if (attempt !== underWay) return;
      underWay = null;
      result.match(accept, fail);
      if (watchers === 0) return;
      const isBackedOff = failures >= FAILURES_BEFORE_BACKOFF;
      timer = setTimeout(
        fetchNow,
        isBackedOff ? BACKED_OFF_EVERY : REFRESH_EVERY,
      );
    });
    underWay = attempt;
    return attempt;
  }

  return {
    store,
    refresh: () => underWay ?? fetchNow(),
    isWatched: () => watchers > 0,
    watch() {
      // A fetch begun before the app was put away may never end, so start anew.
      if (++watchers === 1) void fetchNow();
      return () => {
        if (--watchers === 0) clearTimeout(timer);
      };
    },
  };
}
