import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '../Pager';

export function NativePager({
  pageIndex,
  onPageChange,
  onSwipeStart,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndex = useRef(pageIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (nativePageIndex.current === pageIndex) return;
    nativePageIndex.current = pageIndex;
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    else pagerRef.current?.setPage(pageIndex);
  }, [pageIndex, isMotionReduced]);

  // The native view also reports its initial page and each page that `setPage` selects.
  function handlePageSelected(selectedIndex: number): void {
    if (nativePageIndex.current === selectedIndex) return;
    nativePageIndex.current = selectedIndex;
    onPageChange(selectedIndex);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') onSwipeStart();
      }}
      onPageSelected={(event) => handlePageSelected(event.nativeEvent.position)}
    >
      {children.map((page, index) => (
        <View key={index} style={styles.page} collapsable={false} aria-hidden={index !== pageIndex}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  // PagerView ignores `flex` on its direct children.
  page: { width: '100%', height: '100%' },
});
