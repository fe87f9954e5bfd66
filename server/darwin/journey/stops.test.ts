// Every provider reply in this file is made up.
import { journeyOf, stopBackends } from '../../../test/support/darwin-backend';
import {
  arrived,
  arrives,
  calls,
  cancelled,
  departed,
  departs,
  loopTrain,
  stop,
  train,
  utc,
  wall,
} from '../../../test/support/darwin-replies';

afterEach(stopBackends);

const junction = (part) => ({ locationName: 'AIRPTJN', isPass: true, ...part });
const left = stop('PAD', departed('08:00'));
const slough = (...parts) => stop('SLO', calls('08:15'), ...parts);
const end = stop('RDG', arrives('08:30'));

test.each([
  [
    'before the start',
    [stop('PAD', departs('08:00')), slough(), end],
    'current upcoming upcoming',
    null,
  ],
  [
    'between stops',
    [left, slough(), end],
    'passed current upcoming',
    { index: 1, at: false },
  ],
  [
    'standing at a stop',
    [left, slough(arrived('08:15')), end],
    'passed current upcoming',
    { index: 1, at: true },
  ],
  [
    'past a stop that logs nothing',
    [left, slough({ departureType: 'NoLog' }), end],
    'passed passed current',
    { index: 2, at: false },
  ],
  [
    'seen at a later junction',
    [left, slough(), junction(departed('08:20')), end],
    'passed passed current',
    { index: 2, at: false },
  ],
  [
    'with its next stop cancelled',
    [left, slough(cancelled), end],
    'passed upcoming current',
    { index: 2, at: false },
  ],
  [
    'yet to start from further on',
    [stop('PAD', departs('08:00'), cancelled), slough(), end],
    'upcoming current upcoming',
    null,
  ],
  [
    'after the end',
    [left, slough(), stop('RDG', arrived('08:30'))],
    'passed passed passed',
    null,
  ],
])('a train %s', async (_name, locations, states, position) => {
  const journey = await journeyOf(train('a', locations));
  expect(journey.callingPoints.map(({ state }) => state).join(' ')).toBe(
    states,
  );
  expect(journey.position).toEqual(position);
});

test('tells the two calls of a loop apart', async () => {
  const { callingPoints, position } = await journeyOf(loopTrain);

  expect(callingPoints.filter(({ crs }) => crs === 'CLJ')).toMatchObject([
    { scheduled: utc('09:09'), state: 'passed' },
    { scheduled: utc('10:05'), state: 'current' },
  ]);
  expect(position).toEqual({ index: 3, at: false });
});

test('lists public stops only', async () => {
  const { callingPoints } = await journeyOf(
    train('a', [
      { ...left, serviceIsSupressed: true },
      stop('EAL', departs('08:05'), { isPass: true, platform: '1' }),
      { locationName: 'SIDINGS', ...calls('08:08') },
      slough({ isOperational: true }),
      stop('MAI', calls('08:20'), { serviceIsSupressed: true }),
      stop('TWY', { std: 'soon' }),
      end,
    ]),
  );
  expect(callingPoints.map(({ crs }) => crs)).toEqual(['PAD', 'RDG']);
});

test("keeps the feed's order around a cancelled stop", async () => {
  const { callingPoints } = await journeyOf(
    train('a', [
      stop('SLO', departs('10:10', '10:30')),
      stop('MAI', calls('10:17'), cancelled),
      stop('RDG', arrives('10:30', '10:48')),
    ]),
  );
  expect(callingPoints).toMatchObject([
    { name: 'Slough', expected: utc('10:30') },
    { name: 'Maidenhead', expected: null, cancelled: true },
    { name: 'Reading', expected: utc('10:48') },
  ]);
});

test('shows the arrival where a train is cut short', async () => {
  const { service, callingPoints } = await journeyOf(
    train('a', [
      stop('PAD', departs('08:02')),
      stop('RDG', calls('08:27')),
      stop('DID', arrives('08:40', '08:44'), {
        std: wall('08:42'),
        departureType: 'Forecast',
      }),
      stop('OXF', arrives('09:00'), cancelled),
    ]),
  );
  expect(service).toMatchObject({
    status: 'onTime',
    destination: 'Didcot Parkway',
  });
  expect(callingPoints[2]).toMatchObject({
    scheduled: utc('08:40'),
    expected: utc('08:44'),
  });
  expect(callingPoints.filter((point) => point.cancelled)).toMatchObject([
    { crs: 'OXF' },
  ]);
});
