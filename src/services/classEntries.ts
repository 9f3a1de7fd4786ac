import type { Session } from '../db/database';
import { findClassByNumber } from '../db/repositories/classEntries';
import { createRecord, getRecord, updateRecord } from '../db/repositories/records';
import { AppError } from '../types/errors';
import type { ClassEntry } from '../types/records';
import { classInputSchema, parseInput, type ClassInput } from '../utils/validation';
import type { ServiceContext } from './ServiceContext';

export async function createClass(
  { database }: ServiceContext,
  { folderId, input }: { folderId: string; input: ClassInput },
): Promise<ClassEntry> {
  const fields = parseInput(classInputSchema, input);
  return database.write(async (session) => {
    await assertNumberIsFree(session, folderId, fields.number);
    return createRecord(session, 'classEntry', { ...fields, folderId });
  });
}

export async function editClass(
  { database }: ServiceContext,
  { classId, input }: { classId: string; input: ClassInput },
): Promise<ClassEntry> {
  const fields = parseInput(classInputSchema, input);
  return database.write(async (session) => {
    const classEntry = await getRecord(session, 'classEntry', classId);
    if (fields.number !== classEntry.number) {
      await assertNumberIsFree(session, classEntry.folderId, fields.number);
    }
    return updateRecord(session, 'classEntry', classEntry, fields);
  });
}

async function assertNumberIsFree(
  session: Session,
  folderId: string,
  number: number,
): Promise<void> {
  if (await findClassByNumber(session, folderId, number)) {
    throw new AppError('duplicate_class_number', `number ${number} exists in folder ${folderId}`);
  }
}
