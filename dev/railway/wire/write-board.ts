import { MINUTE } from '@contract/uk-time';

import { stationNames } from '../station-names';
import {
  isCancelledAt,
  movementsAt,
  portionStopsAfter,
  workingsOf,
} from '../train';
import type { Stop, Train, TrainSource } from '../train';
import { instantOf } from './board-query';
import type { BoardQuery } from './board-query';
import { callFields, generatedAt, placeFields, trainFields } from './fields';
import type { Fields } from './fields';

// Like the real feed, a board also lists trains that have only just gone.
const LOOSENESS = 2 * MINUTE;

interface Call {
  train: Train;
  stop: Stop;
  scheduled: number;
}

function callsWithin(
  source: TrainSource,
  crs: string,
  from: number,
  to: number,
): Call[] {
  const calls: Call[] = [];
  for (const train of source.trainsAt(crs, from, to).flatMap(workingsOf)) {
    for (const stop of train.stops.filter((each) => each.crs === crs)) {
      const { arrival, departure } = movementsAt(train, stop);
      const last = departure ?? arrival;
      if (last && last.happens >= from && (arrival ?? last).scheduled <= to) {
        calls.push({ train, stop, scheduled: last.scheduled });
      }
    }
  }
  return calls.sort((a, b) => a.scheduled - b.scheduled);
}

function filterStops({ train, stop }: Call, query: BoardQuery): Stop[] {
  const index = train.stops.indexOf(stop);
  const stops =
    query.filterType === 'from'
      ? train.stops.slice(0, index)
      : [...train.stops.slice(index + 1), ...portionStopsAfter(train, stop)];
  return stops.filter(({ crs }) => crs === query.filterCRS);
}

function viaText({ train: { via, stops }, stop }: Call): string | undefined {
  const reached = stops.slice(0, stops.indexOf(stop) + 1);
  if (!via || reached.some(({ crs }) => crs === via)) return undefined;
  return `via ${stationNames.get(via) ?? via}`;
}

function writeRow(call: Call, query: BoardQuery, now: number): Fields {
  const { train, stop } = call;
  const atFilter = filterStops(call, query);
  const place = ({ crs }: Stop): Fields => placeFields(crs);
  // Spreading this many fields would take most of a busy board's time.
  return Object.assign(callFields(train, stop, now), trainFields(train), {
    origin: train.stops.slice(0, 1).map(place),
    destination: [
      ...train.stops
        .slice(-1)
        .map((end) => ({ ...place(end), via: viaText(call) })),
      ...portionStopsAfter(train, stop).slice(-1).map(place),
    ],
    isOperationalCall: false,
    filterLocationOperational: false,
    filterLocationCancelled:
      atFilter.length > 0 &&
      atFilter.every((each) => isCancelledAt(train, each)),
  });
}

function unlessEmpty(list: Fields[]): Fields[] | undefined {
  return list.length > 0 ? list : undefined;
}

/** The reply to `GetArrivalDepartureBoardByCRS`. */
export function writeBoard(
  source: TrainSource,
  query: BoardQuery,
  now: number,
): Fields {
  const start = instantOf(query.time, now);
  const end = start + query.timeWindow * MINUTE;
  const calls = callsWithin(source, query.crs, start - LOOSENESS, end)
    .filter(({ train }) => query.services.includes(train.bus ? 'B' : 'P'))
    .filter((call) => !query.filterCRS || filterStops(call, query).length > 0);
  const shown = calls.slice(0, query.numRows);
  const rows = (listed: Call[]): Fields[] | undefined =>
    unlessEmpty(listed.map((call) => writeRow(call, query, now)));

  return {
    trainServices: rows(shown.filter(({ train }) => !train.bus)),
    busServices: rows(shown.filter(({ train }) => train.bus)),
    isTruncated: calls.length > shown.length,
    generatedAt: generatedAt(now),
    ...placeFields(query.crs),
    filtercrs: query.filterCRS,
    filterType: query.filterType,
    nrccMessages: unlessEmpty(
      source.noticesAt(query.crs).map((xhtmlMessage) => ({
        category: 'Station',
        severity: 'Minor',
        xhtmlMessage,
      })),
    ),
    platformsAreHidden: false,
    servicesAreUnavailable: false,
  };
}
