import { err, ok } from 'neverthrow';

import { createLiveCache } from './live-cache';

function setUp() {
  const clock = { now: 100_000 };
  const cache = createLiveCache({
    now: () => clock.now,
    maxBytes: 2,
    bytesOf: () => 1,
  });
  const load = jest.fn(async () => ok({ value: 'a', fetchedAt: clock.now }));
  return { clock, cache, load };
}

test.each([
  [24_999, 1],
  [25_000, 2],
  [-1, 2],
])('after %i ms it has loaded %i times', async (ms, loads) => {
  const { clock, cache, load } = setUp();
  await cache('a', load);
  clock.now += ms;
  await cache('a', load);
  expect(load).toHaveBeenCalledTimes(loads);
});

test('makes room by dropping what was used longest ago', async () => {
  const { cache, load } = setUp();
  for (const key of 'abaca') await cache(key, load);
  expect(load).toHaveBeenCalledTimes(3);
  await cache('b', load);
  expect(load).toHaveBeenCalledTimes(4);
});

test('tries a failing key three times in ten seconds', async () => {
  const { clock, cache, load } = setUp();
  const fail = jest.fn(async () => err({ kind: 'feedTimeout' }));
  for (let attempt = 0; attempt < 50; attempt++) {
    expect((await cache('a', fail)).error).toEqual({ kind: 'feedTimeout' });
  }
  expect(fail).toHaveBeenCalledTimes(3);

  clock.now += 10_000;
  expect((await cache('a', load)).isOk()).toBe(true);
});

test('is not wedged by a load that throws', async () => {
  const { cache, load } = setUp();
  await expect(
    cache('a', () => Promise.reject(new Error('bug'))),
  ).rejects.toThrow('bug');
  expect((await cache('a', load)).isOk()).toBe(true);
});
