import type { ReactNode } from 'react';

export type PagerProps = {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One element for each page. */
  children: ReactNode[];
};
