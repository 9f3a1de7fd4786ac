import type { Actor, BlockTarget, Timestamp } from './records';

/**
 * - `capturing`: the row exists, but no block or draft references the file yet.
 * - `stored`: the bytes were written to `localPath`.
 * - `remote`: restored from a backup and not downloaded yet.
 */
export type MediaFileState = 'capturing' | 'stored' | 'remote';

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

export const EXTENSIONS_BY_MIME = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
} as const;
export type MediaMime = keyof typeof EXTENSIONS_BY_MIME;

/** What the next launch needs to finish a capture that a kill interrupted. */
export type CaptureRecovery = {
  kind: 'audio' | 'photo' | 'video';
  target: BlockTarget;
  actor: Actor;
  /** Where the recorder writes, once that is known. */
  sourceUri: string | null;
  bookmarksMs?: number[];
  levels?: number[];
};

/** An immutable file that blocks and drafts reference by id. */
export type MediaFile = {
  id: string;
  /** Relative to the documents directory, like `thumbnailPath`. */
  localPath: string;
  /** The list thumbnail of an image. It is derived from the file and never uploaded. */
  thumbnailPath: string | null;
  mime: MediaMime;
  sizeBytes: number;
  state: MediaFileState;
  recovery: CaptureRecovery | null;
  remoteId: string | null;
  uploadState: UploadState;
  createdAt: Timestamp;
};

export type ResolvedMediaFile = {
  file: MediaFile;
  /** Null while the file is remote, and when it is missing from the disk. */
  uri: string | null;
  thumbnailUri: string | null;
};
