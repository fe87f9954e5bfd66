import { err } from 'neverthrow';

import type { BoardType } from '@contract/board-request';
import type { BoardReply, Service, Station } from '@contract/replies';
import { toIso } from '@contract/uk-time';

import type { Clock } from '../../clock';
import type { BoardQuery, Fetched, RailFeed } from '../../rail-feed';
import {
  startDeadline,
  type BoardSearch,
  type DarwinApi,
} from '../client/darwin-api';
import type { Timing } from '../timing';
import { toService } from '../to-service';
import type { Reasons } from '../wire/reference';
import { belongsOnBoard, boardPeriod } from './board-period';
import { fetchListing, type Listing } from './fetch-listing';
import { fetchFilterCalls } from './filter-calls';
import { toNotices } from './notices';
import { sightingsIn, type BoardSighting } from './sightings';

function searchFor(query: BoardQuery, now: number): BoardSearch {
  const { station, type, filter, offsetMinutes } = query;
  return {
    crs: station.feedId,
    period: boardPeriod(offsetMinutes, now),
    filter: filter
      ? { crs: filter.feedId, type: type === 'departures' ? 'to' : 'from' }
      : undefined,
  };
}

function trainsOn(
  listing: Listing,
  { station, type, offsetMinutes }: BoardQuery,
  now: number,
): BoardSighting[] {
  return sightingsIn(listing, station.feedId, type).filter(({ timing }) =>
    belongsOnBoard(timing, offsetMinutes, now),
  );
}

function toReply(
  { crs, name }: Station,
  listing: Fetched<Listing>,
  services: Service[],
): BoardReply {
  return {
    station: { crs, name },
    services,
    notices: toNotices(listing.value.messages),
    fetchedAt: toIso(listing.fetchedAt),
  };
}

function filterFields(train: BoardSighting, call?: Timing): Partial<Service> {
  if (train.visit.filterLocationCancelled || call?.cancelled) {
    return { filterCancelled: true };
  }
  if (!call) return {};
  const reported = call.actual ?? call.forecast;
  return {
    filterArrival: toIso(reported ?? call.scheduled),
    filterUnconfirmed: reported === null || undefined,
  };
}

/** The feed's two board calls. */
export function createBoards(
  api: DarwinApi,
  reasons: () => Reasons,
  now: Clock,
): Pick<RailFeed, 'stationBoards' | 'filteredBoard'> {
  return {
    async stationBoards(query) {
      const search = searchFor(query, now());
      const result = await fetchListing(api, search, startDeadline());
      return result.map((listing) => {
        const side = (type: BoardType): BoardReply => {
          const trains = trainsOn(listing.value, { ...query, type }, now());
          const services = trains.map((train) => toService(train, reasons()));
          return toReply(query.station, listing, services);
        };
        return {
          value: { departures: side('departures'), arrivals: side('arrivals') },
          fetchedAt: listing.fetchedAt,
        };
      });
    },

    async filteredBoard(query) {
      const deadline = startDeadline();
      const result = await fetchListing(api, searchFor(query, now()), deadline);
      if (result.isErr()) return err(result.error);

      const listing = result.value;
      const trains = trainsOn(listing.value, query, now());
      const running = trains.filter(
        ({ visit }) => !visit.isCancelled && !visit.filterLocationCancelled,
      );
      const found = await fetchFilterCalls(api, query, running, deadline);
      return found.map((calls) => {
        const services = trains.flatMap((train) => {
          const call = calls.get(train);
          if (call === 'wrongWay') return [];
          return {
            ...toService(train, reasons()),
            ...filterFields(train, call),
          };
        });
        const value = toReply(query.station, listing, services);
        return { value, fetchedAt: listing.fetchedAt };
      });
    },
  };
}
