import type { PickedVideo, RecordingLimits } from '../adapters/CameraAdapters';
import { MAX_VIDEO_DURATION_SEC } from '../config/capture';
import type { CaptureDestination, CaptureNoticeKind } from '../types/capture';
import { AppError } from '../types/errors';
import type { MediaFile } from '../types/mediaFile';
import { createId } from '../utils/ids';
import { saveBlock } from './blocks';
import { addCaptureNotice } from './captureNotices';
import { beginCapture, discardCapture, storeCapturedFile } from './captures';
import { discardOnFailure, importImage } from './images';
import type { ServiceContext } from './ServiceContext';
import { eraseVideoMetadata } from './videoMetadata';

// Android's recorder fails below 50 MiB of free space, and the poster and the block need room too.
const RESERVED_BYTES = 60_000_000;
const MIN_SIZE_LIMIT_BYTES = 5_000_000;
// A recorder stops slightly before its size limit, to leave room for the file's index.
const SIZE_LIMIT_TOLERANCE = 0.9;

export type VideoRecording = CaptureDestination & { file: MediaFile; limits: RecordingLimits };

export type RecordingResult = {
  /** Null when the camera failed. */
  uri: string | null;
  elapsedSec: number;
  isStopRequested: boolean;
};

export async function beginVideoRecording(
  context: ServiceContext,
  destination: CaptureDestination,
): Promise<VideoRecording> {
  const { fileStorage, videoFiles } = context.adapters;
  const freeBytes = await fileStorage.getFreeBytes();
  const maxSizeBytes = Math.floor(
    Math.max(freeBytes - RESERVED_BYTES, Math.min(freeBytes / 2, MIN_SIZE_LIMIT_BYTES), 1),
  );
  const recovery = { ...destination, kind: 'video', sourceUri: null } as const;
  const file = await beginCapture(context, videoFiles.recordingMime, recovery);
  return { ...destination, file, limits: { maxDurationSec: MAX_VIDEO_DURATION_SEC, maxSizeBytes } };
}

/** Saves the recording and notes why it ended. After a failure the call can be repeated. */
export async function finishVideoRecording(
  context: ServiceContext,
  { file, limits, ...destination }: VideoRecording,
  { uri, elapsedSec, isStopRequested }: RecordingResult,
): Promise<void> {
  const sizeBytes = await collectRecordingFile(context, file, uri);
  // A file that the camera delivered is playable even if its header states no duration.
  const durationSec =
    (await context.adapters.videoFiles.readDurationSec(file.localPath)) ??
    (uri === null ? null : Math.min(elapsedSec, limits.maxDurationSec));

  if (sizeBytes === 0 || durationSec === null) {
    await discardCapture(context, file.id);
    await addCaptureNotice(context, 'videoLost', destination.target);
    return;
  }
  await saveVideoBlock(context, file, durationSec, destination);
  if (!isStopRequested) {
    const kind = getStopReason(durationSec, sizeBytes, limits);
    await addCaptureNotice(context, kind, destination.target);
  }
}

/** Saves the playable part of a recording that a kill interrupted. */
export async function recoverVideoRecording(
  context: ServiceContext,
  file: MediaFile,
  destination: CaptureDestination,
): Promise<void> {
  const sizeBytes = await collectRecordingFile(context, file, null);
  const durationSec = await context.adapters.videoFiles.readDurationSec(file.localPath);

  if (sizeBytes === 0 || durationSec === null) {
    await discardCapture(context, file.id);
    await addCaptureNotice(context, 'videoLost', destination.target);
    return;
  }
  await saveVideoBlock(context, file, durationSec, destination);
  await addCaptureNotice(context, 'videoRecovered', destination.target);
}

export async function importVideo(
  context: ServiceContext,
  { uri, mime, durationSec }: PickedVideo,
  destination: CaptureDestination,
): Promise<void> {
  const file = await beginCapture(context, mime);
  await discardOnFailure(context, file.id, async () => {
    // The move comes before the checks, so that a refusal also removes the picker's copy.
    await context.adapters.fileStorage.importFile(uri, file.localPath);
    if (!(durationSec > 0)) {
      throw new AppError('unreadable_file', `durationSec must be positive, got ${durationSec}`);
    }
    if (Math.round(durationSec) > MAX_VIDEO_DURATION_SEC) {
      throw new AppError(
        'video_too_long',
        `durationSec must be at most ${MAX_VIDEO_DURATION_SEC}, got ${durationSec}`,
      );
    }
    await eraseVideoMetadata(context.adapters.fileStorage, file.localPath);
    await saveVideoBlock(context, file, durationSec, destination);
  });
}

/** Moves the recording to `file.localPath` unless it is there. Returns its size, or 0 without one. */
async function collectRecordingFile(
  { adapters: { fileStorage, videoFiles } }: ServiceContext,
  { localPath }: MediaFile,
  deliveredUri: string | null,
): Promise<number> {
  if ((await fileStorage.getSizeBytes(localPath)) === null) {
    const uri = deliveredUri ?? (await videoFiles.findUndeliveredRecording());
    if (uri !== null) {
      await fileStorage.importFile(uri, localPath);
    }
  }
  return (await fileStorage.getSizeBytes(localPath)) ?? 0;
}

async function saveVideoBlock(
  context: ServiceContext,
  file: MediaFile,
  durationSec: number,
  { target, actor }: CaptureDestination,
): Promise<void> {
  const { fileStorage, videoFiles } = context.adapters;
  await storeCapturedFile(context, file, {});
  // A video without a poster is still worth keeping, as when the disk has no room for one.
  const poster = await videoFiles
    .extractFrame(await fileStorage.resolveUri(file.localPath))
    .then((frame) => importImage(context, frame.uri))
    .catch(() => null);

  const content = {
    kind: 'video',
    fileId: file.id,
    posterFileId: poster?.fileId ?? null,
    durationSec: Math.max(1, Math.round(durationSec)),
    width: poster?.width ?? null,
    height: poster?.height ?? null,
    caption: null,
  } as const;
  const save = (): Promise<unknown> =>
    saveBlock(context, { blockId: createId(), target, actor, content, baseContentVersion: null });
  await (poster ? discardOnFailure(context, poster.fileId, save) : save());
}

function getStopReason(
  durationSec: number,
  sizeBytes: number,
  { maxDurationSec, maxSizeBytes }: RecordingLimits,
): CaptureNoticeKind {
  if (Math.ceil(durationSec) >= maxDurationSec) {
    return 'durationLimit';
  }
  return sizeBytes >= maxSizeBytes * SIZE_LIMIT_TOLERANCE ? 'storageLimit' : 'interrupted';
}
