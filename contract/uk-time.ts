export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

let londonHourFormat: Intl.DateTimeFormat | undefined;

function getLondonHour(instant: number): number {
  // Created on first use, because loading time zone data would delay a launch.
  londonHourFormat ??= new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  return parseInt(londonHourFormat.format(instant), 10);
}

// Intl is slow, and the clocks only ever change on the hour.
const offsetByHour = new Map<number, number>();
const MAX_CACHED_HOURS = 256;

/** How far UK clocks are ahead of UTC at an instant, in milliseconds. */
export function getUkOffset(instant: number): number {
  const hour = Math.floor(instant / HOUR);
  let offset = offsetByHour.get(hour);
  if (offset === undefined) {
    const ukHour = getLondonHour(instant);
    offset = ((ukHour - (hour % 24) + 24) % 24) * HOUR;
    if (offsetByHour.size >= MAX_CACHED_HOURS) offsetByHour.clear();
    offsetByHour.set(hour, offset);
  }
  return offset;
}

/** What UK clocks read at an instant: `2027-06-01T08:02:00`, with no zone. */
export function toUkWallTime(instant: number): string {
  return new Date(instant + getUkOffset(instant)).toISOString().slice(0, 19);
}

/** An instant as the backend writes it: UTC, with no fraction. */
export function toIso(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}
