import type { Store } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useId, useMemo } from 'react';
import { useStore } from 'react-redux';

import { playbackClaimed, playbackReleased, selectPlaybackOwnerId } from '../store/playbackSlice';
import type { RootState } from '../store/types';

export type ExclusivePlayback = {
  /** Call before making sound. Interrupts the previous owner and keeps the screen awake. */
  claim(): void;
  /** Call on pause and at the end. Unmounting releases too. */
  release(): void;
};

/**
 * Lets one audio block, video or read-aloud play at a time. `onInterrupt` must stop the sound: it
 * is called when another owner claims, a recording starts or the app goes to the background.
 */
export function useExclusivePlayback(onInterrupt: () => void): ExclusivePlayback {
  const store = useStore<RootState>();
  const ownerId = useId();
  const handleInterrupt = useEffectEvent(onInterrupt);

  const owner = useMemo(() => createOwner(store, ownerId), [store, ownerId]);

  useEffect(() => {
    // A subscription stops the previous sound during the dispatch, before the next one starts.
    const unsubscribe = store.subscribe(() => {
      if (owner.hasLostClaim()) {
        owner.release();
        handleInterrupt();
      }
    });
    return () => {
      unsubscribe();
      owner.release();
    };
  }, [store, owner]);

  return owner;
}

function createOwner(
  store: Store<RootState>,
  ownerId: string,
): ExclusivePlayback & { hasLostClaim(): boolean } {
  let hasClaim = false;
  return {
    claim() {
      hasClaim = true;
      store.dispatch(playbackClaimed(ownerId));
    },
    release() {
      if (hasClaim) {
        hasClaim = false;
        store.dispatch(playbackReleased(ownerId));
      }
    },
    hasLostClaim: () => hasClaim && selectPlaybackOwnerId(store.getState()) !== ownerId,
  };
}
