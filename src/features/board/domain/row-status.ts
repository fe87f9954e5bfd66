import type { Service } from '@contract/replies';

/** What a sign says about a train's running. */
export type RowStatus =
  | { kind: 'onTime' | 'delayed' | 'cancelled' | 'noReport' }
  | { kind: 'expected' | 'gone'; time: string };

export function rowStatus(
  service: Pick<Service, 'status' | 'expected' | 'actual'>,
): RowStatus {
  if (service.status === 'cancelled') return { kind: 'cancelled' };
  if (service.actual) return { kind: 'gone', time: service.actual };
  if (service.status === 'onTime') return { kind: 'onTime' };
  if (service.status === 'unknown') return { kind: 'noReport' };
  return service.expected
    ? { kind: 'expected', time: service.expected }
    : { kind: 'delayed' };
}
