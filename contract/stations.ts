import listed from 'uk-railway-stations';

import type { Station } from './replies';
import { signName } from './sign-names';

// A ferry terminal with no railway, which would otherwise be the nearest
// station to much of central Southampton.
const TOWN_QUAY = 'STQ';

/** Every National Rail station, as it ships with the app and the backend. */
export const bundledStations: Station[] = listed
  .filter((station) => station.crsCode !== TOWN_QUAY)
  .map((station) => ({
    crs: station.crsCode,
    name: signName(station.crsCode, station.stationName),
    lat: station.lat,
    lon: station.long,
    feedId: station.crsCode,
  }));
