import { MAX_SOURCE_IMAGE_BYTES } from '../config/capture';
import { MAX_IMAGE_SIDE_PX, THUMBNAIL_SIDE_PX } from '../config/limits';
import { AppError } from '../types/errors';
import type { ImageEdit, Size } from '../types/image';
import type { CaptureRecovery, MediaFile } from '../types/mediaFile';
import { NO_EDIT } from '../utils/crop';
import { detectImageFormat, hasEndMarker, IMAGE_HEADER_LENGTH } from '../utils/imageFormat';
import { beginCapture, discardCapture, storeCapturedFile, type FileSource } from './captures';
import type { ServiceContext } from './ServiceContext';

/** A photo as the camera or picker delivered it, in any format. `size` gives its aspect ratio. */
export type SourceImage = { fileId: string; uri: string; size: Size; mayBeTransparent: boolean };

/** A JPEG with its thumbnail. It stays an unfinished capture until a block or draft references it. */
export type StoredImage = Size & { fileId: string };

/** Renders the list thumbnail of an opaque image, for `storeCapturedFile`. */
export async function createThumbnail(
  { adapters }: ServiceContext,
  uri: string,
): Promise<FileSource> {
  const options = { ...NO_EDIT, maxSidePx: THUMBNAIL_SIDE_PX, format: 'jpeg' } as const;
  return { uri: (await adapters.imageProcessor.render(uri, options)).uri };
}

/** Runs `operation`, and removes the unfinished capture if it fails. */
export async function discardOnFailure<Result>(
  context: ServiceContext,
  fileId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await discardCapture(context, fileId);
    throw error;
  }
}

/** Moves a temporary file out of the cache, which the system may empty, and validates it. */
export async function storeSourceImage(
  context: ServiceContext,
  uri: string,
  recovery: CaptureRecovery | null,
): Promise<SourceImage> {
  const file = await beginCapture(context, 'image/jpeg', recovery);
  return discardOnFailure(context, file.id, async () => {
    await storeCapturedFile(context, file, { source: { uri } });
    return inspectSourceImage(context, file);
  });
}

export async function inspectSourceImage(
  { adapters: { fileStorage, imageProcessor } }: ServiceContext,
  { id, localPath }: MediaFile,
): Promise<SourceImage> {
  const sizeBytes = await fileStorage.getSizeBytes(localPath);
  if (!sizeBytes || sizeBytes > MAX_SOURCE_IMAGE_BYTES) {
    throw new AppError(
      'unreadable_file',
      `Image ${id} must have 1 to ${MAX_SOURCE_IMAGE_BYTES} bytes, got ${sizeBytes}`,
    );
  }
  const format = detectImageFormat(await fileStorage.readBytes(localPath, 0, IMAGE_HEADER_LENGTH));
  if (format === 'jpeg' || format === 'png') {
    if (!hasEndMarker(await fileStorage.readBytes(localPath, 0, sizeBytes), format)) {
      throw new AppError('unreadable_file', `Image ${id} is a truncated ${format} file`);
    }
  }
  const uri = await fileStorage.resolveUri(localPath);
  const size = await imageProcessor.getPreviewSize(uri).catch(() => {
    throw new AppError('unreadable_file', `Image ${id} cannot be decoded`);
  });
  return { fileId: id, uri, size, mayBeTransparent: format !== 'jpeg' && format !== 'heic' };
}

/** Stores an edited copy of `source`: an upright JPEG on white, without metadata. */
export async function storeEditedImage(
  context: ServiceContext,
  source: Pick<SourceImage, 'uri' | 'mayBeTransparent'>,
  edit: ImageEdit,
): Promise<StoredImage> {
  const { fileStorage, imageProcessor } = context.adapters;
  const file = await beginCapture(context, 'image/jpeg');
  return discardOnFailure(context, file.id, async () => {
    // The system's JPEG encoder takes no background colour, and on Android transparency turns black.
    const format = source.mayBeTransparent ? 'png' : 'jpeg';
    const { uri, width, height } = await imageProcessor.render(source.uri, {
      ...edit,
      maxSidePx: MAX_IMAGE_SIDE_PX,
      format,
    });
    await fileStorage.importFile(uri, file.localPath);
    if (format === 'png') {
      const sizeBytes = (await fileStorage.getSizeBytes(file.localPath)) ?? 0;
      const pngBytes = await fileStorage.readBytes(file.localPath, 0, sizeBytes);
      await fileStorage.writeBytes(file.localPath, await imageProcessor.flattenToJpeg(pngBytes));
    }
    const thumbnail = await createThumbnail(context, await fileStorage.resolveUri(file.localPath));
    await storeCapturedFile(context, file, { thumbnail });
    return { fileId: file.id, width, height };
  });
}

/** Validates and stores a temporary image file without cropping it. */
export async function importImage(context: ServiceContext, uri: string): Promise<StoredImage> {
  const source = await storeSourceImage(context, uri, null);
  try {
    return await storeEditedImage(context, source, NO_EDIT);
  } finally {
    await discardCapture(context, source.fileId);
  }
}

/** Opens the gallery and imports one photo. Resolves to null when the user cancels. */
export async function pickImage(context: ServiceContext): Promise<StoredImage | null> {
  const [photo] = await context.adapters.mediaPicker.pick('photo', 1);
  return photo ? importImage(context, photo.uri) : null;
}
