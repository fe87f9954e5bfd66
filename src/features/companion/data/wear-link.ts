import { onForeground } from '@/core/on-foreground';
import type {
  CompanionLink,
  PhoneLink,
  Unsubscribe,
} from '@/core/services/device-links';
import { dataLayer } from '@modules/wear-link';

const SNAPSHOT = '/snapshot';
const FIRST_USE = '/first-use';

/** Hears a path's values, oldest first: now, and whenever they may differ. */
function follow(
  path: string,
  listener: (values: string[]) => void,
): Unsubscribe {
  let stopped = false;

  async function read(): Promise<void> {
    // A phone that has never had a watch has no Data Layer to read.
    const values = await dataLayer.read(path).catch(() => []);
    if (!stopped) listener(values);
  }

  const changes = dataLayer.addListener('onChange', (change) => {
    if (change.path === path) void read();
  });
  // Android freezes an app in the background, where it can miss a change.
  const stopReturns = onForeground(read);
  void read();

  return () => {
    stopped = true;
    changes.remove();
    stopReturns();
  };
}

/** The phone's end of the link to its Wear OS watches. */
export function createWearWatchLink(): CompanionLink {
  return {
    publishSnapshot: (json) => dataLayer.write(SNAPSHOT, json),
    onFirstUse: (listener) =>
      follow(FIRST_USE, (uses) => uses.forEach((usedAt) => listener(usedAt))),
  };
}

/** A Wear OS watch's end of the link to its phone. */
export function createWearPhoneLink(): PhoneLink {
  return {
    reportFirstUse: (usedAt) => dataLayer.write(FIRST_USE, usedAt),
    // A watch that has moved to a new phone may still hold the old one's.
    onSnapshot: (listener) =>
      follow(SNAPSHOT, (snapshots) => {
        const newest = snapshots.at(-1);
        if (newest) listener(newest);
      }),
  };
}
