import type { Timing } from './timing';
import type { Visit } from './wire/fields';

/** The only way that a platform gets into a reply. A hidden one never does. */
export function platformOf(visit: Visit, isBus: boolean): string | null {
  return isBus || visit.platformIsHidden ? null : visit.platform || null;
}

/**
 * Whether the station keeps this visit off its screens. Some flag every train
 * once it has gone, so one with an actual time is shown.
 */
export function isSuppressed(visit: Visit, timing: Timing): boolean {
  const isFlagged = visit.serviceIsSupressed || visit.serviceIsSuppressed;
  return isFlagged === true && timing.actual === null;
}
