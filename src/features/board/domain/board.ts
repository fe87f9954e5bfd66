import type { Board, BoardRequest } from '@contract/board-request';
import type { Service } from '@contract/replies';

export function departuresAt(stationCrs: string): Board {
  return { stationCrs, type: 'departures', filterCrs: null };
}

/** The board alone, without the other fields of a favourite or a request. */
export function boardOf({ stationCrs, type, filterCrs }: Board): Board {
  return { stationCrs, type, filterCrs };
}

export function liveRequest(board: Board): BoardRequest {
  return { ...boardOf(board), offsetMinutes: 0 };
}

/** Equal for two boards exactly when they show the same trains. */
export function boardKey({ stationCrs, type, filterCrs }: Board): string {
  return `${stationCrs}:${type}:${filterCrs ?? ''}`;
}

/** A train on a loop calls twice, so its id alone does not name a row. */
export function rowKey(service: Service): string {
  return `${service.serviceId}@${service.scheduled}`;
}

/** The train that a sign describes: the first that is running. */
export function firstTrain(services: readonly Service[]): Service | undefined {
  return services.find(({ status }) => status !== 'cancelled');
}
