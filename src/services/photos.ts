import { findRecord } from '../db/repositories/records';
import type { CaptureDestination } from '../types/capture';
import type { ImageEdit } from '../types/image';
import { hasErrorCode } from '../utils/errors';
import { saveBlock } from './blocks';
import { discardCapture } from './captures';
import { discardOnFailure, storeEditedImage, storeSourceImage, type SourceImage } from './images';
import type { ServiceContext } from './ServiceContext';

export type StagedPhotos = {
  sources: SourceImage[];
  unreadableCount: number;
  /** The last failure other than an unreadable file, such as a full disk. */
  error: unknown;
};

/** Keeps photos for the crop screen. If the app is killed there, the next launch saves them. */
export async function stagePhotos(
  context: ServiceContext,
  uris: string[],
  destination: CaptureDestination,
): Promise<StagedPhotos> {
  const staged: StagedPhotos = { sources: [], unreadableCount: 0, error: null };
  for (const uri of uris) {
    try {
      const recovery = { ...destination, kind: 'photo', sourceUri: null } as const;
      staged.sources.push(await storeSourceImage(context, uri, recovery));
    } catch (error) {
      if (hasErrorCode(error, 'unreadable_file')) {
        staged.unreadableCount += 1;
      } else {
        staged.error = error;
      }
    }
  }
  return staged;
}

/** Turns a staged photo into a block. After a failure it stays staged, and the call can be repeated. */
export async function savePhoto(
  context: ServiceContext,
  source: SourceImage,
  edit: ImageEdit,
  { target, actor }: CaptureDestination,
): Promise<void> {
  // Sharing the source's id prevents a second block when a kill separates the save from the discard.
  const blockId = source.fileId;
  if (!(await context.database.read((session) => findRecord(session, 'block', blockId)))) {
    const image = await storeEditedImage(context, source, edit);
    const content = { ...image, kind: 'photo', caption: null } as const;
    await discardOnFailure(context, image.fileId, () =>
      saveBlock(context, { blockId, target, actor, content, baseContentVersion: null }),
    );
  }
  await discardCapture(context, source.fileId);
}
