import type { Location, Train } from '../wire/train';

/** Another train that this one divides from or joins, and where. */
export interface Coupling {
  category: string;
  rid: string;
  at: Location;
}

/** A part that leaves the train, with its route from the train's start. */
export interface Portion {
  rid: string;
  route: Location[];
  /** Where in `route` it divides. */
  from: number;
}

/** Every way that a passenger can ride a train without changing. */
export interface Journey {
  train: Train;
  route: Location[];
  portions: Portion[];
  /** The routes of parts that join on the way, through to the train's end. */
  feeders: Location[][];
}

/** Trains also couple where they make no public stop, so all places count. */
export function couplingsOf(train: Train): Coupling[] {
  return train.locations.flatMap((at) =>
    (at.associations ?? []).flatMap((link) =>
      link && !link.isCancelled && ['divide', 'join'].includes(link.category)
        ? { category: link.category, rid: link.rid, at }
        : [],
    ),
  );
}

function isSamePlace(a: Location, b: Location): boolean {
  return a.crs ? a.crs === b.crs : a.locationName === b.locationName;
}

/** Rides `first` as far as `place`, and `second` from there. */
function through(
  first: Location[],
  place: Location,
  second: Location[],
): Location[] | null {
  const end = first.findLastIndex((each) => isSamePlace(each, place));
  const start = second.findIndex((each) => isSamePlace(each, place));
  const [arriving, leaving] = [first[end], second[start]];
  if (!arriving || !leaving) return null;
  const { sta, eta, ata, arrivalType } = arriving;
  const change = leaving.isCancelled
    ? arriving
    : { ...leaving, sta, eta, ata, arrivalType };
  return [...first.slice(0, end), change, ...second.slice(start + 1)];
}

/**
 * Adds a coupled train to a journey. The feed starts a portion where it
 * divides and ends it where it joins, but its passengers ride the whole way,
 * so a coupling at either end lengthens the route.
 */
export function couple(
  journey: Journey,
  { category, rid, at }: Coupling,
  other: Location[],
): Journey {
  const { train, route, portions, feeders } = journey;
  const inward = through(other, at, route);
  const outward = through(route, at, other);
  if (!inward || !outward) return journey;

  if (category === 'join') {
    return at === train.locations.at(-1)
      ? { ...journey, route: outward }
      : { ...journey, feeders: [...feeders, inward] };
  }
  if (at === train.locations[0]) return { ...journey, route: inward };
  const from = route.findLastIndex((each) => isSamePlace(each, at));
  return { ...journey, portions: [...portions, { rid, route: outward, from }] };
}
