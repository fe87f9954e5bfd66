import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, fonts, type Color } from '../theme';
import { useTextScale } from '../theme/appearance';

interface Props extends TextProps {
  size?: 28 | 22 | 17 | 15 | 13 | 12;
  color?: Color;
  strong?: boolean;
  centred?: boolean;
}

/** What would be printed on a sign's frame, and every control. */
export function Text({
  size = 17,
  color = 'text',
  strong = false,
  centred = false,
  style,
  ...props
}: Props): ReactNode {
  const fontSize = size * useTextScale();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        {
          fontFamily: strong ? fonts.strong : fonts.text,
          fontSize,
          lineHeight: Math.round(fontSize * 1.27),
          color: colors[color],
        },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
