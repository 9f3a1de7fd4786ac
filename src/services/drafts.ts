import type { Session } from '../db/database';
import { deleteDraft, findDraft, listDrafts, storeDraft } from '../db/repositories/drafts';
import { findRecord } from '../db/repositories/records';
import type { BlockWrite, EditableBlock } from '../types/notebook';
import { STUDENT_ACTOR } from '../types/records';
import { saveBlock } from './blocks';
import { ensureRecoveredClass } from './recoveredFolder';
import type { ServiceContext } from './ServiceContext';

export function loadEditableBlock(
  { database }: ServiceContext,
  blockId: string,
): Promise<EditableBlock> {
  return database.read(async (session) => ({
    block: await findRecord(session, 'block', blockId),
    draft: await findDraft(session, blockId),
  }));
}

export function saveDraft({ database }: ServiceContext, draft: BlockWrite): Promise<void> {
  return database.write((session) => storeDraft(session, draft));
}

export function discardDraft({ database }: ServiceContext, blockId: string): Promise<void> {
  return database.write((session) => deleteDraft(session, blockId));
}

/**
 * Saves the drafts that a kill left behind, and returns the number of drafts. A drawing's draft
 * stays one: it has no render, and its editor saves only when the student asks.
 */
export async function recoverDrafts(context: ServiceContext): Promise<number> {
  const drafts = await context.database.read(listDrafts);
  for (const draft of drafts) {
    await (draft.content.kind === 'drawing'
      ? context.database.write((session) => moveOrphanedDraft(session, draft))
      : saveBlock(context, draft));
  }
  return drafts.length;
}

/** Another device can purge the class in which the draft is offered. */
async function moveOrphanedDraft(session: Session, draft: BlockWrite): Promise<void> {
  if (!(await findRecord(session, 'classEntry', draft.target.classId))) {
    const target = { classId: await ensureRecoveredClass(session), section: 'general' } as const;
    await storeDraft(session, { ...draft, target, actor: STUDENT_ACTOR });
  }
}
