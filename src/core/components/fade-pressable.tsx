import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { durations } from '../theme';
import { HAS_NATIVE_DRIVER, useReduceMotion } from '../theme/appearance';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DIMMED_OPACITY = 0.6;

interface Props extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** A button that is dimmed while pressed or disabled. */
export function FadePressable({ style, ...props }: Props): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const duration = useReduceMotion() ? 0 : durations.press;

  function animateOpacity(toValue: number): void {
    Animated.timing(opacity, {
      toValue,
      duration,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => animateOpacity(DIMMED_OPACITY)}
      onPressOut={() => animateOpacity(1)}
      style={[style, { opacity: props.disabled ? DIMMED_OPACITY : opacity }]}
    />
  );
}
