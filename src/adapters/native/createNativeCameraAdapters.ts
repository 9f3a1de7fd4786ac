import type { CameraAdapters } from '../CameraAdapters';
import { NativeCamera } from './NativeCamera';
import { nativeCapturePermissions } from './nativeCapturePermissions';
import { nativeImageProcessor } from './nativeImageProcessor';
import { nativeMediaPicker } from './nativeMediaPicker';
import { nativeVideoFiles } from './nativeVideoFiles';
import { NativeVideoPlayer } from './NativeVideoPlayer';

export function createNativeCameraAdapters(): CameraAdapters {
  return {
    capturePermissions: nativeCapturePermissions,
    Camera: NativeCamera,
    mediaPicker: nativeMediaPicker,
    imageProcessor: nativeImageProcessor,
    videoFiles: nativeVideoFiles,
    VideoPlayer: NativeVideoPlayer,
  };
}
