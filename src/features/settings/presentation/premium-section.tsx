import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { useClock } from '@/core/hooks/use-clock';
import { t } from '@/core/l10n';
import { useServices } from '@/core/services/services-context';
import { entitlementOf } from '@/features/premium/data/entitlement-store';
import { passOf, trialDaysLeft } from '@/features/premium/domain/entitlement';
import { useAccess } from '@/features/premium/presentation/gate';
import type { Till, TillState } from '@/features/premium/presentation/till';

import { RowValue } from './row-value';

export function PremiumSection({
  till,
}: {
  till: Till & TillState;
}): ReactNode {
  const access = useAccess();
  const pass = passOf(useStore(entitlementOf(useServices())));
  const count = useClock((now) => trialDaysLeft(pass, now));
  return (
    <Section title={t('premium.title')}>
      <ListRow
        title={t(access === 'premium' ? 'premium.title' : 'settings.trial')}
        trailing={
          <RowValue>
            {access === 'trial'
              ? t('settings.daysLeft', { count })
              : t(`settings.${access}`)}
          </RowValue>
        }
      />
      {access !== 'premium' && (
        <ListRow
          divided
          title={t('premium.unlock')}
          trailing={
            till.prices.premium && (
              <RowValue isAction>{till.prices.premium}</RowValue>
            )
          }
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <ListRow
        divided
        title={t('premium.restore')}
        trailing={false}
        disabled={till.isBusy}
        onPress={till.restore}
      />
    </Section>
  );
}
