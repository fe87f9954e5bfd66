import { err, type Result } from 'neverthrow';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { LocationFailure } from '@/core/failure';
import type { Coordinates } from '@/core/services/locator';
import { perApp } from '@/core/services/per-app';
import type { Services } from '@/core/services/services';
import { useServices } from '@/core/services/services-context';
import { favouritesOf } from '@/features/favourites/data/favourites-store';
import { withCoordinates } from '@/features/favourites/domain/favourite-list';
import { currentAccess } from '@/features/premium/data/entitlement-store';
import { isActive } from '@/features/premium/domain/entitlement';
import { settingsOf } from '@/features/settings/data/settings-store';
import { stationListOf } from '@/features/stations/data/station-list';
import { MINUTE, SECOND } from '@contract/uk-time';

import { storageRead } from '../data/storage-read';
import { resolveBoard, type ResolvedBoard } from '../domain/resolve-board';

const FIX_LIMIT = 10 * SECOND;
const RECENT_POSITION = 2 * MINUTE;

export type LaunchOutcome =
  | ({ kind: 'resolved'; position: Coordinates } & ResolvedBoard)
  | { kind: 'failed'; failure: LocationFailure };

type LaunchState = { kind: 'unknown' } | LaunchOutcome;

interface Launcher {
  store: StoreApi<LaunchState>;
  /**
   * Finds the board for where the device is. `onOutcome` hears twice when a
   * recent position is followed by a fresh fix. A newer run silences an older.
   */
  locate(onOutcome: (outcome: LaunchOutcome) => void): Promise<void>;
}

function outcomeAt(services: Services, position: Coordinates): LaunchOutcome {
  const directory = stationListOf(services).directory.getState();
  const autoLoads =
    settingsOf(services).getState().autoLoadNearby &&
    isActive(currentAccess(services));
  const favourites = autoLoads ? favouritesOf(services).getState() : [];
  const resolved = resolveBoard(
    position,
    directory.all,
    withCoordinates(favourites, directory),
  );
  return resolved
    ? { kind: 'resolved', position, ...resolved }
    : { kind: 'failed', failure: { kind: 'tooFar' } };
}

type Fix = Promise<Result<Coordinates, LocationFailure>>;

function withinLimit(fix: Fix): Fix {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(err({ kind: 'noFix' })), FIX_LIMIT);
    void fix.then(resolve).then(() => clearTimeout(timer));
  });
}

export const launcherOf = perApp((services): Launcher => {
  const { locator } = services;
  const store = createStore<LaunchState>(() => ({ kind: 'unknown' }));
  let runs = 0;

  const locate: Launcher['locate'] = async (onOutcome) => {
    const run = ++runs;
    const report = (outcome: LaunchOutcome): void => {
      if (run !== runs) return;
      store.setState(outcome, true);
      onOutcome(outcome);
    };
    store.setState({ kind: 'unknown' }, true);

    const access = await locator.requestAccess();
    if (access.isErr())
      return report({ kind: 'failed', failure: access.error });

    const fresh = withinLimit(locator.currentFix());
    const [recent] = await Promise.all([
      locator.lastKnown(RECENT_POSITION),
      storageRead(services),
    ]);
    const early = recent && outcomeAt(services, recent);
    const hasBoard = early?.kind === 'resolved';
    if (hasBoard) report(early);

    const fix = await fresh;
    if (fix.isOk()) report(outcomeAt(services, fix.value));
    else if (!hasBoard) report({ kind: 'failed', failure: fix.error });
  };

  return { store, locate };
});

export function useLaunchState(): LaunchState {
  return useStore(launcherOf(useServices()).store);
}
