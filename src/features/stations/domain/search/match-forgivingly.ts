import { COST } from './costs';
import { createMatcher } from './match-names';
import type { Match } from './match-names';
import type { NameIndex } from './name-index';
import { asLastResort, asTyped, withOneSlip } from './spellings';
import type { Speller } from './spellings';

// With more matches than this as typed, corrections would be out of sight.
const PLENTY = 50;

// What people add to a name, as in "the Reading train station".
const FILLER = ['the', 'and', 'rail', 'railway', 'train', 'station', 'stn'];

function isWhole(match: Match): boolean {
  return match.isWhole;
}

function dearer(matches: Match[], by: number): Match[] {
  return matches.map((match) => ({ ...match, cost: match.cost + by }));
}

function withoutFiller(words: string[]): string[] {
  return words.filter((word, at) =>
    at === words.length - 1
      ? !FILLER.some((filler) => filler.startsWith(word))
      : !FILLER.includes(word),
  );
}

/** The words with each one space closed up, and with all of them closed. */
function rejoined(words: string[]): string[][] {
  const pairs = words
    .slice(1)
    .map((next, at) => [
      ...words.slice(0, at),
      words[at] + next,
      ...words.slice(at + 2),
    ]);
  return words.length > 2 ? [...pairs, [words.join('')]] : pairs;
}

function matchAnySpacing(
  words: string[],
  speller: Speller,
  index: NameIndex,
): Match[] {
  const match = createMatcher(speller, index);
  const splitApart = rejoined(words).flatMap(match);
  return [...match(words), ...dearer(splitApart, COST.splitApart)];
}

function matchWithinOneSlip(words: string[], index: NameIndex): Match[] {
  const exact = matchAnySpacing(words, asTyped, index);
  if (exact.length > PLENTY || exact.some(isWhole)) return exact;
  const slipped = matchAnySpacing(words, withOneSlip, index);
  return exact.length > 0 ? [...exact, ...slipped.filter(isWhole)] : slipped;
}

/** Matches the words, and forgives more only while little is found. */
export function matchForgivingly(words: string[], index: NameIndex): Match[] {
  const matches = matchWithinOneSlip(words, index);
  if (matches.some(({ hasSlip }) => !hasSlip)) return matches;

  const bare = withoutFiller(words);
  if (bare.length < words.length) {
    matches.push(...dearer(matchWithinOneSlip(bare, index), COST.wordsIgnored));
  }
  return matches.length > 0
    ? matches
    : createMatcher(asLastResort, index)(bare);
}
