// Every provider reply in this file is made up.
import { bundledStations } from '@contract/stations';
import { DAY, MINUTE } from '@contract/uk-time';

import { startBackend, stopBackends } from '../../test/support/darwin-backend';
import { http, stall } from '../../test/support/darwin-stub';
import { chooseName } from './choose-name';

afterEach(stopBackends);

const listNaming = (Value) => () => ({
  StationList: [
    { crs: 'RDG', Value },
    { crs: 'ZZZ', Value: 'Nowhere (Bus)' },
    { crs: 'PAD' },
  ],
});

const readingIn = ({ stations }) =>
  stations.find(({ crs }) => crs === 'RDG').name;

test('takes a new name, and neither adds, drops nor moves a station', async () => {
  const backend = await startBackend({ stations: listNaming('Reading Abbey') });
  expect((await backend.stations()).stations).toEqual(
    bundledStations.map((each) =>
      each.crs === 'RDG' ? { ...each, name: 'Reading Abbey' } : each,
    ),
  );
});

test('asks weekly, keeps what it has through a failure and tries again', async () => {
  const backend = await startBackend({ stations: listNaming('Reading Abbey') });
  await backend.stations();
  backend.advance(6 * DAY);
  await backend.stations();
  expect(backend.calls('stations')).toHaveLength(1);

  backend.answers.stations = () => http(401);
  backend.advance(DAY);
  expect(readingIn(await backend.stations())).toBe('Reading Abbey');
  await backend.stations();
  expect(backend.calls('stations')).toHaveLength(2);

  backend.answers.stations = listNaming('Reading Riverside');
  backend.advance(5 * MINUTE);
  expect(readingIn(await backend.stations())).toBe('Reading Riverside');
});

test.each([
  ['fails', http(500)],
  ['stalls', stall],
  ['sends an empty list', { StationList: [] }],
])('serves our own list when the provider %s', async (_name, answer) => {
  const backend = await startBackend({ stations: () => answer });
  expect((await backend.stations()).stations).toEqual(bundledStations);
});

test.each([
  ['SOT', 'STOKE ON TRENT', 'Stoke-on-Trent'],
  ['DID', 'Didcot Pkwy', 'Didcot Parkway'],
  ['RDG', 'Reading (Berks)', 'Reading'],
  ['PAD', 'Paddington', 'London Paddington'],
  ['MAI', 'Maiden Head Station', 'Maidenhead'],
  ['DID', 'Didcot Junction', 'Didcot Junction'],
  ['ZZZ', 'Nowhere (Bus)', 'Nowhere (Bus)'],
  [undefined, 'Somewhere', 'Somewhere'],
])('%s, which the provider calls %s, is %s', (crs, theirs, name) => {
  expect(chooseName(crs, theirs)).toBe(name);
});
