import { createRecord } from '../src/db/repositories/records';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { AgendaItem } from '../src/types/records';
import { createDevice, createNote, syncInOrder } from './backupDevices';
import { InMemoryBackupServer, type Fault } from './backupServer/InMemoryBackupServer';
import { createTestClass } from './factories';

/** Returns two signed-in devices that share one class with the note "original". */
export async function createSyncedDevices() {
  const server = new InMemoryBackupServer();
  const phone = await createDevice(server);
  const tablet = await createDevice(server);
  const classEntry = await createTestClass(phone);
  const target = { classId: classEntry.id, section: 'general' } as const;
  const note = await createNote(phone, target, 'original');
  await syncInOrder(phone, tablet);
  return { server, phone, tablet, classEntry, target, note };
}

export function createAgendaRecord(
  { database }: ServiceContext,
  fields: Pick<AgendaItem, 'folderId'> & Partial<AgendaItem>,
) {
  return database.write((session) =>
    createRecord(session, 'agendaItem', {
      classId: null,
      title: 'Exercises',
      dueAt: Date.now() + 86_400_000,
      reminderOffsetMin: null,
      status: 'pending',
      completedAt: null,
      ...fields,
    }),
  );
}

/** Returns a fault that holds the matching requests, and the function that lets them through. */
export function createDelayFault(route: RegExp, options: Partial<Fault> = {}) {
  let releaseRequests = () => {};
  const delayUntil = new Promise<void>((resolve) => (releaseRequests = resolve));
  return { fault: { route, delayUntil, ...options }, releaseRequests };
}
