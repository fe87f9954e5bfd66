// Every provider reply in this file is made up.
import {
  idsOf,
  rowsOf,
  stopBackends,
} from '../../../test/support/darwin-backend';
import {
  arrives,
  board,
  calls,
  cancelled,
  departed,
  departs,
  place,
  row,
  utc,
  wall,
} from '../../../test/support/darwin-replies';

afterEach(stopBackends);

const rowsWith = (...parts) =>
  rowsOf(board([row('a', departs('08:02'), ...parts)]));

test.each([
  { isPassengerService: false },
  { isOperationalCall: true },
  { filterLocationOperational: true },
  { serviceIsSupressed: true },
  { serviceIsSuppressed: true },
])('keeps a row with %j off the sign', async (flags) => {
  expect(await rowsWith(flags)).toEqual([]);
});

test('shows a suppressed train once it has left', async () => {
  const reply = board([
    row('a', departed('07:40'), { serviceIsSupressed: true }),
  ]);
  expect(await rowsOf(reply, { query: 'crs=PAD&offset=-60' })).toHaveLength(1);
});

test('names where a train now goes, unless it is cancelled', async () => {
  const altered = {
    currentOrigins: [place('EAL')],
    currentDestinations: [place('SLO')],
  };

  expect(await rowsWith(altered)).toMatchObject([
    { origin: 'Ealing Broadway', destination: 'Slough' },
  ]);
  expect(await rowsWith(altered, cancelled)).toMatchObject([
    { origin: 'London Paddington', destination: 'Reading' },
  ]);
});

test('names both ends of a train that joins and divides', async () => {
  const ends = {
    origin: [place('VIC'), place('LBG')],
    destination: [place('PMH'), place('BOG', { via: 'via Arundel' })],
  };
  expect(await rowsWith(ends)).toMatchObject([
    {
      origin: 'London Victoria and London Bridge',
      destination: 'Portsmouth Harbour and Bognor Regis',
      via: 'via Arundel',
    },
  ]);
});

test('lists a train on a loop at each of its calls', async () => {
  const loop = { isCircularRoute: true };
  const reply = board([
    row('a', calls('08:09'), loop),
    row('a', calls('09:05'), loop),
  ]);
  expect(idsOf(await rowsOf(reply, { query: 'crs=CLJ' }))).toEqual(['a', 'a']);
});

describe('a train that is cut short at this station', () => {
  const endsHere = {
    ...arrives('08:10', '08:40'),
    std: wall('08:11'),
    departureType: 'Forecast',
  };

  test('arrives, and does not depart for where it already is', async () => {
    const reply = board([row('a', endsHere)]);
    expect(await rowsOf(reply, { query: 'crs=RDG' })).toEqual([]);
    expect(
      await rowsOf(reply, { query: 'crs=RDG&type=arrivals' }),
    ).toMatchObject([{ expected: utc('08:40') }]);
  });

  test('is cancelled to its booked destination, if that is given', async () => {
    const reply = board([
      row('a', endsHere, { currentDestinations: [place('SLO')] }),
    ]);
    expect(await rowsOf(reply, { query: 'crs=SLO' })).toMatchObject([
      { destination: 'Reading', status: 'cancelled' },
    ]);
  });
});
