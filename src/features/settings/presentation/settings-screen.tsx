import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { t } from '@/core/l10n';
import { useTill } from '@/features/premium/presentation/use-till';

import { BoardsSection } from './boards-section';
import { PremiumSection } from './premium-section';
import { RowValue } from './row-value';

export function SettingsScreen(): ReactNode {
  const till = useTill();
  return (
    <Page title={t('settings.title')}>
      <PremiumSection till={till} />
      <BoardsSection />
      <Section title={t('settings.tips')} footnote={t('settings.tipHelp')}>
        {(['tipSmall', 'tipLarge'] as const).map((tip, index) => (
          <ListRow
            key={tip}
            divided={index > 0}
            title={t(`settings.${tip}`)}
            trailing={<RowValue isAction>{till.prices[tip]}</RowValue>}
            disabled={till.isBusy}
            onPress={() => till.buy(tip)}
          />
        ))}
      </Section>
      <Section title={t('about.title')}>
        <ListRow
          title={t('about.link')}
          onPress={() => router.navigate('/about')}
        />
      </Section>
    </Page>
  );
}
