import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import { JPEG_QUALITY } from '../../config/capture';
import { readMp4DurationMs } from '../../utils/mp4Duration';
import type { VideoFiles } from '../CameraAdapters';
import { nativeFileStorage } from './nativeFileStorage';

// The first frames are dark, while the exposure settles.
const POSTER_TIME_MS = 500;
// expo-camera records into this cache subdirectory and reveals the file name only on success.
const CAMERA_DIRECTORY_NAME = 'Camera';

export const nativeVideoFiles: VideoFiles = {
  recordingMime: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',

  extractFrame: (uri) => getThumbnailAsync(uri, { time: POSTER_TIME_MS, quality: JPEG_QUALITY }),

  async readDurationSec(path) {
    const durationMs = await readMp4DurationMs(
      (offset, length) => nativeFileStorage.readBytes(path, offset, length),
      (await nativeFileStorage.getSizeBytes(path)) ?? 0,
    );
    return durationMs === null ? null : durationMs / 1000;
  },

  async findUndeliveredRecording() {
    const directory = new Directory(Paths.cache, CAMERA_DIRECTORY_NAME);
    const [newest] = (directory.exists ? directory.list() : [])
      .filter((entry): entry is File => entry instanceof File && /\.(mov|mp4)$/.test(entry.uri))
      .sort((first, second) => (second.lastModified ?? 0) - (first.lastModified ?? 0));
    return newest?.uri ?? null;
  },
};
