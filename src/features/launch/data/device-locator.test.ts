import * as Location from 'expo-location';
import { err, ok } from 'neverthrow';

import { deviceLocator } from './device-locator';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
});

test('prompts for permission on the first run', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    canAskAgain: true,
  });

  expect(await deviceLocator.requestAccess()).toEqual(ok());
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('prompts again after a one-time permission has expired', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: true,
  });

  expect(await deviceLocator.requestAccess()).toEqual(ok());
});

test('does not prompt after a permanent denial', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  });

  expect(await deviceLocator.requestAccess()).toEqual(
    err({ kind: 'locationDenied' }),
  );
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await deviceLocator.requestAccess()).toEqual(
    err({ kind: 'locationOff' }),
  );
});

test('reports a rejected position request as no fix', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error('Position unavailable'),
  );

  expect(await deviceLocator.currentFix()).toEqual(err({ kind: 'noFix' }));
});
