import type { Station } from '@contract/replies';

import { COST } from './costs';
import { matchForgivingly } from './match-forgivingly';
import { createMatcher } from './match-names';
import { buildNameIndex } from './name-index';
import { rank } from './rank';
import { asTyped } from './spellings';
import { formsOf, typedWords, wordsOf } from './words';

const MOST_RESULTS = 30;

/**
 * Indexes the stations, which takes a few frames, and returns their search.
 * The search takes a name or a code, and answers best first with 30 at most.
 */
export function createStationSearch(
  stations: readonly Station[],
): (typed: string) => Station[] {
  const index = buildNameIndex(stations);

  return (typed) => {
    const words = typedWords(typed);
    const code = words.join(' ').toUpperCase();
    const station = stations.find(({ crs }) => crs === code);
    const matches = station
      ? [{ station, cost: COST.code }, ...createMatcher(asTyped, index)(words)]
      : matchForgivingly(words, index);
    return rank(matches).slice(0, MOST_RESULTS);
  };
}

/** Whether each typed word starts a word of the text, in any of its forms. */
export function matchesText(typed: string, text: string): boolean {
  const forms = wordsOf(text).flatMap(formsOf);
  return typedWords(typed).every((start) =>
    forms.some((form) => form.startsWith(start)),
  );
}
