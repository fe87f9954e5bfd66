import ky, { HTTPError, TimeoutError } from 'ky';
import { ResultAsync } from 'neverthrow';
import { ZodError, type ZodType } from 'zod/v3';

import type { FeedFailure } from '@/core/failure';
import type { RailClient } from '@/core/services/rail-client';
import {
  boardReplySchema,
  serviceReplySchema,
  stationsReplySchema,
} from '@contract/replies';
import { SECOND } from '@contract/uk-time';

// A little over the backend's own limit, so that its 504 arrives first.
const TIMEOUT = 10 * SECOND;

function failureFrom(error: unknown): FeedFailure {
  if (error instanceof HTTPError) {
    if (error.response.status === 429) return { kind: 'busy' };
    if (error.response.status === 404) return { kind: 'notFound' };
  }
  const backendIsAtFault = [
    HTTPError,
    TimeoutError,
    SyntaxError,
    ZodError,
  ].some((type) => error instanceof type);
  return { kind: backendIsAtFault ? 'unavailable' : 'offline' };
}

/** The client of our backend, whose address is looked up for each call. */
export function createHttpRailClient(
  address: () => Promise<string>,
): RailClient {
  async function getJson(path: string): Promise<unknown> {
    const prefixUrl = await address();
    // ky's own timeout ends at the headers, and a tunnel can stall the body.
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT + SECOND);
    return ky
      .get(path, {
        prefixUrl,
        retry: 0,
        timeout: TIMEOUT,
        signal: abort.signal,
      })
      .json()
      .finally(() => clearTimeout(timer));
  }

  function get<Reply>(
    path: string,
    schema: ZodType<Reply>,
  ): ResultAsync<Reply, FeedFailure> {
    return ResultAsync.fromPromise(
      getJson(path).then((body) => schema.parse(body)),
      failureFrom,
    );
  }

  return {
    getBoard({ stationCrs, type, filterCrs, offsetMinutes }) {
      const query = new URLSearchParams({ crs: stationCrs, type });
      if (filterCrs) query.set('filter', filterCrs);
      if (offsetMinutes) query.set('offset', String(offsetMinutes));
      return get(`board?${query}`, boardReplySchema);
    },
    getService: (serviceId) =>
      get(`service/${encodeURIComponent(serviceId)}`, serviceReplySchema),
    getStations: () => get('stations', stationsReplySchema),
  };
}
