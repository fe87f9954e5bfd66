import type { Service } from '@contract/replies';
import { statusOf } from '@contract/status';

import { chooseName } from '../stations/choose-name';
import { timesOf, type Timing } from './timing';
import type { End } from './wire/board-page';
import type { Visit } from './wire/fields';
import type { Reasons } from './wire/reference';
import { platformOf } from './withheld';

type NamedLocation = Pick<End, 'crs' | 'locationName'>;

/** A train as it is seen from one station. */
export interface Sighting {
  serviceId: string;
  operator?: string;
  isBus: boolean;
  origins: NamedLocation[];
  destinations: NamedLocation[];
  via?: string;
  /** One entry for each coach. */
  formation?: unknown[];
  visit: Visit;
  timing: Timing;
}

function joinLocationNames(locations: NamedLocation[]): string {
  const names = locations.map(({ crs, locationName }) =>
    chooseName(crs, locationName),
  );
  return [...new Set(names)].join(' and ');
}

// A train that has made up its time keeps its delay code, which would mislead.
function reasonFor(
  { cancelReason, delayReason }: Visit,
  status: Service['status'],
  reasons: Reasons,
): string | undefined {
  if (status === 'onTime') return undefined;
  return status === 'cancelled'
    ? cancelReason && reasons.get(cancelReason.Value)?.cancReason
    : delayReason && reasons.get(delayReason.Value)?.lateReason;
}

/** What does not apply is undefined, and so is left out of the JSON. */
export function toService(sighting: Sighting, reasons: Reasons): Service {
  const { visit, timing, isBus } = sighting;
  const { cancelled, delayed } = timing;
  const { scheduled, expected: forecast, actual } = timesOf(timing);
  const expected = actual ?? forecast;
  const status = statusOf({ scheduled, expected, cancelled, delayed });
  return {
    serviceId: sighting.serviceId,
    origin: joinLocationNames(sighting.origins),
    destination: joinLocationNames(sighting.destinations),
    operator: sighting.operator ?? '',
    scheduled,
    expected,
    filterArrival: null,
    platform: platformOf(visit, isBus),
    status,
    via: sighting.via,
    reason: reasonFor(visit, status, reasons),
    coaches: visit.length || sighting.formation?.length || undefined,
    isBus: isBus || undefined,
    actual: actual ?? undefined,
  };
}
