import {
  createDevice,
  editNote,
  purgeOne,
  readNotebook,
  readNoteTexts,
  storeVideo,
  syncDevice,
  syncInOrder,
  type Device,
} from '../../../test/backupDevices';
import { createSyncedDevices } from '../../../test/backupFixtures';
import { createTestBlock, createTestClass } from '../../../test/factories';
import { runWithFault } from '../../../test/faults';
import { NetworkError } from '../../lib/backupApi/errors';
import { loadBackupSummary } from '../../services/backup/summary';
import { openNotebook } from '../../services/startup';

const FAULTS = ['kill', 'full disk', 'dropped request', 'dropped response'] as const;

/** Syncs with `fault` at the Nth write or request. Returns false when there are fewer steps. */
async function syncWithFault(device: Device, fault: (typeof FAULTS)[number], stepNumber: number) {
  if (fault === 'kill' || fault === 'full disk') {
    return runWithFault(device.adapters, { fault, stepNumber }, async (adapters) =>
      syncDevice(await openNotebook(adapters)),
    );
  }
  const { server } = device.adapters.backupTransport;
  const drop = fault === 'dropped request' ? 'request' : 'response';
  server.faults = [{ route: /backup/, skipCount: stepNumber - 1, drop }];
  try {
    await syncDevice(device);
    return false;
  } catch (error) {
    if (error instanceof NetworkError) return true;
    throw error;
  } finally {
    server.faults = [];
  }
}

async function createDevicesWithVideo() {
  const devices = await createSyncedDevices();
  const { phone, target } = devices;
  await createTestBlock(phone, target, await storeVideo(phone, Buffer.from('video')));
  return devices;
}

describe.each(FAULTS)('a %s at each step', (fault) => {
  it('of a backup with a conflict loses no version, and the next run completes', async () => {
    let stepNumber = 0;
    let wasFaultReached = true;
    while (wasFaultReached) {
      const { phone, tablet, note, classEntry } = await createDevicesWithVideo();
      await purgeOne(tablet, 'classEntry', (await createTestClass(tablet)).id);
      await createTestClass(tablet, { folderId: classEntry.folderId, number: 2 });
      await createTestClass(phone, { folderId: classEntry.folderId, number: 2 });
      await editNote(tablet, note.id, 'older');
      await syncDevice(tablet);
      await editNote(phone, note.id, 'newer');
      const { fileChecksums } = await readNotebook(phone);

      wasFaultReached = await syncWithFault(phone, fault, ++stepNumber);
      expect((await readNoteTexts(phone)).live).toEqual(['newer']);
      await syncInOrder(phone, tablet);

      expect(await readNoteTexts(tablet)).toEqual({ live: ['newer'], copies: ['older'] });
      expect(await readNotebook(tablet)).toEqual({ ...(await readNotebook(phone)), fileChecksums });
      expect(await phone.database.read(loadBackupSummary)).toMatchObject({ pendingCount: 0 });
    }
    expect(stepNumber).toBeGreaterThan(4);
  });

  it('of a restore leaves the backup intact, and the next run completes', async () => {
    const { server, phone } = await createDevicesWithVideo();
    await syncDevice(phone);
    const notebook = await readNotebook(phone);
    server.limits.pageSize = 1;

    let stepNumber = 0;
    let wasFaultReached = true;
    while (wasFaultReached) {
      const newPhone = await createDevice(server);

      wasFaultReached = await syncWithFault(newPhone, fault, ++stepNumber);
      await syncDevice(newPhone);

      expect(await readNotebook(newPhone)).toEqual(notebook);
    }
    expect(stepNumber).toBeGreaterThan(4);
  });
});
