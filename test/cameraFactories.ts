import { beginCapture, storeCapturedFile } from '../src/services/captures';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { PhotoContent, VideoContent } from '../src/types/blockContent';
import { createJpeg } from './imageFixtures';
import { createFinishedMp4 } from './mp4Files';

/** Stores a 400 × 300 JPEG and its thumbnail. Pass the result to `createTestBlock`. */
export async function createPhotoContent(
  context: ServiceContext,
  caption: string | null = null,
): Promise<PhotoContent> {
  const bytes = await createJpeg(400, 300);
  const file = await beginCapture(context, 'image/jpeg');
  await storeCapturedFile(context, file, { source: { bytes }, thumbnail: { bytes } });
  return { kind: 'photo', fileId: file.id, width: 400, height: 300, caption };
}

/** Stores a video of 75 s and its poster. */
export async function createVideoContent(
  context: ServiceContext,
  caption: string | null = null,
): Promise<VideoContent> {
  const file = await beginCapture(context, 'video/mp4');
  await storeCapturedFile(context, file, { source: { bytes: createFinishedMp4(75_000) } });
  const { fileId: posterFileId, width, height } = await createPhotoContent(context);
  return { kind: 'video', fileId: file.id, posterFileId, durationSec: 75, width, height, caption };
}
