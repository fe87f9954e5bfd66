import { MINUTE } from '@contract/uk-time';

import type { Reason } from './reasons';

/** An ISO string with its zone, or milliseconds since 1970. */
type Instant = string | number;

/** One call of a train at a station. */
export interface Stop {
  crs: string;
  /** The timetabled departure, or the arrival at the last stop. */
  time: Instant;
  /** The timetabled arrival, where it is earlier than `time`. */
  arrives?: Instant;
  platform?: string;
  /** The platform is on the wire, but marked as not for the public. */
  platformHidden?: boolean;
  cancelled?: boolean;
  /** Takes the place of the train's lateness at this stop. */
  lateMinutes?: number;
}

/** A train, whether the timetable made it or a test staged it. */
export interface Train {
  id: string;
  stops: Stop[];
  /** Great Western Railway unless given. */
  operator?: string;
  lateMinutes?: number;
  cancelled?: boolean;
  /** Reads "Delayed". Without `lateMinutes` it never moves. */
  noEstimate?: boolean;
  /** The feed has neither forecasts nor actual times for it. */
  noReport?: boolean;
  bus?: boolean;
  coaches?: number;
  reason?: Reason;
  /** A station's code. Boards say "via" it until the train gets there. */
  via?: string;
  /** The part that splits off. Its first stop is where the train divides. */
  portion?: { id: string; stops: Stop[] };
}

/** What the feed lists under one id: a train, or the part that left one. */
export interface Working extends Train {
  dividedFrom?: Train;
}

/** Where the railway gets its trains. */
export interface TrainSource {
  /** At least every train that is at the station within the period. */
  trainsAt(crs: string, from: number, to: number): Train[];
  /** At least the train that has a working with this id, if there is one. */
  trainsWithId(id: string): Train[];
  /** Messages for the station's board, in HTML. */
  noticesAt(crs: string): string[];
}

/** An arrival or a departure: when it is due, and when it really happens. */
export interface Movement {
  scheduled: number;
  happens: number;
}

/** A train's own working, and its portion's if it divides. */
export function workingsOf(train: Train): Working[] {
  const { portion, ...shared } = train;
  if (!portion) return [train];
  return [train, { ...shared, ...portion, via: undefined, dividedFrom: train }];
}

/** Whether the train fails to call at one of its stops. */
export function isCancelledAt(train: Train, stop: Stop): boolean {
  return stop.cancelled ?? train.cancelled ?? false;
}

/** The train's movements at one of its stops. Each end has only one. */
export function movementsAt(
  train: Train,
  stop: Stop,
): { arrival?: Movement; departure?: Movement } {
  const lateMinutes = isCancelledAt(train, stop)
    ? 0
    : (stop.lateMinutes ??
      train.lateMinutes ??
      (train.noEstimate ? Infinity : 0));
  const movement = (time: Instant): Movement => {
    const scheduled = typeof time === 'string' ? Date.parse(time) : time;
    return { scheduled, happens: scheduled + lateMinutes * MINUTE };
  };
  return {
    arrival:
      stop === train.stops[0] ? undefined : movement(stop.arrives ?? stop.time),
    departure: stop === train.stops.at(-1) ? undefined : movement(stop.time),
  };
}

/** The portion's own stops, if it is still attached on leaving this one. */
export function portionStopsAfter(train: Train, stop: Stop): Stop[] {
  const [division, ...onward] = train.portion?.stops ?? [];
  const dividesAt = train.stops.findIndex(({ crs }) => crs === division?.crs);
  return train.stops.indexOf(stop) < dividesAt ? onward : [];
}
