import { eq, sql } from 'drizzle-orm/sql';

import type { BlockWrite } from '../../types/notebook';
import { getFileIds } from '../../utils/blockContent';
import type { Session } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { drafts } from '../schema/device';
import { setFileReferences } from './mediaFiles';

export function listDrafts(session: Session): Promise<BlockWrite[]> {
  return session.select().from(drafts);
}

export async function findDraft(session: Session, blockId: string): Promise<BlockWrite | null> {
  const [draft] = await session.select().from(drafts).where(eq(drafts.blockId, blockId));
  return draft ?? null;
}

export async function storeDraft(session: Session, draft: BlockWrite): Promise<void> {
  await session
    .insert(drafts)
    .values(draft)
    .onConflictDoUpdate({ target: drafts.blockId, set: draft });
  await setFileReferences(session, 'draft', draft.blockId, getFileIds(draft.content));
}

const deleteDraftQuery = definePreparedQuery((session) =>
  session
    .delete(drafts)
    .where(eq(drafts.blockId, sql.placeholder('blockId')))
    .returning({ blockId: drafts.blockId }),
);

export async function deleteDraft(session: Session, blockId: string): Promise<void> {
  const deletedRows = await deleteDraftQuery(session).all({ blockId });
  if (deletedRows.length > 0) {
    await setFileReferences(session, 'draft', blockId, []);
  }
}
