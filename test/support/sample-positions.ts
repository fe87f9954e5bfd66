import { bundledStations } from '@contract/stations';

const barracks = bundledStations.find(({ crs }) => crs === 'MDB');
const east = bundledStations.find(({ crs }) => crs === 'MDE');

/** 100 m from Maidstone Barracks and 300 m from Maidstone East. */
export const NEAR_MAIDSTONE_BARRACKS = {
  lat: barracks.lat + (east.lat - barracks.lat) / 4,
  lon: barracks.lon + (east.lon - barracks.lon) / 4,
};

export const PARIS = { lat: 48.8566, lon: 2.3522 };
