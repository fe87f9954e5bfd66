import { addEventListener } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { goToNearest } from '@/core/navigation';
import { useServices } from '@/core/services/services-context';
import { routeForLink } from '@/features/links/domain/route-for-link';
import { MINUTE } from '@contract/uk-time';

const RELAUNCH_THRESHOLD_MS = 30 * MINUTE;

/**
 * Navigates on incoming links, and to the launch route after a long time in
 * the background. `onLink` is called for a link to any other route.
 */
export function useEntryEvents(
  onLink: () => void,
  onRelaunch: () => void,
): void {
  const { handoff, systemSearch } = useServices();

  useEffect(() => {
    let backgroundedAt: number | null = null;

    function handleLink(link: string): void {
      if (routeForLink(link) === '/') return;
      backgroundedAt = null;
      onLink();
    }

    function openLink(link: string): void {
      handleLink(link);
      router.navigate(routeForLink(link));
    }

    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => {
        if (state === 'background') backgroundedAt = Date.now();
        if (state !== 'active' || backgroundedAt === null) return;
        const backgroundMs = Date.now() - backgroundedAt;
        backgroundedAt = null;
        if (backgroundMs < RELAUNCH_THRESHOLD_MS) return;
        if (router.canDismiss()) router.dismissAll();
        goToNearest();
        onRelaunch();
      },
    );
    // Expo Router does the navigation for `url` events.
    const urlSubscription = addEventListener('url', ({ url }) =>
      handleLink(url),
    );
    const unsubscribeHandoff = handoff?.onLink(openLink);
    const unsubscribeSearch = systemSearch?.onLink(openLink);

    return () => {
      appStateSubscription.remove();
      urlSubscription.remove();
      unsubscribeHandoff?.();
      unsubscribeSearch?.();
    };
  }, [handoff, onLink, onRelaunch, systemSearch]);
}
