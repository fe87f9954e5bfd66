/** The wall clock, in milliseconds since 1970. */
export type Clock = () => number;

/** A stretch of time, from `start` up to but not including `end`. */
export interface Period {
  start: number;
  end: number;
}

/**
 * How much of a period is still to run. A clock that has been set back to
 * before its start ends it too, so that nothing outlives its time.
 */
export function timeLeft({ start, end }: Period, now: number): number {
  return now < start ? 0 : Math.max(0, end - now);
}

/** Waits for `work`, or gives undefined after `ms` and lets it carry on. */
export function waitAtMost<T>(
  ms: number,
  work: Promise<T>,
): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms, undefined);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
