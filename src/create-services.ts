import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/core/services/services';
import { createHttpRailClient } from '@/features/board/data/http-rail-client';
import { watchBackendUrl } from '@/features/companion/data/follow-phone';
import { deviceLocator } from '@/features/launch/data/device-locator';

import { createPlatformServices } from './platform-services';

/** The real services for a backend, except for those that the entry brings. */
export function createServices(
  backendUrl: string,
  brought: Partial<Services> = {},
): Services {
  const base = {
    backendUrl,
    rail: createHttpRailClient(async () =>
      services.device.kind === 'watch' ? watchBackendUrl(services) : backendUrl,
    ),
    locator: deviceLocator,
    storage: AsyncStorage,
    ...brought,
  };
  const services: Services = { ...createPlatformServices(base), ...base };
  return services;
}
