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

/** Returns a fault that holds the matching requests, and the function that lets them through. */
export function createDelayFault(route: RegExp, options: Partial<Fault> = {}) {
  let releaseRequests = () => {};
  const delayUntil = new Promise<void>((resolve) => (releaseRequests = resolve));
  return { fault: { route, delayUntil, ...options }, releaseRequests };
}
