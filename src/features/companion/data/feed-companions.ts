import { onForeground } from '@/core/on-foreground';
import type { CompanionLink, Unsubscribe } from '@/core/services/device-links';
import type { Services } from '@/core/services/services';
import { boardOf } from '@/features/board/domain/board';
import { favouritesOf } from '@/features/favourites/data/favourites-store';
import { withCoordinates } from '@/features/favourites/domain/favourite-list';
import {
  entitlementOf,
  recordUse,
} from '@/features/premium/data/entitlement-store';
import { passOf } from '@/features/premium/domain/entitlement';
import { settingsOf } from '@/features/settings/data/settings-store';
import { stationListOf } from '@/features/stations/data/station-list';

import type { Snapshot } from '../domain/snapshot';

function snapshotOf(services: Services): Snapshot {
  const { autoLoadNearby, lastBoard } = settingsOf(services).getState();
  return {
    version: 1,
    backendUrl: services.backendUrl,
    ...passOf(entitlementOf(services).getState()),
    autoLoadNearby,
    favourites: withCoordinates(
      favouritesOf(services).getState(),
      stationListOf(services).directory.getState(),
    ),
    lastBoard: lastBoard && boardOf(lastBoard),
  };
}

/** On a phone: publishes the snapshot after every change, and hears of first uses. */
export function feedCompanions(
  services: Services,
  link: CompanionLink,
): Unsubscribe[] {
  let published = '';

  function publish(): void {
    const json = JSON.stringify(snapshotOf(services));
    if (json === published) return;
    published = json;
    // Forgotten on failure, so that the next return to the app tries again.
    link.publishSnapshot(json).catch(() => (published = ''));
  }

  publish();
  return [
    ...[favouritesOf, entitlementOf, settingsOf].map((storeOf) =>
      storeOf(services).subscribe(publish),
    ),
    onForeground(publish),
    link.onFirstUse((usedAt) => {
      // A watch whose clock is ahead must not lengthen the trial.
      const at = Math.min(Date.parse(usedAt), Date.now());
      if (!Number.isNaN(at)) recordUse(services, at);
    }),
  ];
}
