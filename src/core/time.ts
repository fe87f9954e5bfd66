import moment from 'moment';

import { DAY, SECOND, getUkOffset } from '@contract/uk-time';

const LIVE_FOR = 90 * SECOND;

type Instant = string | number;

/** Formats an instant as UK clocks show it, wherever the device is. */
export function formatUk(instant: Instant, pattern: string): string {
  const time = new Date(instant).getTime();
  return moment.utc(time + getUkOffset(time)).format(pattern);
}

/** `08:02`: railway time is always 24-hour. */
export function formatClock(instant: Instant): string {
  return formatUk(instant, 'HH:mm');
}

/** Whole minutes from one instant to another, rounded towards zero. */
export function minutesBetween(from: Instant, to: Instant): number {
  return moment(new Date(to)).diff(new Date(from), 'minutes');
}

/** Whether data of this age may still be shown as live. */
export function isLive(asOf: number, now: number): boolean {
  return Math.abs(now - asOf) <= LIVE_FOR;
}

/** Whether data is too old to show at all. */
export function isExpired(fetchedAt: string, now: number): boolean {
  return now - Date.parse(fetchedAt) > DAY;
}
