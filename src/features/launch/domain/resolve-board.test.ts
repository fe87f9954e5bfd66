import { bundledStations } from '@contract/stations';

import { southOf } from '../../../../dev/stand-ins/south-of';
import { cases } from '../../../../test/cases/nearest.json';
import { resolveBoard } from './resolve-board';

const POSITION = southOf('RDG', 0);

function getResolvedName(...favourites) {
  const withCoordinates = favourites.map(({ metres, ...favourite }) => ({
    ...favourite,
    ...southOf('RDG', metres),
  }));
  return resolveBoard(POSITION, bundledStations, withCoordinates).favouriteName;
}

test.each(cases.filter(({ nearest }) => nearest))(
  '$place is $metres m from $nearest',
  (testCase) => {
    const { board, metres } = resolveBoard(testCase, bundledStations, []);

    expect(board.stationCrs).toBe(testCase.nearest);
    expect(Math.abs(metres - testCase.metres)).toBeLessThan(1);
  },
);

test.each(cases.filter(({ nearest }) => !nearest))(
  '$place has no station within 50 km',
  (testCase) => {
    expect(resolveBoard(testCase, bundledStations, [])).toBeNull();
  },
);

test.each([
  [499, 'Home'],
  [501, null],
])('a favourite at %i m resolves to %s', (metres, expected) => {
  expect(getResolvedName({ name: 'Home', order: 0, metres })).toBe(expected);
});

test('prefers the nearer favourite', () => {
  expect(
    getResolvedName(
      { name: 'Far', order: 0, metres: 400 },
      { name: 'Near', order: 1, metres: 300 },
    ),
  ).toBe('Near');
});

test('breaks a tie by the lowest order', () => {
  expect(
    getResolvedName(
      { name: 'Second', order: 1, metres: 300 },
      { name: 'First', order: 0, metres: 300 },
    ),
  ).toBe('First');
});
