import type { Tone } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { formatClock } from '@/core/time';
import type { Board, BoardType } from '@contract/board-request';
import type { Service } from '@contract/replies';

import { rowStatus, type RowStatus } from '../domain/row-status';

export const NO_PLATFORM = '–';

const STATUS_TONES: Record<RowStatus['kind'], Tone> = {
  onTime: 'amber',
  expected: 'attention',
  delayed: 'attention',
  cancelled: 'cancelled',
  noReport: 'dimAmber',
  gone: 'dimAmber',
};

/** "Reading", "Reading arrivals" or "Reading to Slough". */
export function formatBoardTitle(
  { stationCrs, type, filterCrs }: Board,
  getStationName: (crs: string) => string,
): string {
  const station = getStationName(stationCrs);
  return filterCrs
    ? t(`board.${type}.filteredTitle`, {
        station,
        filter: getStationName(filterCrs),
      })
    : t(`board.${type}.title`, { station });
}

/** Where a departure is going, or where an arrival has come from. */
export function placeOf(service: Service, type: BoardType): string {
  return type === 'arrivals' ? service.origin : service.destination;
}

/** "08:04 to Bristol Temple Meads" */
export function trainName(service: Service, type: BoardType): string {
  return t(`board.${type}.${service.isBus ? 'bus' : 'train'}`, {
    time: formatClock(service.scheduled),
    place: placeOf(service, type),
  });
}

export function platformText(service: Service): string {
  return service.isBus ? t('board.bus') : (service.platform ?? NO_PLATFORM);
}

export function statusText(service: Service, type: BoardType): string {
  const status = rowStatus(service);
  if (!('time' in status)) return t(`status.${status.kind}`);
  return t(status.kind === 'gone' ? `board.${type}.gone` : 'status.expected', {
    time: formatClock(status.time),
  });
}

export function statusTone(service: Service): Tone {
  return STATUS_TONES[rowStatus(service).kind];
}

/** Joins the parts that are there into what a screen reader says. */
export function sentence(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(', ');
}

function spokenPlatform(service: Service): string | false {
  const { platform, isBus, status, actual } = service;
  if (platform !== null) return t('spoken.platform', { platform });
  return !isBus && !actual && status !== 'cancelled' && t('spoken.noPlatform');
}

/** "08:04 to Bristol Temple Meads, platform 9, expected 08:14" */
export function spokenRow(service: Service, type: BoardType): string {
  const status = rowStatus(service);
  return sentence(
    trainName(service, type),
    spokenPlatform(service),
    status.kind === 'expected'
      ? t('spoken.expected', { time: formatClock(status.time) })
      : statusText(service, type).toLowerCase(),
  );
}
