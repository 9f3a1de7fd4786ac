import { and, eq, isNull, sql, type SQL } from 'drizzle-orm/sql';

import type { ExportEntry, ExportScope } from '../../types/export';
import { SECTIONS } from '../../types/records';
import type { Session } from '../database';
import { blocks, classEntries, folders } from '../schema/records';
import { blockImageFileId, blockKind } from './blockFields';

const sectionOrder = sql`instr(${SECTIONS.join()}, ${blocks.section})`;

function matchScope(scope: ExportScope): SQL | undefined {
  switch (scope.type) {
    case 'block':
      return eq(blocks.id, scope.blockId);
    case 'section':
      return and(eq(blocks.classId, scope.classId), eq(blocks.section, scope.section));
    case 'class':
      return eq(blocks.classId, scope.classId);
    case 'folder':
      return eq(classEntries.folderId, scope.folderId);
  }
}

/** Lists at most `limit` live blocks in reading order: by class number, section and position. */
export function listExportEntries(
  session: Session,
  scope: ExportScope,
  limit: number,
): Promise<ExportEntry[]> {
  return session
    .select({
      blockId: blocks.id,
      section: blocks.section,
      kind: blockKind,
      imageFileId: blockImageFileId,
      classEntry: classEntries,
      folder: folders,
    })
    .from(blocks)
    .innerJoin(classEntries, eq(classEntries.id, blocks.classId))
    .innerJoin(folders, eq(folders.id, classEntries.folderId))
    .where(
      and(
        matchScope(scope),
        isNull(blocks.deletedAt),
        isNull(classEntries.deletedAt),
        isNull(folders.deletedAt),
      ),
    )
    .orderBy(classEntries.number, sectionOrder, blocks.position, blocks.id)
    .limit(limit);
}
