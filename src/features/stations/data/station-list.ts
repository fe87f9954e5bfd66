import equal from 'fast-deep-equal';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import { perApp } from '@/core/services/per-app';
import { storageKeys } from '@/core/storage/keys';
import { soundItems, type StoredFormat } from '@/core/storage/stored-format';
import { createStoredStore } from '@/core/storage/stored-store';
import { stationSchema, type Station } from '@contract/replies';
import { bundledStations } from '@contract/stations';
import { DAY, toIso } from '@contract/uk-time';

import { createDirectory, type Directory } from '../domain/directory';
import { isBelievableList } from '../domain/believable-list';

const REFRESH_EVERY = 7 * DAY;

/** Only what differs from the bundled list, so that a launch reads little. */
interface StationUpdates {
  checkedAt: string;
  changed: Station[];
}

const stationsFormat: StoredFormat<StationUpdates> = {
  key: storageKeys.stations,
  schema: z.object({
    checkedAt: z.string().datetime(),
    changed: soundItems(stationSchema),
  }),
  initial: { checkedAt: toIso(0), changed: [] },
};

interface StationList {
  directory: StoreApi<Directory>;
  ready: Promise<void>;
  /** Asks the backend at most weekly. A bad reply changes nothing. */
  refreshIfDue(): Promise<void>;
}

export const stationListOf = perApp(({ storage, rail }): StationList => {
  const bundled = createDirectory(bundledStations);
  const directory = createStore(() => bundled);
  const updates = createStoredStore(storage, stationsFormat, {
    replaceable: true,
  });

  updates.subscribe(({ changed }, before) => {
    if (equal(changed, before.changed)) return;
    directory.setState(createDirectory([...bundled.all, ...changed]), true);
  });

  async function refreshIfDue(): Promise<void> {
    await updates.ready;
    const age = Date.now() - Date.parse(updates.getState().checkedAt);
    if (Math.abs(age) < REFRESH_EVERY) return;

    const reply = await rail.getStations().unwrapOr(null);
    if (!reply || !isBelievableList(reply.stations, bundled.all)) return;
    await updates.update(() => ({
      checkedAt: toIso(Date.now()),
      changed: reply.stations.filter(
        (station) => !equal(station, bundled.find(station.crs)),
      ),
    }));
  }

  return { directory, ready: updates.ready, refreshIfDue };
});
