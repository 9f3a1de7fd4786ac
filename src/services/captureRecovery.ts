import type { BlockTarget } from '../types/records';
import { NO_EDIT } from '../utils/crop';
import { hasErrorCode } from '../utils/errors';
import { addCaptureNotice } from './captureNotices';
import { discardCapture, listRecoverableCaptures, type RecoverableCapture } from './captures';
import { takeInterruptedPick } from './galleryPicks';
import { inspectSourceImage } from './images';
import { savePhoto, stagePhotos } from './photos';
import type { ServiceContext } from './ServiceContext';
import { importVideo, recoverVideoRecording } from './videos';

// Each function runs once at launch and resolves to whether it found anything. After a failure such
// as a full disk, the captures stay on the disk for the next launch.

export async function recoverVideos(context: ServiceContext): Promise<boolean> {
  const captures = await listRecoverableCaptures(context, 'video');
  for (const capture of captures) {
    await recoverVideoRecording(context, capture, capture.recovery);
  }
  return captures.length > 0;
}

/** Saves, uncropped, the photos that were waiting on the crop screen. */
export async function recoverPhotos(context: ServiceContext): Promise<boolean> {
  const captures = await listRecoverableCaptures(context, 'photo');
  let lastSavedTarget: BlockTarget | null = null;
  for (const capture of captures.sort((first, second) => first.createdAt - second.createdAt)) {
    if (await recoverPhoto(context, capture)) {
      lastSavedTarget = capture.recovery.target;
    }
  }
  if (lastSavedTarget) {
    await addCaptureNotice(context, 'photosRecovered', lastSavedTarget);
  }
  return captures.length > 0;
}

export async function recoverGalleryPick(context: ServiceContext): Promise<boolean> {
  const pick = await takeInterruptedPick(context);
  const firstMedia = pick?.media[0];
  if (!pick || !firstMedia) {
    return false;
  }
  const { media, destination } = pick;

  if (firstMedia.kind === 'video') {
    const kind = await importVideo(context, firstMedia, destination).then(
      () => 'videoRecovered' as const,
      () => 'pickFailed' as const,
    );
    await addCaptureNotice(context, kind, destination.target);
    return true;
  }
  const uris = media.map(({ uri }) => uri);
  const { sources } = await stagePhotos(context, uris, destination);
  for (const source of sources) {
    await savePhoto(context, source, NO_EDIT, destination);
  }
  const kind = sources.length === uris.length ? 'photosRecovered' : 'pickFailed';
  await addCaptureNotice(context, kind, destination.target);
  return true;
}

async function recoverPhoto(
  context: ServiceContext,
  capture: RecoverableCapture,
): Promise<boolean> {
  try {
    await savePhoto(context, await inspectSourceImage(context, capture), NO_EDIT, capture.recovery);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'unreadable_file')) {
      throw error;
    }
    await discardCapture(context, capture.id);
    return false;
  }
}
