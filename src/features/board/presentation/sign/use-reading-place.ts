import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

import { useReduceMotion } from '@/core/theme/appearance';
import type { Board } from '@contract/board-request';

// Enough to show the last earlier train, and so that there are more.
const PEEK = 120;

interface ReadingPlace {
  list: RefObject<FlatList | null>;
  onScroll: ScrollViewProps['onScroll'];
  /** Keeps the rows still when a block is put above them, then eases it in. */
  makeRoomAbove: (height: number) => void;
}

/** The sign's scroll position, which starts again with each board. */
export function useReadingPlace(board: Board): ReadingPlace {
  const list = useRef<FlatList>(null);
  const offset = useRef(0);
  const reduceMotion = useReduceMotion();

  useEffect(() => {
    if (offset.current === 0) return;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [board]);

  const makeRoomAbove = useCallback(
    (height: number) => {
      const still = offset.current + height;
      list.current?.scrollToOffset({ offset: still, animated: false });
      if (reduceMotion) return;
      requestAnimationFrame(() =>
        list.current?.scrollToOffset({ offset: still - PEEK }),
      );
    },
    [reduceMotion],
  );

  return {
    list,
    makeRoomAbove,
    onScroll: (event) => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
