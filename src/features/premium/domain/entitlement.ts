import { z } from 'zod/v3';

import { DAY, toIso } from '@contract/uk-time';

export const TRIAL_DAYS = 7;

// Each field falls back alone, so that a damaged date cannot cost a purchase.
export const entitlementSchema = z.object({
  premium: z.boolean().catch(false),
  trialStartedAt: z.string().datetime().nullable().catch(null),
  trialDays: z.number().int().positive().catch(TRIAL_DAYS),
  lastVerifiedAt: z.string().datetime().nullable().catch(null),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const noEntitlement: Entitlement = entitlementSchema.parse({});

/** The part of an entitlement that decides access. Companions get only this. */
export interface Pass {
  premium: boolean;
  trialEndsAt: string | null;
}

export type Access = 'premium' | 'trial' | 'trialUnused' | 'lapsed';

export function passOf(entitlement: Entitlement): Pass {
  const { premium, trialStartedAt, trialDays } = entitlement;
  return {
    premium,
    trialEndsAt:
      trialStartedAt && toIso(Date.parse(trialStartedAt) + trialDays * DAY),
  };
}

export function accessAt({ premium, trialEndsAt }: Pass, now: number): Access {
  if (premium) return 'premium';
  if (trialEndsAt === null) return 'trialUnused';
  return now < Date.parse(trialEndsAt) ? 'trial' : 'lapsed';
}

export function isActive(access: Access): boolean {
  return access === 'premium' || access === 'trial';
}

/** Records a use of a premium feature. The earliest one starts the trial. */
export function withUseAt(entitlement: Entitlement, at: number): Entitlement {
  const { premium, trialStartedAt } = entitlement;
  const isFirst = trialStartedAt === null || at < Date.parse(trialStartedAt);
  return isFirst && !premium
    ? { ...entitlement, trialStartedAt: toIso(at) }
    : entitlement;
}

/** A part of a day counts as a day. */
export function trialDaysLeft({ trialEndsAt }: Pass, now: number): number {
  return trialEndsAt ? Math.ceil((Date.parse(trialEndsAt) - now) / DAY) : 0;
}
