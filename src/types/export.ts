import type { BlockKind } from './blockContent';
import type { ClassWithFolder } from './notebook';
import type { BlockTarget, Language, Section } from './records';

export type ExportScope =
  | { type: 'block'; blockId: string }
  | ({ type: 'section' } & BlockTarget)
  | { type: 'class'; classId: string }
  | { type: 'folder'; folderId: string };

/** A block to export, without its content. */
export type ExportEntry = ClassWithFolder & {
  blockId: string;
  section: Section;
  kind: BlockKind;
  imageFileId: string | null;
};

/** What the student is told before the export starts. */
export type ExportSummary = {
  /** Null when the scope has no blocks. */
  fileName: string | null;
  blockCount: number;
  missingImageCount: number;
  hasRecordings: boolean;
  isOverLimit: boolean;
};

export type ExportOptions = { language: Language; isLargePrint: boolean };

export type ExportProgress = { doneCount: number; totalCount: number };

export type ExportResult =
  | { outcome: 'shared'; missingImageCount: number }
  | { outcome: 'cancelled' }
  | { outcome: 'tooLarge' };
