import { createService } from '../../../../test/support/fake-rail-client';
import { toInstant } from '../../../../test/support/sample-trains';
import { firstThere } from './first-there';

const SLOW = createService('08:05', { filterArrival: toInstant('08:50') });
const FAST = createService('08:10', { filterArrival: toInstant('08:30') });

test('returns a later train that arrives first', () => {
  expect(firstThere([SLOW, FAST])).toBe(FAST);
});

test('does not return the top row', () => {
  expect(firstThere([FAST, SLOW])).toBeUndefined();
});

test.each([
  { status: 'cancelled' },
  { filterCancelled: true },
  { filterUnconfirmed: true },
  { filterArrival: null },
])('ignores a train with %j', (overrides) => {
  expect(firstThere([SLOW, { ...FAST, ...overrides }])).toBeUndefined();
});
