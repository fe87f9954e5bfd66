import { MINUTE, SECOND } from '@contract/uk-time';

import { createFakeRailClient } from '../../../test/support/fake-rail-client';
import { resolveAfter } from '../../../test/support/resolve-after';
import { notify } from '../notify';
import { createFeed } from './feed';

jest.mock('../notify', () => ({ notify: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 0 });
});

function createTestFeed({ httpStatus = 200, cachedReply = undefined } = {}) {
  const rail = Object.assign(createFakeRailClient(), { httpStatus });
  const requestSeconds = [];
  const feed = createFeed(() => {
    requestSeconds.push(Math.round(Date.now() / SECOND));
    return rail.getBoard({ stationCrs: 'RDG' });
  }, cachedReply);
  return { feed, rail, requestSeconds };
}

test('fetches every 30 s while watched', async () => {
  const { feed, requestSeconds } = createTestFeed();
  feed.watch();
  await jest.advanceTimersByTimeAsync(100 * SECOND);

  expect(requestSeconds).toEqual([0, 30, 60, 90]);
});

test('stops fetching when it is no longer watched', async () => {
  const { feed, requestSeconds } = createTestFeed();
  const stopWatching = feed.watch();
  stopWatching();
  await jest.advanceTimersByTimeAsync(5 * MINUTE);

  expect(requestSeconds).toEqual([0]);
});

test.each([429, 500])(
  'backs off to 2 minutes after three %i responses',
  async (httpStatus) => {
    const { feed, requestSeconds } = createTestFeed({ httpStatus });
    feed.watch();
    await jest.advanceTimersByTimeAsync(6 * MINUTE);

    expect(requestSeconds).toEqual([0, 30, 60, 180, 300]);
  },
);

test('ends the backoff after a success', async () => {
  const { feed, rail, requestSeconds } = createTestFeed({ httpStatus: 500 });
  feed.watch();
  await jest.advanceTimersByTimeAsync(100 * SECOND);
  rail.httpStatus = 200;
  await jest.advanceTimersByTimeAsync(120 * SECOND);

  expect(requestSeconds).toEqual([0, 30, 60, 180, 210]);
});

test('does not count an empty board as a failure', async () => {
  const { feed, rail, requestSeconds } = createTestFeed();
  rail.services = [];
  feed.watch();
  await jest.advanceTimersByTimeAsync(100 * SECOND);

  expect(requestSeconds).toEqual([0, 30, 60, 90]);
});

test('notifies the user of a 429', async () => {
  createTestFeed({ httpStatus: 429 }).feed.watch();
  await jest.advanceTimersByTimeAsync(SECOND);

  expect(notify).toHaveBeenCalledWith('Live data busy, retrying');
});

test('a slow cache read does not replace a live reply', async () => {
  const { feed } = createTestFeed({
    cachedReply: resolveAfter(SECOND, { fetchedAt: 'cached' }),
  });
  feed.watch();
  await jest.advanceTimersByTimeAsync(2 * SECOND);

  expect(feed.store.getState().reply.fetchedAt).toBe('1970-01-01T00:00:00Z');
});
