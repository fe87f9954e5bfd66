import type { ReactNode } from 'react';

import { useServices } from '@/core/services/services-context';
import { entitlementOf } from '@/features/premium/data/entitlement-store';
import { useAccess } from '@/features/premium/presentation/gate';
import { DAY, toIso } from '@contract/uk-time';

import { Choice } from './choice';

const NAMES = {
  premium: undefined,
  trialUnused: 'Unused',
  trial: 'Running',
  lapsed: 'Ended',
} as const;

function startFor(option: string): string | null {
  if (option === 'Unused') return null;
  return toIso(Date.now() - (option === 'Ended' ? 30 * DAY : 0));
}

export function TrialChoice(): ReactNode {
  const { update } = entitlementOf(useServices());
  return (
    <Choice
      title="Trial"
      options={['Unused', 'Running', 'Ended']}
      chosen={NAMES[useAccess()]}
      onChoose={(option) =>
        update((held) => ({ ...held, trialStartedAt: startFor(option) }))
      }
    />
  );
}
