import { minutesBetween } from '@/core/time';
import type { Service } from '@contract/replies';

/**
 * Whole minutes until a train is expected, and 0 from then until the feed
 * says that it has gone. Null when there is nothing to count down to.
 */
export function minutesToGo(service: Service, now: number): number | null {
  const { expected, actual, status } = service;
  if (expected === null || actual || status === 'cancelled') return null;
  return Math.max(0, minutesBetween(now, expected));
}
