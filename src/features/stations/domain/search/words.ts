// Each group is one word, followed by the ways in which it is shortened.
const SAME_WORDS = [
  ['airport', 'apt'],
  ['and', 'n'],
  ['bridge', 'bdg', 'bdge'],
  ['central', 'ctl', 'ctrl', 'cntl', 'cntrl'],
  ['centre', 'center', 'ctr'],
  ['cross', 'x'],
  ['fort', 'ft'],
  ['garden', 'gdn'],
  ['gardens', 'gdns'],
  ['great', 'gt'],
  ['green', 'grn'],
  ['harbour', 'hbr'],
  ['international', 'int', 'intl'],
  ['junction', 'jn', 'jcn', 'jct', 'jnc', 'junc'],
  ['lane', 'ln'],
  ['london', 'ldn'],
  ['market', 'mkt'],
  ['mount', 'mt'],
  ['north', 'nth'],
  ['park', 'pk'],
  ['parkway', 'pkwy', 'pky', 'pway'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['south', 'sth'],
  ['square', 'sq'],
  ['street', 'st'],
  ['terminal', 't'],
  ['upon', 'on'],
  ['two', '2'],
  ['three', '3'],
  ['four', '4'],
  ['five', '5'],
  ['seven', '7'],
  ['hampshire', 'hants'],
  ['hertfordshire', 'herts'],
  ['lancashire', 'lancs'],
  ['yorkshire', 'yorks'],
];

const formsByWord = new Map<string, string[]>();
for (const group of SAME_WORDS) {
  for (const word of group) {
    const others = group.filter((form) => form !== word);
    formsByWord.set(word, [...formsOf(word), ...others]);
  }
}

// Favourites may be named in any script. Ranges are far quicker than `\p{L}`.
const WORD = /[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/g;

// Both are well past the longest station name.
const MOST_CHARACTERS = 80;
const MOST_WORDS = 8;

/** A word, followed by the other ways to write it. */
export function formsOf(word: string): string[] {
  return formsByWord.get(word) ?? [word];
}

/** A text's words in lower case, without accents or punctuation. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|['‘’ʼ`´]/g, '')
      .replace(/&/g, ' and ')
      .match(WORD) ?? []
  );
}

/** The words of a search, cut short so that a huge paste costs nothing. */
export function typedWords(typed: string): string[] {
  return wordsOf(typed.trim().slice(0, MOST_CHARACTERS)).slice(0, MOST_WORDS);
}
