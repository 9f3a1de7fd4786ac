import { and, desc, eq, isNull, max, sql, type SQL } from 'drizzle-orm/sql';

import type { ClassSummary, ClassWithFolder } from '../../types/notebook';
import { SECTIONS, type ClassEntry } from '../../types/records';
import type { ClassSort } from '../../types/settings';
import type { Session } from '../database';
import { blocks, classEntries, folders } from '../schema/records';

const SORT_ORDERS: Record<ClassSort, SQL[]> = {
  number: [desc(classEntries.number), desc(classEntries.date)],
  date: [desc(classEntries.date), desc(classEntries.number)],
};

function matchLiveClasses(folderId: string): SQL | undefined {
  return and(eq(classEntries.folderId, folderId), isNull(classEntries.deletedAt));
}

export async function listClassSummaries(
  session: Session,
  folderId: string,
  sort: ClassSort,
): Promise<ClassSummary[]> {
  const sectionNames = session
    .select({ names: sql`group_concat(distinct ${blocks.section})` })
    .from(blocks)
    .where(and(eq(blocks.classId, classEntries.id), isNull(blocks.deletedAt)));
  const rows = await session
    .select({
      id: classEntries.id,
      number: classEntries.number,
      date: classEntries.date,
      title: classEntries.title,
      sectionNames: sql<string | null>`${sectionNames}`,
    })
    .from(classEntries)
    .where(matchLiveClasses(folderId))
    .orderBy(...SORT_ORDERS[sort]);
  return rows.map(({ sectionNames, ...summary }) => ({
    ...summary,
    sectionsWithContent: SECTIONS.filter((section) => sectionNames?.includes(section)),
  }));
}

export async function getNextClassNumber(session: Session, folderId: string): Promise<number> {
  const [row] = await session
    .select({ highestNumber: max(classEntries.number) })
    .from(classEntries)
    .where(matchLiveClasses(folderId));
  return (row?.highestNumber ?? 0) + 1;
}

export async function findClassByNumber(
  session: Session,
  folderId: string,
  number: number,
): Promise<ClassEntry | null> {
  const [classEntry] = await session
    .select()
    .from(classEntries)
    .where(and(matchLiveClasses(folderId), eq(classEntries.number, number)));
  return classEntry ?? null;
}

/** Returns null when the class or its folder is deleted. */
export function findLiveClass(session: Session, classId: string): Promise<ClassWithFolder | null> {
  return findLatestLiveClass(session, eq(classEntries.id, classId));
}

export async function findLatestLiveClass(
  session: Session,
  condition?: SQL,
): Promise<ClassWithFolder | null> {
  const [row] = await session
    .select({ classEntry: classEntries, folder: folders })
    .from(classEntries)
    .innerJoin(folders, eq(folders.id, classEntries.folderId))
    .where(and(condition, isNull(classEntries.deletedAt), isNull(folders.deletedAt)))
    .orderBy(desc(classEntries.date), desc(classEntries.createdAt))
    .limit(1);
  return row ?? null;
}
