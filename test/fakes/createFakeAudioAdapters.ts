import type {
  AudioMode,
  AudioPlayback,
  AudioPlaybackOptions,
  KeepAwake,
  PlaybackEndReason,
} from '../../src/adapters/AudioAdapters';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import type { FakeFileStorage } from './FakeFileStorage';

class FakeAudioPlayback implements AudioPlayback {
  readonly uri: string;
  positionMs: number;
  rate: number;
  isPlaying = true;
  private readonly options: AudioPlaybackOptions;

  constructor(options: AudioPlaybackOptions) {
    this.options = options;
    this.uri = options.uri;
    this.positionMs = options.startMs;
    this.rate = options.rate;
  }

  emitProgress(positionMs: number) {
    this.positionMs = positionMs;
    this.options.onProgress(positionMs);
  }

  emitEnd(reason: PlaybackEndReason) {
    this.isPlaying = false;
    this.options.onEnd(reason);
  }

  seek(positionMs: number) {
    this.positionMs = positionMs;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  stop() {
    this.isPlaying = false;
  }
}

class FakeKeepAwake implements KeepAwake {
  private readonly activeTags = new Set<string>();

  get isActive() {
    return this.activeTags.size > 0;
  }

  async activate(tag: string) {
    this.activeTags.add(tag);
  }

  async deactivate(tag: string) {
    this.activeTags.delete(tag);
  }
}

export function createFakeAudioAdapters({ fileStorage }: { fileStorage: FakeFileStorage }) {
  const audioRecorder = new FakeAudioRecorder(fileStorage);
  /** Every player created, oldest first. */
  const audioPlaybacks: FakeAudioPlayback[] = [];
  /** Every mode set, oldest first. */
  const audioModes: AudioMode[] = [];

  return {
    audioRecorder,
    audioPlaybacks,
    audioModes,
    keepAwake: new FakeKeepAwake(),
    playAudio(options: AudioPlaybackOptions) {
      const playback = new FakeAudioPlayback(options);
      audioPlaybacks.push(playback);
      return playback;
    },
    async setAudioMode(mode: AudioMode) {
      audioModes.push(mode);
      // As on iOS, leaving the recording mode stops a live recorder.
      if (mode === 'playback') audioRecorder.isRecording = false;
    },
  };
}
