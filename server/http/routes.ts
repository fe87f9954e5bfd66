import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Result } from 'neverthrow';

import { HOUR } from '@contract/uk-time';

import { lifeLeft } from '../cache/live-cache';
import type { Clock } from '../clock';
import type { Failure, Outcome } from '../failure';
import type { BoardQuery, Fetched, RailFeed } from '../rail-feed';
import { cacheReplies } from './cached-replies';
import {
  readBoardQuery,
  readServiceId,
  type QueryString,
} from './read-request';
import { createReplySender, type ReadyReply } from './ready-reply';
import { sendFailure } from './send-failure';

/** Adds the API that docs/backend.md describes. */
export function addRoutes(
  server: FastifyInstance,
  feed: RailFeed,
  now: Clock,
): void {
  const replies = cacheReplies(feed, now);
  const send = createReplySender();
  // Validation is the largest avoidable cost of serving a cached board.
  const queriesByUrl = new LRUCache<
    string,
    Result<BoardQuery, Failure>,
    QueryString
  >({
    max: 500,
    memoMethod: (_url, _previous, { context }) => readBoardQuery(context),
  });

  async function answer<Input>(
    reply: FastifyReply,
    input: Result<Input, Failure>,
    find: (input: Input) => Outcome<Fetched<ReadyReply>>,
  ): Promise<FastifyReply> {
    if (input.isErr()) return sendFailure(reply, input.error);
    return (await find(input.value)).match(
      ({ value, fetchedAt }) => send(reply, value, lifeLeft(fetchedAt, now())),
      (failure) => sendFailure(reply, failure),
    );
  }

  server.get<{ Querystring: QueryString }>('/board', ({ url, query }, reply) =>
    answer(reply, queriesByUrl.memo(url, { context: query }), replies.board),
  );

  server.get<{ Params: { id: string } }>('/service/:id', ({ params }, reply) =>
    answer(reply, readServiceId(params.id), replies.service),
  );

  server.get('/stations', async (_request, reply) =>
    send(reply, await replies.stations(), HOUR),
  );

  server.get('/health', { config: { rateLimit: false } }, (_request, reply) => {
    reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  server.setNotFoundHandler((_request, reply) =>
    sendFailure(reply, { kind: 'unknownRoute' }),
  );
}
