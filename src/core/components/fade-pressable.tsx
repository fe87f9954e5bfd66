import { useState, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { durations } from '../theme';
import { useReduceMotion } from '../theme/appearance';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is held. */
export function FadePressable({ style, ...props }: Props): ReactNode {
  const [pressed, setPressed] = useState(false);
  const fade = {
    opacity: pressed || props.disabled ? 0.6 : 1,
    transitionProperty: 'opacity',
    transitionDuration: useReduceMotion() ? 0 : durations.press,
  } as const;
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, fade]}
    />
  );
}
