import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadePressable } from '@/core/components/fade-pressable';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { t } from '@/core/l10n';
import { radii, space } from '@/core/theme';
import { useIsCramped } from '@/core/theme/use-width-band';

import { LocateButton, SearchFrame } from './search-frame';

/** The search field at rest. A tap opens the real one in its place. */
export function SearchButton({ isNarrow }: { isNarrow: boolean }): ReactNode {
  const isCramped = useIsCramped();
  return (
    <SearchFrame style={styles.frame}>
      <FadePressable
        aria-label={t('search.title')}
        onPress={() => router.navigate('/search')}
        style={styles.field}
      >
        <Icon name="search-outline" size={22} color="hint" />
        {!isCramped && (
          <Text color="hint" numberOfLines={1} style={styles.prompt}>
            {t(isNarrow ? 'search.short' : 'search.title')}
          </Text>
        )}
      </FadePressable>
      <LocateButton />
    </SearchFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', maxWidth: 400 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.medium,
    borderRadius: radii.card,
  },
  prompt: { flexShrink: 1 },
});
