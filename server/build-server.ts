import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import {
  fastify,
  LogController,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';

import { MINUTE, SECOND } from '@contract/uk-time';

import type { Clock } from './clock';
import { createDarwinFeed } from './darwin/darwin-feed';
import { addRoutes } from './http/routes';
import { sendThrown } from './http/send-failure';
import type { Settings } from './settings';

export interface ServerOptions {
  /** Sets the time on boards, the age of caches and the length of rests. */
  now?: Clock;
  /** Fastify's option: true, or Pino's settings. Silent when left out. */
  logger?: FastifyServerOptions['logger'];
}

// Earlier forwarded addresses are the client's own claim.
const nearestProxyOnly = (_address: string, hop: number): boolean => hop === 0;

/** The whole backend, not yet listening. */
export async function buildServer(
  settings: Settings,
  { now = () => Date.now(), logger = false }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = fastify({
    logger,
    // A line for each request would tie people's addresses to their stations.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy:
      settings.trustProxy === true ? nearestProxyOnly : settings.trustProxy,
    requestTimeout: 10 * SECOND,
    routerOptions: { maxParamLength: 256 },
    frameworkErrors: sendThrown,
  });
  server.setErrorHandler(sendThrown);
  // Fastify closes only the connections that are idle when it is told to stop.
  // The rest would be kept alive after their last reply, and hold it open.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });

  await server.register(cors, { origin: '*', methods: ['GET', 'HEAD'] });
  await server.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: MINUTE,
    // One client's count has no place in a reply that caches share.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  const feed = createDarwinFeed(settings.darwin, now, server.log);
  server.addHook('onReady', feed.prepare);
  addRoutes(server, feed, now);
  return server;
}
