// Every provider reply in this file is made up.
import {
  journeyOf,
  startBackend,
  stopBackends,
} from '../../../test/support/darwin-backend';
import {
  arrived,
  arrives,
  cancelled,
  departed,
  departs,
  loopTrain,
  stop,
  train,
  utc,
} from '../../../test/support/darwin-replies';

afterEach(stopBackends);

test('describes the train at its origin, and each stop in full', async () => {
  const { service, callingPoints } = await journeyOf(
    train(
      'a',
      [
        stop('PAD', departed('08:00', '08:03:40'), {
          platform: '4',
          tiploc: 'PADTON',
        }),
        stop('SLO', arrived('08:14', '08:17'), departs('08:15', '08:18'), {
          platform: '2',
          platformIsHidden: true,
        }),
        stop('RDG', arrives('08:27'), {
          arrivalType: 'Delayed',
          platform: '9',
        }),
      ],
      {
        delayReason: { Value: 1 },
        formation: [{ tiploc: 'PADTON', coaches: [{}, {}] }],
      },
    ),
  );

  expect(service).toMatchObject({
    origin: 'London Paddington',
    destination: 'Reading',
    actual: utc('08:03'),
    platform: '4',
    status: 'delayed',
    reason: 'Delayed by swans',
    coaches: 2,
  });
  expect(callingPoints.slice(1)).toEqual([
    {
      serviceId: 'a',
      crs: 'SLO',
      name: 'Slough',
      scheduled: utc('08:15'),
      expected: utc('08:18'),
      actual: null,
      platform: null,
      state: 'current',
      arrival: {
        scheduled: utc('08:14'),
        expected: null,
        actual: utc('08:17'),
      },
    },
    {
      serviceId: 'a',
      crs: 'RDG',
      name: 'Reading',
      scheduled: utc('08:27'),
      expected: null,
      actual: null,
      platform: '9',
      state: 'upcoming',
      delayed: true,
    },
  ]);
});

test('keeps the booked ends of a train that is cancelled throughout', async () => {
  const stops = [
    stop('PAD', departs('08:00'), cancelled),
    stop('RDG', arrives('08:27'), cancelled),
  ];
  expect(
    await journeyOf(train('a', stops, { cancelReason: { Value: 1 } })),
  ).toMatchObject({
    service: {
      destination: 'Reading',
      status: 'cancelled',
      reason: 'Cancelled by swans',
    },
    callingPoints: [{ state: 'upcoming' }, { state: 'upcoming' }],
    position: null,
  });
});

test('gives a bus no platforms', async () => {
  const stops = [stop('PAD', departs('08:00'), { platform: 'BUS' })];
  expect(
    await journeyOf(train('a', stops, { serviceType: 'bus' })),
  ).toMatchObject({
    service: { isBus: true, platform: null },
    callingPoints: [{ platform: null }],
  });
});

test.each([
  ['the provider has forgotten', null],
  ['has no stops', train('a', undefined)],
  ['carries no passengers', { ...loopTrain, isPassengerService: false }],
])('answers 404 for a train that %s', async (_name, answer) => {
  const backend = await startBackend({ service: () => answer });
  const response = await backend.get('/service/a');
  expect([response.statusCode, response.json().code]).toEqual([
    404,
    'serviceGone',
  ]);
});
