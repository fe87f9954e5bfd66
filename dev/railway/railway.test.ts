import { bundledStations } from '@contract/stations';
import { HOUR, MINUTE } from '@contract/uk-time';

import { buildServer } from '../../server/build-server';
import { readSettings } from '../../server/settings';
import { addFaultRoutes } from './fault-routes';
import { startRailway } from './start-railway';

const at = (time) => `2027-01-12T${time}:00Z`;

let now, railway, server;

beforeEach(async () => {
  now = Date.parse(at('08:00'));
  railway = await startRailway({ now: () => now });
  const settings = readSettings({ ...railway.env, DARWIN_CALL_GAP_MS: '0' });
  server = await buildServer(settings._unsafeUnwrap(), { now: () => now });
  addFaultRoutes(server, railway);
});

afterEach(() => Promise.all([server.close(), railway.close()]));

const get = async (url) => (await server.inject(url)).json();
const rows = async (query) => (await get(`/board?${query}`)).services;
const journey = ({ serviceId }) =>
  get(`/service/${encodeURIComponent(serviceId)}`);

describe('the timetable', () => {
  test.each([
    ['in the morning', '2027-01-12T08:01:20Z'],
    ['across a summer midnight', '2027-06-30T22:40:00Z'],
    ['in the small hours', '2027-01-12T03:10:00Z'],
    ['as the clocks go forward', '2027-03-28T00:45:00Z'],
    ['before the clocks go back', '2027-10-30T22:55:00Z'],
    ['in the repeated hour', '2027-10-31T01:45:00Z'],
  ])('boards and journeys agree %s', async (_when, instant) => {
    now = Date.parse(instant);
    const board = await rows('crs=RDG');
    expect(board.length).toBeGreaterThan(40);
    for (const row of board) {
      const { scheduled, expected, platform } = row;
      expect(Date.parse(scheduled) - now).toBeGreaterThan(-30 * MINUTE);
      expect(Date.parse(scheduled) - now).toBeLessThan(2 * HOUR + 2 * MINUTE);
      expect((await journey(row)).callingPoints).toContainEqual(
        expect.objectContaining({ crs: 'RDG', scheduled, expected, platform }),
      );
    }
  });

  test('every station has departures', async () => {
    const silent = [];
    const unchecked = bundledStations.values();
    const check = async () => {
      for (const { crs } of unchecked) {
        if (!(await rows(`crs=${crs}`))?.length) silent.push(crs);
      }
    };
    await Promise.all(Array.from({ length: 8 }, check));
    expect(silent).toEqual([]);
  }, 180_000);

  test('Clapham Junction takes two pages and has every kind of trouble', async () => {
    const { services, notices } = await get('/board?crs=CLJ');
    const kinds = services.map(
      ({ status, expected }) => `${status} ${Boolean(expected)}`,
    );
    expect(services.length).toBeGreaterThan(149);
    expect(railway.calls.board).toBe(2);
    expect(new Set(kinds)).toEqual(
      new Set([
        'onTime true',
        'delayed true',
        'delayed false',
        'cancelled false',
      ]),
    );
    expect(services.some(({ platform }) => platform === null)).toBe(true);
    expect(notices).toEqual([
      expect.stringMatching(/^The lift .* closed today\.$/),
    ]);
  });

  test('a fast train to Slough overtakes a slow one', async () => {
    const board = await rows('crs=RDG&filter=SLO');
    const arrivals = board.flatMap((row) => row.filterArrival ?? []);
    expect(arrivals).not.toEqual([...arrivals].sort());
  });

  test('a train from Victoria divides, and a filter follows its portion', async () => {
    const board = await rows('crs=VIC&filter=BOG');
    const row = board.findLast(({ status }) => status === 'onTime');
    expect(row).toMatchObject({
      destination: 'Portsmouth Harbour and Bognor Regis',
      filterArrival: expect.any(String),
      platform: null,
    });
    expect((await journey(row)).portions).toMatchObject([
      { destination: 'Bognor Regis' },
    ]);
  });

  test('the Manchester train changes platform at Reading', async () => {
    const platform = async () =>
      (await rows('crs=RDG')).find(({ scheduled }) => scheduled === at('08:15'))
        .platform;
    expect(await platform()).toBe('3');
    now += 2 * MINUTE;
    expect(await platform()).toBe('7');
  });

  test('buses serve Henley', async () => {
    expect((await rows('crs=HOT'))[0].isBus).toBe(true);
  });
});

describe('a staged train', () => {
  const train = {
    id: 'Ab+c/9xQ==',
    stops: [
      { crs: 'PAD', time: at('08:02'), platform: '4' },
      { crs: 'SLO', time: at('08:15'), cancelled: true },
      { crs: 'RDG', time: at('08:28'), platform: '9' },
    ],
  };

  test.each([
    [{}, { status: 'onTime', platform: '4', destination: 'Reading' }],
    [{ lateMinutes: 3 }, { status: 'delayed', expected: at('08:05') }],
    [{ noEstimate: true }, { status: 'delayed', expected: null }],
    [{ noReport: true }, { status: 'unknown' }],
    [{ cancelled: true }, { status: 'cancelled' }],
    [
      { coaches: 9, via: 'SLO' },
      { coaches: 9, via: 'via Slough' },
    ],
  ])('with %j is the whole board', async (options, row) => {
    railway.stage([{ ...train, ...options }]);
    expect(await rows('crs=PAD')).toMatchObject([row]);
  });

  test('moves with the clock, and is gone once the timetable is back', async () => {
    railway.stage([{ ...train, lateMinutes: 3, reason: 'speedRestriction' }]);
    const [row] = await rows('crs=PAD&filter=SLO');
    expect(row.filterCancelled).toBe(true);

    now += 10 * MINUTE;
    expect(await journey(row)).toMatchObject({
      service: { actual: at('08:05'), reason: expect.stringMatching(/speed/) },
      position: { index: 2, at: false },
    });

    railway.stage(null);
    now += MINUTE;
    expect(await journey(row)).not.toHaveProperty('service');
  });
});

test.each([
  ['fail', 502],
  ['throttle', 429],
  ['stall', 504],
])('the %s switch makes the backend answer %i', async (fault, status) => {
  await server.inject({ method: 'POST', url: `/dev/fault/${fault}` });
  expect(await get('/dev/fault')).toEqual({ fault });
  expect((await server.inject('/board?crs=RDG')).statusCode).toBe(status);
});

test("one product's key does not open another", async () => {
  const { DARWIN_REFERENCE_URL, DARWIN_BOARDS_KEY } = railway.env;
  const reply = await fetch(`${DARWIN_REFERENCE_URL}/GetReasonCodeList`, {
    headers: { 'x-apikey': DARWIN_BOARDS_KEY },
  });
  expect(reply.status).toBe(401);
});
