import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts } from '../theme';
import { useTextScale } from '../theme/appearance';

export type Tone = 'amber' | 'dimAmber' | 'attention' | 'cancelled';

/** False greys everything beneath it that shows train data. */
export const LiveContext = createContext(true);

interface Props extends TextProps {
  size?: number;
  tone?: Tone;
}

const LARGEST_MEDIUM_WEIGHT = 20;

/** What a real sign would light up. */
export function SignText({
  size = 16,
  tone = 'amber',
  style,
  ...props
}: Props): ReactNode {
  const fontSize = size * useTextScale();
  const color = colors[use(LiveContext) ? tone : 'stale'];
  const fontFamily =
    fontSize > LARGEST_MEDIUM_WEIGHT ? fonts.largeSign : fonts.sign;
  const lineHeight = Math.round(fontSize * 1.22);
  return (
    <Text
      allowFontScaling={false}
      style={[styles.dots, { fontFamily, fontSize, lineHeight, color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // With ligatures, the "ffi" of Sheffield smears.
  dots: { fontVariant: ['no-common-ligatures'] },
});
