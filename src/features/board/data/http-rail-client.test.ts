import { err, ok } from 'neverthrow';

import { SECOND } from '@contract/uk-time';

import {
  createBoardReply,
  createService,
} from '../../../../test/support/fake-rail-client';
import { createHttpRailClient } from './http-rail-client';

const BACKEND_URL = 'https://rail.example.com';
const REQUEST = {
  stationCrs: 'RDG',
  type: 'arrivals',
  filterCrs: 'SLO',
  offsetMinutes: -60,
};

const client = createHttpRailClient(async () => BACKEND_URL);
const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useRealTimers();
  fetchMock.mockResolvedValue(Response.json({}));
});

test('sends the board request as query parameters', async () => {
  await client.getBoard(REQUEST);

  expect(fetchMock.mock.lastCall[0].url).toBe(
    `${BACKEND_URL}/board?crs=RDG&type=arrivals&filter=SLO&offset=-60`,
  );
});

test('escapes a service id', async () => {
  await client.getService('Ab+c/9xQ==');

  expect(fetchMock.mock.lastCall[0].url).toBe(
    `${BACKEND_URL}/service/Ab%2Bc%2F9xQ%3D%3D`,
  );
});

test('ignores unknown fields', async () => {
  const reply = createBoardReply([createService('08:05')]);
  fetchMock.mockResolvedValue(Response.json({ ...reply, newField: true }));

  expect(await client.getBoard(REQUEST)).toEqual(ok(reply));
});

test.each([
  [404, '{}', 'notFound'],
  [429, '{}', 'busy'],
  [502, '{}', 'unavailable'],
  [200, '<html>Wi-Fi sign-in</html>', 'unavailable'],
  [200, '{"services":null}', 'unavailable'],
])('maps status %i with body %s to %s', async (status, body, kind) => {
  fetchMock.mockResolvedValue(new Response(body, { status }));

  expect(await client.getBoard(REQUEST)).toEqual(err({ kind }));
});

test('maps a network error to offline', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect(await client.getBoard(REQUEST)).toEqual(err({ kind: 'offline' }));
});

test('times out after 10 s', async () => {
  jest.useFakeTimers();
  fetchMock.mockReturnValue(new Promise(() => {}));
  const result = client.getBoard(REQUEST);
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(await result).toEqual(err({ kind: 'unavailable' }));
});
