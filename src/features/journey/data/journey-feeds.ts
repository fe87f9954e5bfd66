import { createFeed, type Feed } from '@/core/live/feed';
import { createFeedPool } from '@/core/live/feed-pool';
import { perApp } from '@/core/services/per-app';
import type { ServiceReply } from '@contract/replies';

/** A train's feed, which the sign's "Calling at" shares with its detail. */
export const journeyFeedsOf = perApp(({ rail }) => {
  const pooled = createFeedPool<ServiceReply>();
  return (serviceId: string): Feed<ServiceReply> =>
    pooled(serviceId, () => createFeed(() => rail.getService(serviceId)));
});
