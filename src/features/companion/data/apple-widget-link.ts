import { ExtensionStorage } from '@bacons/apple-targets';

import { onForeground } from '@/core/on-foreground';
import type { CompanionLink } from '@/core/services/device-links';

/** The iOS widget, through the defaults that it shares with the app. */
export function createAppleWidgetLink(): CompanionLink {
  const appGroup = new ExtensionStorage('group.uk.amberdue.app');
  return {
    async publishSnapshot(json) {
      appGroup.set('snapshot', json);
      ExtensionStorage.reloadWidget();
    },
    onFirstUse(listener) {
      // A widget can't call the app, so the app looks whenever it is opened.
      const look = (): void => {
        const usedAt = appGroup.get('firstUsedAt');
        if (usedAt) listener(usedAt);
      };
      look();
      return onForeground(look);
    },
  };
}
