import type { Coordinates } from '@/core/services/locator';
import { bundledStations } from '@contract/stations';

const METRES_PER_DEGREE = 111_195;

/** The point that is this far due south of a station. */
export function southOf(crs: string, metres: number): Coordinates {
  const station = bundledStations.find((it) => it.crs === crs);
  if (!station) throw new Error(`No station has the code ${crs}.`);
  return { lat: station.lat - metres / METRES_PER_DEGREE, lon: station.lon };
}
