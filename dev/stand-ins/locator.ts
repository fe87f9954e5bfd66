import { getForegroundPermissionsAsync } from 'expo-location';
import { err, ok } from 'neverthrow';

import type { Coordinates, Locator } from '@/core/services/locator';
import { deviceLocator } from '@/features/launch/data/device-locator';

import { readSwitches, type Switches } from '../switches/switches';
import { southOf } from './south-of';

const PLACES: Record<Switches['place'], Coordinates> = {
  Automatic: southOf('RDG', 200),
  Reading: southOf('RDG', 200),
  Paddington: southOf('PAD', 100),
  'Kings Cross': southOf('KGX', 50),
  'Clapham Junction': southOf('CLJ', 100),
  Victoria: southOf('VIC', 100),
  Paris: { lat: 48.8566, lon: 2.3522 },
};

/** Null when the real location applies: once its prompt has been answered. */
async function pretendedPlace(): Promise<Coordinates | null> {
  const { place, permission } = await readSwitches();
  if (place !== 'Automatic') return PLACES[place];
  const { status } = await getForegroundPermissionsAsync();
  return status === 'undetermined' && permission !== 'Ask'
    ? PLACES[place]
    : null;
}

export const standInLocator: Locator = {
  async requestAccess() {
    const { permission } = await readSwitches();
    if (permission === 'Denied') return err({ kind: 'locationDenied' });
    if (permission === 'Switched off') return err({ kind: 'locationOff' });
    return (await pretendedPlace()) ? ok() : deviceLocator.requestAccess();
  },
  async lastKnown(maxAgeMs) {
    return (await pretendedPlace()) ? null : deviceLocator.lastKnown(maxAgeMs);
  },
  async currentFix() {
    if ((await readSwitches()).permission === 'No fix') {
      return new Promise(() => {});
    }
    const place = await pretendedPlace();
    return place ? ok(place) : deviceLocator.currentFix();
  },
};
