import hash from '@emotion/hash';

import { t } from '@/core/l10n';
import type { SystemSearch, Unsubscribe } from '@/core/services/device-links';
import type { Services } from '@/core/services/services';
import { storageKeys } from '@/core/storage/keys';
import { departuresAt } from '@/features/board/domain/board';
import { boardSummary } from '@/features/board/presentation/board-row';
import { favouritesOf } from '@/features/favourites/data/favourites-store';
import { stationListOf } from '@/features/stations/data/station-list';

import { boardLink } from '../domain/board-link';

/** Keeps the system's search in step with the stations and the favourites. */
export function keepIndexed(
  services: Services,
  search: SystemSearch,
): Unsubscribe[] {
  const { storage } = services;
  const { directory } = stationListOf(services);
  const favourites = favouritesOf(services);

  async function indexStations(): Promise<void> {
    const entries = directory.getState().all.map(({ crs, name }) => ({
      title: name,
      subtitle: t('search.systemEntry', { crs }),
      link: boardLink(departuresAt(crs)),
    }));
    const digest = hash(JSON.stringify(entries));
    if ((await storage.getItem(storageKeys.searchIndex)) === digest) return;
    await search.replace('stations', entries);
    await storage.setItem(storageKeys.searchIndex, digest);
  }

  function indexFavourites(): Promise<void> {
    const entries = favourites.getState().map((favourite) => ({
      title: favourite.name,
      subtitle: boardSummary(favourite, directory.getState()),
      link: boardLink(favourite),
    }));
    return search.replace('favourites', entries);
  }

  // One at a time, so that an older list never lands last. What fails is done
  // again at the next launch.
  let queue = Promise.resolve();
  function enqueue(job: () => Promise<void>): void {
    queue = queue.then(job).catch(() => {});
  }

  enqueue(indexFavourites);
  enqueue(indexStations);
  return [
    favourites.subscribe(() => enqueue(indexFavourites)),
    directory.subscribe(() => enqueue(indexStations)),
  ];
}
