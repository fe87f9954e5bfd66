import { departuresAt } from '@/features/board/domain/board';

import {
  createCallingPoint,
  createService,
} from '../../../../test/support/fake-rail-client';
import { toInstant } from '../../../../test/support/sample-trains';
import { trainHere } from './train-here';

const LOOP_JOURNEY = {
  service: createService('09:00', { platform: '1' }),
  callingPoints: [
    createCallingPoint('WAT', '09:00', { platform: '1', state: 'passed' }),
    createCallingPoint('CLJ', '09:09', { platform: '11', state: 'passed' }),
    createCallingPoint('KNG', '09:30', { platform: '3', state: 'passed' }),
    createCallingPoint('CLJ', '10:05', { platform: '4', state: 'current' }),
    createCallingPoint('WAT', '10:17', { platform: '20' }),
  ],
  fetchedAt: toInstant('09:40'),
};

function getPlatform({ crs = 'CLJ', scheduled = undefined, listing = null }) {
  const subject = { board: departuresAt(crs), train: { scheduled }, listing };
  return trainHere(subject, LOOP_JOURNEY).platform;
}

test('identifies a repeated call by its scheduled time', () => {
  expect(getPlatform({ scheduled: toInstant('09:09') })).toBe('11');
});

test('uses the next call when there is no scheduled time', () => {
  expect(getPlatform({})).toBe('4');
});

test('returns no platform for a station that is not on the route', () => {
  expect(getPlatform({ crs: 'RDG' })).toBeNull();
});

test.each([
  ['09:39', '4'],
  ['09:41', '6'],
])(
  'with a board fetched at %s, uses the newer platform %s',
  (clockTime, expected) => {
    const listing = {
      service: createService('10:05', { platform: '6' }),
      fetchedAt: toInstant(clockTime),
    };

    expect(getPlatform({ listing })).toBe(expected);
  },
);
