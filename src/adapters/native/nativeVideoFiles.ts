import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import { JPEG_QUALITY } from '../../config/capture';
import type { VideoFiles } from '../CameraAdapters';

// The first frames are dark, while the exposure settles.
const POSTER_TIME_MS = 500;
const LOAD_TIMEOUT_MS = 15_000;
// expo-camera records into this cache subdirectory and reveals the file name only on success.
const CAMERA_DIRECTORY_NAME = 'Camera';

export const nativeVideoFiles: VideoFiles = {
  recordingMime: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',

  extractFrame: (uri) => getThumbnailAsync(uri, { time: POSTER_TIME_MS, quality: JPEG_QUALITY }),

  async readDurationSec(uri) {
    const player = createVideoPlayer(uri);
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise((resolve, reject) => {
        timer = setTimeout(
          () => reject(new Error(`The video did not load within ${LOAD_TIMEOUT_MS} ms`)),
          LOAD_TIMEOUT_MS,
        );
        player.addListener('sourceLoad', ({ duration }) => resolve(duration > 0 ? duration : null));
        player.addListener('statusChange', ({ status }) => status === 'error' && resolve(null));
      });
    } finally {
      clearTimeout(timer);
      player.release();
    }
  },

  async findUndeliveredRecording() {
    const directory = new Directory(Paths.cache, CAMERA_DIRECTORY_NAME);
    const [newest] = (directory.exists ? directory.list() : [])
      .filter((entry): entry is File => entry instanceof File && /\.(mov|mp4)$/.test(entry.uri))
      .sort((first, second) => (second.lastModified ?? 0) - (first.lastModified ?? 0));
    return newest?.uri ?? null;
  },
};
