import Toast from 'react-native-toast-message';

import type { Failure } from './failure';
import { t } from './l10n';

export interface Action {
  label: string;
  onPress: () => void;
}

const SHORTEST_SHOWING = 4000;
const READING_TIME_PER_CHARACTER = 70;

/** Shows a passing notice, for long enough to read it and act on it. */
export function notify(text: string, action?: Action): void {
  Toast.show({
    type: 'notice',
    text1: text,
    props: { action },
    visibilityTime: Math.max(
      SHORTEST_SHOWING * (action ? 2 : 1),
      text.length * READING_TIME_PER_CHARACTER,
    ),
  });
}

/** What went wrong, and what the user can do about it. */
export function explain({ kind }: Failure): { title: string; advice: string } {
  return {
    title: t(`failure.${kind}.title`),
    advice: t(`failure.${kind}.advice`),
  };
}
