import { addEventListener } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { goToNearest } from '@/core/navigation';
import { useServices } from '@/core/services/services-context';
import { routeForLink } from '@/features/links/domain/route-for-link';
import { MINUTE } from '@contract/uk-time';

const COUNTS_AS_LAUNCH = 30 * MINUTE;

/**
 * Handles the ways back into a running app: a long absence counts as a launch,
 * unless a link brought the user back. Returns how many such launches there were.
 */
export function useWaysBack(onLink: () => void): number {
  const { handoff, systemSearch } = useServices();
  const [relaunches, setRelaunches] = useState(0);

  useEffect(() => {
    let leftAt: number | null = null;

    function noteLink(): void {
      leftAt = null;
      onLink();
    }
    function openLink(link: string): void {
      noteLink();
      router.navigate(routeForLink(link));
    }

    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt = Date.now();
      if (state !== 'active' || leftAt === null) return;
      const absence = Date.now() - leftAt;
      leftAt = null;
      if (absence < COUNTS_AS_LAUNCH) return;
      if (router.canDismiss()) router.dismissAll();
      goToNearest();
      setRelaunches((count) => count + 1);
    });
    // The router opens these links by itself.
    const urls = addEventListener('url', noteLink);
    const stops = [handoff, systemSearch].map((it) => it?.onLink(openLink));

    return () => {
      appState.remove();
      urls.remove();
      stops.forEach((stop) => stop?.());
    };
  }, [handoff, onLink, systemSearch]);

  return relaunches;
}
