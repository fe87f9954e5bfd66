import type { PropsWithChildren, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Text } from '@/core/components/text';
import { useClock } from '@/core/hooks/use-clock';
import { colors } from '@/core/theme';
import { formatClock } from '@/core/time';
import { ROW_GAP } from '@/features/board/presentation/row/row-layout';

/** Shares of the width that keep content inside a round screen. */
export const SIDE_INSET = 0.06;
const TOP_INSET = 0.035;
const BOTTOM_INSET = 0.22;

function WatchClock(): ReactNode {
  return (
    <Text aria-hidden strong centred size={13} color="hint">
      {useClock(formatClock)}
    </Text>
  );
}

/** A watch screen: the time, then a column that scrolls through the middle. */
export function WatchFace({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      tabIndex={0}
      style={styles.screen}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        gap: ROW_GAP,
        paddingTop: width * TOP_INSET,
        paddingHorizontal: width * SIDE_INSET,
        paddingBottom: width * BOTTOM_INSET,
      }}
    >
      <View style={styles.crown}>
        <WatchClock />
        {title !== undefined && (
          <Text role="heading" strong centred size={15}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.ground },
  crown: { alignSelf: 'center', width: '76%' },
});
