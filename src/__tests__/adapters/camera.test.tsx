import { render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { openTestClass, pressWhenEnabled } from '../../../test/cameraSteps';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createFinishedMp4, createUnfinishedMp4 } from '../../../test/mp4Files';
import { pressTestId } from '../../../test/notebookNavigation';
import { emitAppState } from '../../../test/renderApp';
import type { CameraHandle, VideoPlayerHandle } from '../../adapters/CameraAdapters';
import { NativeCamera } from '../../adapters/native/NativeCamera';
import { nativeCapturePermissions } from '../../adapters/native/nativeCapturePermissions';
import { nativeFileStorage } from '../../adapters/native/nativeFileStorage';
import { nativeMediaPicker } from '../../adapters/native/nativeMediaPicker';
import { nativeVideoFiles } from '../../adapters/native/nativeVideoFiles';
import { NativeVideoPlayer } from '../../adapters/native/NativeVideoPlayer';

const mockCameraView = {
  takePictureAsync: jest.fn(),
  recordAsync: jest.fn(),
  stopRecording: jest.fn(),
};
const mockPlayerListeners: Record<string, (event: object) => void> = {};
const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener: (name: string, listener: (event: object) => void) => {
    mockPlayerListeners[name] = listener;
    return { remove: jest.fn() };
  },
};
const mockCacheFiles = new Map<string, number>();

jest.mock('expo-camera', () => {
  const { createElement, useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: {
      getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
      getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
      requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    },
    CameraView({ ref, ...props }: { ref: unknown; onCameraReady: () => void }) {
      const { onCameraReady } = props;
      useImperativeHandle(ref, () => mockCameraView);
      useEffect(() => onCameraReady(), [onCameraReady]);
      return createElement('CameraView', { ...props, testID: 'expo-camera' });
    },
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {}
  class Directory {
    exists = mockCacheFiles.size > 0;
    list() {
      return [...mockCacheFiles].map(([uri, lastModified]) =>
        Object.assign(new File(), { uri, lastModified }),
      );
    }
  }
  return { File, Directory, Paths: {} };
});

describe('NativeCamera', () => {
  function renderCamera(mode: 'photo' | 'video') {
    const ref = createRef<CameraHandle>();
    const props = { zoom: 0, isTorchOn: false, onReady: jest.fn(), onError: jest.fn() };
    render(<NativeCamera ref={ref} mode={mode} facing="back" {...props} />);
    return ref.current!;
  }

  it('takes a photo silently and without the microphone', async () => {
    mockCameraView.takePictureAsync.mockResolvedValue({ uri: 'file:///cache/Camera/1.jpg' });

    const uri = await renderCamera('photo').takePhoto();

    expect(uri).toBe('file:///cache/Camera/1.jpg');
    expect(screen.getByTestId('expo-camera')).toHaveProp('mode', 'picture');
    expect(mockCameraView.takePictureAsync.mock.lastCall).toMatchObject([{ shutterSound: false }]);
  });

  it('records 720p H.264 at 2 Mbit/s, with a size limit that fits 32 bits', async () => {
    mockCameraView.recordAsync.mockResolvedValue({ uri: 'file:///cache/Camera/1.mp4' });

    await renderCamera('video').record({ maxDurationSec: 600, maxSizeBytes: 50_000_000_000 });

    expect(screen.getByTestId('expo-camera').props).toMatchObject({
      videoQuality: '720p',
      videoBitrate: 2_000_000,
    });
    expect(mockCameraView.recordAsync).toHaveBeenCalledWith({
      maxDuration: 600,
      maxFileSize: 2_147_483_647,
      codec: 'avc1',
    });
  });

  it('is stopped in the background and stays mounted until the file is delivered', async () => {
    const adapters = { ...createFakeAdapters(), Camera: NativeCamera };
    const { listContents } = await openTestClass({ adapters });
    let deliverFile = (_result: { uri: string }) => {};
    mockCameraView.recordAsync.mockReturnValue(new Promise((resolve) => (deliverFile = resolve)));
    await pressTestId('class-add-video');
    await pressWhenEnabled('camera-shutter');
    await screen.findByTestId('camera-timer');

    await emitAppState('background');

    expect(mockCameraView.stopRecording).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('expo-camera')).toBeOnTheScreen();
    deliverFile({ uri: adapters.fileStorage.addExternalFile(createFinishedMp4(3000), 'mp4') });
    await screen.findByText('Recording stopped');
    await waitFor(async () => expect(await listContents()).toHaveLength(1));
  });
});

describe('nativeCapturePermissions', () => {
  it('reads each permission without prompting', async () => {
    expect(await nativeCapturePermissions.isGranted('camera')).toBe(true);
    expect(await nativeCapturePermissions.isGranted('microphone')).toBe(false);
    expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the outcome of a prompt', async () => {
    expect(await nativeCapturePermissions.request('microphone')).toBe(true);
  });
});

describe('nativeMediaPicker', () => {
  const launchPicker = launchImageLibraryAsync as jest.Mock;

  it('converts a duration from milliseconds', async () => {
    const asset = { type: 'video', uri: 'a.mov', mimeType: 'video/quicktime', duration: 61_500 };
    launchPicker.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await nativeMediaPicker.pick('video', 1)).toEqual([
      { kind: 'video', uri: 'a.mov', mime: 'video/quicktime', durationSec: 61.5 },
    ]);
  });

  it('returns nothing for a cancelled multiple selection', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeMediaPicker.pick('photo', 30)).toEqual([]);
    expect(launchPicker.mock.lastCall).toMatchObject([
      { mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: 30 },
    ]);
  });

  it('reports a file that the picker cannot read', async () => {
    launchPicker.mockRejectedValue(new Error('Can not extract metadata'));

    await expect(nativeMediaPicker.pick('video', 1)).rejects.toHaveProperty(
      'code',
      'unreadable_file',
    );
  });

  it.each([
    [
      { canceled: false, assets: [{ type: 'image', uri: 'a.jpg' }] },
      [{ kind: 'photo', uri: 'a.jpg' }],
    ],
    [{ code: 'ERR_FAILED_TO_READ', message: 'Failed to read' }, []],
    [null, []],
  ])('maps the pending result %j', async (result, expected) => {
    (getPendingResultAsync as jest.Mock).mockResolvedValue(result);

    expect(await nativeMediaPicker.takePendingResults()).toEqual(expected);
  });
});

describe('nativeVideoFiles', () => {
  beforeEach(() => mockCacheFiles.clear());

  it("names the platform's container", () => {
    const expected = Platform.select({ ios: 'video/quicktime', android: 'video/mp4' });

    expect(nativeVideoFiles.recordingMime).toBe(expected);
  });

  it.each([
    ['a finished file', createFinishedMp4(2500), 2.5],
    ['a file that was cut off', createUnfinishedMp4(), null],
  ])('reads the duration of %s', async (_name, bytes, expected) => {
    jest.spyOn(nativeFileStorage, 'getSizeBytes').mockResolvedValue(bytes.length);
    jest
      .spyOn(nativeFileStorage, 'readBytes')
      .mockImplementation(async (_path, offset, length) => bytes.subarray(offset, offset + length));

    expect(await nativeVideoFiles.readDurationSec('media/a.mp4')).toBe(expected);
  });

  it("finds the newest video in the camera's cache", async () => {
    mockCacheFiles.set('old.mov', 1).set('new.mov', 2).set('photo.jpg', 3);

    expect(await nativeVideoFiles.findUndeliveredRecording()).toBe('new.mov');
  });

  it('finds nothing before the camera has been used', async () => {
    expect(await nativeVideoFiles.findUndeliveredRecording()).toBeNull();
  });
});

describe('NativeVideoPlayer', () => {
  function renderPlayer() {
    const props = {
      ref: createRef<VideoPlayerHandle>(),
      onPlayingChange: jest.fn(),
      onError: jest.fn(),
    };
    render(<NativeVideoPlayer uri="a.mp4" label="Video" {...props} />);
    return props;
  }

  it('plays at once and pauses on request', () => {
    renderPlayer().ref.current?.pause();

    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
    expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
  });

  it('reports the pause that expo-video makes in the background', () => {
    const { onPlayingChange } = renderPlayer();

    mockPlayerListeners.playingChange?.({ isPlaying: false });

    expect(onPlayingChange).toHaveBeenCalledWith(false);
  });

  it('reports only the error status as a failure', () => {
    const { onError } = renderPlayer();

    mockPlayerListeners.statusChange?.({ status: 'loading' });
    mockPlayerListeners.statusChange?.({ status: 'error' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
