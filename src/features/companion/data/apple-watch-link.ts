import {
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { onForeground } from '@/core/on-foreground';
import type { CompanionLink } from '@/core/services/device-links';

const RETRY_DELAYS_MS = [1000, 4000, 15_000];

/** The Apple Watch, through each side's application context. */
export function createAppleWatchLink(): CompanionLink {
  const listeners = new Set<(usedAt: string) => void>();
  let usedAt: string | null = null;
  let snapshot: string | null = null;
  let retries = 0;

  function send(): void {
    if (snapshot !== null) updateApplicationContext({ snapshot });
  }

  function sendAfresh(): void {
    retries = 0;
    send();
  }

  // A send fails until the session activates, which the library doesn't
  // announce. With no watch every send fails, so the retries run out.
  watchEvents.addListener('application-context-error', () => {
    const delay = RETRY_DELAYS_MS[retries++];
    if (delay !== undefined) setTimeout(send, delay);
  });
  watchEvents.addListener('installed', sendAfresh);
  watchEvents.addListener('reachability', sendAfresh);
  onForeground(sendAfresh);

  // The library replays what it queued as soon as anything subscribes, so
  // this can't wait for `onFirstUse`.
  watchEvents.addListener('application-context', ({ firstUsedAt }) => {
    // The library has just overwritten our context with the watch's.
    sendAfresh();
    if (typeof firstUsedAt !== 'string') return;
    usedAt = firstUsedAt;
    listeners.forEach((listener) => listener(firstUsedAt));
  });

  return {
    async publishSnapshot(json) {
      snapshot = json;
      sendAfresh();
    },
    onFirstUse(listener) {
      listeners.add(listener);
      if (usedAt) listener(usedAt);
      return () => listeners.delete(listener);
    },
  };
}
