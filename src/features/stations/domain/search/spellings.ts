import { COST } from './costs';
import type { NameIndex } from './name-index';

/** What a typed word may have been meant as. */
export interface Spelling {
  letters: string;
  cost: number;
  /** It may be only the start of a word. */
  open: boolean;
}

/** A degree of forgiveness: the spellings that it allows for a typed word. */
export type Speller = (word: string, index: NameIndex) => Spelling[];

const LETTER_OR_NONE = ['', ...'abcdefghijklmnopqrstuvwxyz'];

// Anything shorter is one slip away from a great many names.
const SHORTEST_WITH_A_SLIP = 3;
const HALF_TYPED_LENGTH = { least: 4, most: 12 };
const LETTERS_PER_SLIP = 3.5;
const MOST_SLIPS = 3;

/** The word with one letter added, dropped or changed at a position. */
function editsAt(word: string, at: number): string[] {
  return LETTER_OR_NONE.flatMap((letter) => {
    const head = word.slice(0, at) + letter;
    return [head + word.slice(at), head + word.slice(at + 1)];
  });
}

// The library's edit distance counts a swap as two slips.
function swaps(word: string): string[] {
  return [...word.slice(1)].map(
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
}

function corrected(word: string, letters: string, slips: number): Spelling {
  let cost = slips * COST.slip;
  if (letters.length <= word.length) cost += COST.strayLetter;
  if (letters[0] !== word[0]) cost += COST.firstLetterWrong;
  return { letters, cost, open: false };
}

/** Whole words within some slips of this one, which share its first letter. */
function nearWords(word: string, index: NameIndex, most: number): Spelling[] {
  return [...index.treeFor(word).fuzzyGet(word, most)].map(
    ([letters, [, slips]]) => corrected(word, letters, slips),
  );
}

// The library forgives only whole words, so a start is mended letter by letter.
function mendedStarts(word: string): Spelling[] {
  const { least, most } = HALF_TYPED_LENGTH;
  if (word.length < least || word.length > most) return [];
  return [...word.slice(1)]
    .flatMap((_, at) => editsAt(word, at + 1))
    .concat(swaps(word))
    .map((letters) => ({ letters, cost: COST.slip, open: true }));
}

/** Forgives nothing. */
export const asTyped: Speller = (word) => [
  { letters: word, cost: 0, open: true },
];

/** Forgives one missing, extra, wrong or swapped letter in a finished word. */
export const withOneSlip: Speller = (word, index) =>
  word.length < SHORTEST_WITH_A_SLIP
    ? asTyped(word, index)
    : [
        ...asTyped(word, index),
        ...nearWords(word, index, 1),
        ...editsAt(word, 0).map((letters) => corrected(word, letters, 1)),
        ...swaps(word).map((letters) => ({
          letters,
          cost: COST.slip,
          open: false,
        })),
      ];

/** Forgives a slip in an unfinished word, and several in a long one. */
export const asLastResort: Speller = (word, index) => {
  const slips = Math.floor(word.length / LETTERS_PER_SLIP);
  return [
    ...asTyped(word, index),
    ...nearWords(word, index, Math.min(slips, MOST_SLIPS)),
    ...mendedStarts(word),
  ];
};
