// Every provider reply in this file is made up.
import {
  journeyOf,
  startBackend,
  stopBackends,
} from '../../../test/support/darwin-backend';
import {
  cancelled,
  coupled,
  departed,
  dividingTrain,
  joiningTrain,
  utc,
} from '../../../test/support/darwin-replies';
import { http } from '../../../test/support/darwin-stub';

afterEach(stopBackends);

const [main, rear] = dividingTrain;
const codesOf = ({ callingPoints }) => callingPoints.map(({ crs }) => crs);

function mainWith(index, part) {
  const locations = main.locations.with(index, {
    ...main.locations[index],
    ...part,
  });
  return { ...main, locations };
}

test('shows both portions of a dividing train', async () => {
  const journey = await journeyOf(main, rear);

  expect(journey.service.destination).toBe(
    'Portsmouth Harbour and Bognor Regis',
  );
  expect(codesOf(journey)).toEqual(['VIC', 'HRH', 'PMH']);
  expect(journey.portions).toMatchObject([
    {
      destination: 'Bognor Regis',
      callingPoints: [
        { crs: 'HRH', scheduled: utc('11:09'), state: 'upcoming' },
        { crs: 'BOG', scheduled: utc('11:52'), serviceId: 'rear' },
      ],
    },
  ]);
});

test('finds a division where passengers cannot get off', async () => {
  const journey = await journeyOf(mainWith(1, { isOperational: true }), rear);
  expect(codesOf(journey)).toEqual(['VIC', 'PMH']);
  expect(journey.portions).toHaveLength(1);
});

test.each([
  ['is cancelled', coupled('divide', 'rear', cancelled)],
  ['is only the next working', coupled('next', 'rear')],
  ['names a forgotten train', coupled('divide', 'lost')],
])('ignores an association that %s', async (_name, part) => {
  const journey = await journeyOf(mainWith(1, part), rear);
  expect(journey.service.destination).toBe('Portsmouth Harbour');
  expect(journey.portions).toBeUndefined();
});

test('follows a portion from before it divides', async () => {
  const journey = await journeyOf(rear, mainWith(0, departed('10:05')));

  expect(codesOf(journey)).toEqual(['VIC', 'HRH', 'BOG']);
  expect(journey.position).toEqual({ index: 1, at: false });
  expect(journey.portions).toBeUndefined();
});

test('follows a portion on after it joins', async () => {
  const journey = await journeyOf(...joiningTrain.toReversed());

  expect(codesOf(journey)).toEqual(['BOG', 'HRH', 'VIC']);
  expect(journey.callingPoints[1]).toMatchObject({
    scheduled: utc('09:20'),
    arrival: { scheduled: utc('09:14') },
  });
});

test('names both origins of a joined train', async () => {
  const { service } = await journeyOf(...joiningTrain);
  expect(service.origin).toBe('Portsmouth Harbour and Bognor Regis');
});

test('is as old as its oldest portion', async () => {
  const backend = await startBackend({ trains: dividingTrain });
  await backend.service('rear');
  backend.advance(20_000);
  const response = await backend.get('/service/main');

  expect(response.json().fetchedAt).toBe(utc('08:00'));
  expect(response.headers['cache-control']).toBe('public, max-age=5');
  expect(backend.calls('service')).toHaveLength(2);
});

test('fails rather than hide that a train divides', async () => {
  const backend = await startBackend({
    service: ({ subject }) => (subject === 'main' ? main : http(403)),
  });
  expect((await backend.get('/service/main')).statusCode).toBe(502);
});
