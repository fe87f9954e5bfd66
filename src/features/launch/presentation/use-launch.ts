import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '@/core/services/services-context';
import { boardFeedsOf } from '@/features/board/presentation/board-feeds';
import { readAddress } from '@/features/links/domain/board-address';
import { boardPath } from '@/features/links/domain/board-link';
import { useDirectory } from '@/features/stations/presentation/use-directory';
import { SECOND } from '@contract/uk-time';

import { launcherOf } from './launcher';
import { useWaysBack } from './use-ways-back';

const HEAD_START = SECOND;

/** Where the app is, spelt as the resolver would spell it. */
function useCurrentPath(): string {
  const pathname = usePathname();
  const address = readAddress(useGlobalSearchParams(), useDirectory());
  return pathname.startsWith('/board/') && address.isOk()
    ? boardPath(address.value.board, address.value.train?.serviceId)
    : pathname;
}

/**
 * Runs the resolver whenever the app is at its launch route, and opens what it
 * finds. Returns the callback that tells it that the user has done something.
 */
export function useLaunch(): () => void {
  const services = useServices();
  const here = useCurrentPath();
  // Where this run has sent the app. Null once the user has taken over.
  const opened = useRef<string[] | null>(null);
  const takeOver = useCallback(() => {
    // A stray touch while still locating must not strand the user there.
    if (opened.current?.length) opened.current = null;
  }, []);
  const relaunches = useWaysBack(takeOver);

  useEffect(() => {
    if (here !== '/') {
      if (!opened.current?.includes(here)) opened.current = null;
      return;
    }
    opened.current = [];
    void launcherOf(services).locate((outcome) => {
      const isBoard = outcome.kind === 'resolved';
      const path = isBoard ? boardPath(outcome.board) : '/search';
      if (!opened.current || opened.current.includes(path)) return;
      opened.current.push(path);
      if (isBoard) {
        // The request is on its way while the screen is still being built.
        const feed = boardFeedsOf(services).live(outcome.board);
        setTimeout(feed.watch(), HEAD_START);
      }
      router.replace(path);
    });
  }, [here, relaunches, services]);

  return takeOver;
}
