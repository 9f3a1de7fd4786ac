import { and, asc, eq, isNull } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import type { FolderSummary } from '../../types/notebook';
import type { Session } from '../database';
import { classEntries, folders } from '../schema/records';

/** Lists live folders in creation order, so that a card keeps its index in the grid. */
export function listFolderSummaries(session: Session): Promise<FolderSummary[]> {
  const classCount = session.$count(
    classEntries,
    and(eq(classEntries.folderId, folders.id), isNull(classEntries.deletedAt)),
  );
  return session
    .select({ ...getTableColumns(folders), classCount })
    .from(folders)
    .where(isNull(folders.deletedAt))
    .orderBy(asc(folders.createdAt), asc(folders.id));
}
