import type { Station } from '@contract/replies';

import { COST } from './costs';
import { TOWN_OF_MAIN_STATION } from './main-stations';
import type { Match } from './match-names';
import { MAJOR_STATIONS } from './railway-knowledge';

const placeAmongMajors = new Map(MAJOR_STATIONS.map((crs, at) => [crs, at]));

function importance({ crs }: Station): number {
  if (placeAmongMajors.has(crs)) return COST.majorStation;
  return crs in TOWN_OF_MAIN_STATION ? COST.mainStation : 0;
}

/** The matched stations, each once, likeliest first. */
export function rank(matches: Pick<Match, 'station' | 'cost'>[]): Station[] {
  const ranked = matches
    .map(({ station, cost }) => ({
      station,
      cost: cost + importance(station),
      place: placeAmongMajors.get(station.crs) ?? MAJOR_STATIONS.length,
    }))
    .sort(
      (a, b) =>
        a.cost - b.cost ||
        a.place - b.place ||
        // `localeCompare` is too slow on Hermes to run for every keystroke.
        (a.station.name < b.station.name ? -1 : 1),
    );
  return [...new Set(ranked.map(({ station }) => station))];
}
