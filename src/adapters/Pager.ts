import type { ReactNode } from 'react';

export type PagerProps = {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** Called before a swipe reveals a neighbouring page. */
  onSwipeStart: () => void;
  /** One element for each page. */
  children: ReactNode[];
};
