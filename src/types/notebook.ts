import type { BlockContent } from './blockContent';
import type { Actor, Block, BlockTarget, ClassEntry, Folder, Section } from './records';

export type FolderSummary = Folder & { classCount: number };

export type ClassSummary = Pick<ClassEntry, 'id' | 'number' | 'date' | 'title'> & {
  sectionsWithContent: Section[];
};

export type ClassWithFolder = { classEntry: ClassEntry; folder: Folder };

/** One save of a block. It creates the block when `blockId` is new. A draft has the same shape. */
export type BlockWrite = {
  blockId: string;
  target: BlockTarget;
  content: BlockContent;
  /** The `contentVersion` that the editor last loaded or saved. Null for a new block. */
  baseContentVersion: string | null;
  actor: Actor;
};

/** What an editor starts from. Both are null for a new block. */
export type EditableBlock = { block: Block | null; draft: BlockWrite | null };
