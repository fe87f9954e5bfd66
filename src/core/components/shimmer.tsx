import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { useReduceMotion } from '../theme/appearance';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props extends ViewProps {
  label: string;
}

/** Makes placeholders glimmer while their content is on its way. */
export function Shimmer({ label, style, children }: Props): ReactNode {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[style, !useReduceMotion() && PULSE]}
    >
      {children}
    </Animated.View>
  );
}
