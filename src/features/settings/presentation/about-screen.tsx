import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { t } from '@/core/l10n';
import { PROVIDER_SITE } from '@/features/board/presentation/sign/sign-footer';

import { RowValue } from './row-value';

const STATION_LIST_SITE = 'https://github.com/davwheat/uk-railway-stations';

export function AboutScreen(): ReactNode {
  return (
    <Page title={t('about.title')}>
      <Section title={t('about.name')}>
        <ListRow
          title={t('about.version')}
          trailing={<RowValue>{Constants.expoConfig?.version}</RowValue>}
        />
      </Section>
      <Section title={t('about.sources')}>
        <ListRow
          role="link"
          title={t('board.credit')}
          detail={t('about.trains')}
          onPress={() => openURL(PROVIDER_SITE)}
        />
        <ListRow
          divided
          role="link"
          title={t('about.stations')}
          detail={t('about.stationsDetail')}
          onPress={() => openURL(STATION_LIST_SITE)}
        />
      </Section>
      <Section title={t('about.privacy')}>
        <ListRow
          title={t('about.position')}
          detail={t('about.positionDetail')}
        />
      </Section>
    </Page>
  );
}
