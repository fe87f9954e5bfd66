// Builders for made-up provider replies. They follow Darwin's published schema,
// but no value in them comes from the real feed.
import { bundledStations } from '@contract/stations';

const DAY = '2027-01-12';

/** `08:02` as the wire has it, on a winter's day. A full time is kept. */
export const wall = (time) =>
  time.includes('T') ? time : `${DAY}T${time.padEnd(8, ':00')}`;

/** The same time as our replies have it. */
export const utc = (time) => `${wall(time)}Z`;

const names = new Map(bundledStations.map(({ crs, name }) => [crs, name]));

export const place = (crs, more = {}) => ({
  locationName: names.get(crs),
  crs,
  ...more,
});

export const departs = (time, estimate = time) => ({
  std: wall(time),
  etd: wall(estimate),
  departureType: 'Forecast',
});

export const departed = (time, actual = time) => ({
  std: wall(time),
  atd: wall(actual),
  departureType: 'Actual',
});

export const arrives = (time, estimate = time) => ({
  sta: wall(time),
  eta: wall(estimate),
  arrivalType: 'Forecast',
});

export const arrived = (time, actual = time) => ({
  sta: wall(time),
  ata: wall(actual),
  arrivalType: 'Actual',
});

export const calls = (time, estimate = time) => ({
  ...arrives(time, estimate),
  ...departs(time, estimate),
});

export const called = (time) => ({ ...arrived(time), ...departed(time) });

export const cancelled = { isCancelled: true };

export const coupled = (category, rid, more = {}) => ({
  associations: [{ category, rid, isCancelled: false, ...more }],
});

/** A board's row: Paddington to Reading, unless a part says otherwise. */
export const row = (rid, ...parts) =>
  Object.assign(
    {
      rid,
      operator: 'Great Western Railway',
      isPassengerService: true,
      origin: [place('PAD')],
      destination: [place('RDG')],
    },
    ...parts,
  );

export const board = (trainServices, more = {}) => ({
  generatedAt: `${DAY}T08:00:00.1234567+00:00`,
  isTruncated: false,
  trainServices,
  ...more,
});

export const stop = (crs, ...parts) => Object.assign(place(crs), ...parts);

export const train = (rid, locations, more = {}) => ({
  generatedAt: `${DAY}T08:00:00.1234567+00:00`,
  rid,
  operator: 'Great Western Railway',
  serviceType: 'train',
  isPassengerService: true,
  locations,
  ...more,
});

export const reasonList = [
  { code: 1, lateReason: 'Delayed by swans', cancReason: 'Cancelled by swans' },
];

/** Victoria to Portsmouth, with a part that leaves at Horsham for Bognor. */
export const dividingTrain = [
  train('main', [
    stop('VIC', departs('10:05')),
    stop('HRH', arrives('11:00'), departs('11:05'), coupled('divide', 'rear')),
    stop('PMH', arrives('12:05')),
  ]),
  train('rear', [
    stop('HRH', departs('11:09'), coupled('divide', 'main')),
    stop('BOG', arrives('11:52')),
  ]),
];

/** The way back: the Bognor part joins at Horsham. */
export const joiningTrain = [
  train('main', [
    stop('PMH', departs('08:10')),
    stop('HRH', arrives('09:10'), departs('09:20'), coupled('join', 'rear')),
    stop('VIC', arrives('09:58')),
  ]),
  train('rear', [
    stop('BOG', departs('08:30')),
    stop('HRH', arrives('09:14'), coupled('join', 'main')),
  ]),
];

/** Round the Kingston loop, having just left Kingston. */
export const loopTrain = train('loop', [
  stop('WAT', departed('09:00')),
  stop('CLJ', called('09:09')),
  stop('KNG', called('09:30')),
  stop('CLJ', calls('10:05')),
  stop('WAT', arrives('10:17')),
]);
