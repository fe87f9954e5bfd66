import { boardKey } from '@/features/board/domain/board';
import type { Directory } from '@/features/stations/domain/directory';
import type { Board } from '@contract/board-request';

import type { Favourite, PlacedFavourite } from './favourite';

export const LONGEST_NAME = 40;

/** A typed name with its spacing tidied; null unless it has 1 to 40 characters. */
export function tidyName(typed: string): string | null {
  const name = typed.trim().replace(/\s+/g, ' ');
  const { length } = [...name];
  return length > 0 && length <= LONGEST_NAME ? name : null;
}

export function favouriteFor(
  favourites: readonly Favourite[],
  board: Board,
): Favourite | undefined {
  return favourites.find((it) => boardKey(it) === boardKey(board));
}

function renumbered(favourites: Favourite[]): Favourite[] {
  return favourites.map((favourite, order) =>
    favourite.order === order ? favourite : { ...favourite, order },
  );
}

export function without(
  favourites: readonly Favourite[],
  id: string,
): Favourite[] {
  return renumbered(favourites.filter((favourite) => favourite.id !== id));
}

/** Puts a favourite at a place in the list, moving it if it is already there. */
export function placedAt(
  favourites: readonly Favourite[],
  favourite: Favourite,
  index: number,
): Favourite[] {
  const others = favourites.filter(({ id }) => id !== favourite.id);
  others.splice(Math.max(index, 0), 0, favourite);
  return renumbered(others);
}

/** The favourites whose station is on the list, each with its coordinates. */
export function withCoordinates(
  favourites: readonly Favourite[],
  directory: Directory,
): PlacedFavourite[] {
  return favourites.flatMap((favourite) => {
    const station = directory.find(favourite.stationCrs);
    return station ? { ...favourite, lat: station.lat, lon: station.lon } : [];
  });
}
