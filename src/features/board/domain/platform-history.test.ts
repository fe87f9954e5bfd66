import {
  createBoardReply,
  createService,
} from '../../../../test/support/fake-rail-client';
import { toInstant } from '../../../../test/support/sample-trains';
import { departuresAt } from './board';
import { previousPlatform, withSightings } from './platform-history';

const BOARD = departuresAt('RDG');

function recordPlatform(history, platform, fetchedAt = toInstant('08:00')) {
  return withSightings(
    history,
    BOARD,
    createBoardReply([createService('08:30', { platform })], fetchedAt),
  );
}

test.each([
  [['3', '3'], undefined],
  [[null, '3'], undefined],
  [['3', null], undefined],
  [['3', '7'], '3'],
  [['3', '7', '7'], '3'],
  [['3', null, '7'], '3'],
  [['3', '7', '3'], '7'],
])('after platforms %j the previous platform is %s', (platforms, expected) => {
  let history = new Map();
  for (const platform of platforms) history = recordPlatform(history, platform);
  const service = createService('08:30', { platform: platforms.at(-1) });

  expect(previousPlatform(history, BOARD, service)).toBe(expected);
});

test('an older reply is not a platform change', () => {
  const history = recordPlatform(
    recordPlatform(new Map(), '7'),
    '3',
    toInstant('07:50'),
  );

  expect(
    previousPlatform(history, BOARD, createService('08:30', { platform: '3' })),
  ).toBeUndefined();
});
