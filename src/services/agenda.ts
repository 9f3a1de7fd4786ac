import { createRecord, findRecord, getRecord, updateRecord } from '../db/repositories/records';
import type { AgendaItem, AgendaStatus } from '../types/records';
import { agendaInputSchema, type AgendaInput } from '../utils/agenda';
import { parseInput } from '../utils/validation';
import type { ServiceContext } from './ServiceContext';

/** `itemId` is omitted for a new item. */
export type AgendaItemWrite = { itemId?: string; input: AgendaInput };

export async function saveAgendaItem(
  { database }: ServiceContext,
  { itemId, input }: AgendaItemWrite,
): Promise<AgendaItem> {
  const fields = parseInput(agendaInputSchema, input);
  return database.write(async (session) => {
    const folder = await getRecord(session, 'folder', fields.folderId);
    // A restore can delete the class while the editor is open.
    const classEntry = fields.classId
      ? await findRecord(session, 'classEntry', fields.classId)
      : null;
    const isLinked = classEntry?.deletedAt === null && classEntry.folderId === folder.id;
    const values = { ...fields, classId: isLinked ? classEntry.id : null };

    return itemId
      ? updateRecord(session, 'agendaItem', await getRecord(session, 'agendaItem', itemId), values)
      : createRecord(session, 'agendaItem', { ...values, status: 'pending', completedAt: null });
  });
}

export function setAgendaStatus(
  { database }: ServiceContext,
  { itemId, status }: { itemId: string; status: AgendaStatus },
): Promise<AgendaItem> {
  return database.write(async (session) => {
    const item = await getRecord(session, 'agendaItem', itemId);
    const completedAt = status === 'done' ? (item.completedAt ?? Date.now()) : null;
    return updateRecord(session, 'agendaItem', item, { status, completedAt });
  });
}
