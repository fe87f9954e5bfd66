import { PHONE_FROM } from '@/core/theme/use-width-band';

const CONCOURSE_FROM = 600;

/** `stacked` gives the name a line of its own, for large text. */
export type RowLayout = 'stacked' | 'compact' | 'concourse';

/** `room` is the sign's width, measured in text of the usual size. */
export function rowLayoutFor(room: number): RowLayout {
  if (room < PHONE_FROM) return 'stacked';
  return room < CONCOURSE_FROM ? 'compact' : 'concourse';
}

/** Fixed, because the sign font's figures differ in width. */
export const columns = {
  time: 74,
  concourseTime: 96,
  status: 128,
  concoursePlatform: 64,
} as const;

export const ROW_GAP = 3;
export const ROW_MARGIN = 6;
