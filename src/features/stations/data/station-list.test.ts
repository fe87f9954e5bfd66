import { bundledStations } from '@contract/stations';
import { DAY } from '@contract/uk-time';

import { createFakeServices } from '../../../../test/support/fake-services';
import { stationListOf } from './station-list';

jest.mock('@/core/notify', () => ({}));

let services;

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  services = createFakeServices();
});

function renameReading(name, overrides = {}) {
  return bundledStations.map((station) =>
    station.crs === 'RDG' ? { ...station, name, ...overrides } : station,
  );
}

/** Offers `stations` to the list, and returns Reading's name afterwards. */
async function refreshWith(stations) {
  services.rail.stations = stations;
  const { refreshIfDue, directory } = stationListOf(services);
  await refreshIfDue();
  return directory.getState().nameOf('RDG');
}

test('applies a renamed station', async () => {
  expect(await refreshWith(renameReading('Renamed'))).toBe('Renamed');
});

test.each([
  ['is truncated', renameReading('Renamed').slice(1000)],
  [
    'has coordinates outside Britain',
    renameReading('Renamed', { lat: 0, lon: 0 }),
  ],
])('ignores a list that %s', async (_name, stations) => {
  expect(await refreshWith(stations)).toBe('Reading');
});

test.each([
  [6, 'First'],
  [7, 'Second'],
])('after %i days the name is %s', async (dayCount, expected) => {
  await refreshWith(renameReading('First'));
  jest.setSystemTime(Date.now() + dayCount * DAY);

  expect(await refreshWith(renameReading('Second'))).toBe(expected);
});
