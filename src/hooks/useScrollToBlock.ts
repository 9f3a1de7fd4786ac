import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { Block } from '../types/records';

const RETRY_DELAY_MS = 50;

type ScrollProps = Pick<FlatListProps<Block>, 'onScrollToIndexFailed'> & {
  ref: RefObject<FlatList<Block> | null>;
};

/** Returns list props that scroll to `requestedBlockId`, and to each block added at the end. */
export function useScrollToBlock(
  blocks: Block[] | undefined,
  requestedBlockId: string | undefined,
): ScrollProps {
  const listRef = useRef<FlatList<Block>>(null);
  const previousBlocksRef = useRef<Block[]>(undefined);
  const targetIdRef = useRef<string>(undefined);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scrollToTarget(): void {
    const index = previousBlocksRef.current?.findIndex(({ id }) => id === targetIdRef.current);
    if (index !== undefined && index > 0) {
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }

  useEffect(() => {
    const previousBlocks = previousBlocksRef.current;
    previousBlocksRef.current = blocks;
    const lastId = blocks?.at(-1)?.id;
    if (!previousBlocks) {
      targetIdRef.current = requestedBlockId;
      scrollToTarget();
    } else if (!previousBlocks.some(({ id }) => id === lastId)) {
      targetIdRef.current = lastId;
      scrollToTarget();
    }
  }, [blocks, requestedBlockId]);

  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  return {
    ref: listRef,
    // Rows vary in height, so the list can only scroll to one that it has measured.
    onScrollToIndexFailed({ highestMeasuredFrameIndex }) {
      if (highestMeasuredFrameIndex > 0) {
        listRef.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
      }
      clearTimeout(retryTimerRef.current);
      retryTimerRef.current = setTimeout(scrollToTarget, RETRY_DELAY_MS);
    },
  };
}
