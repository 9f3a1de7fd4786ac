import { randomBytes } from 'node:crypto';

import { createTestItem, HOUR_MS } from '../../../test/agendaFactories';
import {
  createDevice,
  editNote,
  EMAIL,
  readNotebook,
  readNoteTexts,
  storeVideo,
  syncDevice,
} from '../../../test/backupDevices';
import { createDelayFault, createSyncedDevices } from '../../../test/backupFixtures';
import { advanceTime, startStore, stopStores } from '../../../test/backupStore';
import { createPhotoContent } from '../../../test/cameraFactories';
import { createTestBlock } from '../../../test/factories';
import { CHUNK_BYTES } from '../../config/backup';
import { requestFileDownload, restoreBackup } from '../../store/backup/thunks';
import { appBackgrounded, appForegrounded } from '../../store/lifecycle';

const DOWNLOAD_ROUTE = /^GET .backup.media/;

afterEach(() => {
  stopStores();
  jest.useRealTimers();
});

/** Backs up a photo, a video of two chunks and one of three, and signs in on a new phone. */
async function prepareRestore() {
  const { server, phone, target, note } = await createSyncedDevices();
  const contents = {
    photo: await createPhotoContent(phone),
    short: await storeVideo(phone, randomBytes(2 * CHUNK_BYTES)),
    long: await storeVideo(phone, randomBytes(3 * CHUNK_BYTES)),
  };
  for (const content of Object.values(contents)) await createTestBlock(phone, target, content);
  await syncDevice(phone);
  const newPhone = await createDevice(server);
  jest.useFakeTimers();

  const listDownloads = () =>
    server.requestLog
      .filter((route) => DOWNLOAD_ROUTE.test(route))
      .map((route) => {
        const [name] = Object.entries(contents).find(([, { fileId }]) => route.includes(fileId))!;
        return route.endsWith('thumbnail') ? 'thumbnail' : name;
      });
  return { server, phone, newPhone, note, contents, listDownloads };
}

describe('downloads', () => {
  it('fetches text, then thumbnails, then files from the smallest', async () => {
    const { server, newPhone, listDownloads } = await prepareRestore();
    const { fault, releaseRequests } = createDelayFault(DOWNLOAD_ROUTE);
    server.faults.push(fault);

    await startStore(newPhone);
    expect((await readNoteTexts(newPhone)).live).toEqual(['original']);
    releaseRequests();
    await advanceTime();

    expect(listDownloads().join(' ')).toBe('thumbnail photo short short long long long');
  });

  it('moves a tapped file ahead of the one in progress', async () => {
    const { server, newPhone, contents, listDownloads } = await prepareRestore();
    const { fault, releaseRequests } = createDelayFault(new RegExp(contents.short.fileId));
    server.faults.push(fault);
    const app = await startStore(newPhone);

    await app.dispatch(requestFileDownload(contents.long.fileId));
    releaseRequests();
    await advanceTime();

    expect(listDownloads().join(' ')).toBe('thumbnail photo short long long long short');
  });

  it('leaves videos for Wi-Fi unless the student asked for a restore', async () => {
    const { phone, newPhone, listDownloads } = await prepareRestore();
    newPhone.adapters.network.setConnection('cellular');
    const app = await startStore(newPhone);
    expect(listDownloads()).toEqual(['thumbnail', 'photo']);

    await app.dispatch(restoreBackup());

    expect(await readNotebook(newPhone)).toEqual(await readNotebook(phone));
    expect(app.getState().backup.account?.restorePhase).toBeNull();
  });

  it('resumes a restore on mobile data after a kill', async () => {
    const { server, phone, newPhone, contents, listDownloads } = await prepareRestore();
    newPhone.adapters.network.setConnection('cellular');
    const route = new RegExp(contents.long.fileId);
    server.faults.push(createDelayFault(route, { skipCount: 2, count: 1 }).fault);
    const app = await startStore(newPhone);
    await app.dispatch(restoreBackup());

    await app.kill();
    await startStore(newPhone);

    expect(await readNotebook(newPhone)).toEqual(await readNotebook(phone));
    expect(listDownloads().filter((name) => name === 'long')).toHaveLength(4);
  });

  it('continues a minute after a dropped connection', async () => {
    const { server, phone, newPhone } = await prepareRestore();
    server.faults.push({ route: DOWNLOAD_ROUTE, drop: 'request' });
    await startStore(newPhone);
    server.faults = [];

    await advanceTime(60_000);

    expect(await readNotebook(newPhone)).toEqual(await readNotebook(phone));
  });

  it('tries again on foreground, after the student has freed space', async () => {
    const { phone, newPhone } = await prepareRestore();
    newPhone.adapters.fileStorage.freeBytes = 0;
    const app = await startStore(newPhone);
    newPhone.adapters.fileStorage.freeBytes = 1e9;

    await app.dispatch(appForegrounded());

    expect(await readNotebook(newPhone)).toEqual(await readNotebook(phone));
  });

  it('fails only the files that are missing or do not fit', async () => {
    const { server, newPhone, contents } = await prepareRestore();
    server.getNotebook(EMAIL).media.files.delete(contents.photo.fileId);
    newPhone.adapters.fileStorage.freeBytes = 100_000_000 + 2 * CHUNK_BYTES;

    const app = await startStore(newPhone);

    expect(app.getState().backup.downloadFailures).toEqual({
      [contents.photo.fileId]: 'missing_file',
      [contents.long.fileId]: 'storage_full',
    });
    expect(Object.keys((await readNotebook(newPhone)).fileChecksums)).toEqual([
      contents.short.fileId,
    ]);
  });
});

describe('reminders', () => {
  it('schedules each restored reminder once, at the time that its item implies', async () => {
    const { server, phone, classEntry } = await createSyncedDevices();
    const dueAt = Date.now() + 2 * HOUR_MS;
    await createTestItem(phone, { folderId: classEntry.folderId, dueAt, reminderOffsetMin: 60 });
    await syncDevice(phone);
    const newPhone = await createDevice(server);
    jest.useFakeTimers();
    const app = await startStore(newPhone);

    await app.dispatch(restoreBackup());

    expect(await newPhone.adapters.reminders.listScheduled()).toMatchObject([
      { at: dueAt - HOUR_MS },
    ]);
  });
});

describe('live updates', () => {
  it("applies another device's edit at once", async () => {
    const { phone, newPhone, note } = await prepareRestore();
    await startStore(newPhone);

    await editNote(phone, note.id, 'edited');
    await syncDevice(phone);
    await advanceTime();

    expect((await readNoteTexts(newPhone)).live).toEqual(['edited']);
  });

  it('waits in the background and catches up on foreground', async () => {
    const { phone, newPhone, note } = await prepareRestore();
    const app = await startStore(newPhone);
    await app.dispatch(appBackgrounded());
    await editNote(phone, note.id, 'edited');
    await syncDevice(phone);
    await advanceTime();
    expect((await readNoteTexts(newPhone)).live).toEqual(['original']);

    await app.dispatch(appForegrounded());

    expect((await readNoteTexts(newPhone)).live).toEqual(['edited']);
  });
});
