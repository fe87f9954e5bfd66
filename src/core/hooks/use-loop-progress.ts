import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { HAS_NATIVE_DRIVER } from '../theme/appearance';

/** Returns a value that repeats from 0 to 1 while `isRunning`, and is else 0. */
export function useLoopProgress(
  durationMs: number,
  isRunning: boolean,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isRunning) return;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    loop.start();
    return () => {
      loop.stop();
      progress.setValue(0);
    };
  }, [durationMs, isRunning, progress]);

  return progress;
}
