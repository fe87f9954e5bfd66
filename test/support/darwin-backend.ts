import {
  boardReplySchema,
  serviceReplySchema,
  stationsReplySchema,
} from '@contract/replies';

import { buildServer } from '../../server/build-server';
import { readSettings } from '../../server/settings';
import { board, reasonList, utc } from './darwin-replies';
import { http, startStub } from './darwin-stub';

const running = [];

/** Stops every backend and provider that `startBackend` has started. */
export async function stopBackends() {
  await Promise.all(running.splice(0).map((each) => each.close()));
}

/**
 * The real backend on a still clock, in front of a stub provider. `board`,
 * `service`, `reasons` and `stations` each answer one operation, and `trains`
 * is a short way to answer `service`.
 */
export async function startBackend({
  at = utc('08:00'),
  env = {},
  trains = [],
  ...given
} = {}) {
  const answers = {
    board: () => board([]),
    service: ({ subject }) => trains.find(({ rid }) => rid === subject) ?? null,
    reasons: () => reasonList,
    ...given,
  };
  const calls = [];
  const stub = await startStub((call) => {
    calls.push(call);
    return call.kind in answers ? answers[call.kind](call) : http(404);
  });

  let now = Date.parse(at);
  const logs = [];
  const settings = readSettings({
    DARWIN_CALL_GAP_MS: '0',
    ...env,
    ...stub.env,
  });
  const server = await buildServer(settings._unsafeUnwrap(), {
    now: () => now,
    logger: { stream: { write: (line) => logs.push(JSON.parse(line)) } },
  });
  running.push(stub, server);
  await server.ready();

  const get = (url, headers = {}) => server.inject({ url, headers });

  async function read(url, schema) {
    const response = await get(url);
    if (response.statusCode !== 200) throw new Error(response.body);
    return schema.parse(response.json());
  }

  return {
    server,
    answers,
    logs,
    get,
    calls: (kind) => calls.filter((call) => call.kind === kind),
    advance: (ms) => (now += ms),
    board: (query = 'crs=PAD') => read(`/board?${query}`, boardReplySchema),
    service: (id) =>
      read(`/service/${encodeURIComponent(id)}`, serviceReplySchema),
    stations: () => read('/stations', stationsReplySchema),
  };
}

/** The rows that we make of one provider reply. */
export async function rowsOf(reply, { query = 'crs=PAD', ...options } = {}) {
  const backend = await startBackend({ board: () => reply, ...options });
  return (await backend.board(query)).services;
}

/** What we make of the first of some trains. */
export async function journeyOf(...trains) {
  return (await startBackend({ trains })).service(trains[0].rid);
}

export const idsOf = (services) => services.map((each) => each.serviceId);
