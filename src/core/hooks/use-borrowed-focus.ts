import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Brings a screen reader to a view that has opened over the screen. */
export function useBorrowedFocus(view: RefObject<View | null>): void {
  useEffect(() => {
    if (view.current) {
      AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    }
  }, [view]);
}
