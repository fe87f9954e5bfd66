import type { Station } from '@contract/replies';

import { createStationSearch } from './search/station-search';

type StationSearch = ReturnType<typeof createStationSearch>;

/** The stations, as a list and by code. */
export interface Directory {
  all: readonly Station[];
  find(crs: string): Station | undefined;
  /** A station that has left the list is called by its code. */
  nameOf(crs: string): string;
  /** Built on first use, which keeps it out of the launch. */
  searchIndex(): StationSearch;
}

/** A later station replaces an earlier one that has the same code. */
export function createDirectory(stations: readonly Station[]): Directory {
  const byCrs = new Map(stations.map((station) => [station.crs, station]));
  const all = [...byCrs.values()];
  let search: StationSearch | undefined;
  return {
    all,
    searchIndex: () => (search ??= createStationSearch(all)),
    find: (crs) => byCrs.get(crs),
    nameOf: (crs) => byCrs.get(crs)?.name ?? crs,
  };
}
