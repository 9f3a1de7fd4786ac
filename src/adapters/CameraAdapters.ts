import type { ComponentType, Ref } from 'react';

import type { ImageEdit, ImageFile, Size } from '../types/image';
import type { MediaMime } from '../types/mediaFile';

export type CaptureDevice = 'camera' | 'microphone';

export interface CapturePermissions {
  isGranted(device: CaptureDevice): Promise<boolean>;
  /** Shows the system prompt, unless the system no longer allows it. Resolves to the outcome. */
  request(device: CaptureDevice): Promise<boolean>;
}

export type CameraFacing = 'back' | 'front';

export type RecordingLimits = { maxDurationSec: number; maxSizeBytes: number };

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
  /**
   * Resolves to the URI of a temporary file when the recording ends: after `stopRecording`, at a
   * limit, or on an interruption. The camera must stay mounted until then.
   */
  record(limits: RecordingLimits): Promise<string>;
  stopRecording(): void;
}

export type CameraProps = {
  ref: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  facing: CameraFacing;
  /** From 0 (none) to 1 (the maximum of the lens). */
  zoom: number;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export type PickedPhoto = { kind: 'photo'; uri: string };
export type PickedVideo = { kind: 'video'; uri: string; mime: MediaMime; durationSec: number };
export type PickedMedia = PickedPhoto | PickedVideo;

/** Each result is a temporary copy. A cancelled pick has no results. */
export interface MediaPicker {
  pick(kind: PickedMedia['kind'], maxCount: number): Promise<PickedMedia[]>;
  /** Returns, once, the pick that finished after Android destroyed the app behind the picker. */
  takePendingResults(): Promise<PickedMedia[]>;
}

export type RenderOptions = ImageEdit & { maxSidePx: number; format: 'jpeg' | 'png' };

/** Each method applies the EXIF orientation, and rejects when the image cannot be decoded. */
export interface ImageProcessor {
  /** Returns a size with the image's aspect ratio, without decoding the image at full size. */
  getPreviewSize(uri: string): Promise<Size>;
  /** Writes a temporary file without metadata. */
  render(uri: string, options: RenderOptions): Promise<ImageFile>;
  /** Draws a PNG over white and returns it as a JPEG. */
  flattenToJpeg(pngBytes: Uint8Array): Promise<Uint8Array>;
}

export interface VideoFiles {
  /** The container that the camera records in. */
  recordingMime: MediaMime;
  /** Writes a frame from the start of the video to a temporary JPEG. */
  extractFrame(uri: string): Promise<ImageFile>;
  /** Reads a recording in the documents directory. Returns null when it was cut off. */
  readDurationSec(path: string): Promise<number | null>;
  /** Returns the URI of the newest file that `record` wrote and did not deliver. */
  findUndeliveredRecording(): Promise<string | null>;
}

export interface VideoPlayerHandle {
  pause(): void;
}

/** Plays with the system's controls, starting at once. */
export type VideoPlayerProps = {
  ref: Ref<VideoPlayerHandle>;
  uri: string;
  label: string;
  onPlayingChange: (isPlaying: boolean) => void;
  onError: () => void;
};

export type CameraAdapters = {
  capturePermissions: CapturePermissions;
  Camera: ComponentType<CameraProps>;
  mediaPicker: MediaPicker;
  imageProcessor: ImageProcessor;
  videoFiles: VideoFiles;
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
