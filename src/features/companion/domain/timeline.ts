import { isExpired } from '@/core/time';
import type { Board } from '@contract/board-request';
import type { BoardReply, Service } from '@contract/replies';
import { MINUTE } from '@contract/uk-time';

export const GLANCE_ROWS = 3;

// Longer than the apps' 90 s, since a widget cannot choose when it reloads.
const GREY_AFTER = 30 * MINUTE;

/** What a widget shows at one moment. */
export type Glance =
  | { kind: 'locked' | 'noBoard' }
  | { kind: 'noData'; board: Board }
  | {
      kind: 'trains' | 'noTrains' | 'allGone';
      board: Board;
      services: Service[];
      fetchedAt: string;
      isGreyed: boolean;
    };

/** How a widget's fetch ended. */
export interface Fetched {
  board: Board;
  reply: BoardReply | null;
  /** The fetch failed, so `reply` is an earlier one. */
  isOffline: boolean;
}

/** A train that is just "Delayed" stays, since no one knows when it will go. */
function dropTime({ status, scheduled, expected, actual }: Service): number {
  if (status === 'cancelled') return Date.parse(scheduled) + 2 * MINUTE;
  const reported = actual ?? expected;
  if (reported === null && status === 'delayed') return Infinity;
  return Date.parse(reported ?? scheduled) + MINUTE;
}

/** The trains of one fetch that are still to come, however long ago it was. */
export function glanceAt(
  { board, reply, isOffline }: Fetched,
  now: number,
): Glance {
  if (!reply || isExpired(reply.fetchedAt, now)) {
    return { kind: 'noData', board };
  }
  const remaining = reply.services.filter((train) => now < dropTime(train));
  const whenEmpty = reply.services.length === 0 ? 'noTrains' : 'allGone';
  return {
    kind: remaining.length === 0 ? whenEmpty : 'trains',
    board,
    services: remaining.slice(0, GLANCE_ROWS),
    fetchedAt: reply.fetchedAt,
    isGreyed: isOffline || now - Date.parse(reply.fetchedAt) >= GREY_AFTER,
  };
}
