import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useLoopProgress } from '../hooks/use-loop-progress';
import { useReduceMotion } from '../theme/appearance';

const MILLISECONDS_PER_POINT = 25;
const BASE_DURATION_MS = 4000;

/** One line that scrolls when it overflows, or wraps under Reduce Motion. */
export function Marquee({ children }: PropsWithChildren): ReactNode {
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const reduceMotion = useReduceMotion();
  const overflowWidth = Math.max(0, contentWidth - viewportWidth);
  const progress = useLoopProgress(
    BASE_DURATION_MS + overflowWidth * MILLISECONDS_PER_POINT,
    overflowWidth > 0 && !reduceMotion,
  );
  if (reduceMotion) return children;

  // Pauses at each end for 15% of the loop.
  const translateX = progress.interpolate({
    inputRange: [0.15, 0.85],
    outputRange: [0, -overflowWidth],
    extrapolate: 'clamp',
  });

  return (
    <View
      testID="marquee"
      style={styles.viewport}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.track}>
        <Animated.View
          style={{ transform: [{ translateX }] }}
          onLayout={(event) => setContentWidth(event.nativeEvent.layout.width)}
        >
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  // Wide enough that no calling list wraps.
  track: { width: 50_000, flexDirection: 'row' },
});
