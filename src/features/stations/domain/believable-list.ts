import type { Station } from '@contract/replies';

const SMALLEST_SHARE = 0.9;

function isInBritain({ lat, lon }: Station): boolean {
  return lat > 49 && lat < 61 && lon > -9 && lon < 2;
}

/** Whether a new station list is whole enough to take over from ours. */
export function isBelievableList(
  offered: readonly Station[],
  known: readonly Station[],
): boolean {
  return (
    offered.length >= known.length * SMALLEST_SHARE &&
    offered.every(isInBritain)
  );
}
