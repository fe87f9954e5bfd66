import { DAY, MINUTE, SECOND } from '@contract/uk-time';

import type { Stop, Train, TrainSource } from '../train';
import { disrupt, minutesUntil, WORST_DELAY_MINUTES } from './disrupt';
import { network, notices, routesAt } from './network';
import type { Route, RouteStop } from './route';

// A train is at the platform from the minute before its time until half a
// minute after, so that it is seen to be due and to stand there.
const STANDS_BEFORE = MINUTE;
const STANDS_AFTER = 30 * SECOND;

const PLATFORM_NOTICE_MINUTES = 14;
const HIDES_PLATFORMS = new Set(['EUS', 'KGX', 'PAD', 'VIC', 'WAT']);

// An id is the starting minute since 1970, the route's number, and the part.
const ID = /^(\d+)(\d{5})[01]$/;

function idOf(routeNumber: number, start: number, part: 0 | 1): string {
  return `${start}${String(routeNumber).padStart(5, '0')}${part}`;
}

function stopOf(
  route: Route,
  planned: RouteStop,
  start: number,
  now: number,
): Stop {
  const { crs, minute, platform } = planned;
  const due = (start + minute) * MINUTE;
  const stop: Stop = { crs, platform, time: due + STANDS_AFTER };
  if (planned !== route.stops.at(-1) && planned !== route.portion.at(-1)) {
    stop.arrives = due - STANDS_BEFORE;
  }
  if (minutesUntil(stop, now) > PLATFORM_NOTICE_MINUTES) {
    stop.platformHidden = minute === 0 && HIDES_PLATFORMS.has(crs);
  } else if (route.platformChange?.crs === crs) {
    stop.platform = route.platformChange.to;
  }
  return stop;
}

/** The starting minutes of the route's trains that may be at the station. */
function startsFor(
  route: Route,
  crs: string,
  from: number,
  to: number,
): Set<number> {
  const starts = new Set<number>();
  for (const stop of [...route.stops, ...route.portion]) {
    if (stop.crs !== crs) continue;
    const { leaves, every } = route;
    const earliest = from / MINUTE - stop.minute - WORST_DELAY_MINUTES - 1;
    const latest = (to + STANDS_BEFORE) / MINUTE - stop.minute;
    const first = leaves + Math.ceil((earliest - leaves) / every) * every;
    for (let start = first; start <= latest; start += every) starts.add(start);
  }
  return starts;
}

/** The whole country's trains. Each is worked out on demand and none is kept. */
export function createTimetable(
  seed: number,
  clock: () => number,
): TrainSource {
  function trainOf(route: Route, start: number): Train {
    const routeNumber = network.indexOf(route);
    const now = clock();
    const { operator, coaches, bus, via } = route;
    const timed = (stops: RouteStop[]): Stop[] =>
      stops.map((stop) => stopOf(route, stop, start, now));
    const id = idOf(routeNumber, start, 0);
    const portion =
      route.portion.length > 0
        ? { id: idOf(routeNumber, start, 1), stops: timed(route.portion) }
        : undefined;
    const stops = timed(route.stops);
    const train = { id, operator, coaches, bus, via, stops, portion };
    return bus ? train : disrupt(train, seed, now);
  }

  return {
    trainsAt: (crs, from, to) =>
      [...(routesAt.get(crs) ?? [])].flatMap((route) =>
        [...startsFor(route, crs, from, to)].map((start) =>
          trainOf(route, start),
        ),
      ),
    trainsWithId(id) {
      const [, start = 0, routeNumber = -1] = ID.exec(id)?.map(Number) ?? [];
      const route = network[routeNumber];
      const runs =
        route &&
        (start - route.leaves) % route.every === 0 &&
        Math.abs(clock() - start * MINUTE) <= DAY;
      return runs ? [trainOf(route, start)] : [];
    },
    noticesAt: (crs) => notices[crs] ?? [],
  };
}
