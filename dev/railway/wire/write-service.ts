import { stationNames } from '../station-names';
import { isCancelledAt, workingsOf } from '../train';
import type { Stop, Train, TrainSource, Working } from '../train';
import { callFields, generatedAt, placeFields, trainFields } from './fields';
import type { Fields } from './fields';

function writeAssociation(other: Train): Fields {
  const originCRS = other.stops[0]?.crs ?? '';
  const destCRS = other.stops.at(-1)?.crs ?? '';
  return {
    category: 'divide',
    rid: other.id,
    origin: stationNames.get(originCRS),
    originCRS,
    destination: stationNames.get(destCRS),
    destCRS,
    isCancelled: other.stops.every((stop) => isCancelledAt(other, stop)),
  };
}

// Where a train divides, each of its two workings points at the other.
function associationsAt(working: Working, stop: Stop): Fields[] | undefined {
  const whole = working.dividedFrom ?? working;
  if (stop.crs !== whole.portion?.stops[0]?.crs) return undefined;
  return workingsOf(whole)
    .filter(({ id }) => id !== working.id)
    .map(writeAssociation);
}

/** The reply to `GetServiceDetailsByRID`: null for an unknown id. */
export function writeService(
  source: TrainSource,
  rid: string,
  now: number,
): Fields | null {
  const working = source
    .trainsWithId(rid)
    .flatMap(workingsOf)
    .find(({ id }) => id === rid);
  if (!working) return null;
  return {
    locations: working.stops.map((stop) => ({
      ...placeFields(stop.crs),
      ...callFields(working, stop, now),
      associations: associationsAt(working, stop),
      isOperational: false,
      isPass: false,
    })),
    ...trainFields(working),
    serviceType: working.bus ? 'bus' : 'train',
    generatedAt: generatedAt(now),
  };
}
