import type { Coordinates } from '@/core/services/locator';
import { boardOf, departuresAt } from '@/features/board/domain/board';
import type { PlacedFavourite } from '@/features/favourites/domain/favourite';
import { nearestTo } from '@/features/stations/domain/distance';
import type { Board } from '@contract/board-request';
import type { Station } from '@contract/replies';

const FAVOURITE_RANGE_METRES = 500;
export const STATION_RANGE_METRES = 50_000;

/** The board for a position, and why it was chosen. */
export interface ResolvedBoard {
  board: Board;
  metres: number;
  /** Null when the board is simply the nearest station's. */
  favouriteName: string | null;
}

/**
 * Picks the nearest favourite in range, else the nearest station.
 * `favourites` are those that may auto-load: none without premium.
 * Returns null when no station is in range.
 */
export function resolveBoard(
  position: Coordinates,
  stations: readonly Station[],
  favourites: readonly PlacedFavourite[],
): ResolvedBoard | null {
  const inOrder = [...favourites].sort((a, b) => a.order - b.order);
  const [favourite] = nearestTo(position, inOrder, 1);
  if (favourite && favourite.metres <= FAVOURITE_RANGE_METRES) {
    return {
      board: boardOf(favourite.place),
      metres: favourite.metres,
      favouriteName: favourite.place.name,
    };
  }

  const [station] = nearestTo(position, stations, 1);
  if (!station || station.metres > STATION_RANGE_METRES) return null;
  return {
    board: departuresAt(station.place.crs),
    metres: station.metres,
    favouriteName: null,
  };
}
