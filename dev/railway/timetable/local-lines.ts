import { nearestTo } from '@/features/stations/domain/distance';
import type { Station } from '@contract/replies';
import { bundledStations } from '@contract/stations';

import type { Line } from './route';

const STOPS_PER_LINE = 6;
const METRES_PER_MINUTE = 1100;
const MINUTES_PER_CALL = 2;
// Wide enough to find neighbours in the Highlands.
const SEARCH_DEGREES = 0.5;

// A local line takes the operator of the closest of these stations.
const OPERATOR_NEAR: Record<string, string> = {
  STG: 'ScotRail',
  DAR: 'Northern',
  HUD: 'Northern',
  PRE: 'Northern',
  LLJ: 'Transport for Wales',
  MER: 'Transport for Wales',
  BHM: 'West Midlands Trains',
  GRA: 'East Midlands Railway',
  SUY: 'Greater Anglia',
  LUT: 'Thameslink',
  MDE: 'Southeastern',
  HHE: 'Southern',
  WIN: 'South Western Railway',
  CPM: 'Great Western Railway',
  EXD: 'Great Western Railway',
};
const hubs = bundledStations.filter(({ crs }) => crs in OPERATOR_NEAR);

function neighbourhoodOf(station: Station, among: Station[]): Station[] {
  const around = among.filter(
    ({ lat, lon }) =>
      (lat - station.lat) ** 2 + (lon - station.lon) ** 2 < SEARCH_DEGREES ** 2,
  );
  return nearestTo(station, around, STOPS_PER_LINE).map(({ place }) => place);
}

function lineThrough(stations: Station[], end: Station, number: number): Line {
  const [hub] = nearestTo(end, hubs, 1);
  const stops = nearestTo(end, stations, STOPS_PER_LINE).map(
    ({ place, metres }, index) => {
      const running = Math.round(metres / METRES_PER_MINUTE);
      return `${place.crs} ${running + index * MINUTES_PER_CALL} 1/2`;
    },
  );
  return {
    operator: hub && OPERATOR_NEAR[hub.place.crs],
    coaches: 2 + (number % 3),
    every: 30,
    leaves: [(number * 7) % 30, (number * 11 + 13) % 30],
    stops: stops.join(),
  };
}

/** Made-up stopping services that between them reach every other station. */
export function localLines(served: ReadonlySet<string>): Line[] {
  const others = bundledStations.filter(({ crs }) => !served.has(crs));
  const reached = new Set<Station>();
  const lines: Line[] = [];
  for (const station of others) {
    if (reached.has(station)) continue;
    const stations = neighbourhoodOf(station, others);
    stations.forEach((each) => reached.add(each));
    lines.push(lineThrough(stations, stations.at(-1) ?? station, lines.length));
  }
  return lines;
}
