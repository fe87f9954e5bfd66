import { err, ok, type Result } from 'neverthrow';

import type { TrainRef } from '@/features/board/domain/listing';
import type { Directory } from '@/features/stations/domain/directory';
import type { Board } from '@contract/board-request';

/** A board, and the train that is open on it. */
export interface BoardAddress {
  board: Board;
  train: TrainRef | null;
}

/**
 * Reads a route's parameters, in any letter case.
 * Fails with the text that is not a station's code.
 */
export function readAddress(
  params: object | undefined,
  directory: Directory,
): Result<BoardAddress, string> {
  const given = new Map(
    Object.entries(params ?? {}).map(([name, value]) => [
      name.toLowerCase(),
      String([value].flat()[0] ?? '').trim(),
    ]),
  );
  const station = given.get('crs') ?? '';
  const filter = given.get('filter') || station;
  const unknown = [station, filter].find(
    (code) => !directory.find(code.toUpperCase()),
  );
  if (unknown !== undefined) return err(unknown);

  const stationCrs = station.toUpperCase();
  const filterCrs = filter.toUpperCase();
  const serviceId = given.get('service');
  return ok({
    board: {
      stationCrs,
      type: /^arr/i.test(given.get('type') ?? '') ? 'arrivals' : 'departures',
      filterCrs: filterCrs === stationCrs ? null : filterCrs,
    },
    train: serviceId
      ? { serviceId, scheduled: given.get('at') || undefined }
      : null,
  });
}

/** The route's parameters. Those left undefined drop out of the address. */
export function addressParams(
  { stationCrs, type, filterCrs }: Board,
  train?: TrainRef | null,
): Record<string, string | undefined> {
  return {
    crs: stationCrs,
    filter: filterCrs ?? undefined,
    type: type === 'arrivals' ? type : undefined,
    service: train?.serviceId,
    at: train?.scheduled,
  };
}
