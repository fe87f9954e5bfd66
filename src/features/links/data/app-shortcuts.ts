import type * as QuickActions from 'expo-quick-actions';

import type { SystemSearch } from '@/core/services/device-links';

/**
 * Favourites as Android's app shortcuts. A launcher shows only a handful, so
 * stations are left out.
 *
 * The library learns of the launching shortcut once, as it loads. A widget
 * update can start this code long before any screen, so it loads on first use.
 */
export function createAppShortcuts(
  load: () => Promise<typeof QuickActions>,
): SystemSearch {
  let isLaunchHeard = false;
  return {
    async replace(group, entries) {
      if (group === 'stations') return;
      const { maxCount, setItems } = await load();
      await setItems(
        entries.slice(0, maxCount).map(({ title, link }) => ({
          id: link,
          title,
          icon: 'ic_launcher',
          params: { link },
        })),
      );
    },
    onLink(listener) {
      let stopped = false;
      const open = (shortcut?: QuickActions.Action): void => {
        const link = shortcut?.params?.link;
        if (!stopped && typeof link === 'string') listener(link);
      };
      const listening = load().then(({ addListener, initial }) => {
        if (!stopped && !isLaunchHeard) {
          isLaunchHeard = true;
          open(initial);
        }
        return addListener(open);
      });
      return () => {
        stopped = true;
        void listening.then((subscription) => subscription.remove());
      };
    },
  };
}
