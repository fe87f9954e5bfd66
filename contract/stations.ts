import listed from 'uk-railway-stations';

import type { Station } from './replies';

/** Every National Rail station, as it ships with the app and the backend. */
export const bundledStations: Station[] = listed.map((station) => ({
  crs: station.crsCode,
  name: station.stationName,
  lat: station.lat,
  lon: station.long,
  feedId: station.crsCode,
}));
