import { and, asc, eq, isNull, max, type SQL } from 'drizzle-orm/sql';

import type { Block, BlockTarget } from '../../types/records';
import type { Session } from '../database';
import { blocks, classEntries } from '../schema/records';

function matchLiveBlocks({ classId, section }: BlockTarget): SQL | undefined {
  return and(eq(blocks.classId, classId), isNull(blocks.deletedAt), eq(blocks.section, section));
}

export function listSectionBlocks(session: Session, target: BlockTarget): Promise<Block[]> {
  return session
    .select()
    .from(blocks)
    .where(matchLiveBlocks(target))
    .orderBy(asc(blocks.position), asc(blocks.id));
}

export async function getEndPosition(session: Session, target: BlockTarget): Promise<number> {
  const [row] = await session
    .select({ highestPosition: max(blocks.position) })
    .from(blocks)
    .where(matchLiveBlocks(target));
  return (row?.highestPosition ?? 0) + 1;
}

/** Counts deleted teacher blocks too, because they can still be restored. */
export async function hasTeacherBlocks(
  session: Session,
  containerType: 'folder' | 'classEntry',
  containerId: string,
): Promise<boolean> {
  const containerColumn = containerType === 'folder' ? classEntries.folderId : classEntries.id;
  const rows = await session
    .select({ id: blocks.id })
    .from(classEntries)
    .innerJoin(blocks, eq(blocks.classId, classEntries.id))
    .where(and(eq(containerColumn, containerId), eq(blocks.authorRole, 'teacher')))
    .limit(1);
  return rows.length > 0;
}
