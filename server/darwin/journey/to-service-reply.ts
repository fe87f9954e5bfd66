import { err, ok, type Result } from 'neverthrow';

import type { CallingPoint, ServiceReply } from '@contract/replies';
import { toIso } from '@contract/uk-time';

import type { Failure } from '../../failure';
import type { Fetched } from '../../rail-feed';
import { chooseName } from '../../stations/choose-name';
import { timesOf } from '../timing';
import { toService, type Sighting } from '../to-service';
import type { Reasons } from '../wire/reference';
import { isSuppressed, platformOf } from '../withheld';
import type { Journey } from './journey';
import { servedStops, stopsOn, type Stop } from './stops';

const isShown = (stop: Stop): boolean =>
  !isSuppressed(stop.location, stop.timing);

const isServed = (stop: Stop): boolean => !stop.timing.cancelled;

const isAhead = (stop: Stop): boolean => isServed(stop) && !stop.passed;

const nameOf = (stop: Stop): string =>
  chooseName(stop.crs, stop.location.locationName);

/** The timeline of a route, from its location at index `from`. */
function timeline(
  stops: Stop[],
  { serviceId, isBus }: Pick<Sighting, 'serviceId' | 'isBus'>,
  from = 0,
): CallingPoint[] {
  const shown = stops.filter(isShown);
  const current = shown.find(isAhead);
  return shown
    .filter(({ index }) => index >= from)
    .map((stop) => {
      const { timing, arrival } = stop;
      const ahead = stop === current ? 'current' : 'upcoming';
      return {
        serviceId,
        crs: stop.crs,
        name: nameOf(stop),
        ...timesOf(timing),
        platform: platformOf(stop.location, isBus),
        state: stop.passed ? 'passed' : ahead,
        cancelled: timing.cancelled || undefined,
        delayed: timing.delayed || undefined,
        arrival: arrival && arrival !== timing ? timesOf(arrival) : undefined,
      };
    });
}

function positionAmong(shown: Stop[]): ServiceReply['position'] {
  const index = shown.findIndex(isAhead);
  const at = Boolean(shown[index]?.arrival?.actual);
  const hasStarted = at || shown.some((stop) => isServed(stop) && stop.passed);
  return index >= 0 && hasStarted ? { index, at } : null;
}

/** Fails with `serviceGone` for a train that has no stop to show. */
export function toServiceReply(
  serviceId: string,
  { value: journey, fetchedAt }: Fetched<Journey>,
  reasons: Reasons,
): Result<ServiceReply, Failure> {
  const { train } = journey;
  const isBus = train.serviceType === 'bus';
  const stops = stopsOn(journey.route, train.generatedAt);
  const shown = stops.filter(isShown);
  const [origin] = servedStops(shown);
  if (!origin) return err({ kind: 'serviceGone' });

  const portions = journey.portions.flatMap(({ rid, route, from }) => {
    const all = stopsOn(route, train.generatedAt);
    const end = servedStops(all.filter(({ index }) => index > from)).at(-1);
    const callingPoints = timeline(all, { serviceId: rid, isBus }, from);
    return end ? { end, callingPoints } : [];
  });
  const otherOrigins = journey.feeders.flatMap((route) =>
    servedStops(stopsOn(route, train.generatedAt)).slice(0, 1),
  );
  const ends = [...servedStops(stops).slice(-1), ...portions.map((p) => p.end)];

  const { location, timing } = origin;
  const atOrigin: Sighting = {
    serviceId,
    operator: train.operator,
    isBus,
    origins: [origin, ...otherOrigins].map((stop) => stop.location),
    destinations: servedStops(ends).map((stop) => stop.location),
    formation: train.formation?.find((each) => each.tiploc === location.tiploc)
      ?.coaches,
    visit: {
      ...location,
      cancelReason: location.cancelReason ?? train.cancelReason,
      delayReason: location.delayReason ?? train.delayReason,
    },
    timing,
  };

  return ok({
    service: toService(atOrigin, reasons),
    callingPoints: timeline(stops, atOrigin),
    position: positionAmong(shown),
    portions:
      portions.length > 0
        ? portions.map(({ end, callingPoints }) => ({
            destination: nameOf(end),
            callingPoints,
          }))
        : undefined,
    fetchedAt: toIso(fetchedAt),
  });
}
