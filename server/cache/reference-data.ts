import { MINUTE, SECOND } from '@contract/uk-time';

import { timeLeft, waitAtMost, type Clock, type Period } from '../clock';
import type { Outcome } from '../failure';

const RETRY_AFTER = 5 * MINUTE;
const PATIENCE = SECOND;

interface Options<T> {
  now: Clock;
  initial: T;
  life: number;
  load: () => Outcome<T>;
}

/** Data that changes slowly. Reading it starts a refresh when one is due. */
export interface ReferenceData<T> {
  /** What is held at this moment. */
  current(): T;
  /** The same, after a brief wait for a refresh that is under way. */
  latest(): Promise<T>;
}

/** Holds a value for `life`, and keeps it for longer while reloads fail. */
export function createReferenceData<T>(options: Options<T>): ReferenceData<T> {
  const { now, life, load } = options;
  let value = options.initial;
  let goodFor: Period = { start: 0, end: 0 };
  let refresh = Promise.resolve();

  function current(): T {
    const start = now();
    if (timeLeft(goodFor, start) === 0) {
      goodFor = { start, end: start + RETRY_AFTER };
      refresh = load().then((result) => {
        if (result.isErr()) return;
        value = result.value;
        goodFor = { start, end: start + life };
      });
    }
    return value;
  }

  async function latest(): Promise<T> {
    current();
    await waitAtMost(PATIENCE, refresh);
    return value;
  }

  return { current, latest };
}
