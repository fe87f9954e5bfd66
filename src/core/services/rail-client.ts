import type { ResultAsync } from 'neverthrow';

import type { BoardRequest } from '@contract/board-request';
import type {
  BoardReply,
  ServiceReply,
  StationsReply,
} from '@contract/replies';

import type { FeedFailure } from '../failure';

/** The backend's three calls. None of them retries. */
export interface RailClient {
  getBoard(request: BoardRequest): ResultAsync<BoardReply, FeedFailure>;
  /** Fails with `notFound` once the feed has forgotten the train. */
  getService(serviceId: string): ResultAsync<ServiceReply, FeedFailure>;
  getStations(): ResultAsync<StationsReply, FeedFailure>;
}
