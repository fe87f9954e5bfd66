import { useCallback, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

interface ScrollToTrain {
  scroller: RefObject<ScrollView | null>;
  /** Whatever scrolls above the timeline. */
  lead: RefObject<View | null>;
  onTrainLayout: (event: LayoutChangeEvent) => void;
}

/** Opens the timeline at the train, and from then on leaves it to the reader. */
export function useScrollToTrain(): ScrollToTrain {
  const scroller = useRef<ScrollView>(null);
  const lead = useRef<View>(null);
  const hasScrolled = useRef(false);

  const onTrainLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const { y } = nativeEvent.layout;
    const above = lead.current?.getBoundingClientRect().height ?? 0;
    if (y > 0) scroller.current?.scrollTo({ y: above + y, animated: false });
  }, []);

  return { scroller, lead, onTrainLayout };
}
