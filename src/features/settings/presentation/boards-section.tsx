import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/l10n';
import { notify } from '@/core/notify';
import { useServices } from '@/core/services/services-context';
import { colors } from '@/core/theme';
import { boardLink } from '@/features/links/domain/board-link';

import { settingsOf } from '../data/settings-store';
import { RowValue } from './row-value';
import { useSettings } from './use-settings';

async function copy(link: string): Promise<void> {
  const isCopied = await setStringAsync(link);
  notify(t(isCopied ? 'settings.copied' : 'settings.notCopied'));
}

export function BoardsSection(): ReactNode {
  const { update } = settingsOf(useServices());
  const { autoLoadNearby, lastBoard } = useSettings();
  return (
    <Section title={t('settings.boards')} footnote={t('settings.linkHelp')}>
      {/* The whole row is the switch, so that it is easy to hit. */}
      <ListRow
        role="switch"
        aria-checked={autoLoadNearby}
        title={t('settings.autoLoad')}
        trailing={
          <View style={[styles.track, autoLoadNearby && styles.on]}>
            <View style={styles.thumb} />
          </View>
        }
        onPress={() =>
          update((all) => ({ ...all, autoLoadNearby: !autoLoadNearby }))
        }
      />
      {lastBoard && (
        <ListRow
          divided
          title={t('settings.link')}
          detail={boardLink(lastBoard)}
          trailing={<RowValue isAction>{t('settings.copy')}</RowValue>}
          onPress={() => copy(boardLink(lastBoard))}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 51,
    padding: 2,
    borderRadius: 16,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.text,
  },
});
