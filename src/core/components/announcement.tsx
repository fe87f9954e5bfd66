import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  text: string;
}

/** Has a screen reader say something once: by call on a phone, by role in a browser. */
export function Announcement({ text, ...props }: Props): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return <View role="alert" {...props} />;
}
