import { type CSSProperties, type ReactElement, useLayoutEffect, useRef, useState } from 'react';

import type { PagerProps } from '../../src/adapters/Pager';

/** A pager on CSS scroll snapping. The other pages are visible only during a swipe. */
export function PreviewPager({
  pageIndex,
  onPageChange,
  onSwipeStart,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<HTMLDivElement>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  useLayoutEffect(() => {
    pagerRef.current?.scrollTo({ left: pageIndex * pagerRef.current.clientWidth });
  }, [pageIndex]);

  function handleScroll({ scrollLeft, clientWidth }: HTMLDivElement): void {
    // The width is 0 while another screen covers this one.
    if (clientWidth === 0) return;
    const nearestIndex = Math.round(scrollLeft / clientWidth);
    const isSnapped = Math.abs(scrollLeft - nearestIndex * clientWidth) < 2;
    if (!isSnapped && !isSwiping) onSwipeStart();
    setIsSwiping(!isSnapped);
    if (isSnapped && nearestIndex !== pageIndex) onPageChange(nearestIndex);
  }

  return (
    <div
      ref={pagerRef}
      data-testid="pager"
      style={styles.pager}
      onScroll={(event) => handleScroll(event.currentTarget)}
    >
      {children.map((page, index) => (
        <div
          key={index}
          inert={index !== pageIndex}
          style={{
            ...styles.page,
            visibility: isSwiping || index === pageIndex ? 'inherit' : 'hidden',
          }}
        >
          {page}
        </div>
      ))}
    </div>
  );
}

const styles = {
  pager: {
    display: 'flex',
    flex: '1 1 0',
    minHeight: 0,
    overflow: 'auto hidden',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  page: {
    display: 'flex',
    flex: '0 0 100%',
    flexDirection: 'column',
    minWidth: 0,
    position: 'relative',
    scrollSnapAlign: 'start',
  },
} satisfies Record<string, CSSProperties>;
