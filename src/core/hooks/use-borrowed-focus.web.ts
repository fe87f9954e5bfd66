import { useEffect, type RefObject } from 'react';

/** Moves the keyboard into a view that has opened, and back when it closes. */
export function useBorrowedFocus(view: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    view.current?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [view]);
}
