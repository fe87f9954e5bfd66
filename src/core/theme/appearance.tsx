import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useFontScale } from './use-font-scale';

const LARGEST_TEXT_SCALE = 2;

/** Animations run on the UI thread, except on the web, which has none. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const TextScaleContext = createContext(1);
const ReduceMotionContext = createContext(false);

/** Reads the user's text size and motion settings once, for every screen. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  // The sign's dots blur below their design size, so text only grows.
  const scale = Math.min(Math.max(useFontScale(), 1), LARGEST_TEXT_SCALE);
  const [reduceMotion, setReduceMotion] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduceMotion,
    );
    return () => subscription.remove();
  }, []);

  return (
    <TextScaleContext value={scale}>
      <ReduceMotionContext value={reduceMotion}>{children}</ReduceMotionContext>
    </TextScaleContext>
  );
}

/** Text and the columns that hold it both grow by this factor. */
export function useTextScale(): number {
  return use(TextScaleContext);
}

export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}
