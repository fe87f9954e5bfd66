import { bundledStations } from '@contract/stations';
import { MINUTE, toUkWallTime } from '@contract/uk-time';

import * as darwin from './darwin-replies';

const MAX_PAGE_ROW_COUNT = 149;
const OPERATORS = [
  'Great Western Railway',
  'CrossCountry',
  'South Western Railway',
];
const REASONS = ['a points failure', 'a shortage of train crew'].map(
  (cause, code) => ({
    code,
    lateReason: `This train has been delayed by ${cause}`,
  }),
);

// Makes a row as expensive to parse as a real one.
const UNUSED_FIELDS = Object.fromEntries(
  Array.from({ length: 25 }, (_, index) => [`unusedField${index}`, false]),
);

// Sequential values would compress unrealistically well.
function hashIndex(index: number, range: number) {
  return (((index + 1) ** 3 * 7919) % 1_000_003) % range;
}

function pickStationCode(index: number) {
  return bundledStations[hashIndex(index, bundledStations.length)].crs;
}

function generateRow(index: number, rowCount: number, startTime: number) {
  const scheduled =
    startTime + (10 + Math.floor((index * 100) / rowCount)) * MINUTE;
  const lateMinutes = index % 3 === 0 ? 1 + hashIndex(index, 15) : 0;
  return darwin.row(
    `2027011${67_000_000 + hashIndex(index, 999_999)}`,
    darwin.calls(
      toUkWallTime(scheduled),
      toUkWallTime(scheduled + lateMinutes * MINUTE),
    ),
    UNUSED_FIELDS,
    {
      origin: [darwin.place(pickStationCode(index))],
      destination: [darwin.place(pickStationCode(index + rowCount))],
      operator: OPERATORS[hashIndex(index, OPERATORS.length)],
      platform: String(1 + hashIndex(index, 15)),
      length: 2 + hashIndex(index, 10),
      delayReason: lateMinutes ? { Value: index % 2 } : undefined,
    },
  );
}

/** Returns a `startStub` handler that lists `rowCount` trains at every station. */
export function createGeneratedFeed(rowCount: number) {
  const startTime = Date.now();
  const generatedAt = new Date(startTime).toISOString();
  const rows = Array.from({ length: rowCount }, (_, index) =>
    generateRow(index, rowCount, startTime),
  );
  const stops = rows
    .slice(0, 30)
    .map(({ std }, index) =>
      darwin.stop(pickStationCode(index), darwin.calls(std), UNUSED_FIELDS),
    );

  return ({ kind, subject, time }) => {
    if (kind === 'reasons') return REASONS;
    if (kind === 'service')
      return darwin.train(subject, stops, { generatedAt });
    if (kind === 'stations')
      return { StationList: [{ crs: 'RDG', Value: 'Reading' }] };
    const laterRows = rows.filter(
      ({ std }) => std.replace(/[-:]/g, '') >= time,
    );
    return darwin.board(laterRows.slice(0, MAX_PAGE_ROW_COUNT), {
      generatedAt,
    });
  };
}
