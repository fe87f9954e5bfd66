import type { ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useLoopProgress } from '../hooks/use-loop-progress';
import { useReduceMotion } from '../theme/appearance';

const PULSE_DURATION_MS = 1600;

interface Props extends ViewProps {
  label: string;
}

/** Pulses the opacity of placeholder `children` while content is loading. */
export function Shimmer({ label, style, children }: Props): ReactNode {
  const progress = useLoopProgress(PULSE_DURATION_MS, !useReduceMotion());
  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}
