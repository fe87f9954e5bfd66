import { LRUCache } from 'lru-cache';
import { err, ok } from 'neverthrow';

import { SECOND } from '@contract/uk-time';

import { timeLeft, type Clock, type Period } from '../clock';
import type { Failure, Outcome } from '../failure';
import type { Fetched } from '../rail-feed';

// Shorter than the app's 30 s poll, so that each poll brings news.
const LIFE = 25 * SECOND;

// One person may try again at once; a crowd may not use up the quota so.
const FAILURES_ALLOWED = 3;
const FAILURE_WINDOW = 10 * SECOND;

interface Setback extends Period {
  failure: Failure;
  count: number;
}

interface Options<T> {
  now: Clock;
  maxBytes: number;
  bytesOf: (value: T) => number;
}

/** Gives what is held under `key` while it is live, and loads it otherwise. */
export type LiveCache<T> = (
  key: string,
  load: () => Outcome<Fetched<T>>,
) => Outcome<Fetched<T>>;

/** How much longer data from the provider may be served. */
export function lifeLeft(fetchedAt: number, now: number): number {
  return timeLeft({ start: fetchedAt, end: fetchedAt + LIFE }, now);
}

/**
 * A bounded cache in which everyone who waits for a key shares one load. An
 * expired value is never served, not even when its reload fails.
 */
export function createLiveCache<T>(options: Options<T>): LiveCache<T> {
  const { now, maxBytes, bytesOf } = options;
  const held = new LRUCache<string, Fetched<T>>({
    maxSize: maxBytes,
    sizeCalculation: ({ value }) => bytesOf(value),
  });
  const setbacks = new LRUCache<string, Setback>({ max: 5000 });
  const loading = new Map<string, Outcome<Fetched<T>>>();

  function recentSetback(key: string): Setback | undefined {
    const setback = setbacks.get(key);
    return setback && timeLeft(setback, now()) > 0 ? setback : undefined;
  }

  function noteFailure(key: string, failure: Failure): void {
    const { start = now(), count = 0 } = recentSetback(key) ?? {};
    const end = start + FAILURE_WINDOW;
    setbacks.set(key, { start, end, failure, count: count + 1 });
  }

  return async (key, load) => {
    const entry = held.get(key);
    if (entry && lifeLeft(entry.fetchedAt, now()) > 0) return ok(entry);

    const underWay = loading.get(key);
    if (underWay) return underWay;

    const setback = recentSetback(key);
    if (setback && setback.count >= FAILURES_ALLOWED) {
      return err(setback.failure);
    }

    const outcome = load();
    loading.set(key, outcome);
    try {
      const result = await outcome;
      if (result.isOk()) held.set(key, result.value);
      else noteFailure(key, result.error);
      return result;
    } finally {
      loading.delete(key);
    }
  };
}
