import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { frosting } from '../theme';

interface Props extends ViewProps {
  surface: keyof typeof frosting;
}

// The library's measure for a blur radius of 15.
const BLUR_INTENSITY = 75;

const canBlur = Platform.OS !== 'android';

export function Frosted({
  surface,
  style,
  children,
  ...props
}: Props): ReactNode {
  const backgroundColor = frosting[surface][canBlur ? 'glass' : 'solid'];
  return (
    <View style={[styles.frame, style]} {...props}>
      {canBlur && (
        <BlurView tint="dark" intensity={BLUR_INTENSITY} style={styles.layer} />
      )}
      <View style={[styles.layer, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
