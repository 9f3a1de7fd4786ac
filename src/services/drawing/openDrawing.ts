import { Skia, type SkImage } from '@shopify/react-native-skia';

import { findMediaFile } from '../../db/repositories/mediaFiles';
import { getRecord } from '../../db/repositories/records';
import type { DrawingContent } from '../../types/blockContent';
import type { Drawing } from '../../types/drawing';
import { AppError } from '../../types/errors';
import type { EditableBlock } from '../../types/notebook';
import { parseDocument } from '../../utils/drawing/document';
import { createDrawing } from '../../utils/drawing/operations';
import { loadEditableBlock } from '../drafts';
import type { ServiceContext } from '../ServiceContext';
import { loadFonts, type Fonts } from './paintText';

export type BackgroundPhoto = { fileId: string; image: SkImage };

export type OpenedDrawing = {
  editable: EditableBlock;
  drawing: Drawing;
  caption: string | null;
  photo: BackgroundPhoto | null;
  fonts: Fonts;
};

/** Why a drawing cannot be edited. Saving any of these would replace content that was not loaded. */
export type DrawingProblem =
  | { status: 'unknownVersion' | 'invalid' | 'photoMissing' }
  | { status: 'photoRemote'; fileId: string };

export type OpenDrawingResult = ({ status: 'opened' } & OpenedDrawing) | DrawingProblem;

type PhotoResult = ({ status: 'loaded' } & BackgroundPhoto) | DrawingProblem;

/** Loads the draft or the block, or starts a drawing: over `sourceBlockId`'s image, or blank. */
export async function openDrawing(
  context: ServiceContext,
  { blockId, sourceBlockId }: { blockId: string; sourceBlockId?: string },
): Promise<OpenDrawingResult> {
  const editable = await loadEditableBlock(context, blockId);
  const content = getDrawingContent(editable.draft ?? editable.block);
  const parsed = content && parseDocument(content.strokesJson);
  if (parsed && parsed.status !== 'valid') {
    return parsed;
  }

  const fileId = content ? content.backgroundFileId : await getSourceFileId(context, sourceBlockId);
  const photo = fileId === null ? null : await loadPhoto(context, fileId);
  if (photo && photo.status !== 'loaded') {
    return photo;
  }

  const drawing =
    content && parsed
      ? { ...parsed.document, background: content.background }
      : createDrawing(photo && { width: photo.image.width(), height: photo.image.height() });
  const caption = getDrawingContent(editable.block)?.caption ?? null;
  return { status: 'opened', editable, drawing, caption, photo, fonts: await loadFonts(context) };
}

export async function loadPhoto(
  { database, adapters: { fileStorage } }: ServiceContext,
  fileId: string,
): Promise<PhotoResult> {
  const file = await database.read((session) => findMediaFile(session, fileId));
  if (file?.state === 'remote') {
    return { status: 'photoRemote', fileId };
  }
  const sizeBytes = file && (await fileStorage.getSizeBytes(file.localPath));
  if (!file || !sizeBytes) {
    return { status: 'photoMissing' };
  }
  const bytes = await fileStorage.readBytes(file.localPath, 0, sizeBytes);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  return image ? { status: 'loaded', fileId, image } : { status: 'photoMissing' };
}

function getDrawingContent(source: EditableBlock['block' | 'draft']): DrawingContent | null {
  if (source && source.content.kind !== 'drawing') {
    throw new AppError('invalid_input', `Expected a drawing, got kind ${source.content.kind}`);
  }
  return source?.content.kind === 'drawing' ? source.content : null;
}

/** A drawing contributes its render, so that the copy cannot change the original's strokes. */
async function getSourceFileId(
  { database }: ServiceContext,
  sourceBlockId: string | undefined,
): Promise<string | null> {
  if (sourceBlockId === undefined) {
    return null;
  }
  const source = await database.read((session) => getRecord(session, 'block', sourceBlockId));
  return source.content.kind === 'photo'
    ? source.content.fileId
    : (getDrawingContent(source)?.renderFileId ?? null);
}
