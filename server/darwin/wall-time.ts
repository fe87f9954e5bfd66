import { HOUR, MINUTE, toUkWallTime, getUkOffset } from '@contract/uk-time';

import type { Period } from '../clock';

const LONGEST_WINDOW_MINUTES = 1440;

/** What UK clocks read, held as if it were UTC. It is not yet an instant. */
export type WallTime = number;

function isRepeated(wall: WallTime): boolean {
  return getUkOffset(wall - HOUR) > getUkOffset(wall);
}

/**
 * When UK clocks read `wall`. In October's repeated hour they do so twice:
 * the first is taken, unless it falls before `notBefore`.
 */
export function toInstant(wall: WallTime, notBefore: number): number {
  const first = wall - getUkOffset(wall - HOUR);
  return first < notBefore && isRepeated(wall) ? wall : first;
}

/**
 * A period as a board request spells it. The request has no zone, so around a
 * clock change it is widened to cover the period however it is understood.
 */
export function toWireWindow({ start, end }: Period): {
  time: string;
  minutes: number;
} {
  const wall = start + getUkOffset(start);
  const from = isRepeated(wall) ? wall - (wall % HOUR) - HOUR - MINUTE : start;
  const skipped = Math.max(0, getUkOffset(end) - getUkOffset(from));
  const minutes = Math.ceil((end - from + skipped) / MINUTE);
  return {
    time: toUkWallTime(from).replace(/[-:]/g, ''),
    minutes: Math.min(Math.max(minutes, 1), LONGEST_WINDOW_MINUTES),
  };
}
