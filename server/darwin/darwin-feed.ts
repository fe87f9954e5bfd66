import type { FastifyBaseLogger } from 'fastify';

import { DAY } from '@contract/uk-time';

import { createReferenceData } from '../cache/reference-data';
import type { Clock } from '../clock';
import type { RailFeed } from '../rail-feed';
import { createBoards } from './board/boards';
import { createDarwinApi, startDeadline } from './client/darwin-api';
import { fetchJourney } from './journey/fetch-journey';
import { toServiceReply } from './journey/to-service-reply';
import type { DarwinSettings } from './products';
import type { Reasons } from './wire/reference';

/** Live rail data from National Rail's Darwin staff API. */
export function createDarwinFeed(
  settings: DarwinSettings,
  now: Clock,
  log: FastifyBaseLogger,
): RailFeed {
  const api = createDarwinApi(settings, now, log);
  const reasons = createReferenceData<Reasons>({
    now,
    initial: new Map(),
    life: DAY,
    load: api.reasons,
  });

  return {
    ...createBoards(api, reasons.current, now),
    stationNames: api.stationNames,

    async prepare() {
      await reasons.latest();
    },

    async service(serviceId) {
      const result = await fetchJourney(api, serviceId, startDeadline());
      return result.andThen((journey) =>
        toServiceReply(serviceId, journey, reasons.current()).map((value) => ({
          value,
          fetchedAt: journey.fetchedAt,
        })),
      );
    },
  };
}
