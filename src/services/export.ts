import {
  EXPORT_PIXEL_BUDGET,
  MAX_EXPORT_BLOCK_COUNT,
  MAX_EXPORT_HTML_BYTES,
  MAX_EXPORT_IMAGE_COUNT,
  MAX_EXPORT_IMAGE_SIDE_PX,
} from '../config/export';
import { listExportEntries } from '../db/repositories/exportEntries';
import { getRecord } from '../db/repositories/records';
import { AppError } from '../types/errors';
import type {
  ExportEntry,
  ExportOptions,
  ExportProgress,
  ExportResult,
  ExportScope,
  ExportSummary,
} from '../types/export';
import { EXTENSIONS_BY_MIME } from '../types/mediaFile';
import type { Language } from '../types/records';
import { NO_EDIT } from '../utils/crop';
import { getErrorCode } from '../utils/errors';
import { createDocumentCss } from '../utils/export/documentStyle';
import { createExportBaseName } from '../utils/export/fileName';
import { renderBlock, renderClassHeading, renderDocument } from '../utils/export/renderDocument';
import { resolveMediaFile } from './mediaFiles';
import type { ServiceContext } from './ServiceContext';

const TYPICAL_IMAGE_ASPECT_RATIO = 4 / 3;

export type PdfRequest = ExportOptions & {
  scope: ExportScope;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
};

export async function summarizeExport(
  context: ServiceContext,
  { scope, language }: { scope: ExportScope; language: Language },
): Promise<ExportSummary> {
  const entries = await loadEntries(context, scope);
  const isOverLimit = exceedsLimits(entries);
  const imageUris = await Promise.all(
    listImageFileIds(isOverLimit ? [] : entries).map((fileId) => findImageUri(context, fileId)),
  );
  return {
    fileName: entries[0] ? `${createExportBaseName(scope.type, entries[0], language)}.pdf` : null,
    blockCount: entries.length,
    missingImageCount: imageUris.filter((uri) => uri === null).length,
    hasRecordings: entries.some(({ kind }) => kind === 'audio' || kind === 'video'),
    isOverLimit,
  };
}

export async function sharePdf(
  context: ServiceContext,
  request: PdfRequest,
): Promise<ExportResult> {
  const { pdfPrinter, sharing } = context.adapters;
  const { scope, language, isLargePrint, signal } = request;
  const entries = await loadEntries(context, scope);
  const firstEntry = getFirstEntry(entries, scope);
  const rendered = exceedsLimits(entries) ? null : await renderEntries(context, entries, request);
  if (rendered === null) {
    return { outcome: signal.aborted ? 'cancelled' : 'tooLarge' };
  }

  request.onProgress({ doneCount: entries.length, totalCount: entries.length });
  const title = createExportBaseName(scope.type, firstEntry, language);
  const css =
    (await pdfPrinter.loadPageCss()) + createDocumentCss(firstEntry.folder.color, isLargePrint);
  const uri = await pdfPrinter.printToFile(
    renderDocument({ title, language, css, body: rendered.body }),
  );
  if (signal.aborted) {
    return { outcome: 'cancelled' };
  }
  await sharing.shareFile({ uri, fileName: `${title}.pdf`, mime: 'application/pdf' });
  return { outcome: 'shared', missingImageCount: rendered.missingImageCount };
}

export type BlockFileRequest = { blockId: string; fileId: string; language: Language };

/** Shares a block's recording, video, photo or drawing as the file that it is. */
export async function shareBlockFile(
  context: ServiceContext,
  { blockId, fileId, language }: BlockFileRequest,
): Promise<'shared' | 'notDownloaded'> {
  const scope = { type: 'block', blockId } as const;
  const entry = getFirstEntry(await loadEntries(context, scope), scope);
  const { file, uri } = await resolveMediaFile(context, fileId);
  if (file.state === 'remote') {
    return 'notDownloaded';
  }
  if (uri === null) {
    throw new AppError('missing_file', `File ${fileId} is not on the disk`);
  }
  const fileName = `${createExportBaseName('block', entry, language)}.${EXTENSIONS_BY_MIME[file.mime]}`;
  await context.adapters.sharing.shareFile({ uri, fileName, mime: file.mime });
  return 'shared';
}

function loadEntries({ database }: ServiceContext, scope: ExportScope): Promise<ExportEntry[]> {
  return database.read((session) => listExportEntries(session, scope, MAX_EXPORT_BLOCK_COUNT + 1));
}

function getFirstEntry([entry]: ExportEntry[], scope: ExportScope): ExportEntry {
  if (!entry) {
    throw new AppError('not_found', `The ${scope.type} scope has no live blocks`);
  }
  return entry;
}

function listImageFileIds(entries: ExportEntry[]): string[] {
  return entries.map(({ imageFileId }) => imageFileId).filter((fileId) => fileId !== null);
}

function exceedsLimits(entries: ExportEntry[]): boolean {
  return (
    entries.length > MAX_EXPORT_BLOCK_COUNT ||
    listImageFileIds(entries).length > MAX_EXPORT_IMAGE_COUNT
  );
}

/**
 * Loads one block and decodes one image at a time. Returns null when the request is cancelled, or
 * as soon as the markup exceeds MAX_EXPORT_HTML_BYTES.
 */
async function renderEntries(
  context: ServiceContext,
  entries: ExportEntry[],
  { language, isLargePrint, signal, onProgress }: PdfRequest,
): Promise<{ body: string; missingImageCount: number } | null> {
  const maxSidePx = getImageSidePx(listImageFileIds(entries).length);
  const fragments: string[] = [];
  let sizeBytes = 0;
  let missingImageCount = 0;

  for (const [index, entry] of entries.entries()) {
    onProgress({ doneCount: index, totalCount: entries.length });
    const { blockId, classEntry, section, imageFileId } = entry;
    const block = await context.database.read((session) => getRecord(session, 'block', blockId));
    const imageDataUrl = imageFileId && (await loadImageDataUrl(context, imageFileId, maxSidePx));
    missingImageCount += imageFileId && !imageDataUrl ? 1 : 0;

    const startsClass = classEntry.id !== entries[index - 1]?.classEntry.id;
    const startsSection = startsClass || section !== entries[index - 1]?.section;
    const fragment =
      (startsClass ? renderClassHeading(entry, language) : '') +
      renderBlock(block, { language, isLargePrint, imageDataUrl, startsSection });
    fragments.push(fragment);
    sizeBytes += new TextEncoder().encode(fragment).length;
    if (signal.aborted || sizeBytes > MAX_EXPORT_HTML_BYTES) {
      return null;
    }
  }
  return { body: fragments.join(''), missingImageCount };
}

function getImageSidePx(imageCount: number): number {
  const sidePx = Math.sqrt((EXPORT_PIXEL_BUDGET / imageCount) * TYPICAL_IMAGE_ASPECT_RATIO);
  return Math.min(MAX_EXPORT_IMAGE_SIDE_PX, Math.floor(sidePx));
}

/** A restored image can have its thumbnail before its file. */
async function findImageUri(context: ServiceContext, fileId: string): Promise<string | null> {
  const { uri, thumbnailUri } = await resolveMediaFile(context, fileId);
  return uri ?? thumbnailUri;
}

/** Returns null for an image that is missing or damaged, so that the rest can still be shared. */
async function loadImageDataUrl(
  context: ServiceContext,
  fileId: string,
  maxSidePx: number,
): Promise<string | null> {
  const { imageProcessor, pdfPrinter } = context.adapters;
  const uri = await findImageUri(context, fileId);
  if (uri === null) {
    return null;
  }
  try {
    const image = await imageProcessor.render(uri, { ...NO_EDIT, maxSidePx, format: 'jpeg' });
    return await pdfPrinter.takeImageDataUrl(image.uri);
  } catch (error) {
    if (getErrorCode(error) === 'storage_full') {
      throw error;
    }
    return null;
  }
}
