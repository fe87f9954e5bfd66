import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useCallback, useEffect, useReducer, useRef } from 'react';

import { useServices } from '@/core/services/services-context';
import { boardFeedsOf } from '@/features/board/presentation/board-feeds';
import { readAddress } from '@/features/links/domain/board-address';
import { boardPath } from '@/features/links/domain/board-link';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import { SECOND } from '@contract/uk-time';

import { launcherOf } from './launcher';
import { useEntryEvents } from './use-entry-events';

const PREFETCH_DURATION_MS = SECOND;

/** Where the app is, spelt as the resolver would spell it. */
function useCurrentPath(): string {
  const pathname = usePathname();
  const address = readAddress(useGlobalSearchParams(), useDirectory());
  return pathname.startsWith('/board/') && address.isOk()
    ? boardPath(address.value.board, address.value.train?.serviceId)
    : pathname;
}

/**
 * Runs the resolver whenever the app is at the launch route, and navigates to
 * its result. Returns the handler for user input, which stops a later fix from
 * replacing the board.
 */
export function useLaunch(): () => void {
  const services = useServices();
  const currentPath = useCurrentPath();
  const [relaunchCount, countRelaunch] = useReducer((count) => count + 1, 0);
  // The paths that this run has opened, or null once it may no longer navigate.
  const openedPaths = useRef<string[] | null>(null);

  useEffect(() => {
    if (currentPath !== '/') {
      if (!openedPaths.current?.includes(currentPath))
        openedPaths.current = null;
      return;
    }
    openedPaths.current = [];
    void launcherOf(services).locate((outcome) => {
      const isBoard = outcome.kind === 'resolved';
      const path = isBoard ? boardPath(outcome.board) : '/search';
      if (!openedPaths.current || openedPaths.current.includes(path)) return;
      openedPaths.current.push(path);
      if (isBoard) {
        const stopWatching = boardFeedsOf(services).live(outcome.board).watch();
        setTimeout(stopWatching, PREFETCH_DURATION_MS);
      }
      // In a later task, so that the request is sent before the board renders.
      setTimeout(() => {
        if (openedPaths.current?.at(-1) === path) router.replace(path);
      });
    });
  }, [currentPath, relaunchCount, services]);

  const cancelNavigation = useCallback(() => {
    openedPaths.current = null;
  }, []);
  // After the effect above, because a cold-start link arrives on subscription.
  useEntryEvents(cancelNavigation, countRelaunch);

  return () => {
    // Input on the locating screen is ignored, or the user would stay on it.
    if (currentPath !== '/') cancelNavigation();
  };
}
