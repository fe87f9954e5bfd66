// Every later release must read v1.json. Add samples; do not edit these.
import { storageKeys } from '@/core/storage/keys';
import { boardCacheOf } from '@/features/board/data/board-cache';
import { departuresAt } from '@/features/board/domain/board';
import { watchBackendUrl } from '@/features/companion/data/follow-phone';
import { favouritesOf } from '@/features/favourites/data/favourites-store';
import { entitlementOf } from '@/features/premium/data/entitlement-store';
import { tipsOf } from '@/features/premium/data/tips-store';
import { settingsOf } from '@/features/settings/data/settings-store';
import { stationListOf } from '@/features/stations/data/station-list';
import { loadGlance } from '@/features/widget/data/load-glance';
import { DAY } from '@contract/uk-time';

import { createFakeServices } from '../support/fake-services';
import { SAMPLE_TIME } from '../support/sample-trains';
import samples from './v1.json';

jest.mock('react-native', () => ({}));
jest.mock('@/core/notify', () => ({}));

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: SAMPLE_TIME, advanceTimers: true });
  services = createFakeServices();
  for (const [key, value] of Object.entries(samples))
    services.storage.values.set(key, value);
});

test('every storage key has a sample', () => {
  expect(Object.keys(samples)).toEqual(Object.values(storageKeys));
});

test.each([
  ['amberdue.entitlement.v1', entitlementOf],
  ['amberdue.favourites.v1', favouritesOf],
  ['amberdue.settings.v1', settingsOf],
  ['amberdue.tips.v1', tipsOf],
])('reads %s unchanged', async (key, getStore) => {
  const store = getStore(services);
  await store.ready;

  expect(store.getState()).toEqual(JSON.parse(samples[key]));
});

test('reads the board cache', async () => {
  const [expected] = JSON.parse(samples['amberdue.boardCache.v1']);

  expect(await boardCacheOf(services).read(departuresAt('RDG'))).toEqual(
    expected,
  );
});

test('reads the station updates', async () => {
  const { ready, directory } = stationListOf(services);
  await ready;

  expect(directory.getState().nameOf('RDG')).toBe('Reading General');
});

test('reads the watch’s backend address', async () => {
  expect(await watchBackendUrl(services)).toBe('https://phone.example.com');
});

test('reads the widget’s snapshot', async () => {
  expect(await loadGlance(services)).toMatchObject({
    board: { stationCrs: 'OXF' },
  });
});

test('reads the widget’s first use', async () => {
  jest.setSystemTime(SAMPLE_TIME + 6 * DAY);

  expect(await loadGlance(services)).toEqual({ kind: 'locked' });
});
