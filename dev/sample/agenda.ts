import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { saveAgendaItem, setAgendaStatus } from '../../src/services/agenda';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { ClassEntry } from '../../src/types/records';

type SampleItem = { title: string; dayOffset: number; hours: number; isDone?: boolean };

export async function addSampleItem(
  context: ServiceContext,
  { id: classId, folderId }: ClassEntry,
  { title, dayOffset, hours, isDone = false }: SampleItem,
): Promise<void> {
  const time = { hours, minutes: 0, seconds: 0, milliseconds: 0 };
  const dueAt = set(addDays(Date.now(), dayOffset), time).getTime();
  const input = { title, folderId, classId, dueAt, reminderOffsetMin: 60 } as const;
  const item = await saveAgendaItem(context, { input });
  if (isDone) await setAgendaStatus(context, { itemId: item.id, status: 'done' });
}
