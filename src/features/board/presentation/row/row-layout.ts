import { PHONE_FROM } from '@/core/theme/use-width-band';

export const COMPACT_MIN_WIDTH = 360;
const CONCOURSE_MIN_WIDTH = 600;

/** `stacked` gives the name a line of its own, for large text. */
export type RowLayout = 'stacked' | 'narrow' | 'compact' | 'concourse';

/** `signWidth` is the sign's width divided by the text scale. */
export function getRowLayout(signWidth: number): RowLayout {
  if (signWidth < PHONE_FROM) return 'stacked';
  if (signWidth < COMPACT_MIN_WIDTH) return 'narrow';
  return signWidth < CONCOURSE_MIN_WIDTH ? 'compact' : 'concourse';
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
