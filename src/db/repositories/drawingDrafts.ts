import { sql } from 'drizzle-orm/sql';

import type { Actor, BlockTarget } from '../../types/records';
import type { Session } from '../database';
import { drafts } from '../schema/device';

export type DrawingDraftSummary = { blockId: string; target: BlockTarget; actor: Actor };

/** Leaves out the content, which can be several megabytes. */
export function listDrawingDrafts(session: Session): Promise<DrawingDraftSummary[]> {
  return session
    .select({ blockId: drafts.blockId, target: drafts.target, actor: drafts.actor })
    .from(drafts)
    .where(sql`${drafts.content} ->> '$.kind' = 'drawing'`)
    .orderBy(drafts.blockId);
}
