import type { Board } from '@contract/board-request';

export const PAYWALL_LINK = 'app://paywall';

/** The route of a board, and of a train on it: `/board/RDG?filter=SLO`. */
export function boardPath(board: Board, serviceId?: string | null): string {
  const query = [
    board.filterCrs && `filter=${board.filterCrs}`,
    board.type === 'arrivals' && 'type=arrivals',
    serviceId && `service=${encodeURIComponent(serviceId)}`,
  ]
    .filter(Boolean)
    .join('&');
  return `/board/${board.stationCrs}${query && `?${query}`}`;
}

/** The same place as a link that opens the app. */
export function boardLink(board: Board, serviceId?: string | null): string {
  return `app:/${boardPath(board, serviceId)}`;
}
