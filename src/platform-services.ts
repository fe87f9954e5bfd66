import type { PlatformServices, Services } from '@/core/services/services';

/** A browser has no store, companions, Handoff or system search. */
export function createPlatformServices(
  _base: Omit<Services, keyof PlatformServices>,
): PlatformServices {
  return {
    device: { kind: 'phone', companions: null },
    billing: null,
    handoff: null,
    systemSearch: null,
  };
}
