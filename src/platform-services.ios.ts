import type { PlatformServices, Services } from '@/core/services/services';
import { createAppleWatchLink } from '@/features/companion/data/apple-watch-link';
import { createAppleWidgetLink } from '@/features/companion/data/apple-widget-link';
import { joinLinks } from '@/features/companion/data/joined-link';
import {
  createHandoff,
  createSpotlightSearch,
} from '@/features/links/data/continuity';
import { createStoreBilling } from '@/features/premium/data/store-billing';

/** What an iPhone or iPad offers. Call it once: it starts the watch link. */
export function createPlatformServices(
  _base: Omit<Services, keyof PlatformServices>,
): PlatformServices {
  return {
    device: {
      kind: 'phone',
      companions: joinLinks(createAppleWidgetLink(), createAppleWatchLink()),
    },
    billing: createStoreBilling(),
    handoff: createHandoff(),
    systemSearch: createSpotlightSearch(),
  };
}
