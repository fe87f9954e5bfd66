import { bundledStations } from '@contract/stations';

import { cases } from '../../../../../test/cases/search.json';
import { kinds } from './more-cases.json';
import { TOWN_OF_MAIN_STATION } from './main-stations';
import {
  LONDON_TERMINI,
  MAJOR_STATIONS,
  OTHER_NAMES,
} from './railway-knowledge';
import { createStationSearch, matchesText } from './station-search';

const search = createStationSearch(bundledStations);
const codes = (typed) => search(typed).map(({ crs }) => crs);
const first = (typed) => codes(typed)[0] ?? null;
const letters = (text) => text.toLowerCase().replace(/\(.*|[^a-z]/g, '');

/** The pairs of typed text and code for which another station comes first. */
const wrongAmong = (pairs) =>
  pairs
    .filter(([typed, crs]) => first(typed) !== crs)
    .map(([typed, crs]) => `${typed}: ${first(typed)}, not ${crs}`);

test.each(cases)('$kind: "$typed" finds $first', (each) => {
  expect(first(each.typed)).toBe(each.first);
});

test.each(Object.entries(kinds))('model-labelled: %s', (_kind, expected) => {
  expect(wrongAmong(Object.entries(expected))).toEqual([]);
});

test.each([
  ['name', ({ name }) => name],
  ['name in capitals', ({ name }) => name.toUpperCase().replace('&', 'AND')],
  ['code', ({ crs }) => crs.toLowerCase()],
])('every station comes first for its %s', (_what, typedFor) => {
  const pairs = bundledStations.map((each) => [typedFor(each), each.crs]);
  expect(wrongAmong(pairs)).toEqual([]);
});

test('no keystroke on the way to a name empties the list', () => {
  const keystrokes = bundledStations
    .filter(({ name }) => /[^a-z ]/i.test(name))
    .flatMap(({ name }) => [...name].map((_, at) => name.slice(0, at + 2)));
  expect(keystrokes.filter((typed) => first(typed) === null)).toEqual([]);
});

test.each([
  ['missing', (tail) => tail.slice(1)],
  ['extra', (tail) => `j${tail}`],
  ['wrong', (tail) => `z${tail.slice(1)}`],
  ['swapped', (tail) => tail[1] + tail[0] + tail.slice(2)],
])('a name with one letter %s is found', (_slip, slip) => {
  // A slip that spells another station's name or code is no slip.
  const taken = new Set(
    bundledStations.flatMap(({ crs, name }) => [crs, name].map(letters)),
  );
  const slips = bundledStations
    .map(({ crs, name }, number) => {
      const at = number % (name.length - 1);
      return [name.slice(0, at) + slip(name.slice(at)), crs];
    })
    .filter(([typed]) => typed.length > 2 && !taken.has(letters(typed)));

  expect(slips.filter(([typed, crs]) => !codes(typed).includes(crs))).toEqual(
    [],
  );
  expect(wrongAmong(slips).length / slips.length).toBeLessThan(0.02);
});

test("a town's name finds its main station, as does any other name", () => {
  const names = [
    ...Object.entries(TOWN_OF_MAIN_STATION),
    ...Object.entries(OTHER_NAMES),
  ].flatMap(([crs, known]) => [known].flat().map((name) => [name, crs]));
  expect(wrongAmong(names)).toEqual([]);
});

test('the major stations exist, and "london" lists the termini first', () => {
  expect(MAJOR_STATIONS.map(first)).toEqual(MAJOR_STATIONS);
  expect(codes('london').slice(0, LONDON_TERMINI.length)).toEqual(
    LONDON_TERMINI,
  );
});

test('namesakes are all listed', () => {
  expect(codes('waterloo').sort()).toEqual(['WAE', 'WAT', 'WLO']);
});

test('a code comes before names that start with it, but after a whole name', () => {
  const station = (crs, name) => ({ crs, name, lat: 0, lon: 0, feedId: crs });
  const found = createStationSearch([
    station('LDS', 'Leeds'),
    station('LEE', 'Somewhere'),
    station('XXX', 'Lee'),
  ])('lee');
  expect(found.map(({ name }) => name)).toEqual(['Lee', 'Somewhere', 'Leeds']);
});

test('a letter gives thirty different stations, and a huge paste none', () => {
  expect(new Set(codes('s')).size).toBe(30);
  expect(codes('x'.repeat(1_000_000))).toEqual([]);
});

test.each([
  ['', 'To work', true],
  ['WOR to', 'To work', true],
  ['ork', 'To work', false],
  ['to home', 'To work', false],
  ['mums cafe', 'Mum’s café', true],
  ['highbury and isl', 'Highbury & Islington', true],
  ['sain alb', 'St Albans City', true],
  ['liverpool stre', 'Liverpool St', true],
  ['oxford rd', 'Oxford Road', true],
  ['дом', 'Домой', true],
  ['дом', 'To work', false],
])('"%s" against the text "%s" is %s', (typed, text, matches) => {
  expect(matchesText(typed, text)).toBe(matches);
});
