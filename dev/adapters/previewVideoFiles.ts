import type { VideoFiles } from '../../src/adapters/CameraAdapters';
import { previewFileStorage } from './previewFileStorage';

const POSTER_TIME_SEC = 0.5;
const SEEK_TO_END_SEC = 1e6;

function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`Cannot load the video: ${video.error?.message}`));
  });
}

async function loadVideoAt(uri: string, timeSec: number): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
  await waitForEvent(video, 'loadeddata');
  video.currentTime = timeSec;
  await waitForEvent(video, 'seeked');
  return video;
}

// A WebM file from MediaRecorder has no duration until a seek reaches its end.
export function measureDurationSec(uri: string): Promise<number | null> {
  return loadVideoAt(uri, SEEK_TO_END_SEC).then(
    ({ duration }) => duration,
    () => null,
  );
}

export const previewVideoFiles: VideoFiles = {
  recordingMime: 'video/webm',

  async extractFrame(uri) {
    const video = await loadVideoAt(uri, POSTER_TIME_SEC);
    const { videoWidth: width, videoHeight: height } = video;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(blob), width, height };
  },

  readDurationSec: async (path) => measureDurationSec(await previewFileStorage.resolveUri(path)),

  // MediaRecorder keeps its data in memory, so a reload leaves no file.
  findUndeliveredRecording: async () => null,
};
