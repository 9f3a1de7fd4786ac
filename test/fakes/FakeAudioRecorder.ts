import type { AudioRecorder } from '../../src/adapters/AudioAdapters';
import { readMp4DurationMs } from '../../src/utils/mp4Duration';
import { createFinishedMp4, createUnfinishedMp4 } from '../mp4Files';
import type { FakeFileStorage } from './FakeFileStorage';

/** Time passes only through `captureAudio`. The file is playable only after `stop`. */
export class FakeAudioRecorder implements AudioRecorder {
  readonly mime = 'audio/mp4';
  isPermissionGranted = true;
  /** Set it to false to take the microphone away, as a call does. */
  isRecording = false;
  private durationMs = 0;
  private decibels = -60;
  private path: string | null = null;
  private recordingCount = 0;
  private readonly fileStorage: FakeFileStorage;

  constructor(fileStorage: FakeFileStorage) {
    this.fileStorage = fileStorage;
  }

  /** Lets `durationMs` of sound reach the microphone. */
  captureAudio(durationMs: number, decibels = -30) {
    if (this.isRecording) this.durationMs += durationMs;
    this.decibels = decibels;
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async prepare() {
    const path = `Audio/recording-${++this.recordingCount}.m4a`;
    await this.fileStorage.writeBytes(path, createUnfinishedMp4());
    this.path = path;
    this.durationMs = 0;
    return path;
  }

  record() {
    this.isRecording = true;
  }

  pause() {
    this.isRecording = false;
  }

  getStatus() {
    return { isRecording: this.isRecording, durationMs: this.durationMs, decibels: this.decibels };
  }

  async stop() {
    const { path } = this;
    this.path = null;
    this.isRecording = false;
    if (path !== null && !this.fileStorage.isDiskFull) {
      await this.fileStorage.writeBytes(path, createFinishedMp4(this.durationMs));
    }
  }

  async readDurationMs(path: string) {
    return readMp4DurationMs(
      (offset, length) => this.fileStorage.readBytes(path, offset, length),
      (await this.fileStorage.getSizeBytes(path)) ?? 0,
    );
  }
}
