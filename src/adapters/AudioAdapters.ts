import type { MediaMime } from '../types/mediaFile';

export type AudioMode = 'playback' | 'recording';

export type RecorderStatus = {
  /** False while paused, and after the system took the microphone or the recorder failed. */
  isRecording: boolean;
  durationMs: number;
  /** The input level in dBFS, or null when the recorder reports none. */
  decibels: number | null;
};

/** The microphone. It makes one recording at a time. */
export interface AudioRecorder {
  readonly mime: MediaMime;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the path of the output file, relative to the documents directory. */
  prepare(): Promise<string>;
  /** Starts or resumes the prepared recording. */
  record(): void;
  pause(): void;
  getStatus(): RecorderStatus;
  /** Finalizes the file and releases the microphone. Succeeds when nothing is prepared. */
  stop(): Promise<void>;
  /** Reads the duration from the file's content. Returns null when the file is not playable. */
  readDurationMs(path: string): Promise<number | null>;
}

/** `interrupted` is a pause by the system, as for a call or unplugged headphones. */
export type PlaybackEndReason = 'finished' | 'interrupted' | 'failed';

export type AudioPlaybackOptions = {
  uri: string;
  startMs: number;
  rate: number;
  onProgress: (positionMs: number) => void;
  /** The player is already released when this is called. `stop` does not call it. */
  onEnd: (reason: PlaybackEndReason) => void;
};

export interface AudioPlayback {
  seek(positionMs: number): void;
  setRate(rate: number): void;
  /** Releases the player. */
  stop(): void;
}

export interface KeepAwake {
  /** The screen stays on while any `tag` is active. */
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

export type AudioAdapters = {
  audioRecorder: AudioRecorder;
  playAudio: (options: AudioPlaybackOptions) => AudioPlayback;
  /** Both modes are audible with the iOS silent switch on. `playback` ends a recording. */
  setAudioMode: (mode: AudioMode) => Promise<void>;
  keepAwake: KeepAwake;
};
