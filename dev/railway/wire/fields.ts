import { HOUR, MINUTE, toUkWallTime, getUkOffset } from '@contract/uk-time';

import { reasonCode } from '../reasons';
import { stationNames } from '../station-names';
import { isCancelledAt, movementsAt } from '../train';
import type { Movement, Stop, Train } from '../train';

/** Part of a reply. Fields that are undefined never reach the wire. */
export type Fields = Record<string, unknown>;

type TimeType = 'Forecast' | 'Actual' | 'NoLog' | 'Delayed';

interface Report {
  type?: TimeType;
  scheduled?: string;
  expected?: string;
  actual?: string;
}

const OPERATOR_CODES: Record<string, string> = {
  'Avanti West Coast': 'VT',
  CrossCountry: 'XC',
  'East Midlands Railway': 'EM',
  'Elizabeth Line': 'XR',
  'Great Western Railway': 'GW',
  'Greater Anglia': 'LE',
  'London North Eastern Railway': 'GR',
  'London Overground': 'LO',
  Northern: 'NT',
  ScotRail: 'SR',
  'South Western Railway': 'SW',
  Southeastern: 'SE',
  Southern: 'SN',
  Thameslink: 'TL',
  'Transport for Wales': 'AW',
  'West Midlands Trains': 'LM',
};

function timeType(
  train: Train,
  stop: Stop,
  { happens }: Movement,
  now: number,
): TimeType | undefined {
  // Darwin goes on forecasting the timetable for a call that is cancelled.
  if (isCancelledAt(train, stop)) return 'Forecast';
  const isTracked = !train.noReport && !train.bus;
  if (isTracked && now > happens) return 'Actual';
  if (now >= happens + MINUTE) return 'NoLog';
  if (train.noReport) return undefined;
  return train.noEstimate ? 'Delayed' : 'Forecast';
}

function report(
  train: Train,
  stop: Stop,
  movement: Movement | undefined,
  now: number,
): Report {
  if (!movement) return {};
  const type = timeType(train, stop, movement, now);
  return {
    type,
    scheduled: toUkWallTime(movement.scheduled),
    expected: type === 'Forecast' ? toUkWallTime(movement.happens) : undefined,
    actual: type === 'Actual' ? toUkWallTime(movement.happens) : undefined,
  };
}

/** What a board's row and a journey's location both say about a call. */
export function callFields(train: Train, stop: Stop, now: number): Fields {
  const movements = movementsAt(train, stop);
  const arrival = report(train, stop, movements.arrival, now);
  const departure = report(train, stop, movements.departure, now);
  return {
    sta: arrival.scheduled,
    staSpecified: Boolean(arrival.scheduled),
    eta: arrival.expected,
    etaSpecified: Boolean(arrival.expected),
    ata: arrival.actual,
    ataSpecified: Boolean(arrival.actual),
    arrivalType: arrival.type,
    arrivalTypeSpecified: Boolean(arrival.type),
    std: departure.scheduled,
    stdSpecified: Boolean(departure.scheduled),
    etd: departure.expected,
    etdSpecified: Boolean(departure.expected),
    atd: departure.actual,
    atdSpecified: Boolean(departure.actual),
    departureType: departure.type,
    departureTypeSpecified: Boolean(departure.type),
    isCancelled: isCancelledAt(train, stop),
    length: train.coaches ?? 0,
    platform: stop.platform,
    platformIsHidden: stop.platformHidden ?? false,
    // The misspelling is the provider's.
    serviceIsSupressed: false,
  };
}

/** What a board's row and a journey both say about the train as a whole. */
export function trainFields(train: Train): Fields {
  const { id, operator = 'Great Western Railway', reason, stops } = train;
  const code = reason && { near: false, Value: reasonCode(reason) };
  const missesStops = stops.some((stop) => isCancelledAt(train, stop));
  const isLate =
    train.noEstimate ||
    stops.some((stop) => stop.lateMinutes ?? train.lateMinutes);
  return {
    rid: id,
    operator,
    operatorCode: OPERATOR_CODES[operator] ?? 'ZZ',
    isPassengerService: true,
    cancelReason: missesStops ? code : undefined,
    delayReason: isLate ? code : undefined,
  };
}

/** A station, as every reply names one. */
export function placeFields(crs: string): Fields {
  return { locationName: stationNames.get(crs) ?? crs, crs };
}

/** A reply's `generatedAt`: the one time that carries an offset. */
export function generatedAt(now: number): string {
  return `${toUkWallTime(now)}.0000000+0${getUkOffset(now) / HOUR}:00`;
}
