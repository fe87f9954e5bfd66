import { err, ok, ResultAsync } from 'neverthrow';

import { toIso } from '@contract/uk-time';

import { resolveAfter } from './resolve-after';
import { toInstant } from './sample-trains';

const FAILURE_KINDS = { 404: 'notFound', 429: 'busy', 500: 'unavailable' };

/** Returns an on-time service that is scheduled at `clockTime`. */
export function createService(clockTime: string, overrides = {}) {
  return {
    serviceId: `train-${clockTime}`,
    origin: 'Oxford',
    destination: 'London Paddington',
    operator: 'Great Western Railway',
    scheduled: toInstant(clockTime),
    expected: toInstant(clockTime),
    filterArrival: null,
    platform: '4',
    status: 'onTime',
    ...overrides,
  };
}

export function createCallingPoint(
  crs: string,
  clockTime: string,
  overrides = {},
) {
  return {
    serviceId: 'train',
    crs,
    name: crs,
    scheduled: toInstant(clockTime),
    expected: toInstant(clockTime),
    actual: null,
    platform: '4',
    state: 'upcoming',
    ...overrides,
  };
}

export function createBoardReply(
  services,
  fetchedAt = toIso(Date.now()),
  crs = 'RDG',
) {
  return { station: { crs, name: crs }, services, notices: [], fetchedAt };
}

/**
 * A `RailClient` with fixed data. Set `httpStatus` to 404, 429 or 500 to fail
 * its calls, and `delayMs` to delay them.
 */
export function createFakeRailClient() {
  function sendReply(reply) {
    const kind = FAILURE_KINDS[client.httpStatus];
    // A real client parses a new object from each response.
    const result = kind ? err({ kind }) : ok(JSON.parse(JSON.stringify(reply)));
    return new ResultAsync(resolveAfter(client.delayMs, result));
  }

  const client = {
    httpStatus: 200,
    delayMs: 0,
    services: [createService('08:05'), createService('08:20')],
    callingPoints: [
      createCallingPoint('RDG', '08:05'),
      createCallingPoint('PAD', '08:35'),
    ],
    stations: [],
    getBoard: ({ stationCrs }) =>
      sendReply(
        createBoardReply(client.services, toIso(Date.now()), stationCrs),
      ),
    getService: () =>
      sendReply({
        service: client.services[0],
        callingPoints: client.callingPoints,
        position: null,
        fetchedAt: toIso(Date.now()),
      }),
    getStations: () => sendReply({ stations: client.stations }),
  };
  return client;
}
