// Every provider reply in this file is made up.
import { gunzipSync } from 'node:zlib';

import { startBackend, stopBackends } from '../../test/support/darwin-backend';
import { utc } from '../../test/support/darwin-replies';
import { http } from '../../test/support/darwin-stub';

afterEach(stopBackends);

const BOARD = '/board?crs=PAD';

test('1,000 requests at once for one board cost one provider call', async () => {
  const backend = await startBackend();
  const spellings = [
    BOARD,
    '/board?crs=pad&type=arrivals',
    `${BOARD}&filter=&offset=0`,
  ];
  const responses = await Promise.all(
    Array.from({ length: 1000 }, (_, index) =>
      backend.get(spellings[index % 3]),
    ),
  );

  expect(responses.filter((each) => each.statusCode === 200)).toHaveLength(
    1000,
  );
  expect(backend.calls('board')).toHaveLength(1);
});

test('keeps different boards apart', async () => {
  const backend = await startBackend();
  const variants = [
    '',
    '&offset=-60',
    '&filter=RDG',
    '&filter=SLO',
    '&filter=RDG&type=arrivals',
    '&filter=RDG&offset=-60',
  ];
  for (const variant of [...variants, ...variants])
    await backend.get(BOARD + variant);
  expect(backend.calls('board')).toHaveLength(variants.length);
});

test('lets other caches keep a board only for the rest of its life', async () => {
  const backend = await startBackend();
  expect((await backend.get(BOARD)).headers['cache-control']).toBe(
    'public, max-age=25',
  );

  backend.advance(17_500);
  const later = await backend.get(BOARD);
  expect(later.headers['cache-control']).toBe('public, max-age=7');
  expect(later.json().fetchedAt).toBe(utc('08:00'));
});

test('reports a failure rather than serve an expired board', async () => {
  const backend = await startBackend();
  const { etag } = (await backend.get(BOARD)).headers;
  backend.answers.board = () => http(401);
  backend.advance(25_000);
  expect((await backend.get(BOARD, { 'if-none-match': etag })).statusCode).toBe(
    502,
  );
});

test('answers 304 until the board is fetched again', async () => {
  const backend = await startBackend();
  const headers = { 'if-none-match': (await backend.get(BOARD)).headers.etag };
  expect(await backend.get(BOARD, headers)).toMatchObject({
    statusCode: 304,
    body: '',
  });

  backend.advance(30_000);
  expect((await backend.get(BOARD, headers)).statusCode).toBe(200);
});

test('compresses for clients that accept it', async () => {
  const backend = await startBackend();
  const plain = await backend.get(BOARD, { 'accept-encoding': 'gzip;q=0' });
  const packed = await backend.get(BOARD, { 'accept-encoding': 'br, gzip' });

  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(packed.headers).toMatchObject({
    'content-encoding': 'gzip',
    vary: 'accept-encoding',
  });
  expect(gunzipSync(packed.rawPayload).toString()).toBe(plain.body);
});
