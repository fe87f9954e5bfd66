import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { Tone } from '@/core/components/sign-text';
import { colors, fonts, radii, space } from '@/core/theme';

import type { WidgetFace } from './widget-face';

/** The props that make a part open what its widget shows. */
export function opening({ link }: WidgetFace): FlexWidgetProps {
  return link
    ? { clickAction: 'OPEN_URI', clickActionData: { uri: link } }
    : { clickAction: 'OPEN_APP' };
}

const SIGN_SIZE = 16;

interface LitProps {
  face: WidgetFace;
  text: string;
  tone?: Tone;
  lines?: number;
  style?: TextWidgetStyle;
}

/** Letters in the sign's font. They do not scale, since a widget cannot grow. */
export function Lit({
  face,
  text,
  tone = 'amber',
  lines = 1,
  style,
}: LitProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: colors[face.isGreyed ? 'stale' : tone],
        fontFamily: fonts.sign,
        fontSize: SIGN_SIZE,
        // Android drops ligatures, which smear "Sheffield", above 0.03 em.
        letterSpacing: SIGN_SIZE / 32,
        ...style,
      }}
    />
  );
}

/** One row of the sign, lit or not. */
export function Slot({ style, ...props }: FlexWidgetProps): ReactElement {
  return (
    <FlexWidget
      {...props}
      style={{
        flex: 1,
        width: 'match_parent',
        height: 0,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.small,
        borderRadius: radii.row,
        backgroundColor: colors.row,
        ...style,
      }}
    />
  );
}
