import SearchableMap from 'minisearch/SearchableMap';

import type { Station } from '@contract/replies';

import { TOWN_OF_MAIN_STATION } from './main-stations';
import { LONDON_TERMINI, OTHER_NAMES } from './railway-knowledge';
import { formsOf, wordsOf } from './words';

/** One of the names that a station goes by. */
export interface Name {
  station: Station;
  wordCount: number;
  isOnSign: boolean;
}

/** One word of a name, or several in a row written without spaces. */
export interface Run {
  name: Name;
  firstWord: number;
  lastWord: number;
  /** How many letters come before the last word. */
  lastWordOffset: number;
  /** A word is not in the form that the name has it. */
  abbreviated: boolean;
}

type Runs = Map<string, Run[]>;

/** Every run of every name, by its letters. */
export interface NameIndex {
  runs: Runs;
  /** The runs with the same initial, for searching by start or by likeness. */
  treeFor(letters: string): SearchableMap<Run[]>;
}

/** A run that the name's next word can be added to. */
interface Stem extends Pick<Run, 'firstWord' | 'abbreviated'> {
  letters: string;
}

function namesOf({ crs, name }: Station): string[] {
  const names = [name].concat(OTHER_NAMES[crs] ?? []);
  const town = TOWN_OF_MAIN_STATION[crs];
  if (town) names.push(town);
  if (name.endsWith(')')) names.push(name.replace(/\(.*/, ''));
  if (LONDON_TERMINI.includes(crs)) names.push(name.replace('London ', ''));
  return names;
}

function addName(runs: Runs, station: Station, text: string): void {
  const words = wordsOf(text);
  const name = {
    station,
    wordCount: words.length,
    isOnSign: text === station.name,
  };
  let stems: Stem[] = [];

  words.forEach((word, lastWord) => {
    // A run may skip an "and": "highburyislington".
    const grown = word === 'and' ? stems.slice() : [];
    stems.push({ letters: '', firstWord: lastWord, abbreviated: false });
    for (const form of formsOf(word)) {
      // On a sign, "St" is always a saint.
      if (word === 'st' && form === 'street') continue;
      for (const stem of stems) {
        const { firstWord } = stem;
        const letters = stem.letters + form;
        const lastWordOffset = stem.letters.length;
        const abbreviated = stem.abbreviated || form !== word;
        const run = { name, firstWord, lastWord, lastWordOffset, abbreviated };
        const existingRuns = runs.get(letters);
        if (existingRuns) existingRuns.push(run);
        else runs.set(letters, [run]);
        grown.push({ letters, firstWord, abbreviated });
      }
    }
    stems = grown;
  });
}

function treeOf(runs: Runs, initial: string): SearchableMap<Run[]> {
  const tree = new SearchableMap<Run[]>();
  runs.forEach((found, letters) => {
    if (letters[0] === initial) tree.set(letters, found);
  });
  return tree;
}

/** Indexes the stations under their sign names and their other names. */
export function buildNameIndex(stations: readonly Station[]): NameIndex {
  const runs: Runs = new Map();
  for (const station of stations) {
    for (const name of namesOf(station)) addName(runs, station, name);
  }

  // One tree of everything takes several frames to build, so each initial's
  // waits until it is typed.
  const trees = new Map<string, SearchableMap<Run[]>>();
  return {
    runs,
    treeFor(letters) {
      const initial = letters.charAt(0);
      const tree = trees.get(initial) ?? treeOf(runs, initial);
      trees.set(initial, tree);
      return tree;
    },
  };
}
