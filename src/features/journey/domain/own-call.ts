import type { Board, BoardType } from '@contract/board-request';
import type { CallingPoint, ServiceReply, Times } from '@contract/replies';

/** The stop at which the user meets a train, within its part of the route. */
export interface OwnCall {
  stop: CallingPoint;
  before: CallingPoint[];
  after: CallingPoint[];
}

/** The times of a stop that a board of this type shows. */
export function timesFor(stop: CallingPoint, type: BoardType): Times {
  return type === 'arrivals' ? (stop.arrival ?? stop) : stop;
}

/**
 * Finds the board's station on a journey. A train that calls twice is told
 * apart by its scheduled time, or else taken at its next call.
 */
export function ownCall(
  journey: ServiceReply,
  { stationCrs, type }: Board,
  scheduled: string | undefined,
): OwnCall | undefined {
  const calls = [journey, ...(journey.portions ?? [])].flatMap(
    ({ callingPoints: stops }) =>
      stops.flatMap((stop, at) =>
        stop.crs === stationCrs
          ? { stop, before: stops.slice(0, at), after: stops.slice(at + 1) }
          : [],
      ),
  );
  const onBoard = calls.filter(
    ({ before, after }) => (type === 'arrivals' ? before : after).length > 0,
  );
  return (
    onBoard.find(({ stop }) => timesFor(stop, type).scheduled === scheduled) ??
    onBoard.find(({ stop }) => stop.state !== 'passed') ??
    onBoard.at(-1) ??
    calls[0]
  );
}

/** The parts that leave the train at the user's stop or after it. */
export function portionsAhead(
  { portions = [] }: ServiceReply,
  { stop, after }: OwnCall,
): CallingPoint[][] {
  return portions
    .map((portion) => portion.callingPoints)
    .filter((stops) => !stops.includes(stop))
    .filter(([divide]) =>
      [stop, ...after].some((it) => it.crs === divide?.crs),
    );
}

/** The stop that the board's filter is about. */
export function filterStop(
  journey: ServiceReply,
  { type, filterCrs }: Board,
  call: OwnCall,
): CallingPoint | undefined {
  const nearestFirst =
    type === 'arrivals'
      ? [...call.before].reverse()
      : [call.after, ...portionsAhead(journey, call)].flat();
  return nearestFirst.find(({ crs }) => crs === filterCrs);
}
