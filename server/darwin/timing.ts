import type { BoardType } from '@contract/board-request';
import type { Times } from '@contract/replies';
import { MINUTE, toIso } from '@contract/uk-time';

import { toInstant, type WallTime } from './wall-time';
import type { Visit } from './wire/fields';

/** How far a train may run early, or a forecast lag behind the clock. */
export const SLACK = 10 * MINUTE;

/** A visit's arrival or its departure, as the feed gives it. */
export interface Half {
  scheduled?: WallTime;
  forecast?: WallTime;
  actual?: WallTime;
  type?: string | null;
}

/** An arrival or a departure, in instants. */
export interface Timing {
  scheduled: number;
  forecast: number | null;
  actual: number | null;
  cancelled: boolean;
  /** Late, with no estimate. */
  delayed: boolean;
  /** It has happened, whether or not anyone logged the time. */
  done: boolean;
}

/** The feed leaves old times in place, so only the one its type names counts. */
export function halfOf(visit: Visit, side: BoardType): Half {
  const [scheduled, forecast, actual, type] =
    side === 'departures'
      ? [visit.std, visit.etd, visit.atd, visit.departureType]
      : [visit.sta, visit.eta, visit.ata, visit.arrivalType];
  if (visit.isCancelled) return { scheduled };
  return {
    scheduled,
    forecast: type === 'Forecast' ? forecast : undefined,
    actual: type === 'Actual' ? actual : undefined,
    type,
  };
}

/**
 * One side of a visit, or null if the timetable has no such side. The two
 * instants matter only in October's repeated hour: the train is not due before
 * `notBefore`, and a forecast is not for a time before `generatedAt`.
 */
export function timingOf(
  visit: Visit,
  side: BoardType,
  notBefore: number,
  generatedAt: number,
): Timing | null {
  const half = halfOf(visit, side);
  if (half.scheduled === undefined) return null;
  const scheduled = toInstant(half.scheduled, notBefore);
  const cancelled = visit.isCancelled === true;
  const after = (bound: number, wall?: WallTime): number | null =>
    wall === undefined ? null : toInstant(wall, bound - SLACK);
  // A train that has left has also arrived, even with no report of that.
  const hasLeft = !cancelled && visit.departureType === 'Actual';
  return {
    scheduled,
    forecast: after(Math.max(scheduled, generatedAt), half.forecast),
    actual: after(scheduled, half.actual),
    cancelled,
    delayed: half.type === 'Delayed',
    done: half.type === 'Actual' || half.type === 'NoLog' || hasLeft,
  };
}

/** A timing as the app receives it. */
export function timesOf({ scheduled, forecast, actual }: Timing): Times {
  return {
    scheduled: toIso(scheduled),
    expected: forecast === null ? null : toIso(forecast),
    actual: actual === null ? null : toIso(actual),
  };
}
