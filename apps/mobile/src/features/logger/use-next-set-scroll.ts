import { clamp } from '@tracker/core';
import { createContext, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The rest timer and the record line change the layout just after a set is logged. */
const LAYOUT_DELAY_MS = 300;
const TOP_MARGIN = 84;
const BOTTOM_MARGIN = 48;

type ViewRef = RefObject<View | null>;

/** The row of the next set attaches itself to this ref. */
export const NextRowRefContext = createContext<ViewRef | null>(null);

interface NextSetScroll {
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** For the view at the top of the scrolled content that contains the rows. */
  contentRef: ViewRef;
  nextRowRef: ViewRef;
}

/** Scrolls by the shortest distance that shows the next set, whenever `nextSetId` changes. */
export function useNextSetScroll(nextSetId: string | undefined): NextSetScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const nextRowRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    const timer = setTimeout(() => {
      if (!contentRef.current) return;
      nextRowRef.current?.measureLayout(contentRef.current, (_left, rowTop, _width, rowHeight) => {
        const { offset, height } = viewportRef.current;
        const y = clamp(
          offset,
          rowTop + rowHeight + BOTTOM_MARGIN - height,
          Math.max(0, rowTop - TOP_MARGIN),
        );
        if (y !== offset) scrollRef.current?.scrollTo({ y, animated: isAnimated });
      });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [nextSetId, isAnimated]);

  return {
    contentRef,
    nextRowRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 50,
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
    },
  };
}
