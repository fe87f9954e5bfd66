import type { Station } from '@contract/replies';

import { COST } from './costs';
import type { Name, NameIndex, Run } from './name-index';
import type { Speller } from './spellings';

/** A station that fits what was typed, and how badly. */
export interface Match {
  station: Station;
  cost: number;
  /** All of one of its names was typed in order, perhaps with a slip. */
  isWhole: boolean;
  hasSlip: boolean;
}

/** A typed word's claim on some of a name's words. */
interface Hit {
  run: Run;
  finished: boolean;
  cost: number;
}

function hitOn(run: Run, finished: boolean, spellingCost: number): Hit {
  let cost = spellingCost;
  if (run.lastWord > run.firstWord) cost += COST.runTogether;
  if (run.abbreviated) {
    cost += finished ? COST.abbreviated : COST.halfTypedAbbreviation;
  } else if (!finished) {
    cost += COST.halfTyped;
  }
  return { run, finished, cost };
}

function hitsByName(
  word: string,
  speller: Speller,
  index: NameIndex,
): Map<Name, Hit[]> {
  const hits = new Map<Name, Hit[]>();
  for (const { letters, cost, open } of speller(word, index)) {
    const entries: Iterable<[string, Run[]]> = open
      ? index.treeFor(letters).atPrefix(letters)
      : [[letters, index.runs.get(letters) ?? []]];
    for (const [found, runs] of entries) {
      for (const run of runs) {
        if (letters.length <= run.lastWordOffset) continue;
        const onName = hits.get(run.name) ?? [];
        onName.push(hitOn(run, found === letters, cost));
        hits.set(run.name, onName);
      }
    }
  }
  return hits;
}

function matchOf(name: Name, hits: Hit[]): Match {
  let cost = 0;
  let covered = 0;
  let nextWord = 0;
  let isWhole = true;
  for (const { run, finished, cost: own } of hits) {
    isWhole &&= finished && run.firstWord === nextWord;
    cost += own;
    if (run.firstWord !== nextWord) {
      cost += covered === 0 ? COST.notFromTheStart : COST.outOfSequence;
    }
    nextWord = run.lastWord + 1;
    covered += nextWord - run.firstWord;
  }
  const hasSlip = cost >= COST.slip;
  if (covered < name.wordCount) {
    isWhole = false;
    cost += COST.wordsLeftOver;
  } else if (isWhole) {
    cost += name.isOnSign && !hasSlip ? COST.exactSignName : COST.wholeName;
  }
  return { station: name.station, cost, isWhole, hasSlip };
}

function overlap(a: Run, b: Run): boolean {
  return a.firstWord <= b.lastWord && b.firstWord <= a.lastWord;
}

/** Returns the lowest-cost assignment of query words to disjoint runs of `name`. */
function findBestMatch(
  name: Name,
  hits: Map<Name, Hit[]>[],
  assignedHits: Hit[],
): Match | undefined {
  const options = hits[assignedHits.length]?.get(name);
  if (!options) return matchOf(name, assignedHits);
  let best: Match | undefined;
  for (const hit of options) {
    if (assignedHits.some(({ run }) => overlap(run, hit.run))) continue;
    const match = findBestMatch(name, hits, [...assignedHits, hit]);
    if (match && (!best || match.cost < best.cost)) best = match;
  }
  return best;
}

/**
 * Returns a way to find the stations that have all of some words in one name,
 * in any order. It looks each word up once, however many readings share it.
 */
export function createMatcher(
  speller: Speller,
  index: NameIndex,
): (words: string[]) => Match[] {
  const lookedUp = new Map<string, Map<Name, Hit[]>>();

  return (words) => {
    const hits: Map<Name, Hit[]>[] = [];
    let names: Name[] | undefined;
    for (const word of words) {
      const byName = lookedUp.get(word) ?? hitsByName(word, speller, index);
      lookedUp.set(word, byName);
      hits.push(byName);
      names = (names ?? [...byName.keys()]).filter(
        (name) => name.wordCount >= words.length && byName.has(name),
      );
      if (names.length === 0) break;
    }
    return (names ?? [])
      .map((name) => findBestMatch(name, hits, []))
      .filter((match) => match !== undefined);
  };
}
