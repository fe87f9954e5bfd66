import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SignText } from '@/core/components/sign-text';
import { t } from '@/core/l10n';
import { space } from '@/core/theme';
import { useWidthBand } from '@/core/theme/use-width-band';
import { ROW_MARGIN } from '@/features/board/presentation/row/row-layout';
import { UnlitRows } from '@/features/board/presentation/row/unlit-rows';
import { TopBar } from '@/features/board/presentation/sign/top-bar';
import { useSignLayout } from '@/features/board/presentation/use-sign-layout';
import { WatchLocatingScreen } from '@/features/companion/presentation/watch-boards-screen';

import { LastBoardRow } from './last-board-row';

// A recent position opens its board sooner, and this screen would only flash.
const DISPLAY_DELAY_MS = 200;

export function LocatingScreen(): ReactNode {
  const { isNarrow } = useSignLayout();
  const widthBand = useWidthBand();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  if (widthBand === 'watch') return <WatchLocatingScreen />;
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView>
        <TopBar isNarrow={isNarrow} />
        <View style={styles.words}>
          <SignText role="heading" size={20}>
            {t('launch.locating')}
          </SignText>
          <LastBoardRow />
        </View>
        <View style={styles.rows}>
          <UnlitRows count={5} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  words: { gap: space.small, padding: space.gutter },
  rows: { marginHorizontal: ROW_MARGIN },
});
