import type { FastifyBaseLogger } from 'fastify';
import { err, fromThrowable, type Result } from 'neverthrow';

import { MINUTE, SECOND } from '@contract/uk-time';

import { version } from '../../../package.json';
import type { Failure, Outcome } from '../../failure';
import type { Product, ProductAccess } from '../products';
import { sendGetRequest, type HttpResponse } from './http-get';

const DEFAULT_RETRY_AFTER_MS = 10 * SECOND;
const MAX_RETRY_AFTER_MS = 5 * MINUTE;

/** One GET to the provider. */
export interface Call {
  product: Product;
  path: string;
  query?: Record<string, string>;
  /** Shared by all the calls that one of our replies needs. */
  deadline: AbortSignal;
}

const parseJson = fromThrowable(
  (text: string): unknown => JSON.parse(text),
  (): Failure => ({ kind: 'feedUnreadable' }),
);

function parseResponse(response: HttpResponse): Result<unknown, Failure> {
  const { status, headers, body } = response;
  if (status === 200) return parseJson(body);
  if (status === 429) {
    const requestedMs = Number(headers['retry-after']) * SECOND;
    const retryAfterMs =
      requestedMs > 0
        ? Math.min(requestedMs, MAX_RETRY_AFTER_MS)
        : DEFAULT_RETRY_AFTER_MS;
    return err({ kind: 'feedBusy', retryAfterMs });
  }
  // RouteFailed is the gateway's 500 for an operation outside the product.
  const mayPass = status >= 500 && !body.includes('RouteFailed');
  return err({ kind: 'feedFailed', mayPass });
}

/**
 * Sends one request, with no retry, and logs it. The response body and the
 * error message are not logged, because either could contain `access.key`.
 */
export async function sendCall(
  { product, path, query, deadline }: Call,
  access: ProductAccess,
  log: FastifyBaseLogger,
): Outcome<unknown> {
  const url = new URL(`${access.url}/${path}`);
  url.search = new URLSearchParams(query).toString();
  const startTime = performance.now();
  const logFields: Record<string, unknown> = { product, path };
  let result: Result<unknown, Failure>;
  try {
    const response = await sendGetRequest(url, {
      headers: {
        accept: 'application/json',
        'accept-encoding': 'identity',
        'user-agent': `Amberdue/${version}`,
        'x-apikey': access.key,
      },
      signal: deadline,
    });
    logFields.status = response.status;
    result = parseResponse(response);
  } catch (error) {
    logFields.cause = (error as NodeJS.ErrnoException).code;
    result = deadline.aborted
      ? err({ kind: 'feedTimeout' })
      : err({ kind: 'feedFailed', mayPass: true });
  }
  logFields.ms = Math.round(performance.now() - startTime);
  if (result.isOk()) log.info(logFields, 'provider call');
  else log.warn({ ...logFields, failure: result.error.kind }, 'provider call');
  return result;
}
