import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useTheme } from '../context/AppThemeContext';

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
  const { isReducedMotion } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    if (viewportLength === 0) {
      return;
    }
    // Shows as much of the neighbouring ranges as fits.
    const margin = Math.max(Math.min(length, (viewportLength - length) / 2), 0);
    const minOffset = start + length + margin - viewportLength;
    const offset = Math.max(Math.min(Math.max(offsetRef.current, minOffset), start - margin), 0);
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
