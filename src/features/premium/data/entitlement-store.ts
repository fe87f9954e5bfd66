import { perApp } from '@/core/services/per-app';
import type { Services } from '@/core/services/services';
import { storageKeys } from '@/core/storage/keys';
import { createStoredStore } from '@/core/storage/stored-store';

import {
  accessAt,
  entitlementSchema,
  noEntitlement,
  passOf,
  withUseAt,
  type Access,
} from '../domain/entitlement';

export const entitlementOf = perApp(({ storage }) =>
  createStoredStore(storage, {
    key: storageKeys.entitlement,
    schema: entitlementSchema,
    initial: noEntitlement,
  }),
);

export function currentAccess(services: Services): Access {
  return accessAt(passOf(entitlementOf(services).getState()), Date.now());
}

/** Starts the trial at that time, unless it started earlier. */
export function recordUse(services: Services, at: number): void {
  void entitlementOf(services).update((held) => withUseAt(held, at));
}
