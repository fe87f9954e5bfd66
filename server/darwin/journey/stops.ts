import { HOUR } from '@contract/uk-time';

import { SLACK, timingOf, type Timing } from '../timing';
import { toInstant } from '../wall-time';
import type { Location } from '../wire/train';

interface Place {
  location: Location;
  /** Its position among all the route's locations. */
  index: number;
  arrival: Timing | null;
  departure: Timing | null;
}

/** A place where the timetable lets passengers on or off. */
export interface Stop extends Place {
  crs: string;
  /** The departure, or the arrival where the train goes no further. */
  timing: Timing;
  passed: boolean;
}

/**
 * Times a route in order. In October's repeated hour only the order tells
 * which 01:30 is meant: working back from the end places the start, and each
 * location then follows the one before it.
 */
function placesOn(route: Location[], generatedAt: number): Place[] {
  let reached = route
    .flatMap((location) => location.sta ?? location.std ?? [])
    .reduceRight(
      (later, wall) => toInstant(wall, later + SLACK - HOUR),
      generatedAt + HOUR / 2,
    );
  return route.map((location, index) => {
    const notBefore = reached - SLACK;
    const arrival = timingOf(location, 'arrivals', notBefore, generatedAt);
    reached = arrival?.scheduled ?? reached;
    const departure = timingOf(
      location,
      'departures',
      reached - SLACK,
      generatedAt,
    );
    reached = departure?.scheduled ?? reached;
    return { location, index, arrival, departure };
  });
}

function isPublic({ location, arrival, departure }: Place): boolean {
  const { crs, isPass, isOperational } = location;
  return Boolean(crs && !isPass && !isOperational && (arrival ?? departure));
}

/** A route's public stops in the feed's order, cancelled ones included. */
export function stopsOn(route: Location[], generatedAt: number): Stop[] {
  const places = placesOn(route, generatedAt);
  const calls = places.filter(isPublic);
  const terminus = calls.findLast(({ location }) => !location.isCancelled);

  const stops = calls.flatMap((place) => {
    const { location, arrival, departure } = place;
    const timing =
      place === terminus ? (arrival ?? departure) : (departure ?? arrival);
    return timing && location.crs
      ? { ...place, crs: location.crs, timing }
      : [];
  });

  // Many stations report nothing, but a junction further on may have.
  const lastReport = places.findLastIndex(
    ({ arrival, departure }) => arrival?.actual ?? departure?.actual,
  );
  const lastLeft = stops.findLast(({ timing }) => timing.done)?.index ?? -1;
  return stops.map((stop) => ({
    ...stop,
    passed: stop.index < lastReport || stop.index <= lastLeft,
  }));
}

/** The stops that are still made or, for a cancelled train, all of them. */
export function servedStops(stops: Stop[]): Stop[] {
  const served = stops.filter(({ timing }) => !timing.cancelled);
  return served.length > 0 ? served : stops;
}
