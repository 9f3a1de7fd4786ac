import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { FakeFileStorage } from '../../../test/fakes/FakeFileStorage';
import { createFinishedMp4 } from '../../../test/mp4Files';
import { createNativeAudioRecorder } from '../../adapters/native/createNativeAudioRecorder';
import { setNativeAudioMode } from '../../adapters/native/setNativeAudioMode';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: async () => ({ granted: false }),
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: jest.fn(),
}));

/** Follows the states of expo-audio's AudioRecorder.swift and AudioRecorder.kt. */
class MockRecorder {
  uri = 'file:///data/user/0/app/files/Audio/recording-1.m4a';
  state = 'idle';
  isRecording = false;
  listener = (_status) => {};
  release = jest.fn();
  removeAllListeners = jest.fn();

  addListener(_eventName, listener) {
    this.listener = listener;
  }

  async prepareToRecordAsync() {
    this.state = 'prepared';
  }

  record() {
    if (this.state === 'prepared' || this.state === 'paused') this.setState('recording');
  }

  pause() {
    this.setState('paused');
  }

  async stop() {
    this.setState('stopped');
  }

  getStatus() {
    return { isRecording: this.state === 'recording', durationMillis: 1200, metering: -24 };
  }

  enterBackground() {
    if (this.isRecording) this.pause();
  }

  enterForeground() {
    this.record();
  }

  private setState(state) {
    this.state = state;
    this.isRecording = state === 'recording';
  }
}

async function startRecorder() {
  const nativeRecorder = new MockRecorder();
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => nativeRecorder);
  const fileStorage = new FakeFileStorage();
  const recorder = createNativeAudioRecorder(fileStorage);
  const path = await recorder.prepare();
  recorder.record();
  return { nativeRecorder, recorder, fileStorage, path };
}

it('records metered mono AAC into the documents directory', async () => {
  const { path } = await startRecorder();

  expect(path).toBe('Audio/recording-1.m4a');
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({
      directory: 'document',
      isMeteringEnabled: true,
      numberOfChannels: 1,
      bitRate: 64_000,
      outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4',
    }),
  );
});

it('reports the duration and level of a live recording', async () => {
  const { recorder } = await startRecorder();

  expect(recorder.getStatus()).toEqual({ isRecording: true, durationMs: 1200, decibels: -24 });
});

it('reports an interruption that the native status missed', async () => {
  const { nativeRecorder, recorder } = await startRecorder();

  nativeRecorder.isRecording = false;

  expect(recorder.getStatus().isRecording).toBe(false);
});

it('reports a recorder error that leaves isRecording true', async () => {
  const { nativeRecorder, recorder } = await startRecorder();

  nativeRecorder.listener({ isFinished: true, hasError: true });

  expect(recorder.getStatus().isRecording).toBe(false);
});

it('does not resume in the foreground after a stop in the background', async () => {
  const { nativeRecorder, recorder } = await startRecorder();

  nativeRecorder.enterBackground();
  await recorder.stop();
  nativeRecorder.enterForeground();

  expect(nativeRecorder.state).toBe('stopped');
});

it('releases the recorder once, even when stop rejects', async () => {
  const { nativeRecorder, recorder } = await startRecorder();
  jest.spyOn(nativeRecorder, 'stop').mockRejectedValue(new Error('permission revoked'));

  await expect(recorder.stop()).rejects.toThrow('permission revoked');
  await recorder.stop();

  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
});

it('reads the duration from the file, and null when the file is missing', async () => {
  const { recorder, fileStorage, path } = await startRecorder();
  expect(await recorder.readDurationMs(path)).toBeNull();

  await fileStorage.writeBytes(path, createFinishedMp4(20_000));
  expect(await recorder.readDurationMs(path)).toBe(20_000);
});

it('checks the permission without requesting it', async () => {
  const recorder = createNativeAudioRecorder(new FakeFileStorage());

  expect([await recorder.hasPermission(), await recorder.requestPermission()]).toEqual([
    false,
    true,
  ]);
});

it.each([
  ['playback', false],
  ['recording', true],
] as const)('plays with the silent switch on in %s mode', async (mode, allowsRecording) => {
  await setNativeAudioMode(mode);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording, playsInSilentMode: true }),
  );
});
