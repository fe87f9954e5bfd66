import { toIso, toUkWallTime } from './uk-time';

test.each([
  ['winter', '2027-01-12T23:59:00Z', '2027-01-12T23:59:00'],
  ['summer midnight', '2027-06-01T23:00:00Z', '2027-06-02T00:00:00'],
  ['before spring', '2027-03-28T00:59:59Z', '2027-03-28T00:59:59'],
  ['after spring', '2027-03-28T01:00:00Z', '2027-03-28T02:00:00'],
  ['before autumn', '2027-10-31T00:59:59Z', '2027-10-31T01:59:59'],
  ['after autumn', '2027-10-31T01:00:00Z', '2027-10-31T01:00:00'],
])('reads UK clocks: %s', (_name, instant, wallTime) => {
  expect(toUkWallTime(Date.parse(instant))).toBe(wallTime);
});

test('writes an instant with no fraction', () => {
  expect(toIso(Date.parse('2027-01-12T08:02:03.900Z'))).toBe(
    '2027-01-12T08:02:03Z',
  );
});
