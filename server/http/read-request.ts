import { err, ok, Result } from 'neverthrow';
import { z } from 'zod/v3';

import { boardRequestSchema, type BoardRequest } from '@contract/board-request';
import type { Station } from '@contract/replies';
import { bundledStations } from '@contract/stations';

import type { Failure } from '../failure';
import type { BoardQuery } from '../rail-feed';

/** A parsed query string. A repeated name gives a list. */
export type QueryString = Record<string, string | string[] | undefined>;

const stations = new Map(bundledStations.map((each) => [each.crs, each]));

const RULES: Record<keyof BoardRequest, string> = {
  stationCrs: 'crs must be a three-letter station code.',
  type: 'type must be departures or arrivals.',
  filterCrs: 'filter must be a three-letter station code.',
  offsetMinutes: 'offset must be 0 or -60.',
};

// Escaping does not disarm "." or ".." in a path, so they are refused.
const serviceId = z
  .string()
  .regex(/^\P{Cc}+$/u)
  .refine((id) => !/(^|[/\\])\.\.?($|[/\\])/.test(id));

function findStation(crs: string): Result<Station, Failure> {
  const station = stations.get(crs);
  return station ? ok(station) : err({ kind: 'unknownStation', crs });
}

/** Fails with `badRequest` or `unknownStation`. An empty value is unset. */
export function readBoardQuery(
  query: QueryString,
): Result<BoardQuery, Failure> {
  const { data, error } = boardRequestSchema.safeParse({
    stationCrs: query.crs?.toString().toUpperCase(),
    type: query.type?.toString().toLowerCase() || 'departures',
    filterCrs: query.filter?.toString().toUpperCase() || null,
    offsetMinutes: Number(query.offset ?? 0),
  });
  if (error) {
    const message = error.issues
      .map(({ path }) => RULES[path[0] as keyof BoardRequest])
      .join(' ');
    return err({ kind: 'badRequest', message });
  }
  const { stationCrs, type, filterCrs, offsetMinutes } = data;
  return Result.combine([
    findStation(stationCrs),
    filterCrs ? findStation(filterCrs) : ok(null),
  ]).map(([station, filter]) => ({ station, type, filter, offsetMinutes }));
}

/** An id is opaque: only one that could not be a path segment is refused. */
export function readServiceId(id: string): Result<string, Failure> {
  return serviceId.safeParse(id).success
    ? ok(id)
    : err({ kind: 'badRequest', message: 'That is not a service id.' });
}
