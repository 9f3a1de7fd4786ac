import { dequal } from 'dequal/lite';

import type { Session } from '../db/database';
import { getEndPosition } from '../db/repositories/blocks';
import { findLiveClass } from '../db/repositories/classEntries';
import { deleteDraft, findDraft, storeDraft } from '../db/repositories/drafts';
import {
  createRecord,
  findRecord,
  getRecord,
  markRecordPending,
  storeRecord,
  updateRecord,
} from '../db/repositories/records';
import { AppError } from '../types/errors';
import type { BlockWrite } from '../types/notebook';
import type { Actor, Block } from '../types/records';
import { createConflictCopy } from '../utils/conflictCopy';
import { createId } from '../utils/ids';
import { captionInputSchema, parseInput } from '../utils/validation';
import { authorizeBlockChange, authorizeNewBlock } from './authorization';
import { ensureRecoveredClass } from './recoveredFolder';
import type { ServiceContext } from './ServiceContext';

/** Creates or updates a block and deletes its draft, in one transaction. */
export function saveBlock(
  { database, adapters }: ServiceContext,
  write: BlockWrite,
): Promise<Block> {
  return database.write(async (session) => {
    await deleteDraft(session, write.blockId);
    const storedBlock = await findRecord(session, 'block', write.blockId);
    if (!storedBlock) {
      return createBlock(session, write);
    }
    await authorizeBlockChange(adapters, storedBlock, write.actor);
    return replaceContent(session, storedBlock, write);
  });
}

export async function setBlockCaption(
  { database, adapters }: ServiceContext,
  { blockId, caption, actor }: { blockId: string; caption: string; actor: Actor },
): Promise<Block> {
  const captionField = parseInput(captionInputSchema, { caption });
  return database.write(async (session) => {
    const block = await getRecord(session, 'block', blockId);
    await authorizeBlockChange(adapters, block, actor);
    if (block.content.kind === 'text') {
      throw new AppError('invalid_input', `Block ${blockId} is a text block and has no caption`);
    }
    const savedBlock = await replaceContent(session, block, {
      content: { ...block.content, ...captionField },
      baseContentVersion: block.contentVersion,
    });
    // The drawing editor takes the caption from the block, so its draft is still current.
    const draft = await findDraft(session, blockId);
    if (draft?.baseContentVersion === block.contentVersion) {
      await storeDraft(session, { ...draft, baseContentVersion: savedBlock.contentVersion });
    }
    return savedBlock;
  });
}

async function createBlock(
  session: Session,
  { blockId, target, content, actor }: BlockWrite,
): Promise<Block> {
  const author = authorizeNewBlock(target, actor);
  // The class can be deleted while an editor or the recorder is open.
  const liveClass = await findLiveClass(session, target.classId);
  const classId = liveClass?.classEntry.id ?? (await ensureRecoveredClass(session));
  const fields = {
    ...author,
    classId,
    section: target.section,
    position: await getEndPosition(session, { classId, section: target.section }),
    contentVersion: createId(),
    conflictOfId: null,
    content,
  };
  return createRecord(session, 'block', fields, blockId);
}

async function replaceContent(
  session: Session,
  storedBlock: Block,
  { content, baseContentVersion }: Pick<BlockWrite, 'content' | 'baseContentVersion'>,
): Promise<Block> {
  if (dequal(content, storedBlock.content)) {
    return storedBlock;
  }
  if (storedBlock.contentVersion !== baseContentVersion) {
    // Another device's edit arrived while the editor was open.
    await keepConflictCopy(session, storedBlock);
  }
  return updateRecord(session, 'block', storedBlock, {
    content,
    contentVersion: createId(),
    deletedAt: null,
  });
}

/** Keeps a replaced version in Recently deleted, unless a copy of that version exists. */
export async function keepConflictCopy(session: Session, losingVersion: Block): Promise<void> {
  const copy = { ...createConflictCopy(losingVersion, Date.now()), writeId: createId() };
  if (!(await findRecord(session, 'block', copy.id))) {
    await storeRecord(session, 'block', copy);
    await markRecordPending(session, { type: 'block', id: copy.id });
  }
}
