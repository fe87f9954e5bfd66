import { minutesBetween } from '@/core/time';
import { rowStatus, type RowStatus } from '@/features/board/domain/row-status';
import type { CallingPoint, ServiceReply } from '@contract/replies';

import { filterStop, ownCall, timesFor } from './own-call';
import { runningAt, trainHere, type Subject } from './train-here';

/** A calling point as the timeline shows it to this user. */
export interface Stop {
  point: CallingPoint;
  scheduled: string;
  status: RowStatus;
  /** Whether the times are the train's arrival rather than its departure. */
  isArrival: boolean;
  platform: string | null;
  isOrigin: boolean;
  isOwn: boolean;
  isFilter: boolean;
  /** By the timetable; null at the end of the line. */
  minutesToNext: number | null;
}

/** The journey's stops: the main route first, then each portion's. */
export function buildItinerary(
  subject: Subject,
  journey: ServiceReply,
): Stop[][] {
  const { board } = subject;
  const here = trainHere(subject, journey);
  const own = ownCall(journey, board, here?.scheduled);
  const filter = own && filterStop(journey, board, own);
  const alighting = board.type === 'arrivals' ? own?.stop : filter;
  const timesOf = (point: CallingPoint): ReturnType<typeof timesFor> =>
    timesFor(point, point === alighting ? 'arrivals' : 'departures');

  return [journey, ...(journey.portions ?? [])].map(({ callingPoints }) =>
    callingPoints.map((point, index) => {
      const next = callingPoints[index + 1];
      const times = timesOf(point);
      const isOwn = point === own?.stop;
      return {
        point,
        scheduled: times.scheduled,
        status: rowStatus(runningAt(point, times)),
        isArrival:
          times !== point ||
          callingPoints.findLastIndex((it) => !it.cancelled) === index,
        // The heading and the timeline must never name different platforms.
        platform: isOwn && here ? here.platform : point.platform,
        isOrigin: point === journey.callingPoints[0],
        isOwn,
        isFilter: point === filter,
        minutesToNext: next
          ? minutesBetween(times.scheduled, timesOf(next).scheduled)
          : null,
      };
    }),
  );
}
