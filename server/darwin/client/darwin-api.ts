import { setMaxListeners } from 'node:events';

import type { FastifyBaseLogger } from 'fastify';
import type { Result } from 'neverthrow';

import { SECOND } from '@contract/uk-time';

import { createLiveCache } from '../../cache/live-cache';
import type { Clock, Period } from '../../clock';
import type { Failure, Outcome } from '../../failure';
import type { Fetched } from '../../rail-feed';
import type { DarwinSettings } from '../products';
import { toWireWindow } from '../wall-time';
import { readBoardPage, type BoardPage } from '../wire/board-page';
import type { Complain } from '../wire/parse';
import { readReasons, readStationNames, type Reasons } from '../wire/reference';
import { readTrain, type Train } from '../wire/train';
import { queueCalls } from './call-queue';
import { sendCall, type Call } from './send-call';

/** The most rows that the provider puts in one reply. */
export const PAGE_ROWS = 149;

// With the pause before a retry, a stalled provider is still a 504 within 8 s.
const TIME_ALLOWED = 7 * SECOND;
const BYTES_A_LOCATION = 800;

export interface BoardSearch {
  crs: string;
  period: Period;
  filter?: { crs: string; type: 'to' | 'from' };
}

/** The provider's operations, with their replies checked. */
export interface DarwinApi {
  board(
    search: BoardSearch,
    deadline: AbortSignal,
  ): Outcome<Fetched<BoardPage>>;
  train(rid: string, deadline: AbortSignal): Outcome<Fetched<Train>>;
  reasons(): Outcome<Reasons>;
  stationNames(): Outcome<Map<string, string>>;
}

/** Starts the time that all the calls for one of our replies must fit in. */
export function startDeadline(): AbortSignal {
  const deadline = AbortSignal.timeout(TIME_ALLOWED);
  // Each waiting call listens, and a filtered board can have dozens.
  setMaxListeners(0, deadline);
  return deadline;
}

export function createDarwinApi(
  settings: DarwinSettings,
  now: Clock,
  log: FastifyBaseLogger,
): DarwinApi {
  const send = queueCalls(
    (call) => sendCall(call, settings[call.product], log),
    settings.callGapMs,
    now,
  );
  // One train serves its own page, its other portion's and filtered boards.
  const trains = createLiveCache<Train>({
    now,
    maxBytes: 8_000_000,
    bytesOf: ({ locations }) => (locations.length + 1) * BYTES_A_LOCATION,
  });

  async function get<T>(
    call: Call,
    read: (body: unknown, complain: Complain) => Result<T, Failure>,
  ): Outcome<T> {
    const complain: Complain = (message, fields) =>
      log.warn({ path: call.path, fields }, message);
    return (await send(call)).andThen((body) => read(body, complain));
  }

  const stamp = <T>(value: T): Fetched<T> => ({ value, fetchedAt: now() });

  const reference = (path: string): Call => ({
    product: 'reference',
    path,
    deadline: startDeadline(),
  });

  return {
    async board({ crs, period, filter }, deadline) {
      const { time, minutes } = toWireWindow(period);
      const path = `GetArrivalDepartureBoardByCRS/${crs}/${time}`;
      const query = {
        numRows: String(PAGE_ROWS),
        timeWindow: String(minutes),
        services: 'PB',
        ...(filter && { filterCRS: filter.crs, filterType: filter.type }),
      };
      const call: Call = { product: 'boards', path, query, deadline };
      return (await get(call, readBoardPage)).map(stamp);
    },
    train: (rid, deadline) =>
      trains(rid, async () => {
        const path = `GetServiceDetailsByRID/${encodeURIComponent(rid)}`;
        const call: Call = { product: 'services', path, deadline };
        return (await get(call, readTrain)).map(stamp);
      }),
    reasons: () => get(reference('GetReasonCodeList'), readReasons),
    stationNames: () => get(reference('GetStationList/1'), readStationNames),
  };
}
