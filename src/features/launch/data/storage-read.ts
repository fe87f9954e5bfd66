import type { Services } from '@/core/services/services';
import { favouritesOf } from '@/features/favourites/data/favourites-store';
import { entitlementOf } from '@/features/premium/data/entitlement-store';
import { settingsOf } from '@/features/settings/data/settings-store';
import { stationListOf } from '@/features/stations/data/station-list';

/** Settles once everything that a first screen depends on has been read. */
export async function storageRead(services: Services): Promise<void> {
  const stores = [favouritesOf, entitlementOf, settingsOf, stationListOf];
  await Promise.all(stores.map((storeOf) => storeOf(services).ready));
}
