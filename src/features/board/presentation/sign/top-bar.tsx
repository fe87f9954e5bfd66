import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/core/components/round-button';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';
import { SearchButton } from '@/features/stations/presentation/search-button';

export const TopBar = memo(function TopBar(props: {
  isNarrow: boolean;
}): ReactNode {
  return (
    <View style={styles.bar}>
      <SearchButton isNarrow={props.isNarrow} />
      <View style={styles.buttons}>
        <RoundButton
          icon="list-outline"
          label={t('favourites.title')}
          onPress={() => router.navigate('/favourites')}
        />
        <RoundButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.gutter,
    padding: space.gutter,
  },
  buttons: { flexDirection: 'row', gap: space.small },
});
