// Every provider reply in this file is made up.
import fc from 'fast-check';

import { boardReplySchema, serviceReplySchema } from '@contract/replies';

import { startBackend, stopBackends } from '../../test/support/darwin-backend';
import { board, place, train, wall } from '../../test/support/darwin-replies';

afterEach(stopBackends);

const RUNS = { seed: 20270112, numRuns: 150 };
const HIDDEN = 'HIDDEN';

const rarely = fc.constantFrom(undefined, undefined, false, false, null, true);
const rid = fc.constantFrom('a', 'b');
const crs = fc.constantFrom('PAD', 'SLO', 'RDG');
const time = fc.option(
  fc.integer({ min: 10, max: 59 }).map((minute) => wall(`08:${minute}`)),
);
const type = fc.constantFrom(
  'Forecast',
  'Actual',
  'NoLog',
  'Delayed',
  undefined,
);
const ends = fc.array(
  crs.map((code) => place(code)),
  { minLength: 1, maxLength: 2 },
);

// It has the fields of a row and of a location, so it serves as either.
const visit = fc
  .tuple(
    crs.map((code) => place(code)),
    fc.constantFrom(
      { platform: '4' },
      { platform: HIDDEN, platformIsHidden: true },
    ),
    fc.record({
      rid,
      origin: ends,
      destination: ends,
      sta: time,
      eta: time,
      ata: time,
      std: time,
      etd: time,
      atd: time,
      arrivalType: type,
      departureType: type,
      isCancelled: rarely,
      isPass: rarely,
      serviceIsSupressed: rarely,
      associations: fc.array(
        fc.record({ category: fc.constantFrom('divide', 'join'), rid }),
        { maxLength: 1 },
      ),
    }),
  )
  .map((parts) => Object.assign({}, ...parts));

const visits = fc.array(visit, { maxLength: 5 });

const sound = fc.record({
  here: fc
    .tuple(visits, visits)
    .map(([trains, busServices]) =>
      board(trains, { busServices, nrccMessages: [{ xhtmlMessage: '<p>Hi' }] }),
    ),
  a: visits.map((locations) => train('a', locations)),
  b: visits.map((locations) => train('b', locations)),
});

/** Puts `junk` in place of whatever `path` leads to. */
function corrupt(value, [step, ...path], junk) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (step === undefined || keys.length === 0) return junk;
  const key = keys[step % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: corrupt(value[key], path, junk) });
}

const damage = fc.tuple(
  fc.array(fc.nat(99), { minLength: 2, maxLength: 6 }),
  fc.jsonValue(),
);

const damaged = fc
  .tuple(sound, fc.array(damage, { maxLength: 6 }))
  .map(([replies, blows]) =>
    blows.reduce((so, blow) => corrupt(so, ...blow), replies),
  );

const REQUESTS = [
  ['/board?crs=SLO', boardReplySchema],
  ['/board?crs=SLO&type=arrivals&offset=-60', boardReplySchema],
  ['/board?crs=SLO&filter=RDG', boardReplySchema],
  ['/service/a', serviceReplySchema],
];

async function forAll(replies, check) {
  const backend = await startBackend();
  const property = fc.asyncProperty(replies, async (given) => {
    backend.answers.board = () => given.here;
    backend.answers.service = ({ subject }) => given[subject] ?? null;
    backend.advance(25_000);
    for (const [url, schema] of REQUESTS) check(await backend.get(url), schema);
  });
  await fc.assert(property, RUNS);
}

test('no reply crashes the mapper or breaks the contract', async () => {
  const statuses = new Set();
  await forAll(damaged, (response, schema) => {
    statuses.add(response.statusCode);
    expect(response.statusCode).not.toBe(500);
    if (response.statusCode === 200) schema.parse(response.json());
  });
  expect([...statuses].sort()).toEqual([200, 404, 502]);
});

test('no hidden platform gets out', async () => {
  let shown = 0;
  await forAll(sound, ({ body }) => {
    expect(body).not.toContain(HIDDEN);
    if (body.includes('"platform":"4"')) shown++;
  });
  expect(shown).toBeGreaterThan(100);
});

test('no platform gets onto a board that hides them all', async () => {
  const hiding = sound.map(({ here }) => ({
    here: { ...here, platformsAreHidden: true },
  }));
  await forAll(hiding, ({ body }) =>
    expect(body).not.toContain('"platform":"'),
  );
});
