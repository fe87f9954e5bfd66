import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLaunch } from './use-launch';

/** Runs the resolver, and makes it stand back at the first touch, key or wheel. */
export function LaunchArea({ children }: PropsWithChildren): ReactNode {
  const takeOver = useLaunch();
  const inputs = {
    onTouchStart: takeOver,
    onMouseDown: takeOver,
    onKeyDownCapture: takeOver,
    onWheel: takeOver,
  };
  return (
    <View role="main" style={styles.area} {...inputs}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
