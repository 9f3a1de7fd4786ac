import { reportError } from '../lib/sentry';
import {
  shareBlockFile,
  sharePdf,
  type BlockFileRequest,
  type PdfRequest,
} from '../services/export';
import type { EndpointError } from '../types/errors';
import type { ExportResult } from '../types/export';
import { getErrorCode } from '../utils/errors';
import type { AppThunk } from './types';

// These are thunks because they last until the share sheet closes. They fail as endpoints do.

export function exportPdf(request: PdfRequest): AppThunk<Promise<ExportResult>> {
  return (_dispatch, _getState, context) => sharePdf(context, request).catch(rejectWithCode);
}

export function exportBlockFile(
  request: BlockFileRequest,
): AppThunk<ReturnType<typeof shareBlockFile>> {
  return (_dispatch, _getState, context) => shareBlockFile(context, request).catch(rejectWithCode);
}

function rejectWithCode(error: unknown): Promise<never> {
  const code = getErrorCode(error);
  if (code === 'unknown') {
    reportError(error);
  }
  return Promise.reject({ code } satisfies EndpointError);
}
