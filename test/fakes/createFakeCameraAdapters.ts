import { createElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type {
  CaptureDevice,
  CapturePermissions,
  MediaPicker,
  PickedMedia,
  VideoFiles,
  VideoPlayerProps,
} from '../../src/adapters/CameraAdapters';
import { createJpeg } from '../imageFixtures';
import { createFakeCameraView, FakeCamera } from './FakeCamera';
import type { FakeFileStorage } from './FakeFileStorage';
import { FakeImageProcessor } from './FakeImageProcessor';

class FakeCapturePermissions implements CapturePermissions {
  granted: Record<CaptureDevice, boolean> = { camera: true, microphone: true };

  async isGranted(device: CaptureDevice) {
    return this.granted[device];
  }

  async request(device: CaptureDevice) {
    return this.granted[device];
  }
}

class FakeMediaPicker implements MediaPicker {
  /** What the user selects next. While it is empty, the user cancels. */
  selection: PickedMedia[] = [];
  pendingResults: PickedMedia[] = [];

  constructor(private readonly fileStorage: FakeFileStorage) {}

  selectPhoto(bytes: Uint8Array) {
    this.selection.push({ kind: 'photo', uri: this.fileStorage.addExternalFile(bytes, 'jpg') });
  }

  selectVideo(durationSec: number, bytes: Uint8Array = new Uint8Array(1000).fill(1)) {
    const uri = this.fileStorage.addExternalFile(bytes, 'mp4');
    this.selection.push({ kind: 'video', uri, mime: 'video/mp4', durationSec });
  }

  async pick() {
    return this.selection.splice(0);
  }

  async takePendingResults() {
    return this.pendingResults.splice(0);
  }
}

class FakeVideoFiles implements VideoFiles {
  readonly recordingMime = 'video/mp4';
  /** The duration of every video. Null makes every video unplayable. */
  durationSec: number | null = 12;

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async extractFrame() {
    if (this.durationSec === null) throw new Error('Could not generate thumbnail');
    const uri = this.fileStorage.addExternalFile(await createJpeg(320, 180), 'jpg');
    return { uri, width: 320, height: 180 };
  }

  async readDurationSec() {
    return this.durationSec;
  }

  async findUndeliveredRecording() {
    const uris = [...this.fileStorage.externalFiles.keys()];
    return uris.findLast((uri) => uri.endsWith('.recording.mp4')) ?? null;
  }
}

/** Fail it with `fireEvent(screen.getByTestId('video-player'), 'error')`. */
function FakeVideoPlayer({ ref, label, onPlayingChange }: VideoPlayerProps) {
  const [isPlaying, setIsPlaying] = useState(true);
  const reportPlaying = useEffectEvent(onPlayingChange);
  useEffect(() => reportPlaying(isPlaying), [isPlaying]);
  useImperativeHandle(ref, () => ({ pause: () => setIsPlaying(false) }));
  return createElement(View, {
    testID: 'video-player',
    'aria-label': label,
    'aria-valuetext': isPlaying ? 'playing' : 'paused',
  });
}

export function createFakeCameraAdapters({ fileStorage }: { fileStorage: FakeFileStorage }) {
  const camera = new FakeCamera(fileStorage);
  return {
    camera,
    Camera: createFakeCameraView(camera),
    capturePermissions: new FakeCapturePermissions(),
    mediaPicker: new FakeMediaPicker(fileStorage),
    imageProcessor: new FakeImageProcessor(fileStorage),
    videoFiles: new FakeVideoFiles(fileStorage),
    VideoPlayer: FakeVideoPlayer,
  };
}
