import * as Location from 'expo-location';
import { err, ok, type Result } from 'neverthrow';

import type { LocationFailure } from '@/core/failure';
import type { Coordinates, Locator } from '@/core/services/locator';

import { askPermission } from './ask-permission';

// A browser repeats its last fix for ever unless it is given `maximumAge`.
const FRESH_FIX = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };

function coordinatesOf({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

async function requestAccess(): Promise<Result<void, LocationFailure>> {
  if (!(await Location.hasServicesEnabledAsync())) {
    return err({ kind: 'locationOff' });
  }
  // Android reports an expired "Only this time" as denied, with `canAskAgain`.
  const { granted, canAskAgain } =
    await Location.getForegroundPermissionsAsync();
  const isAllowed = granted || (canAskAgain && (await askPermission()));
  return isAllowed ? ok() : err({ kind: 'locationDenied' });
}

export const deviceLocator: Locator = {
  requestAccess: () =>
    requestAccess().catch(() => err({ kind: 'locationOff' })),
  lastKnown: (maxAge) =>
    Location.getLastKnownPositionAsync({ maxAge }).then(
      (fix) => fix && coordinatesOf(fix),
      () => null,
    ),
  currentFix: () =>
    Location.getCurrentPositionAsync(FRESH_FIX).then(
      (fix) => ok(coordinatesOf(fix)),
      () => err({ kind: 'noFix' }),
    ),
};
