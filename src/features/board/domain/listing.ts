import type { BoardReply, Service } from '@contract/replies';

/** Names a train's call at a station. A link may leave out the time. */
export interface TrainRef {
  serviceId: string;
  scheduled?: string;
}

/** What a board said about a train, and when. */
export interface Listing {
  service: Service;
  fetchedAt: string;
  live: boolean;
}

export function findListing(
  train: TrainRef,
  boards: { reply: BoardReply | null; live: boolean }[],
): Listing | null {
  for (const { reply, live } of boards) {
    const service = reply?.services.find(
      ({ serviceId, scheduled }) =>
        serviceId === train.serviceId &&
        scheduled === (train.scheduled ?? scheduled),
    );
    if (reply && service) return { service, fetchedAt: reply.fetchedAt, live };
  }
  return null;
}
