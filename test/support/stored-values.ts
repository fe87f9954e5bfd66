import { storageKeys } from '@/core/storage/keys';
import { departuresAt, liveRequest } from '@/features/board/domain/board';
import { DAY, toIso } from '@contract/uk-time';

import { SAMPLE_TIME } from './sample-trains';

function createTrialEntry(ageInDays: number) {
  const trialStartedAt = toIso(SAMPLE_TIME - ageInDays * DAY);
  return {
    [storageKeys.entitlement]: {
      premium: false,
      trialStartedAt,
      trialDays: 7,
      lastVerifiedAt: null,
    },
  };
}

export const ACTIVE_TRIAL = createTrialEntry(2);
export const EXPIRED_TRIAL = createTrialEntry(8);

export const PREMIUM = {
  [storageKeys.entitlement]: {
    premium: true,
    trialStartedAt: null,
    trialDays: 7,
    lastVerifiedAt: toIso(SAMPLE_TIME - DAY),
  },
};

/** Returns the storage entry for `favourites`, with defaults filled in. */
export function createFavouritesEntry(...favourites) {
  return {
    [storageKeys.favourites]: favourites.map((favourite, order) => ({
      id: `favourite-${order}`,
      order,
      createdAt: toIso(SAMPLE_TIME - DAY),
      type: 'departures',
      filterCrs: null,
      ...favourite,
    })),
  };
}

export const WORK_FAVOURITE = {
  name: 'To work',
  stationCrs: 'RDG',
  filterCrs: 'SLO',
};
export const HOME_FAVOURITE = {
  name: 'Home',
  stationCrs: 'SLO',
  filterCrs: 'RDG',
};
export const PICK_UP_FAVOURITE = {
  name: 'Friday pick-up',
  stationCrs: 'OXF',
  type: 'arrivals',
};

export function createSettingsEntry({ lastBoardCrs }) {
  const lastBoard = liveRequest(departuresAt(lastBoardCrs));
  return { [storageKeys.settings]: { autoLoadNearby: true, lastBoard } };
}
