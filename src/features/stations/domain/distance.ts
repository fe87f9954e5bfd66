import type { Coordinates } from '@/core/services/locator';

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

export interface Nearby<Place> {
  place: Place;
  metres: number;
}

/** Great-circle distance. */
function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** The places closest to a position, nearest first; ties keep their order. */
export function nearestTo<Place extends Coordinates>(
  position: Coordinates,
  places: readonly Place[],
  count: number,
): Nearby<Place>[] {
  return places
    .map((place) => ({ place, metres: getDistanceMetres(position, place) }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, count);
}
