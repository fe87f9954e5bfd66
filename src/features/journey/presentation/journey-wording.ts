import { t } from '@/core/l10n';
import type { Color } from '@/core/theme';
import { formatClock } from '@/core/time';
import type { RowStatus } from '@/features/board/domain/row-status';
import {
  sentence,
  statusText,
  trainName,
} from '@/features/board/presentation/wording';
import type { Board, BoardType } from '@contract/board-request';
import type { CallingPoint, Service, ServiceReply } from '@contract/replies';

import type { Stop } from '../domain/itinerary';
import { ownCall, portionsAhead } from '../domain/own-call';
import type { Whereabouts } from '../domain/whereabouts';

export const STATUS_COLORS: Record<RowStatus['kind'], Color> = {
  onTime: 'primary',
  expected: 'late',
  delayed: 'late',
  cancelled: 'cancelled',
  noReport: 'hint',
  gone: 'hint',
};

function namesOf(stops: CallingPoint[]): string {
  return sentence(...stops.map((stop) => !stop.cancelled && stop.name));
}

/** The stops still served after the user's, or nothing if there are none. */
export function callingAtText(
  journey: ServiceReply,
  board: Board,
  scheduled: string,
): string | undefined {
  const call = ownCall(journey, board, scheduled);
  if (!call || !namesOf(call.after)) return undefined;
  const stops = portionsAhead(journey, call).reduce(
    (text, [divide, ...others]) =>
      t('board.portion', {
        stops: text,
        station: divide?.name ?? '',
        others: namesOf(others),
      }),
    namesOf(call.after),
  );
  return t('board.callingAt', { stops });
}

export function whereaboutsText(where: Whereabouts): string {
  return where.kind === 'at'
    ? t('journey.at', { station: where.stop.name })
    : t('journey.between', { from: where.stop.name, to: where.next.name });
}

type Portion = NonNullable<ServiceReply['portions']>[number];

export function portionTitle({ callingPoints, destination }: Portion): string {
  return t('journey.portion', {
    station: callingPoints[0]?.name ?? '',
    destination,
  });
}

export function stopStatusText({ status, isArrival }: Stop): string {
  if (!('time' in status)) return t(`status.${status.kind}`);
  const time = formatClock(status.time);
  if (status.kind === 'expected') return t('status.expected', { time });
  return t(isArrival ? 'board.arrivals.gone' : 'journey.left', { time });
}

/** "Reading, next stop, 08:04, platform 9, expected 08:14" */
export function spokenStop(stop: Stop, ...roles: (string | false)[]): string {
  const { point, platform, status } = stop;
  return sentence(
    point.name,
    point.state === 'passed' && !point.cancelled && t('journey.passed'),
    sentence(...roles).toLowerCase(),
    formatClock(stop.scheduled),
    platform && t('spoken.platform', { platform }),
    status.kind === 'expected'
      ? t('spoken.expected', { time: formatClock(status.time) })
      : stopStatusText(stop).toLowerCase(),
  );
}

/** "08:02 to Reading, plat 4, exp 08:05" */
export function shareLine(
  train: Service,
  type: BoardType,
  station: string,
): string {
  const { platform, status } = train;
  const name = trainName(train, type);
  return sentence(
    type === 'arrivals'
      ? t('journey.sharedArrival', { train: name, station })
      : name,
    status !== 'cancelled' &&
      platform &&
      t('journey.sharedPlatform', { platform }),
    statusText(train, type).toLowerCase(),
  );
}
