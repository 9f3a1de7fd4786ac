import { useEffect, useRef, useState } from 'react';

import type { AudioPlayback, PlaybackEndReason } from '../adapters/AudioAdapters';
import { useAdapters } from '../context/AdaptersContext';
import { useExclusivePlayback } from './useExclusivePlayback';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];

export type AudioPlaybackControls = {
  status: 'stopped' | 'playing' | 'failed';
  positionMs: number;
  rate: number;
  playFrom: (positionMs: number) => void;
  pause: () => void;
  seek: (positionMs: number) => void;
  selectNextRate: () => void;
};

/** Plays one file. A native player exists only while the status is `playing`. */
export function useAudioPlayback(uri: string | null, durationMs: number): AudioPlaybackControls {
  const { playAudio } = useAdapters();
  const playbackRef = useRef<AudioPlayback | null>(null);
  const [status, setStatus] = useState<AudioPlaybackControls['status']>('stopped');
  const [positionMs, setPositionMs] = useState(0);
  const [rate, setRate] = useState(1);
  const exclusivePlayback = useExclusivePlayback(stopPlayer);

  useEffect(() => () => playbackRef.current?.stop(), []);

  function stopPlayer(): void {
    playbackRef.current?.stop();
    playbackRef.current = null;
    setStatus('stopped');
  }

  function pausePlayback(): void {
    stopPlayer();
    exclusivePlayback.release();
  }

  function handleEnd(reason: PlaybackEndReason): void {
    pausePlayback();
    if (reason === 'finished') {
      setPositionMs(0);
    } else if (reason === 'failed') {
      setStatus('failed');
    }
  }

  function seekPlayback(requestedMs: number): void {
    const clampedMs = Math.min(Math.max(requestedMs, 0), durationMs);
    setPositionMs(clampedMs);
    playbackRef.current?.seek(clampedMs);
  }

  function playFrom(startMs: number): void {
    seekPlayback(startMs);
    if (uri === null || playbackRef.current) {
      return;
    }
    exclusivePlayback.claim();
    playbackRef.current = playAudio({
      uri,
      startMs,
      rate,
      onProgress: setPositionMs,
      onEnd: handleEnd,
    });
    setStatus('playing');
  }

  function selectNextRate(): void {
    const nextRate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? 1;
    setRate(nextRate);
    playbackRef.current?.setRate(nextRate);
  }

  return {
    status,
    positionMs: Math.min(positionMs, durationMs),
    rate,
    playFrom,
    pause: pausePlayback,
    seek: seekPlayback,
    selectNextRate,
  };
}
