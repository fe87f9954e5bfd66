import { z } from 'zod/v3';

import { placedFavouriteSchema } from '@/features/favourites/domain/favourite';
import {
  noEntitlement,
  passOf,
  type Pass,
} from '@/features/premium/domain/entitlement';
import { boardSchema } from '@contract/board-request';

/** All that a watch or widget needs from the phone to work without it. */
export const snapshotSchema = z.object({
  version: z.literal(1),
  backendUrl: z.string(),
  premium: z.boolean(),
  trialEndsAt: z.string().datetime().nullable(),
  autoLoadNearby: z.boolean(),
  favourites: z.array(placedFavouriteSchema),
  lastBoard: boardSchema.nullable(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

/**
 * A companion's access. The phone's word stands once it has one; until then
 * the trial runs from the companion's own first use.
 */
export function companionPass(
  snapshot: Snapshot | null,
  firstUsedAt: string,
): Pass {
  return snapshot && (snapshot.premium || snapshot.trialEndsAt)
    ? snapshot
    : passOf({ ...noEntitlement, trialStartedAt: firstUsedAt });
}
