import type { BlockKind } from './blockContent';
import type { FolderColor, RecordReference, Section, Timestamp } from './records';

export type DeletedBlockDetails = {
  kind: BlockKind;
  section: Section;
  isFeedback: boolean;
  isConflictCopy: boolean;
  /** The photo, the render of a drawing, or the poster of a video. */
  imageFileId: string | null;
  durationSec: number | null;
};

export type DeletedRecord = RecordReference & {
  /** When this phone learned of the delete. */
  seenAt: Timestamp;
  folderId: string;
  folderName: string;
  folderColor: FolderColor;
  /** Set for a class and for a block, like `classNumber`. */
  classId: string | null;
  classNumber: number | null;
  /** The title, the caption, or the start of the text. */
  excerpt: string | null;
  /** The classes of a folder, or the blocks of a class, that a restore brings back. */
  childCount: number;
  block: DeletedBlockDetails | null;
};

/** `expiresAt` is null for a record that is never purged automatically. */
export type TrashEntry = DeletedRecord & { expiresAt: Timestamp | null };

export type Trash = { entries: TrashEntry[]; reclaimableBytes: number };
