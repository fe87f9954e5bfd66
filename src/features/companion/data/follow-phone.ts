import { z } from 'zod/v3';

import { onForeground } from '@/core/on-foreground';
import type { PhoneLink, Unsubscribe } from '@/core/services/device-links';
import { perApp } from '@/core/services/per-app';
import type { Services } from '@/core/services/services';
import { storageKeys } from '@/core/storage/keys';
import { parseJson } from '@/core/storage/stored-format';
import { createStoredStore } from '@/core/storage/stored-store';
import { liveRequest } from '@/features/board/domain/board';
import { favouritesOf } from '@/features/favourites/data/favourites-store';
import {
  currentAccess,
  entitlementOf,
  recordUse,
} from '@/features/premium/data/entitlement-store';
import { TRIAL_DAYS } from '@/features/premium/domain/entitlement';
import { settingsOf } from '@/features/settings/data/settings-store';
import { DAY } from '@contract/uk-time';

import { snapshotSchema, type Snapshot } from '../domain/snapshot';

const phoneBackendOf = perApp(({ storage, backendUrl }) =>
  createStoredStore(storage, {
    key: storageKeys.phoneBackend,
    schema: z.string().min(1),
    initial: backendUrl,
  }),
);

/** The phone's backend address once a watch has heard it, else its own. */
export async function watchBackendUrl(services: Services): Promise<string> {
  const store = phoneBackendOf(services);
  await store.ready;
  return store.getState();
}

// Copied into the watch's own stores, so that the rest of the app is the same.
function adopt(services: Services, snapshot: Snapshot): void {
  const { backendUrl, favourites, premium, trialEndsAt, lastBoard } = snapshot;
  void phoneBackendOf(services).update((own) => backendUrl || own);
  void favouritesOf(services).update(() => favourites);
  void entitlementOf(services).update((held) => ({ ...held, premium }));
  if (trialEndsAt) {
    recordUse(services, Date.parse(trialEndsAt) - TRIAL_DAYS * DAY);
  }
  void settingsOf(services).update((own) => ({
    autoLoadNearby: snapshot.autoLoadNearby,
    lastBoard: lastBoard ? liveRequest(lastBoard) : own.lastBoard,
  }));
}

/** On a watch: takes each snapshot in, and tells the phone when the trial began. */
export function followPhone(
  services: Services,
  link: PhoneLink,
): Unsubscribe[] {
  function reportUse(): void {
    if (currentAccess(services) === 'trialUnused') {
      recordUse(services, Date.now());
    }
    const { trialStartedAt } = entitlementOf(services).getState();
    // A failed report is sent again when the watch is next raised.
    if (trialStartedAt) link.reportFirstUse(trialStartedAt).catch(() => {});
  }

  reportUse();
  return [
    onForeground(reportUse),
    link.onSnapshot((json) => {
      const snapshot = parseJson(json, snapshotSchema);
      if (snapshot) adopt(services, snapshot);
    }),
  ];
}
