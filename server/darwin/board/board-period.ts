import { HOUR, MINUTE } from '@contract/uk-time';

import type { Period } from '../../clock';
import type { Timing } from '../timing';

const LOOK_AHEAD = 2 * HOUR;
const CANCELLED_STAY = 2 * MINUTE;

/** The next two hours, or the time from `offsetMinutes` until now. */
export function boardPeriod(offsetMinutes: number, now: number): Period {
  return offsetMinutes < 0
    ? { start: now + offsetMinutes * MINUTE, end: now }
    : { start: now, end: now + LOOK_AHEAD };
}

/**
 * Sorts trains between the live board and the earlier one, which the provider
 * lets overlap. However overdue a train is, it stays until it is reported gone.
 */
export function belongsOnBoard(
  timing: Timing,
  offsetMinutes: number,
  now: number,
): boolean {
  const hasGone = timing.cancelled
    ? now > timing.scheduled + CANCELLED_STAY
    : timing.done;
  return offsetMinutes < 0
    ? hasGone
    : !hasGone && timing.scheduled <= now + LOOK_AHEAD;
}
