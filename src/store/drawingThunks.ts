import {
  loadPhoto,
  openDrawing,
  type BackgroundPhoto,
  type OpenDrawingResult,
} from '../services/drawing/openDrawing';
import { storeRender, type DrawingAssets } from '../services/drawing/render';
import { discardOnFailure, pickImage } from '../services/images';
import { removeUnreferencedFiles } from '../services/mediaFiles';
import type { Drawing } from '../types/drawing';
import { AppError } from '../types/errors';
import { toCaptureError } from './captureThunks';
import { keepTeacherModeDuring } from './teacherModeSlice';
import type { AppThunk } from './types';

// These are thunks because they are slow, or return native objects that the store must not freeze.

export function loadDrawing(ids: {
  blockId: string;
  sourceBlockId?: string;
}): AppThunk<Promise<OpenDrawingResult>> {
  return (_dispatch, _getState, context) => openDrawing(context, ids).catch(throwAppError);
}

/** Resolves to null when the user cancels the gallery. */
export function pickBackgroundPhoto(): AppThunk<Promise<BackgroundPhoto | null>> {
  return async (dispatch, _getState, context) => {
    const picked = await dispatch(keepTeacherModeDuring(() => pickImage(context))).catch(
      throwAppError,
    );
    if (!picked) {
      return null;
    }
    const photo = await loadPhoto(context, picked.fileId);
    if (photo.status !== 'loaded') {
      throw new AppError('unreadable_file', `File ${picked.fileId} has status ${photo.status}`);
    }
    return photo;
  };
}

/** Renders the drawing and passes the file to `save`. A failed save leaves no file behind. */
export function saveWithRender(
  drawing: Drawing,
  assets: DrawingAssets,
  save: (renderFileId: string) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    const renderFileId = await storeRender(context, drawing, assets).catch(throwAppError);
    await discardOnFailure(context, renderFileId, () => save(renderFileId));
  };
}

/** Removes the previous render, and a photo that only a discarded draft referenced. */
export function removeReplacedFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, context) => removeUnreferencedFiles(context);
}

function throwAppError(error: unknown): never {
  throw toCaptureError(error);
}
