import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import type { AudioPlayback, AudioPlaybackOptions, PlaybackEndReason } from '../AudioAdapters';

const PROGRESS_INTERVAL_MS = 200;
// iOS can report the pause at the end of the file before it reports `didJustFinish`.
const END_TOLERANCE_SEC = 0.1;
const START_TOLERANCE_MS = 50;

/**
 * The player lives only while it plays: expo-audio resumes a paused player by itself when the app
 * returns to the foreground.
 */
export function playNativeAudio(options: AudioPlaybackOptions): AudioPlayback {
  const player = createAudioPlayer(options.uri, {
    updateInterval: PROGRESS_INTERVAL_MS,
    // Otherwise a pause deactivates the iOS audio session, under a recording or read-aloud too.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  let phase: 'loading' | 'starting' | 'playing' | 'released' = 'loading';
  let { startMs } = options;
  let pendingSeekCount = 0;
  player.setPlaybackRate(options.rate, 'high');

  function handleStatus(status: AudioStatus): void {
    // While a seek settles, a player can report `playing` and then a pause at the same position.
    const isAtStart = Math.abs(status.currentTime * 1000 - startMs) < START_TOLERANCE_MS;
    if (status.error) {
      endPlayback('failed');
    } else if (status.didJustFinish) {
      endPlayback('finished');
    } else if (phase === 'loading' && status.isLoaded) {
      phase = 'starting';
      seekAndPlay(startMs);
    } else if (pendingSeekCount === 0 && status.playing) {
      phase = 'playing';
      options.onProgress(status.currentTime * 1000);
    } else if (phase === 'playing' && !status.playing && !status.isBuffering && !isAtStart) {
      const isAtEnd = status.duration - status.currentTime < END_TOLERANCE_SEC;
      endPlayback(isAtEnd ? 'finished' : 'interrupted');
    }
  }

  async function seekAndPlay(positionMs: number): Promise<void> {
    phase = 'starting';
    pendingSeekCount += 1;
    try {
      // Without tolerances, iOS may land anywhere near the position.
      await player.seekTo(positionMs / 1000, 0, 0);
      if (phase === 'starting') {
        player.play();
      }
    } catch {
      // `play` throws on iOS while a call holds the audio session.
      endPlayback('interrupted');
    } finally {
      pendingSeekCount -= 1;
    }
  }

  function releasePlayer(): void {
    if (phase !== 'released') {
      phase = 'released';
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    }
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (phase !== 'released') {
      releasePlayer();
      options.onEnd(reason);
    }
  }

  return {
    seek(positionMs) {
      startMs = positionMs;
      if (phase !== 'loading') {
        seekAndPlay(positionMs);
      }
    },
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    stop: releasePlayer,
  };
}
