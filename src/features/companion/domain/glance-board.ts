import type { Coordinates } from '@/core/services/locator';
import { resolveBoard } from '@/features/launch/domain/resolve-board';
import type { Board } from '@contract/board-request';
import type { Station } from '@contract/replies';
import { MINUTE } from '@contract/uk-time';

import type { Snapshot } from './snapshot';

/** A widget cannot ask for a fix, so it trusts an older one than the app does. */
export const POSITION_TRUSTED_FOR = 15 * MINUTE;

/** The board for where the device is, or else the last one opened. */
export function glanceBoard(
  position: Coordinates | null,
  stations: readonly Station[],
  snapshot: Snapshot | null,
): Board | null {
  const favourites = snapshot?.autoLoadNearby ? snapshot.favourites : [];
  const nearby = position && resolveBoard(position, stations, favourites);
  return nearby?.board ?? snapshot?.lastBoard ?? null;
}
