import type { Listing, TrainRef } from '@/features/board/domain/listing';
import type { Board } from '@contract/board-request';
import type {
  CallingPoint,
  Service,
  ServiceReply,
  Times,
} from '@contract/replies';
import { statusOf } from '@contract/status';

import { ownCall, portionsAhead, timesFor, type OwnCall } from './own-call';

/** A train as it was chosen on a board. */
export interface Subject {
  board: Board;
  train: TrainRef;
  /** Null when the board does not list it, as after it has left. */
  listing: Listing | null;
}

type Running = Pick<Service, 'scheduled' | 'expected' | 'actual' | 'status'>;

/** How a train is running at a stop, in the terms of a board's row. */
export function runningAt(stop: CallingPoint, times: Times): Running {
  const { scheduled, actual } = times;
  const expected = stop.cancelled ? null : (actual ?? times.expected);
  return {
    scheduled,
    expected,
    actual: actual ?? undefined,
    status: statusOf({ ...stop, scheduled, expected }),
  };
}

function destinationFrom(journey: ServiceReply, call: OwnCall): string {
  const hasDivided =
    journey.portions !== undefined && portionsAhead(journey, call).length === 0;
  return hasDivided
    ? (call.after.at(-1) ?? call.stop).name
    : journey.service.destination;
}

/** The train at the user's own station, from whichever reply is newer. */
export function trainHere(
  { board, train, listing }: Subject,
  journey: ServiceReply | null,
): Service | undefined {
  if (!journey || (listing && listing.fetchedAt > journey.fetchedAt)) {
    return listing?.service;
  }
  const call = ownCall(journey, board, (listing?.service ?? train).scheduled);
  // The origin's platform must not be taken for the user's.
  if (!call) return listing?.service ?? { ...journey.service, platform: null };

  return {
    ...journey.service,
    destination: destinationFrom(journey, call),
    ...listing?.service,
    ...runningAt(call.stop, timesFor(call.stop, board.type)),
    platform: call.stop.platform,
  };
}
