import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useReduceMotion } from '../theme/appearance';

const MILLISECONDS_PER_POINT = 25;
const PAUSES = 4000;

/** One line that scrolls when it is too long, or wraps under Reduce Motion. */
export function Marquee({ children }: PropsWithChildren): ReactNode {
  const [room, setRoom] = useState(0);
  const [length, setLength] = useState(0);
  if (useReduceMotion()) return children;

  const overflow = room && length - room;
  const start = { transform: [{ translateX: 0 }] };
  const end = { transform: [{ translateX: -overflow }] };
  const scroll = {
    animationName: { '0%': start, '15%': start, '85%': end, '100%': end },
    animationDuration: PAUSES + overflow * MILLISECONDS_PER_POINT,
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  } as const;

  return (
    <View
      testID="marquee"
      style={styles.window}
      onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
    >
      <View style={styles.track}>
        <Animated.View
          style={overflow > 0 && scroll}
          onLayout={(event) => setLength(event.nativeEvent.layout.width)}
        >
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  // Wide enough that no calling list wraps.
  track: { width: 50_000, flexDirection: 'row' },
});
