// Every provider reply in this file is made up.
import {
  startBackend,
  stopBackends,
} from '../../../test/support/darwin-backend';
import { board } from '../../../test/support/darwin-replies';
import { http, stall } from '../../../test/support/darwin-stub';

afterEach(stopBackends);

const hangUp = (response) => response.destroy();

test.each([
  ['a wrong key', http(401), 1],
  ['a refusal in HTML', http(403, '<h1>Forbidden</h1>'), 1],
  ['a wrong address', http(404), 1],
  [
    'a redirect',
    http(302, '', { location: '/boards/GetArrivalDepartureBoardByCRS/X' }),
    1,
  ],
  ['a wrong product', http(500, '{"errorcode":"RouteFailed"}'), 1],
  ['an outage', http(503), 2],
  ['a dropped connection', hangUp, 2],
  ['a page that is not JSON', http(200, '<html>'), 1],
  ['an empty body', http(200), 1],
  ['null', null, 1],
  ['JSON that is not a board', { message: 'Hello' }, 1],
  ['a board with no readable row', board([{ id: 1 }, { id: 2 }]), 1],
])('answers 502 to %s', async (_name, answer, attempts) => {
  const backend = await startBackend({ board: () => answer });
  const response = await backend.get('/board?crs=PAD');

  expect(response.statusCode).toBe(502);
  expect(Object.keys(response.json())).toEqual(['code', 'message']);
  expect(response.headers['cache-control']).toBe('no-store');
  expect(backend.calls('board')).toHaveLength(attempts);
});

test("does not take the provider's 404 for a train that has gone", async () => {
  const backend = await startBackend({ service: () => http(404) });
  expect((await backend.get('/service/a')).statusCode).toBe(502);
});

test('answers 504 to a stall, before the reply or in the middle of it', async () => {
  const backend = await startBackend({
    board: () => stall,
    service: () => (response) => response.write('{"rid":'),
  });
  const responses = await Promise.all([
    backend.get('/board?crs=PAD'),
    backend.get('/service/a'),
  ]);
  expect(responses.map((each) => each.statusCode)).toEqual([504, 504]);
});

test.each([200, 401, 500])(
  'repeats no key that a %i echoes',
  async (status) => {
    const echo = ({ headers }) =>
      http(status, JSON.stringify({ generatedAt: headers['x-apikey'] }));
    const backend = await startBackend({
      board: echo,
      service: echo,
      reasons: echo,
      stations: echo,
    });
    const responses = await Promise.all(
      ['/board?crs=PAD', '/service/a', '/stations'].map((url) =>
        backend.get(url),
      ),
    );
    const said = responses.map(({ headers, body }) => [headers, body]);

    expect(backend.logs).toContainEqual(
      expect.objectContaining({ product: 'boards', status }),
    );
    expect(JSON.stringify([said, backend.logs])).not.toContain('secret-');
  },
);
