import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Platform, type FlatList, type ScrollViewProps } from 'react-native';

import { useReduceMotion } from '@/core/theme/appearance';
import type { Board } from '@contract/board-request';

// Shows the last prepended row and part of the one above it.
const REVEAL_HEIGHT = 100;

interface ScrollPosition {
  listRef: RefObject<FlatList | null>;
  onScroll: ScrollViewProps['onScroll'];
  /** Anchors the rows when `height` is added above them, then reveals its end. */
  onPrepend: (height: number) => void;
}

/** Tracks the sign's scroll offset, and resets it when `board` changes. */
export function useScrollPosition(board: Board): ScrollPosition {
  const listRef = useRef<FlatList>(null);
  const scrollOffset = useRef(0);
  const reduceMotion = useReduceMotion();

  useEffect(() => {
    if (scrollOffset.current === 0) return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [board]);

  const onPrepend = useCallback(
    (height: number) => {
      const offset = scrollOffset.current + height;
      // On iOS and Android, `maintainVisibleContentPosition` does this.
      if (Platform.OS === 'web') {
        listRef.current?.scrollToOffset({ offset, animated: false });
      }
      if (reduceMotion) return;
      requestAnimationFrame(() =>
        listRef.current?.scrollToOffset({ offset: offset - REVEAL_HEIGHT }),
      );
    },
    [reduceMotion],
  );

  return {
    listRef,
    onPrepend,
    onScroll: (event) => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
