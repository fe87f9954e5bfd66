// Every provider reply in this file is made up.
import {
  idsOf,
  startBackend,
  stopBackends,
} from '../../../test/support/darwin-backend';
import { board, departs, row, utc } from '../../../test/support/darwin-replies';
import { http } from '../../../test/support/darwin-stub';

afterEach(stopBackends);

const minutesPastEight = (minutes) =>
  new Date(Date.parse(utc('08:00')) + minutes * 60_000)
    .toISOString()
    .slice(11, 16);

// Three trains a minute for two hours.
const rush = Array.from({ length: 360 }, (_, index) =>
  row(`t${index}`, departs(minutesPastEight(Math.floor(index / 3))), {
    platform: '1',
  }),
);

const pageAt = (time, size = 149) =>
  rush.filter(({ std }) => std.replace(/[-:]/g, '') >= time).slice(0, size);

test('pages on through a busy board that does not say it is cut off', async () => {
  const backend = await startBackend({
    board: ({ time }) => board(pageAt(time)),
  });
  const { services } = await backend.board('crs=CLJ');

  expect(idsOf(services)).toEqual(rush.map(({ rid }) => rid));
  expect(backend.calls('board')).toMatchObject([
    { time: '20270112T080000', query: { timeWindow: '120' } },
    { time: '20270112T084900', query: { timeWindow: '71' } },
    { time: '20270112T093800', query: { timeWindow: '22' } },
  ]);
});

test('pages on from a short page that says it is cut off', async () => {
  const backend = await startBackend({
    board: ({ time }) => board(pageAt(time, 100), { isTruncated: true }),
  });
  expect((await backend.board()).services).toHaveLength(360);
});

test('skips no trains for a bus that is listed beyond them', async () => {
  const busServices = [row('bus', departs('09:55'))];
  const backend = await startBackend({
    board: ({ time }) => board(pageAt(time), { busServices }),
  });
  expect((await backend.board()).services).toHaveLength(361);
});

test('stops when a page brings nothing new', async () => {
  const backend = await startBackend({ board: () => board(pageAt('')) });
  expect((await backend.board()).services).toHaveLength(149);
  expect(backend.calls('board')).toHaveLength(2);
});

test('believes the later of two pages, and is as old as the first', async () => {
  const backend = await startBackend();
  backend.answers.board = ({ time }) => {
    backend.advance(2000);
    return board(pageAt(time), { platformsAreHidden: time > '20270112T0801' });
  };
  const { services, fetchedAt } = await backend.board();

  expect(services.slice(146, 148)).toMatchObject([
    { platform: '1' },
    { platform: null },
  ]);
  expect(fetchedAt).toBe(utc('08:00:02'));
});

test('fails the whole board when a later page fails', async () => {
  const backend = await startBackend({
    board: ({ time }) =>
      time.endsWith('080000') ? board(pageAt(time)) : http(503),
  });
  expect((await backend.get('/board?crs=CLJ')).statusCode).toBe(502);
});
