import { createHash } from 'node:crypto';

import { MINUTE } from '@contract/uk-time';

import { reasons } from '../reasons';
import type { Stop, Train } from '../train';

/** No train in the timetable runs later than this. */
export const WORST_DELAY_MINUTES = 25;

// Nobody knows that a train will be late until it is about to start.
const DELAY_WARNING_MINUTES = 30;
const LATE_PLATFORM_MINUTES = 5;

/** How long until a train is due at a stop. */
export function minutesUntil({ time }: Stop, now: number): number {
  return (new Date(time).getTime() - now) / MINUTE;
}

/** Deals a train its luck, which depends on nothing but the seed and its id. */
export function disrupt(train: Train, seed: number, now: number): Train {
  const dice = createHash('sha1').update(`${seed} ${train.id}`).digest();
  const roll = (die: number, sides: number): number =>
    dice.readUInt16BE(die * 2) % sides;
  const { stops } = train;
  const percentile = roll(0, 100);
  const reason = reasons[roll(1, reasons.length)];

  if (percentile < 4) return { ...train, cancelled: true, reason };

  if (percentile < 9 && stops.length > 2 && !train.portion) {
    const skipped = stops[1 + roll(2, stops.length - 2)];
    const skip = (stop: Stop): Stop =>
      stop === skipped ? { ...stop, cancelled: true } : stop;
    return { ...train, reason, stops: stops.map(skip) };
  }

  if (percentile < 15) {
    const withhold = (stop: Stop): Stop =>
      minutesUntil(stop, now) > LATE_PLATFORM_MINUTES
        ? { ...stop, platform: undefined }
        : stop;
    return { ...train, stops: stops.map(withhold) };
  }

  const isDelayKnown = stops.some(
    (stop) => minutesUntil(stop, now) <= DELAY_WARNING_MINUTES,
  );
  if (percentile >= 38 || !isDelayKnown) return train;

  if (percentile < 20) {
    const lateMinutes = WORST_DELAY_MINUTES - roll(2, 10);
    return { ...train, reason, lateMinutes, noEstimate: true };
  }
  const lateMinutes = 1 + roll(2, 14);
  return {
    ...train,
    lateMinutes,
    reason: lateMinutes < 5 ? undefined : reason,
  };
}
