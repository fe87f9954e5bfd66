const PORTION_JOIN = ' and ';

/** Without "London", these would name nothing. */
const KEEPS_LONDON = ['London Bridge', 'London Fields', 'London Road'];

type Abbreviations = Record<string, string>;

// Each begins with a space, so that a name's first word stays whole.
const COMMON_WORDS: Abbreviations = {
  ' Central': ' Ctl',
  ' Harbour': ' Hbr',
  ' Interchange': ' Int',
  ' International': ' Intl',
  ' Junction': ' Jn',
  ' Parkway': ' Pkwy',
  ' Piccadilly': ' Picc',
  ' Rail': '',
  ' Road': ' Rd',
  ' Square': ' Sq',
  ' Street': ' St',
  ' Temple Meads': ' T M',
  ' Terminal': ' T',
  ' Terminals': ' T',
  ' Trent Valley': ' T V',
  ' Victoria': ' Vic',
};

const TERSE_WORDS: Abbreviations = {
  ' Airport': ' Apt',
  ' Cross': ' X',
  ' East': ' E',
  ' Garden City': ' G C',
  ' North': ' N',
  ' Park': ' Pk',
  ' South': ' S',
  ' St Davids': ' St D',
  ' Waverley': ' Wav',
  ' West': ' W',
};

const CITIES: Abbreviations = {
  Birmingham: 'Bham',
  Manchester: 'Man',
  Southampton: 'Soton',
};

function withoutLondon(name: string): string {
  const isKept = KEEPS_LONDON.some((kept) => name.startsWith(kept));
  return isKept ? name : name.replace(/^London /, '');
}

function abbreviating(words: Abbreviations): (name: string) => string {
  const pattern = new RegExp(`(${Object.keys(words).join('|')})\\b`, 'g');
  return (name) => name.replace(pattern, (word) => words[word] ?? word);
}

const STEPS = [
  withoutLondon,
  ...[COMMON_WORDS, TERSE_WORDS, CITIES].map(abbreviating),
];

/**
 * Shortens a station's name, or a dividing train's two, a step at a time until
 * it fits. No step drops what tells two stations apart, so the result may
 * still be longer than `maxLength`.
 */
export function shortName(name: string, maxLength: number): string {
  return STEPS.reduce(
    (text, step) =>
      text.length <= maxLength
        ? text
        : text.split(PORTION_JOIN).map(step).join(PORTION_JOIN),
    name,
  );
}
