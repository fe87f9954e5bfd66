// Every provider reply in this file is made up.
import { DAY, MINUTE } from '@contract/uk-time';

import {
  rowsOf,
  startBackend,
  stopBackends,
} from '../../test/support/darwin-backend';
import {
  board,
  cancelled,
  departs,
  row,
  utc,
  wall,
} from '../../test/support/darwin-replies';
import { http, stall } from '../../test/support/darwin-stub';

afterEach(stopBackends);

const swans = { delayReason: { Value: 1 }, cancelReason: { Value: 1 } };
const late = departs('08:02', '08:20');
const lateBoard = () => board([row('a', late, swans)]);

async function serviceWith(...parts) {
  const [service] = await rowsOf(board([row('a', departs('08:02'), ...parts)]));
  return service;
}

test.each([
  ['early', { etd: wall('08:01') }, 'onTime', utc('08:01')],
  ['seconds late', { etd: wall('08:02:59.9999999') }, 'onTime', utc('08:02')],
  ['a minute late', departs('08:02:30', '08:03'), 'delayed', utc('08:03')],
  ['just "Delayed"', { departureType: 'Delayed' }, 'delayed', null],
  ['without an estimate', { etd: undefined }, 'unknown', null],
  ['with an unset estimate', { etd: '0001-01-01T00:00:00' }, 'unknown', null],
  ['of a new type', { departureType: 'Guess' }, 'unknown', null],
  ['cancelled, its estimate left in', cancelled, 'cancelled', null],
])('status of a train %s', async (_name, part, status, expected) => {
  expect(await serviceWith(part)).toMatchObject({ status, expected });
});

test.each([
  [{ platform: 'A' }, 'A'],
  [{ platform: '5B' }, '5B'],
  [{ platform: '0' }, '0'],
  [{}, null],
  [{ platform: ' ' }, null],
  [{ platform: '4', platformIsHidden: true }, null],
])('platform of %j is %s', async (part, platform) => {
  expect((await serviceWith(part)).platform).toBe(platform);
});

test('withdraws a platform when the station hides them all', async () => {
  const rows = [row('a', departs('08:20'), { platform: '4' })];
  const backend = await startBackend({ board: () => board(rows) });
  expect((await backend.board()).services[0].platform).toBe('4');

  backend.answers.board = () => board(rows, { platformsAreHidden: true });
  backend.advance(MINUTE);
  expect((await backend.board()).services[0].platform).toBeNull();
});

test.each([
  [{ length: 8, formation: { coaches: [{}] } }, 8],
  [{ length: 0, formation: { coaches: [{}, {}] } }, 2],
  [{ length: 0, formation: {} }, undefined],
])('coaches of %j', async (part, coaches) => {
  expect((await serviceWith(part)).coaches).toBe(coaches);
});

describe('reasons', () => {
  test.each([
    ['a delay', late, 'Delayed by swans'],
    ['a cancellation', cancelled, 'Cancelled by swans'],
    ['a train back on time', {}, undefined],
    ['an unknown code', { ...late, delayReason: { Value: 2 } }, undefined],
  ])('for %s', async (_name, part, reason) => {
    expect((await serviceWith(swans, part)).reason).toBe(reason);
  });

  test.each([
    ['stalls', stall],
    ['is throttled', http(429)],
    ['is refused', http(401)],
    ['is nonsense', { codes: 1 }],
  ])('do not hold up a board when their list %s', async (_name, answer) => {
    const rows = await rowsOf(lateBoard(), { reasons: () => answer });
    expect(rows).toHaveLength(1);
    expect(rows[0].reason).toBeUndefined();
  });

  test('are reloaded daily, with the old wording used meanwhile', async () => {
    const backend = await startBackend({ board: lateBoard });
    await backend.board();
    expect(backend.calls('reasons')).toHaveLength(1);

    const reload = new Promise((resolve) => {
      backend.answers.reasons = (call) => {
        resolve(call);
        return stall;
      };
    });
    backend.advance(DAY);
    expect((await backend.board()).services[0].reason).toBe('Delayed by swans');
    expect((await reload).headers['x-apikey']).toBe('secret-reference');
  });
});
