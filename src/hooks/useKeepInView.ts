import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';

type KeepInViewOptions = { axis: 'x' | 'y'; start: number; length: number; viewportLength: number };

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
  ref: RefObject<ScrollView | null>;
};

/** Returns props for a scroll view that scrolls as little as possible to show a range. */
export function useKeepInView({
  axis,
  start,
  length,
  viewportLength,
}: KeepInViewOptions): ScrollProps {
  const { isReducedMotion } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    if (viewportLength === 0) {
      return;
    }
    // The two ranges before this one come first, because they hold the numbers of a sum.
    const spareLength = Math.max(viewportLength - length, 0);
    const leadingMargin = Math.min(2 * length, spareLength);
    const trailingMargin = Math.min(length, spareLength - leadingMargin);
    const minOffset = start + length + trailingMargin - viewportLength;
    const maxOffset = start - leadingMargin;
    const offset = Math.max(Math.min(Math.max(offsetRef.current, minOffset), maxOffset), 0);
    if (offset !== offsetRef.current) {
      scrollViewRef.current?.scrollTo({ [axis]: offset, animated: !isReducedMotion });
    }
  }, [axis, start, length, viewportLength, isReducedMotion]);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset[axis];
    },
  };
}
