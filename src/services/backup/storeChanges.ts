import type { Session } from '../../db/database';
import { markRecordsPending } from '../../db/repositories/backup/pendingRecords';
import {
  listLiveClasses,
  releaseClassNumbers,
  storeRecords,
} from '../../db/repositories/backup/pulledRecords';
import type { ClassEntry, RecordsByType, RecordType } from '../../types/records';
import { renumberDuplicateClasses } from '../../utils/backup/classNumbers';
import { createFollowUpWrite } from '../../utils/backup/versions';

/** Stores records as they are, except that class numbers stay unique. */
export async function storeChanges<Type extends RecordType>(
  session: Session,
  type: Type,
  records: RecordsByType[Type][],
): Promise<void> {
  if (type === 'classEntry') {
    await storeClasses(session, records as ClassEntry[]);
  } else {
    await storeRecords(session, type, records);
  }
}

/** Stores changes that the app made by itself, each as a new pending write. */
export async function storeFollowUpWrites<Type extends RecordType>(
  session: Session,
  type: Type,
  records: RecordsByType[Type][],
): Promise<void> {
  await storeChanges(session, type, records.map(createFollowUpWrite));
  await markRecordsPending(
    session,
    records.map(({ id }) => ({ type, id })),
  );
}

async function storeClasses(session: Session, classEntries: ClassEntry[]): Promise<void> {
  await releaseClassNumbers(
    session,
    classEntries.map(({ id }) => id),
  );

  const liveClasses = classEntries.filter(({ deletedAt }) => deletedAt === null);
  const renumberedClasses: ClassEntry[] = [];
  for (const folderId of new Set(liveClasses.map((classEntry) => classEntry.folderId))) {
    const folderClasses = [
      ...(await listLiveClasses(session, folderId)),
      ...liveClasses.filter((classEntry) => classEntry.folderId === folderId),
    ];
    renumberedClasses.push(...renumberDuplicateClasses(folderClasses).map(createFollowUpWrite));
  }

  // Renumbered classes go first, because the others may need their previous numbers.
  const renumberedIds = new Set(renumberedClasses.map(({ id }) => id));
  await storeRecords(session, 'classEntry', [
    ...renumberedClasses,
    ...classEntries.filter(({ id }) => !renumberedIds.has(id)),
  ]);
  await markRecordsPending(
    session,
    renumberedClasses.map(({ id }) => ({ type: 'classEntry', id })),
  );
}
