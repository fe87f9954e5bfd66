import type { Board } from '@contract/board-request';
import type { BoardReply, Service } from '@contract/replies';
import { HOUR } from '@contract/uk-time';

import { rowKey } from './board';

const REMEMBERED_FOR = 2 * HOUR;

interface Sighting {
  platform: string;
  previous: string | undefined;
  seenAt: number;
}

/** Where each train was last seen. A station's filtered boards share it. */
export type PlatformHistory = ReadonlyMap<string, Sighting>;

function sightingKey({ stationCrs, type }: Board, service: Service): string {
  return `${stationCrs}:${type}:${rowKey(service)}`;
}

export function withSightings(
  history: PlatformHistory,
  board: Board,
  reply: BoardReply,
): PlatformHistory {
  const seenAt = Date.parse(reply.fetchedAt);
  const next = new Map(
    [...history].filter(([, last]) => seenAt - last.seenAt < REMEMBERED_FOR),
  );
  for (const service of reply.services) {
    const { platform } = service;
    const key = sightingKey(board, service);
    const last = next.get(key);
    // An older reply, such as a cached one, says nothing of a change.
    if (platform === null || (last && last.seenAt > seenAt)) continue;
    const previous =
      last?.platform === platform ? last.previous : last?.platform;
    next.set(key, { platform, previous, seenAt });
  }
  return next;
}

/** The platform that a train was moved from, if it was. */
export function previousPlatform(
  history: PlatformHistory,
  board: Board,
  service: Service,
): string | undefined {
  const last = history.get(sightingKey(board, service));
  const applies =
    last?.platform === service.platform && service.status !== 'cancelled';
  return applies ? last.previous : undefined;
}
