import type { Service } from './replies';

interface Report {
  scheduled: string;
  expected: string | null;
  cancelled?: boolean;
  /** The feed says "Delayed" and gives no estimate. */
  delayed?: boolean;
}

/** A train's status at one stop. Both times are cut to the minute. */
export function statusOf(report: Report): Service['status'] {
  if (report.cancelled) return 'cancelled';
  if (report.expected === null) return report.delayed ? 'delayed' : 'unknown';
  return report.expected > report.scheduled ? 'delayed' : 'onTime';
}
