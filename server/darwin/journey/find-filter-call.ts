import type { FilteredQuery } from '../../rail-feed';
import { halfOf, type Timing } from '../timing';
import type { Sighting } from '../to-service';
import { isSuppressed } from '../withheld';
import type { Journey } from './journey';
import { stopsOn, type Stop } from './stops';

/**
 * A train's call at the filter station; undefined when it is not known. It is
 * `wrongWay` when the only call is on the other side of ours, as on a loop.
 */
export type FilterCall = Timing | 'wrongWay' | undefined;

/** Follows every part of a train from the board's station to the filter's. */
export function findFilterCall(
  { train, route, portions, feeders }: Journey,
  { visit }: Sighting,
  { station, type, filter }: FilteredQuery,
): FilterCall {
  const isOnward = type === 'departures';
  const due = halfOf(visit, type).scheduled;
  const isHere = ({ crs, location }: Stop): boolean =>
    crs === station.feedId && halfOf(location, type).scheduled === due;
  const isThere = ({ crs }: Stop): boolean => crs === filter.feedId;

  let verdict: FilterCall;
  for (const each of [route, ...portions.map((p) => p.route), ...feeders]) {
    const stops = stopsOn(each, train.generatedAt);
    if (!isOnward) stops.reverse();
    const here = stops.findIndex(isHere);
    if (here < 0) continue;

    const there = stops.slice(here + 1).find(isThere);
    if (there) {
      const call = (isOnward ? there.arrival : there.departure) ?? there.timing;
      return isSuppressed(there.location, call) ? undefined : call;
    }
    if (stops.some(isThere)) verdict = 'wrongWay';
  }
  return verdict;
}
