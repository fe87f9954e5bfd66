import { bundledStations } from '@contract/stations';

const ourNames = new Map(bundledStations.map(({ crs, name }) => [crs, name]));

// Words that describe a station and do not rename it.
const DESCRIPTIONS = new Set(['airport', 'and', 'halt', 'rail', 'station']);

// Names that have lingered in rail data after the signs were changed.
const FORMER_NAMES = new Set(['Dunfermline Town', 'Lincoln Central']);

function wordsOf(name: string): string[] {
  const plain = name.toLowerCase().replace(/['’]/g, '');
  return plain.match(/\p{L}{3,}/gu) ?? [];
}

/** True of "intl" in "international", and of "boxhill" in "box hill". */
function isSpeltOutIn(word: string, words: string[]): boolean {
  const lettersInOrder = new RegExp(`^${[...word].join('.*')}`, 'u');
  return (
    words.join('').includes(word) ||
    words.some((other) => lettersInOrder.test(other))
  );
}

function isNewName(ours: string, theirs: string): boolean {
  if (theirs === ours || FORMER_NAMES.has(theirs)) return false;
  const known = wordsOf(ours);
  return wordsOf(theirs.replace(/\(.*/, '')).some(
    (word) => !DESCRIPTIONS.has(word) && !isSpeltOutIn(word, known),
  );
}

/**
 * The name to show for a place that the provider calls `theirs`. Ours wins
 * over its abbreviations, punctuation and bracketed counties. Theirs wins when
 * it brings a new word, which is how a renamed station shows up.
 */
export function chooseName(crs: string | undefined, theirs: string): string {
  const ours = crs && ourNames.get(crs);
  return !ours || isNewName(ours, theirs) ? theirs : ours;
}
