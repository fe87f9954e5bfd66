import { bundledStations } from '@contract/stations';

import { createFakeServices } from '../../../../test/support/fake-services';
import { keepIndexed } from './keep-indexed';

/** Simulates a launch on `storage`, and returns the station entries it indexed. */
async function runIndexing(storage, replace = jest.fn()) {
  jest.useFakeTimers();
  keepIndexed({ ...createFakeServices(), storage }, { replace });
  await jest.runAllTimersAsync();
  return replace.mock.calls.find(([group]) => group === 'stations')?.[1] ?? [];
}

test('indexes every station on the first launch', async () => {
  expect(await runIndexing(createFakeServices().storage)).toHaveLength(
    bundledStations.length,
  );
});

test('does not index an unchanged station list again', async () => {
  const { storage } = createFakeServices();
  await runIndexing(storage);

  expect(await runIndexing(storage)).toEqual([]);
});

test('retries on the next launch after a failure', async () => {
  const { storage } = createFakeServices();
  await runIndexing(
    storage,
    jest.fn().mockRejectedValue(new Error('Index unavailable')),
  );

  expect(await runIndexing(storage)).toHaveLength(bundledStations.length);
});
