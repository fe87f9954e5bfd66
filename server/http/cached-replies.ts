import type { Result } from 'neverthrow';

import type { BoardType } from '@contract/board-request';
import { bundledStations } from '@contract/stations';
import { DAY } from '@contract/uk-time';

import { createLiveCache } from '../cache/live-cache';
import { createReferenceData } from '../cache/reference-data';
import type { Clock } from '../clock';
import type { Failure, Outcome } from '../failure';
import type { BoardQuery, Fetched, RailFeed } from '../rail-feed';
import { mergeStations } from '../stations/station-list';
import { bytesOf, encodeReply, type ReadyReply } from './ready-reply';

/** The feed's answers, kept ready to send. */
export interface CachedReplies {
  board(query: BoardQuery): Outcome<Fetched<ReadyReply>>;
  service(serviceId: string): Outcome<Fetched<ReadyReply>>;
  /** Never fails: without the provider it is the list that we have. */
  stations(): Promise<ReadyReply>;
}

function withValue<From, To>(
  result: Result<Fetched<From>, Failure>,
  change: (value: From) => To,
): Result<Fetched<To>, Failure> {
  return result.map(({ value, fetchedAt }) => ({
    value: change(value),
    fetchedAt,
  }));
}

export function cacheReplies(feed: RailFeed, now: Clock): CachedReplies {
  const pairs = createLiveCache<Record<BoardType, ReadyReply>>({
    now,
    maxBytes: 24_000_000,
    bytesOf: (pair) => bytesOf(pair.departures) + bytesOf(pair.arrivals),
  });
  const singles = createLiveCache({ now, maxBytes: 8_000_000, bytesOf });
  const stationList = createReferenceData({
    now,
    initial: encodeReply({ stations: bundledStations }),
    life: 7 * DAY,
    load: async () =>
      (await feed.stationNames()).map((names) =>
        encodeReply({ stations: mergeStations(names) }),
      ),
  });

  return {
    async board(query) {
      const { station, type, filter, offsetMinutes } = query;
      const key = `${station.crs}${offsetMinutes}`;
      if (filter) {
        return singles(`${type}:${key}:${filter.crs}`, async () =>
          withValue(
            await feed.filteredBoard({ ...query, filter }),
            encodeReply,
          ),
        );
      }
      const pair = await pairs(key, async () =>
        withValue(await feed.stationBoards(query), (boards) => ({
          departures: encodeReply(boards.departures),
          arrivals: encodeReply(boards.arrivals),
        })),
      );
      return withValue(pair, (boards) => boards[type]);
    },
    service: (serviceId) =>
      singles(`service:${serviceId}`, async () =>
        withValue(await feed.service(serviceId), encodeReply),
      ),
    stations: stationList.latest,
  };
}
