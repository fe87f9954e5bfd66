import type { PlatformServices, Services } from '@/core/services/services';
import { joinLinks } from '@/features/companion/data/joined-link';
import {
  createWearPhoneLink,
  createWearWatchLink,
} from '@/features/companion/data/wear-link';
import { createAppShortcuts } from '@/features/links/data/app-shortcuts';
import { createStoreBilling } from '@/features/premium/data/store-billing';
import { createWidgetLink } from '@/features/widget/widget-link';

/** What an Android phone or tablet offers, or in the Wear OS build a watch. */
export function createPlatformServices(
  base: Omit<Services, keyof PlatformServices>,
): PlatformServices {
  if (process.env.EXPO_PUBLIC_DEVICE === 'watch') {
    return {
      device: { kind: 'watch', phone: createWearPhoneLink() },
      billing: null,
      handoff: null,
      systemSearch: null,
    };
  }
  return {
    device: {
      kind: 'phone',
      companions: joinLinks(createWidgetLink(base), createWearWatchLink()),
    },
    billing: createStoreBilling(),
    handoff: null,
    systemSearch: createAppShortcuts(() => import('expo-quick-actions')),
  };
}
