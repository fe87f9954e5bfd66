// Every provider reply in this file is made up.
import { startBackend, stopBackends } from '../test/support/darwin-backend';

afterEach(stopBackends);

const limited = (env = {}) =>
  startBackend({ env: { RATE_LIMIT_PER_MINUTE: '1', ...env } });

test('limits each client, but not the health check', async () => {
  const backend = await limited();
  await backend.get('/board?crs=PAD');
  const refused = await backend.get('/board?crs=RDG');

  expect(refused.statusCode).toBe(429);
  expect(refused.json().code).toBe('tooManyRequests');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect(backend.calls('board')).toHaveLength(1);
  expect((await backend.get('/health')).json()).toEqual({ status: 'ok' });
});

test.each([
  ['', '192.0.2.1', '192.0.2.2', 429],
  ['true', '192.0.2.1', '192.0.2.2', 200],
  ['true', '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 429],
  [
    'loopback, 192.0.2.8/29',
    '192.0.2.1, 192.0.2.9',
    '192.0.2.2, 192.0.2.9',
    200,
  ],
])(
  'with TRUST_PROXY=%s, "%s" and then "%s" gets %i',
  async (TRUST_PROXY, first, second, status) => {
    const backend = await limited({ TRUST_PROXY });
    const forwarded = (address) =>
      backend.get('/board?crs=PAD', { 'x-forwarded-for': address });
    await forwarded(first);
    expect((await forwarded(second)).statusCode).toBe(status);
  },
);

test('lets a page on any origin read replies and failures', async () => {
  const backend = await limited();
  const fromPage = () =>
    backend.get('/board?crs=PAD', { origin: 'https://example.org' });
  const headers = { 'access-control-allow-origin': '*' };

  expect(await fromPage()).toMatchObject({ statusCode: 200, headers });
  expect(await fromPage()).toMatchObject({ statusCode: 429, headers });
});
