import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder as ExpoAudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import { readMp4DurationMs } from '../../utils/mp4Duration';
import type { AudioRecorder } from '../AudioAdapters';
import type { FileStorage } from '../FileStorage';

// Mono AAC at 64 kbit/s is about 29 MB an hour. The native constructor takes the platform's
// options at the top level.
const RECORDING_OPTIONS = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  directory: 'document',
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
} as const;

/** It does not use `useAudioRecorder`, which ties a recording to the lifetime of a component. */
export function createNativeAudioRecorder(fileStorage: FileStorage): AudioRecorder {
  let recorder: ExpoAudioRecorder | null = null;
  let hasFinished = false;

  function getRecorder(): ExpoAudioRecorder {
    if (!recorder) {
      throw new Error('No recorder is prepared: call prepare first');
    }
    return recorder;
  }

  return {
    mime: 'audio/mp4',

    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,

    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    async prepare() {
      hasFinished = false;
      recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
      // After a MediaRecorder error, Android's `isRecording` stays true.
      recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
        hasFinished = isFinished;
      });
      await recorder.prepareToRecordAsync();
      if (!recorder.uri) {
        throw new Error('The prepared recorder has no uri');
      }
      // The file is in `ExpoAudio/` (iOS) or `Audio/` (Android) under the documents directory.
      return recorder.uri.split('/').slice(-2).join('/');
    },

    record: () => getRecorder().record(),

    pause: () => getRecorder().pause(),

    getStatus() {
      const { durationMillis, metering } = getRecorder().getStatus();
      return {
        // On iOS, the property asks AVAudioRecorder, while the status can miss an interruption.
        isRecording: getRecorder().isRecording && !hasFinished,
        durationMs: durationMillis,
        decibels: metering ?? null,
      };
    },

    async stop() {
      const stoppingRecorder = recorder;
      recorder = null;
      try {
        await stoppingRecorder?.stop();
      } finally {
        stoppingRecorder?.removeAllListeners('recordingStatusUpdate');
        stoppingRecorder?.release();
      }
    },

    async readDurationMs(path) {
      return readMp4DurationMs(
        (offset, length) => fileStorage.readBytes(path, offset, length),
        (await fileStorage.getSizeBytes(path)) ?? 0,
      );
    },
  };
}
