import { setTimeout as sleep } from 'node:timers/promises';

import Fastify from 'fastify';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import type { Fault } from './fault';
import { reasonCodeList } from './reasons';
import { stationList } from './station-names';
import type { TrainSource } from './train';
import { boardQuerySchema } from './wire/board-query';
import { writeBoard } from './wire/write-board';
import { writeService } from './wire/write-service';

/** How many requests of each kind have come in, answered or not. */
export type Calls = Record<
  'board' | 'service' | 'stations' | 'reasons',
  number
>;

/** What the feed answers from. It is read afresh for every request. */
export interface FeedState {
  source: TrainSource;
  fault: Fault;
  calls: Calls;
  latencyMs: number;
  now: () => number;
}

type Strings = Record<string, string>;

const PRODUCTS = ['boards', 'services', 'reference'] as const;
type Product = (typeof PRODUCTS)[number];

const keyOf = (product: Product): string => `simulated-${product}-key`;

/** The backend settings that point it at a feed listening on this address. */
export function settingsFor(url: string): Strings {
  return Object.fromEntries(
    PRODUCTS.flatMap((product) => [
      [`DARWIN_${product.toUpperCase()}_KEY`, keyOf(product)],
      [`DARWIN_${product.toUpperCase()}_URL`, `${url}/${product}`],
    ]),
  );
}

/** The three products of Darwin's staff API, each behind its own key. */
export function buildFeed(state: FeedState): FastifyInstance {
  // Stalled requests would otherwise keep `close` waiting.
  const feed = Fastify({ forceCloseConnections: true });

  const gateway = (
    product: Product,
    kind: keyof Calls,
  ): RouteShorthandOptions => ({
    async onRequest(request, reply) {
      state.calls[kind] += 1;
      if (state.latencyMs > 0) await sleep(state.latencyMs);
      if (request.headers['x-apikey'] !== keyOf(product)) {
        await reply.code(401).send('Invalid API key');
      } else if (state.fault === 'fail') {
        await reply.code(500).type('text/html').send('<h1>Server Error</h1>');
      } else if (state.fault === 'throttle') {
        await reply.code(429).send('Too many requests');
      } else if (state.fault === 'stall') {
        reply.hijack();
      }
    },
  });

  feed.get<{ Params: Strings; Querystring: Strings }>(
    '/boards/GetArrivalDepartureBoardByCRS/:crs/:time',
    gateway('boards', 'board'),
    ({ params, query }, reply) => {
      const asked = boardQuerySchema.safeParse({ ...query, ...params });
      return asked.success
        ? reply.send(writeBoard(state.source, asked.data, state.now()))
        : reply.code(400).send(asked.error.message);
    },
  );
  feed.get<{ Params: { rid: string } }>(
    '/services/GetServiceDetailsByRID/:rid',
    gateway('services', 'service'),
    async ({ params }) => writeService(state.source, params.rid, state.now()),
  );
  feed.get(
    '/reference/GetStationList/:version',
    gateway('reference', 'stations'),
    async () => stationList,
  );
  feed.get(
    '/reference/GetReasonCodeList',
    gateway('reference', 'reasons'),
    async () => reasonCodeList,
  );
  return feed;
}
