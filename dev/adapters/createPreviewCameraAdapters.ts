import type { CameraAdapters, PickedMedia } from '../../src/adapters/CameraAdapters';
import { nativeCapturePermissions } from '../../src/adapters/native/nativeCapturePermissions';
import { nativeImageProcessor } from '../../src/adapters/native/nativeImageProcessor';
import { nativeMediaPicker } from '../../src/adapters/native/nativeMediaPicker';
import { NativeVideoPlayer } from '../../src/adapters/native/NativeVideoPlayer';
import { PreviewCamera } from './PreviewCamera';
import { measureDurationSec, previewVideoFiles } from './previewVideoFiles';

// In a browser, expo-image-picker reports durations in seconds instead of milliseconds.
async function correctDuration(media: PickedMedia): Promise<PickedMedia> {
  return media.kind === 'video'
    ? { ...media, durationSec: (await measureDurationSec(media.uri)) ?? 0 }
    : media;
}

export function createPreviewCameraAdapters(): CameraAdapters {
  return {
    capturePermissions: nativeCapturePermissions,
    Camera: PreviewCamera,
    mediaPicker: {
      ...nativeMediaPicker,
      pick: async (kind, maxCount) =>
        Promise.all((await nativeMediaPicker.pick(kind, maxCount)).map(correctDuration)),
    },
    imageProcessor: nativeImageProcessor,
    videoFiles: previewVideoFiles,
    VideoPlayer: NativeVideoPlayer,
  };
}
