import type { BoardRequest, BoardType } from '@contract/board-request';
import type { BoardReply, ServiceReply, Station } from '@contract/replies';

import type { Outcome } from './failure';

/** Something from the provider, and when its oldest part arrived. */
export interface Fetched<T> {
  value: T;
  fetchedAt: number;
}

/** A request for a board, with its stations looked up. */
export interface BoardQuery {
  station: Station;
  type: BoardType;
  filter: Station | null;
  offsetMinutes: BoardRequest['offsetMinutes'];
}

export type FilteredQuery = BoardQuery & { filter: Station };

/** Live rail data in our own terms, whoever provides it. */
export interface RailFeed {
  /** Loads reference data. It is brief and never fails. */
  prepare(): Promise<void>;
  /** Both sides of an unfiltered board, which cost no more than one. */
  stationBoards(
    query: BoardQuery,
  ): Outcome<Fetched<Record<BoardType, BoardReply>>>;
  filteredBoard(query: FilteredQuery): Outcome<Fetched<BoardReply>>;
  /** Fails with `serviceGone` once the provider has forgotten the train. */
  service(serviceId: string): Outcome<Fetched<ServiceReply>>;
  /** The provider's name for each code, bus stops and ports included. */
  stationNames(): Outcome<Map<string, string>>;
}
