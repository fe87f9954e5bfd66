import { t } from '../l10n';
import { formatClock, formatUk, isLive } from '../time';

/** "Updated 08:00", with "yesterday" if `fetchedAt` is stale and not today. */
export function formatUpdatedTime(fetchedAt: string, now: number): string {
  const isCurrent =
    isLive(Date.parse(fetchedAt), now) ||
    formatUk(fetchedAt, 'D') === formatUk(now, 'D');
  return t(isCurrent ? 'live.updated' : 'live.updatedYesterday', {
    time: formatClock(fetchedAt),
  });
}
