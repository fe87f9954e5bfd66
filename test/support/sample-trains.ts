import type { Stop, Train } from '../../dev/railway/train';

/** Converts `hh:mm` to an ISO instant on the sample day, when UK time is UTC. */
export function toInstant(clockTime: string) {
  return `2027-03-01T${clockTime}:00Z`;
}

export const SAMPLE_TIME = Date.parse(toInstant('08:01'));

/** Parses comma-separated stops of the form `CRS [arrival-]departure [platform]`. */
export function parseStops(route: string): Stop[] {
  return route.split(', ').map((stop) => {
    const [crs, clockTimes, platform] = stop.split(' ');
    const [arrives, time = arrives] = clockTimes.split('-').map(toInstant);
    return { crs, arrives, time, platform };
  });
}

export function createTrain(id: string, route: string, overrides = {}): Train {
  return { id, stops: parseStops(route), ...overrides };
}

export const PADDINGTON_TRAIN = createTrain(
  'paddington',
  'DID 07:45 2, RDG 08:02-08:03 10, SLO 08:17 3, PAD 08:34 4',
);

export const BRISTOL_TRAIN = createTrain(
  'bristol',
  'PAD 07:37 4, SLO 07:50 2, RDG 08:04 9, DID 08:17 1, SWI 08:33 4, BTH 08:59 1, BRI 09:13',
  { lateMinutes: 10, reason: 'speedRestriction', coaches: 9 },
);

/** Five departures from Reading after `SAMPLE_TIME`. Two go on to Slough. */
export const FIVE_TRAINS = [
  PADDINGTON_TRAIN,
  BRISTOL_TRAIN,
  createTrain('waterloo', 'RDG 08:09 5, WKM 08:19 1, WAT 09:31 19', {
    operator: 'South Western Railway',
  }),
  createTrain('oxford', 'PAD 07:46 8, RDG 08:11, OXF 08:36 4', {
    cancelled: true,
    reason: 'signalling',
  }),
  createTrain(
    'abbey-wood',
    'RDG 08:18 14, MAI 08:31 4, SLO 08:41 5, ABW 09:48 3',
    {
      operator: 'Elizabeth Line',
    },
  ),
];

/** Enough departures from Reading to fill a tablet. */
export const SAMPLE_TRAINS = [
  ...FIVE_TRAINS,
  createTrain(
    'manchester',
    'BSK 07:58 4, RDG 08:20 7, BHM 09:48 6, MAN 11:24 5',
    {
      operator: 'CrossCountry',
    },
  ),
  createTrain('gatwick', 'RDG 08:24, GLD 09:04 8, GTW 09:50 2', {
    noEstimate: true,
  }),
  createTrain('basingstoke', 'RDG 08:27 2, BSK 08:52 5'),
  createTrain('cardiff', 'PAD 08:08 3, RDG 08:33 8, SWI 09:00 4, CDF 10:01 3'),
  createTrain('newbury', 'RDG 08:42 1, NBY 09:11 3'),
];
