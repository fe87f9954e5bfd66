import type { BoardType } from '@contract/board-request';
import { HOUR } from '@contract/uk-time';

import { halfOf, SLACK, timingOf, type Half, type Timing } from '../timing';
import type { Sighting } from '../to-service';
import { toInstant } from '../wall-time';
import type { End, Row } from '../wire/board-page';
import { isSuppressed } from '../withheld';
import type { Listing } from './fetch-listing';

export interface BoardSighting extends Sighting {
  visit: Row;
}

function isPublic(row: Row): boolean {
  return (
    row.isPassengerService !== false &&
    !row.isOperationalCall &&
    !row.filterLocationOperational
  );
}

/**
 * Places a row in October's repeated hour. It was due in the hour up to its
 * forecast or, if it has gone, up to now. Otherwise it is the nearer to now.
 */
function earliestDue({ forecast, actual }: Half, generatedAt: number): number {
  if (forecast) return toInstant(forecast, generatedAt - SLACK) + SLACK - HOUR;
  return actual ? generatedAt + SLACK - HOUR : generatedAt - HOUR / 2;
}

// People look for a cancelled train under the name in their timetable.
function endsOf(row: Row, side: BoardType): End[] {
  const [current, booked = []] =
    side === 'departures'
      ? [row.currentDestinations, row.destination]
      : [row.currentOrigins, row.origin];
  return current?.length && !row.isCancelled ? current : booked;
}

/** A train that now ends or starts here keeps its other half, left blank. */
function mayBeCutShort(row: Row, timing: Timing): boolean {
  const hasNews = timing.forecast || timing.delayed || timing.done;
  return Boolean(row.sta && row.std && !row.isCircularRoute && !hasNews);
}

/** The rows that belong on one side of a station's sign, in order of time. */
export function sightingsIn(
  { rows, generatedAt }: Listing,
  crs: string,
  side: BoardType,
): BoardSighting[] {
  const goesNowhere = (row: Row): boolean =>
    endsOf(row, side).every((end) => end.crs === crs);

  function sight(row: Row): BoardSighting[] {
    const notBefore = earliestDue(halfOf(row, side), generatedAt);
    const timing = timingOf(row, side, notBefore, generatedAt);
    const ends = endsOf(row, side);
    if (!timing || ends.length === 0 || isSuppressed(row, timing)) return [];

    if (!timing.cancelled && mayBeCutShort(row, timing) && goesNowhere(row)) {
      const cancelled = { ...row, isCancelled: true };
      return goesNowhere(cancelled) ? [] : sight(cancelled);
    }
    return [
      {
        serviceId: row.rid,
        operator: row.operator,
        isBus: row.isBus === true,
        origins: endsOf(row, 'arrivals'),
        destinations: endsOf(row, 'departures'),
        // It is read after the last name, so only that name's route fits.
        via: ends.at(-1)?.via,
        formation: row.formation?.coaches,
        visit: row,
        timing,
      },
    ];
  }

  return rows
    .filter(isPublic)
    .flatMap(sight)
    .sort((a, b) => a.timing.scheduled - b.timing.scheduled);
}
