import type { Station } from '@contract/replies';

/** The stations, as a list and by code. */
export interface Directory {
  all: readonly Station[];
  find(crs: string): Station | undefined;
  /** A station that has left the list is called by its code. */
  nameOf(crs: string): string;
}

/** A later station replaces an earlier one that has the same code. */
export function createDirectory(stations: readonly Station[]): Directory {
  const byCrs = new Map(stations.map((station) => [station.crs, station]));
  return {
    all: [...byCrs.values()],
    find: (crs) => byCrs.get(crs),
    nameOf: (crs) => byCrs.get(crs)?.name ?? crs,
  };
}
