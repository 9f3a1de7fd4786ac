import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraHandle, CameraProps, RecordingLimits } from '../../src/adapters/CameraAdapters';
import { createJpeg } from '../imageFixtures';
import type { FakeFileStorage } from './FakeFileStorage';

type Recording = {
  uri: string;
  limits: RecordingLimits;
  resolve: (uri: string) => void;
  reject: (error: Error) => void;
};

export class FakeCamera implements CameraHandle {
  isAvailable = true;
  /** The file that the next recording writes. */
  videoBytes = new Uint8Array(1000).fill(1);
  recording: Recording | null = null;

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async takePhoto() {
    return this.fileStorage.addExternalFile(await createJpeg(), 'jpg');
  }

  record(limits: RecordingLimits) {
    const uri = this.fileStorage.addExternalFile(this.videoBytes, 'recording.mp4');
    return new Promise<string>((resolve, reject) => {
      this.recording = { uri, limits, resolve, reject };
    });
  }

  /** A test calls this to end the recording as a limit or the system would. */
  stopRecording() {
    this.recording?.resolve(this.recording.uri);
    this.recording = null;
  }

  /** Rejects the recording and leaves its file in the cache. */
  failRecording() {
    this.recording?.reject(new Error('Video recording failed'));
    this.recording = null;
  }
}

export function createFakeCameraView(camera: FakeCamera) {
  return function FakeCameraView({ ref, facing, onReady, onError }: CameraProps) {
    const start = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
    useEffect(() => start(), []);
    useImperativeHandle(ref, () => camera);
    return createElement(View, { testID: `camera-${facing}` });
  };
}
