import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { FailureReply } from '@contract/replies';
import { SECOND } from '@contract/uk-time';

import type { Failure } from '../failure';

function explain(failure: Failure): [status: number, message: string] {
  switch (failure.kind) {
    case 'badRequest':
      return [400, failure.message];
    case 'unknownRoute':
      return [404, 'There is nothing at this address.'];
    case 'unknownStation':
      return [404, `No station has the code ${failure.crs}.`];
    case 'serviceGone':
      return [404, 'This train is no longer in the live data.'];
    case 'tooManyRequests':
      return [429, 'Too many requests from this address.'];
    case 'feedBusy':
      return [429, 'Live data is busy.'];
    case 'feedFailed':
      return [502, 'The rail data provider is not available.'];
    case 'feedUnreadable':
      return [502, 'The rail data provider sent an unreadable reply.'];
    case 'feedTimeout':
      return [504, 'The rail data provider did not answer in time.'];
    case 'internal':
      return [500, 'Something went wrong on our side.'];
  }
}

/** The one place where a failure becomes an HTTP reply. */
export function sendFailure(
  reply: FastifyReply,
  failure: Failure,
): FastifyReply {
  const [status, message] = explain(failure);
  const body: FailureReply = { code: failure.kind, message };
  if (failure.kind === 'feedBusy') {
    reply.header('retry-after', Math.ceil(failure.retryAfterMs / SECOND));
  }
  return reply.code(status).header('cache-control', 'no-store').send(body);
}

/** Gives what Fastify, a plugin or a bug throws the shape of our failures. */
export function sendThrown(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = error.statusCode ?? 500;
  if (status === 429) {
    sendFailure(reply, { kind: 'tooManyRequests' });
  } else if (status < 500) {
    const message = 'The request is malformed.';
    sendFailure(reply, { kind: 'badRequest', message });
  } else {
    request.log.error({ err: error }, 'unexpected error');
    sendFailure(reply, { kind: 'internal' });
  }
}
