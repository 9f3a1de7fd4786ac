import { deleteDraft, findDraft, listDrafts, storeDraft } from '../db/repositories/drafts';
import { findRecord } from '../db/repositories/records';
import type { BlockWrite, EditableBlock } from '../types/notebook';
import { saveBlock } from './blocks';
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
 * Saves the drafts that a kill left behind, and returns their count. A drawing's draft stays: it
 * has no render, and its editor saves only when the student asks.
 */
export async function recoverDrafts(context: ServiceContext): Promise<number> {
  const drafts = await context.database.read(listDrafts);
  const autosavedDrafts = drafts.filter(({ content }) => content.kind !== 'drawing');
  for (const draft of autosavedDrafts) {
    await saveBlock(context, draft);
  }
  return autosavedDrafts.length;
}
