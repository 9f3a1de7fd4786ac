import { randomBytes } from 'node:crypto';

import {
  downloadRemoteFiles,
  EMAIL,
  getConnection,
  purgeOne,
  readNotebook,
  storeVideo,
  syncDevice,
  syncInOrder,
} from '../../../test/backupDevices';
import { createDelayFault, createSyncedDevices } from '../../../test/backupFixtures';
import { createTestBlock } from '../../../test/factories';
import { CHUNK_BYTES } from '../../config/backup';
import { findMediaFile } from '../../db/repositories/mediaFiles';
import { markMissingFilesRemote } from '../../services/backup/download';
import { syncRecords } from '../../services/backup/sync';
import { pushBlock, uploadBlockFiles } from '../../services/backup/upload';
import { saveBlock, setBlockCaption } from '../../services/blocks';
import { STUDENT_ACTOR } from '../../types/records';

async function createDevicesWithVideo(sizeBytes = 5000) {
  const devices = await createSyncedDevices();
  const content = await storeVideo(devices.phone, randomBytes(sizeBytes));
  const block = await createTestBlock(devices.phone, devices.target, content);
  const { requestLog } = devices.server;
  const countRequests = (method: string) =>
    requestLog.filter((route) => route === `${method} /backup/media/${content.fileId}`).length;
  return { ...devices, block, fileId: content.fileId, countRequests };
}

describe('upload', () => {
  it('sends the file, then the block, and only then marks the file uploaded', async () => {
    const { server, phone, block, fileId } = await createDevicesWithVideo();
    const connection = await getConnection(phone);
    const readFile = () => phone.database.read((session) => findMediaFile(session, fileId));
    server.requestLog.length = 0;

    const files = await uploadBlockFiles(phone, connection, block.id);
    expect(await readFile()).toMatchObject({ uploadState: 'uploading', remoteId: null });
    await pushBlock(phone, connection, block.id, files ?? []);

    expect(server.requestLog).toEqual([
      `PUT /backup/media/${fileId}`,
      `PUT /backup/blocks/${block.id}`,
    ]);
    expect(await readFile()).toMatchObject({ uploadState: 'uploaded', remoteId: fileId });
  });

  it('uploads a caption that was added during the upload', async () => {
    const { phone, tablet, block } = await createDevicesWithVideo();
    const connection = await getConnection(phone);

    const files = await uploadBlockFiles(phone, connection, block.id);
    await setBlockCaption(phone, { blockId: block.id, caption: 'Added', actor: STUDENT_ACTOR });
    await pushBlock(phone, connection, block.id, files ?? []);
    await syncDevice(tablet);

    expect((await readNotebook(tablet)).blocks[1]?.content).toMatchObject({ caption: 'Added' });
  });

  it('uploads a file that replaced the first during the upload', async () => {
    const { phone, tablet, block, target } = await createDevicesWithVideo();
    const connection = await getConnection(phone);

    const files = await uploadBlockFiles(phone, connection, block.id);
    await saveBlock(phone, {
      blockId: block.id,
      target,
      content: await storeVideo(phone, randomBytes(100)),
      baseContentVersion: block.contentVersion,
      actor: STUDENT_ACTOR,
    });
    await pushBlock(phone, connection, block.id, files ?? []);
    await syncInOrder(phone, tablet);

    expect(await readNotebook(tablet)).toEqual(await readNotebook(phone));
  });

  it('uploads a file again when the server has lost it', async () => {
    const { server, phone, tablet, block } = await createDevicesWithVideo();
    await syncDevice(phone);
    server.getNotebook(EMAIL).media.files.clear();
    await setBlockCaption(phone, { blockId: block.id, caption: 'Added', actor: STUDENT_ACTOR });

    await syncInOrder(phone, tablet);

    expect(await readNotebook(tablet)).toEqual(await readNotebook(phone));
  });

  it('reports a file that is gone from the disk', async () => {
    const { phone } = await createDevicesWithVideo();
    phone.adapters.fileStorage.files.clear();

    await expect(syncDevice(phone)).rejects.toMatchObject({ code: 'missing_file' });
  });
});

describe('a large video whose connection is cut twice in each direction', () => {
  it('resumes, moves one chunk at a time, and keeps its checksum', async () => {
    const { server, phone, tablet, countRequests } = await createDevicesWithVideo(
      5.5 * CHUNK_BYTES,
    );
    const readBytes = jest.spyOn(phone.adapters.fileStorage, 'readBytes');
    const appendBytes = jest.spyOn(tablet.adapters.fileStorage, 'appendBytes');

    for (const [device, route] of [
      [phone, /^PUT .backup.media/],
      [tablet, /^GET .backup.media/],
    ] as const) {
      for (const drop of ['request', 'response'] as const) {
        server.faults = [{ route, drop, skipCount: 1, count: 1 }];
        await expect(syncDevice(device)).rejects.toThrow('no response');
      }
      await syncDevice(device);
    }

    expect([countRequests('PUT'), countRequests('GET')]).toEqual([7, 8]);
    expect(Math.max(...readBytes.mock.calls.map(([, , length]) => length))).toBe(CHUNK_BYTES);
    expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBe(CHUNK_BYTES);
    expect(await readNotebook(tablet)).toEqual(await readNotebook(phone));
  });
});

describe('download', () => {
  it('does not start without enough free space', async () => {
    const { phone, tablet, countRequests } = await createDevicesWithVideo();
    await syncDevice(phone);
    tablet.adapters.fileStorage.freeBytes = 100_004_999;

    await expect(syncDevice(tablet)).rejects.toMatchObject({ code: 'storage_full' });

    expect(countRequests('GET')).toBe(0);
  });

  it('leaves no bytes behind when the block is purged during a request', async () => {
    const { server, phone, tablet, block } = await createDevicesWithVideo();
    await syncDevice(phone);
    await syncRecords(tablet, await getConnection(tablet));
    const { fault, releaseRequests } = createDelayFault(/^GET .backup.media/);
    server.faults.push(fault);

    const download = downloadRemoteFiles(tablet);
    await purgeOne(tablet, 'block', block.id);
    releaseRequests();
    await download;

    expect(tablet.adapters.fileStorage.files.size).toBe(0);
  });

  it('fetches an uploaded file that has disappeared from the disk', async () => {
    const { phone } = await createDevicesWithVideo();
    await syncDevice(phone);
    const notebook = await readNotebook(phone);
    phone.adapters.fileStorage.files.clear();

    await markMissingFilesRemote(phone);
    await downloadRemoteFiles(phone);

    expect(await readNotebook(phone)).toEqual(notebook);
  });
});
