import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { LayoutRectangle } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import type { Sentence } from '../utils/speech/sentences';

// Text that scrolls into view lands this far down the viewport, below some of what came before.
const READING_LINE_FRACTION = 0.2;

type ReaderScroll = {
  followWord: (sentenceIndex: number, frame: LayoutRectangle) => void;
  /** Leaves the scroll position to the user until the next sentence. */
  suspendFollowing: () => void;
  /** Keeps the text at `viewportY` in position through the next change of zoom. */
  setZoomAnchor: (viewportY: number) => void;
};

/** Keeps the current sentence and word in view, and the reading position across a reflow. */
export function useReaderScroll(
  listRef: RefObject<FlashListRef<Sentence> | null>,
  sentenceIndex: number | null,
  zoom: number,
): ReaderScroll {
  const animated = !useAppTheme().isReducedMotion;
  const isFollowing = useRef(true);
  const zoomAnchor = useRef<Parameters<FlashListRef<Sentence>['scrollToIndex']>[0]>(null);

  useEffect(() => {
    const list = listRef.current;
    if (!list || sentenceIndex === null) {
      return;
    }
    isFollowing.current = true;
    const row = list.getLayout(sentenceIndex);
    if (row && !isInViewport(list, row.y, row.height)) {
      const viewOffset = -list.getWindowSize().height * READING_LINE_FRACTION;
      void list.scrollToIndex({ index: sentenceIndex, viewOffset, animated });
    }
  }, [listRef, sentenceIndex, animated]);

  useEffect(() => {
    if (zoomAnchor.current) {
      void listRef.current?.scrollToIndex(zoomAnchor.current);
      zoomAnchor.current = null;
    }
  }, [listRef, zoom]);

  const followWord = useCallback(
    (index: number, frame: LayoutRectangle) => {
      const list = listRef.current;
      const row = list?.getLayout(index);
      if (!list || !row || !isFollowing.current) {
        return;
      }
      // The extra line allows for the row's padding and badge.
      const wordY = row.y + frame.y;
      if (!isInViewport(list, wordY, 2 * frame.height)) {
        const offset = wordY - list.getWindowSize().height * READING_LINE_FRACTION;
        list.scrollToOffset({ offset, animated });
      }
    },
    [listRef, animated],
  );

  function setZoomAnchor(viewportY: number): void {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const contentY = list.getAbsoluteLastScrollOffset() + viewportY;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    for (let index = startIndex; index <= endIndex; index += 1) {
      const row = list.getLayout(index);
      if (row && row.y <= contentY) {
        // `viewPosition` aligns this fraction of the row with the same fraction of the viewport.
        const viewPosition = Math.min(1, (contentY - row.y) / row.height);
        const viewOffset = viewPosition * list.getWindowSize().height - viewportY;
        zoomAnchor.current = { index, viewPosition, viewOffset, animated: false };
      }
    }
  }

  return {
    followWord,
    suspendFollowing() {
      isFollowing.current = false;
    },
    setZoomAnchor,
  };
}

function isInViewport(list: FlashListRef<Sentence>, y: number, height: number): boolean {
  const viewportY = y - list.getAbsoluteLastScrollOffset();
  return viewportY >= 0 && viewportY + height <= list.getWindowSize().height;
}
