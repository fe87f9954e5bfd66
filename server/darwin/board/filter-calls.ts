import { err, ok } from 'neverthrow';

import { MINUTE, SECOND } from '@contract/uk-time';

import { waitAtMost } from '../../clock';
import type { Outcome } from '../../failure';
import type { FilteredQuery } from '../../rail-feed';
import type { BoardSearch, DarwinApi } from '../client/darwin-api';
import { fetchJourney } from '../journey/fetch-journey';
import { findFilterCall, type FilterCall } from '../journey/find-filter-call';
import type { Timing } from '../timing';
import type { Sighting } from '../to-service';
import { fetchListing } from './fetch-listing';
import { sightingsIn } from './sightings';

// Looking up a train costs calls of its own, and the board is waiting.
const MOST_LOOKUPS = 16;
const LOOKUP_PATIENCE = 4 * SECOND;

/**
 * More than any train takes between the two: 90 minutes for loops and long
 * waits, and 150 for each degree on the map, which is about 40 km/h.
 */
function longestRide({ station, filter }: FilteredQuery): number {
  const degrees = Math.hypot(
    station.lat - filter.lat,
    station.lon - filter.lon,
  );
  return Math.min(Math.ceil(90 + 150 * degrees), 1080) * MINUTE;
}

/** The same trains, as the filter station's own board lists them. */
function mirrorSearch(query: FilteredQuery, trains: Sighting[]): BoardSearch {
  const times = trains.map(({ timing }) => timing.scheduled);
  const [start, end] = [Math.min(...times), Math.max(...times)];
  const ride = longestRide(query);
  const isOnward = query.type === 'departures';
  return {
    crs: query.filter.feedId,
    period: isOnward
      ? { start, end: end + ride }
      : { start: start - ride, end },
    filter: { crs: query.station.feedId, type: isOnward ? 'from' : 'to' },
  };
}

/** A train on a loop calls there twice: this is the call next to ours. */
function matchCall(
  { serviceId, timing: here }: Sighting,
  there: Sighting[],
  isOnward: boolean,
): Timing | undefined {
  const calls = there
    .filter((other) => other.serviceId === serviceId)
    .map(({ timing }) => timing);
  return isOnward
    ? calls.find(({ scheduled }) => scheduled > here.scheduled)
    : calls.findLast(({ scheduled }) => scheduled < here.scheduled);
}

/**
 * Finds each train's call at the filter station, from that station's board.
 * A train that has another id there, having divided or joined on the way, is
 * looked up by itself; if that fails, it is missing from the result.
 */
export async function fetchFilterCalls(
  api: DarwinApi,
  query: FilteredQuery,
  trains: Sighting[],
  deadline: AbortSignal,
): Outcome<Map<Sighting, FilterCall>> {
  if (trains.length === 0) return ok(new Map());

  const search = mirrorSearch(query, trains);
  const listing = await fetchListing(api, search, deadline);
  if (listing.isErr()) return err(listing.error);

  const isOnward = query.type === 'departures';
  const side = isOnward ? 'arrivals' : 'departures';
  const there = sightingsIn(listing.value.value, search.crs, side);
  const calls = new Map<Sighting, FilterCall>(
    trains.map((train) => [train, matchCall(train, there, isOnward)]),
  );

  const lookups = trains
    .filter((train) => !calls.get(train))
    .slice(0, MOST_LOOKUPS)
    .map(async (train) => {
      const journey = await fetchJourney(api, train.serviceId, deadline);
      if (journey.isErr()) return;
      calls.set(train, findFilterCall(journey.value.value, train, query));
    });
  await waitAtMost(LOOKUP_PATIENCE, Promise.all(lookups));
  return ok(calls);
}
