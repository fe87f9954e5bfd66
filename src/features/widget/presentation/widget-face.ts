import type { Tone } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { formatUpdatedTime } from '@/core/live/format-updated-time';
import { formatClock } from '@/core/time';
import {
  formatBoardTitle,
  placeOf,
  platformText,
  sentence,
  spokenRow,
  statusText,
  statusTone,
} from '@/features/board/presentation/wording';
import { shortName } from '@/features/companion/domain/short-name';
import type { Glance } from '@/features/companion/domain/timeline';
import { boardLink, PAYWALL_LINK } from '@/features/links/domain/board-link';
import type { Directory } from '@/features/stations/domain/directory';
import type { Board } from '@contract/board-request';
import type { Service } from '@contract/replies';

export interface FaceRow {
  time: string;
  place: string;
  status: string;
  tone: Tone;
  platform: string;
  spoken: string;
}

/** A widget's contents, worded and ready to draw. */
export interface WidgetFace {
  title: string;
  rows: FaceRow[];
  /** What a tap opens. Without one, the app opens as it does on a launch. */
  link?: string;
  /** Lit in place of the rows. */
  message?: string;
  stamp?: string;
  isGreyed?: boolean;
}

export const unlitFace: WidgetFace = { title: t('widget.name'), rows: [] };

const MAX_NAME_LENGTH = { alone: 18, inPhrase: 10 };

/** The board's title, with its station names shortened to fit the widget. */
export function formatWidgetTitle(board: Board, { nameOf }: Directory): string {
  const isPhrase = board.filterCrs !== null || board.type === 'arrivals';
  const maxLength = isPhrase ? MAX_NAME_LENGTH.inPhrase : MAX_NAME_LENGTH.alone;
  return formatBoardTitle(board, (crs) => shortName(nameOf(crs), maxLength));
}

export function faceRow(
  service: Service,
  { type, filterCrs }: Board,
  { nameOf }: Directory,
): FaceRow {
  const tone = statusTone(service);
  const row: FaceRow = {
    time: formatClock(service.scheduled),
    place: placeOf(service, type),
    status: statusText(service, type),
    tone: tone === 'amber' ? 'dimAmber' : tone,
    platform: platformText(service),
    spoken: spokenRow(service, type),
  };
  if (!filterCrs || !service.filterCancelled || service.status === 'cancelled')
    return row;

  // There is no room for a note, and "On time" would promise the user's stop.
  return {
    ...row,
    status: t('widget.missesFilter', { crs: filterCrs }),
    tone: 'cancelled',
    spoken: sentence(
      row.spoken,
      t('board.missesFilter', { station: nameOf(filterCrs) }),
    ),
  };
}

export function createWidgetFace(
  glance: Glance,
  directory: Directory,
  now: number,
): WidgetFace {
  if (!('board' in glance)) {
    const link = glance.kind === 'locked' ? PAYWALL_LINK : undefined;
    return { ...unlitFace, link, message: t(`widget.${glance.kind}`) };
  }
  const { board } = glance;
  const heading = {
    title: formatWidgetTitle(board, directory),
    link: boardLink(board),
  };
  if (glance.kind === 'noData')
    return { ...heading, rows: [], message: t('widget.noData') };

  const messages = {
    trains: undefined,
    noTrains: t('board.empty'),
    allGone: t('widget.allGone'),
  };
  return {
    ...heading,
    rows: glance.services.map((service) => faceRow(service, board, directory)),
    message: messages[glance.kind],
    stamp: formatUpdatedTime(glance.fetchedAt, now),
    isGreyed: glance.isGreyed,
  };
}
