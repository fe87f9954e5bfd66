/** What counts for and against a result. The lowest total comes first. */
export const COST = {
  exactSignName: -18,
  code: -12,
  wholeName: -8,
  majorStation: -2,
  mainStation: -0.25,
  wordsLeftOver: 0.5,
  halfTyped: 1,
  abbreviated: 1,
  runTogether: 1,
  outOfSequence: 1,
  firstLetterWrong: 1,
  notFromTheStart: 2,
  splitApart: 2,
  // Any one wrong or extra letter is less likely than a missing or swapped one.
  strayLetter: 3,
  // "sa" is on its way to Salisbury far more often than to Saint Pancras.
  halfTypedAbbreviation: 5,
  slip: 30,
  wordsIgnored: 45,
};
