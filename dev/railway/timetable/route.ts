import type { Train } from '../train';

/** A stop of a route, timed in minutes from the route's start. */
export interface RouteStop {
  crs: string;
  minute: number;
  platform?: string;
}

interface Pattern extends Pick<Train, 'operator' | 'coaches' | 'bus' | 'via'> {
  /** Minutes between trains, day and night. It divides into 60. */
  every: number;
  /** Every train moves to another platform here, shortly before it is due. */
  platformChange?: { crs: string; to: string };
}

/** A line as it is written out. Trains run along it both ways. */
export interface Line extends Pattern {
  /** Minutes past the hour at which a train leaves each end. */
  leaves: [outward: number, back: number];
  /** `code minute platform` for each stop; `9/10` is 9 outward and 10 back. */
  stops: string;
  /** The stops of the part that splits off on the way out. */
  portion?: string;
}

/** One direction of a line. */
export interface Route extends Pattern {
  leaves: number;
  stops: RouteStop[];
  portion: RouteStop[];
}

function readStops(written: string, way: 'outward' | 'back'): RouteStop[] {
  return written.split(',').map((stop) => {
    const [crs = '', minute, platforms] = stop.trim().split(' ');
    const platform = platforms?.split('/').at(way === 'outward' ? 0 : -1);
    return { crs, minute: Number(minute), platform };
  });
}

/** A line's outward and return routes. */
export function routesOf(line: Line): Route[] {
  const back = readStops(line.stops, 'back').reverse();
  const length = back[0]?.minute ?? 0;
  return [
    {
      ...line,
      leaves: line.leaves[0],
      stops: readStops(line.stops, 'outward'),
      portion: line.portion ? readStops(line.portion, 'outward') : [],
    },
    {
      ...line,
      leaves: line.leaves[1],
      stops: back.map((stop) => ({ ...stop, minute: length - stop.minute })),
      portion: [],
    },
  ];
}
