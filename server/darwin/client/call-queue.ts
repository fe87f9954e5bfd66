import { setTimeout as pause } from 'node:timers/promises';

import { err } from 'neverthrow';
import PQueue from 'p-queue';

import { SECOND } from '@contract/uk-time';

import { timeLeft, type Clock, type Period } from '../../clock';
import type { Failure, Outcome } from '../../failure';
import type { Product } from '../products';
import type { Call } from './send-call';

const MOST_IN_FLIGHT = 128;
const MOST_WAITING = 1000;
const LONGEST_WAIT = 4 * SECOND;
const RETRY_PAUSE = 400;

// Work that has begun goes first. In a crowd, a board of several pages would
// otherwise spend quota on its first page and never get its last.
const NEW_WORK = 0;
const BEGUN_WORK = 1;

export type Caller = (call: Call) => Outcome<unknown>;

function isWorthRetrying(failure: Failure): boolean {
  return (
    failure.kind === 'feedBusy' ||
    (failure.kind === 'feedFailed' && failure.mayPass)
  );
}

/**
 * Spares the provider: calls start `gapMs` apart, a passing fault is tried
 * once more, and a product that stays busy is left to rest. A call fails at
 * once with `feedBusy` during a rest or when the queue is full.
 */
export function queueCalls(send: Caller, gapMs: number, now: Clock): Caller {
  const queue = new PQueue({
    concurrency: MOST_IN_FLIGHT,
    ...(gapMs > 0 && { interval: gapMs, intervalCap: 1, strict: true }),
  });
  const room = Math.min(MOST_WAITING, LONGEST_WAIT / gapMs);
  const rests = new Map<Product, Period>();
  const begun = new WeakSet<AbortSignal>();

  function resting(product: Product): Failure | undefined {
    const rest = rests.get(product);
    const retryAfterMs = rest ? timeLeft(rest, now()) : 0;
    return retryAfterMs > 0 ? { kind: 'feedBusy', retryAfterMs } : undefined;
  }

  function takeTurn(call: Call, priority: number): Outcome<unknown> {
    const attempt = async (): Outcome<unknown> => {
      const busy = resting(call.product);
      return busy ? err(busy) : send(call);
    };
    return queue
      .add(attempt, { priority, signal: call.deadline })
      .catch(() => err({ kind: 'feedTimeout' }));
  }

  async function retry(call: Call): Outcome<unknown> {
    await pause(RETRY_PAUSE);
    return (await takeTurn(call, BEGUN_WORK)).orTee((failure) => {
      if (failure.kind !== 'feedBusy' || resting(call.product)) return;
      const start = now();
      rests.set(call.product, { start, end: start + failure.retryAfterMs });
    });
  }

  return async (call) => {
    const busy = resting(call.product);
    if (busy) return err(busy);

    const isNew = !begun.has(call.deadline);
    if (isNew && queue.size >= room) {
      return err({ kind: 'feedBusy', retryAfterMs: LONGEST_WAIT });
    }
    begun.add(call.deadline);

    const first = await takeTurn(call, isNew ? NEW_WORK : BEGUN_WORK);
    const tryAgain =
      first.isErr() && isWorthRetrying(first.error) && !resting(call.product);
    return tryAgain ? retry(call) : first;
  };
}
