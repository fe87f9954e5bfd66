import type { Tone } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { formatClock } from '@/core/time';
import type { BoardType } from '@contract/board-request';
import type { BoardReply, Service } from '@contract/replies';

import { shortReason } from '../domain/feed-wording';
import { firstThere } from '../domain/first-there';

export interface Note {
  text: string;
  tone: Tone;
}

/** A train with all that the sign has to add about it. */
export interface Row {
  service: Service;
  type: BoardType;
  /** How the train serves the filter station. */
  filterNote?: Note;
  previousPlatform?: string;
  callingAt?: string;
  isEarlier?: boolean;
}

/** Words each train's call at the filter station, in the reply's order. */
export function filterNotes(
  { services, fetchedAt }: BoardReply,
  type: BoardType,
  station: string,
): (Note | undefined)[] {
  const toCatch = services.filter(({ actual }) => !actual);
  const fastest = type === 'departures' && firstThere(toCatch);

  return services.map((service): Note | undefined => {
    if (service.status === 'cancelled') return undefined;
    if (service.filterCancelled) {
      return { text: t('board.missesFilter', { station }), tone: 'attention' };
    }
    if (service.filterArrival === null) return undefined;

    const call = { station, time: formatClock(service.filterArrival) };
    if (service.filterUnconfirmed) {
      return { text: t('board.scheduledAtFilter', call), tone: 'dimAmber' };
    }
    const text =
      type === 'arrivals' && service.filterArrival <= fetchedAt
        ? t('board.leftFilter', call)
        : t(`board.${type}.atFilter`, call);
    return service === fastest
      ? { text: `${text} • ${t('board.firstThere')}`, tone: 'attention' }
      : { text, tone: 'amber' };
  });
}

export function spokenNote({ text }: Note): string {
  return text.replace(' •', ',');
}

/** The notes that change where or whether someone should run. */
export function urgentNotes({ filterNote, previousPlatform }: Row): Note[] {
  const notes = filterNote ? [filterNote] : [];
  if (previousPlatform) {
    const text = t('board.platformChanged', { platform: previousPlatform });
    notes.push({ text, tone: 'attention' });
  }
  return notes;
}

export function allNotes(row: Row): Note[] {
  const { status, reason } = row.service;
  return status === 'cancelled' && reason
    ? [{ text: shortReason(reason), tone: 'dimAmber' }]
    : urgentNotes(row);
}
