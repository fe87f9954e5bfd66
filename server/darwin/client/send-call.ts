import type { FastifyBaseLogger } from 'fastify';
import ky from 'ky';
import { err, fromThrowable, type Result } from 'neverthrow';

import { MINUTE, SECOND } from '@contract/uk-time';

import { version } from '../../../package.json';
import type { Failure, Outcome } from '../../failure';
import type { Product, ProductAccess } from '../products';

const USUAL_REST = 10 * SECOND;
const LONGEST_REST = 5 * MINUTE;

/** One GET to the provider. */
export interface Call {
  product: Product;
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Shared by all the calls that one of our replies needs. */
  deadline: AbortSignal;
}

const parseJson = fromThrowable(
  (text: string): unknown => JSON.parse(text),
  (): Failure => ({ kind: 'feedUnreadable' }),
);

function interpret(response: Response, body: string): Result<unknown, Failure> {
  if (response.ok) return parseJson(body);
  if (response.status === 429) {
    const asked = Number(response.headers.get('retry-after')) * SECOND;
    const retryAfterMs = asked > 0 ? Math.min(asked, LONGEST_REST) : USUAL_REST;
    return err({ kind: 'feedBusy', retryAfterMs });
  }
  // RouteFailed is the gateway's 500 for an operation outside the product.
  const mayPass = response.status >= 500 && !body.includes('RouteFailed');
  return err({ kind: 'feedFailed', mayPass });
}

/**
 * Makes one attempt at a call and logs it. The provider's body and the text of
 * an error stay out of the log, because either could repeat the key.
 */
export async function sendCall(
  { product, path, query, deadline }: Call,
  access: ProductAccess,
  log: FastifyBaseLogger,
): Outcome<unknown> {
  const began = performance.now();
  const facts: Record<string, unknown> = { product, path };
  let result: Result<unknown, Failure>;
  try {
    const response = await ky.get(path, {
      prefixUrl: access.url,
      searchParams: query,
      headers: {
        accept: 'application/json',
        'user-agent': `Amberdue/${version}`,
        'x-apikey': access.key,
      },
      // Following a redirect would hand the key to whatever it names.
      redirect: 'manual',
      // A second attempt has to be paced, so the caller makes it.
      retry: 0,
      signal: deadline,
      throwHttpErrors: false,
      timeout: false,
    });
    facts.status = response.status;
    result = interpret(response, await response.text());
  } catch (error) {
    facts.cause = (error as { cause?: { code?: string } }).cause?.code;
    result = deadline.aborted
      ? err({ kind: 'feedTimeout' })
      : err({ kind: 'feedFailed', mayPass: true });
  }
  facts.ms = Math.round(performance.now() - began);
  if (result.isOk()) log.info(facts, 'provider call');
  else log.warn({ ...facts, failure: result.error.kind }, 'provider call');
  return result;
}
