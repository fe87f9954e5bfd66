import MiniSearch from 'minisearch';

import type { Station } from '@contract/replies';

const MOST_RESULTS = 30;

function wordsOf(text: string): string[] {
  return (
    text
      .slice(0, 80)
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Builds a search over the stations. It answers best first, 30 at most. */
export function createStationSearch(
  stations: readonly Station[],
): (typed: string) => Station[] {
  const index = new MiniSearch({ fields: ['crs', 'name'], tokenize: wordsOf });
  index.addAll(stations.map((station, id) => ({ ...station, id })));
  return (typed) =>
    index
      .search(typed, { prefix: true, combineWith: 'AND' })
      .slice(0, MOST_RESULTS)
      .flatMap(({ id }) => stations[id] ?? []);
}

/** Whether each typed word starts a word of the text. */
export function matchesText(typed: string, text: string): boolean {
  const words = wordsOf(text);
  return wordsOf(typed).every((start) =>
    words.some((word) => word.startsWith(start)),
  );
}
