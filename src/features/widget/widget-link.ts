import type { CompanionLink } from '@/core/services/device-links';
import type { Services } from '@/core/services/services';

import { onShared, readShared, share } from './data/widget-storage';

/** The app's end of the link to its Android widget. A snapshot redraws it. */
export function createWidgetLink({
  storage,
}: Pick<Services, 'storage'>): CompanionLink {
  return {
    publishSnapshot: (json) => share(storage, 'snapshot', json),
    onFirstUse(listener) {
      void readShared(storage, 'widgetFirstUse').then((usedAt) => {
        if (usedAt) listener(usedAt);
      });
      return onShared('widgetFirstUse', listener);
    },
  };
}
