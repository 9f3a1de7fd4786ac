import type { PickedMedia } from '../adapters/CameraAdapters';
import { reportError } from '../lib/sentry';
import { pickFromGallery } from '../services/galleryPicks';
import type { ServiceContext } from '../services/ServiceContext';
import type { CaptureDestination } from '../types/capture';
import { AppError } from '../types/errors';
import { getErrorCode } from '../utils/errors';
import { captureNoticeApi } from './endpoints/captureNotices';
import { RECORD_TAGS } from './notebookApi';
import { keepTeacherModeDuring } from './teacherModeSlice';
import type { AppThunk } from './types';

// Capture steps are thunks, because a slow endpoint would delay every other reload.

export const captureSaved = captureNoticeApi.util.invalidateTags([...RECORD_TAGS, 'CaptureNotice']);

/** Gives a failure the code that selects its message, and reports an unexpected one. */
export function toCaptureError(error: unknown): AppError {
  const code = getErrorCode(error);
  if (code === 'unknown') {
    reportError(error);
  }
  return error instanceof AppError ? error : new AppError(code, `The capture failed: ${code}`);
}

/** Runs a service that creates no block. */
export function runCaptureStep<Result>(
  service: (context: ServiceContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return (_dispatch, _getState, context) => service(context);
}

/** Runs a service that creates blocks or notices, and reloads them even if it fails part-way. */
export function runCaptureSave(
  service: (context: ServiceContext) => Promise<void>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => service(context).finally(() => dispatch(captureSaved));
}

export function openGallery(
  kind: PickedMedia['kind'],
  destination: CaptureDestination,
): AppThunk<Promise<PickedMedia[]>> {
  return (dispatch, _getState, context) =>
    dispatch(keepTeacherModeDuring(() => pickFromGallery(context, kind, destination)));
}
