import { randomBytes } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { editNote, EMAIL, storeVideo } from '../../../test/backupDevices';
import { createDelayFault, createSyncedDevices } from '../../../test/backupFixtures';
import { createErrorResponse } from '../../../test/backupServer/http';
import { advanceTime, startStore, stopStores } from '../../../test/backupStore';
import { createTestBlock } from '../../../test/factories';
import { CHUNK_BYTES } from '../../config/backup';
import { findMediaFile } from '../../db/repositories/mediaFiles';
import { sendSignInCode, signIn, signOutOfBackup } from '../../store/backup/accountThunks';
import { backUpNow } from '../../store/backup/thunks';
import { appBackgrounded } from '../../store/lifecycle';
import { updateSettings } from '../../store/settingsSlice';

const MINUTE_MS = 60_000;
const UPLOAD_ROUTE = /^PUT .backup.media/;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') }));
afterEach(() => {
  stopStores();
  jest.useRealTimers();
});

async function startApp() {
  const devices = await createSyncedDevices();
  const { server, phone, target } = devices;
  const app = await startStore(phone);
  return {
    ...devices,
    app,
    network: phone.adapters.network,
    isBackedUp: (id: string) => server.getNotebook(EMAIL).records.has(id),
    countUploads: () => server.requestLog.filter((route) => UPLOAD_ROUTE.test(route)).length,
    async addVideo(sizeBytes = 1000) {
      const content = await storeVideo(phone, randomBytes(sizeBytes));
      const { id } = await createTestBlock(phone, target, content);
      await app.reportEdit();
      return { id, fileId: content.fileId };
    },
  };
}

describe('automatic backup', () => {
  it('runs after an edit and records its time', async () => {
    const { server, phone, app, note } = await startApp();
    const { writeId } = await editNote(phone, note.id, 'edited');
    server.requestLog.length = 0;

    await app.reportEdit();

    expect(server.requestLog).toEqual(['GET /backup/changes', 'POST /backup/changes']);
    expect(server.getNotebook(EMAIL).records.get(note.id)?.writeId).toBe(writeId);
    expect(app.getState().backup.account?.lastBackupAt).toBe(Date.now());
  });

  it('makes no request while nothing changes', async () => {
    const { server, app } = await startApp();
    server.requestLog.length = 0;

    await app.reportEdit();
    await advanceTime(60 * MINUTE_MS);

    expect(server.requestLog).toEqual([]);
  });

  it('does not wait for the debounce when the app goes to the background', async () => {
    const { server, phone, app, note } = await startApp();
    const { writeId } = await editNote(phone, note.id, 'edited');

    await app.dispatch(appBackgrounded());

    expect(server.getNotebook(EMAIL).records.get(note.id)?.writeId).toBe(writeId);
  });

  it('retries records a minute after a server error', async () => {
    const { server, phone, app, note } = await startApp();
    await editNote(phone, note.id, 'edited');
    server.faults.push({ route: /changes/, count: 1, response: createErrorResponse(503, 'x') });
    await app.reportEdit();
    expect(app.getState().backup.syncFailure).toBe('server');

    await advanceTime(MINUTE_MS);

    expect(app.getState().backup.syncFailure).toBeNull();
  });

  it('refreshes a token that is a week old', async () => {
    const { server, app } = await startApp();
    jest.setSystemTime(new Date('2027-01-18T09:00:00Z'));

    await app.dispatch(backUpNow());
    await app.dispatch(backUpNow());

    expect(server.requestLog.filter((route) => route.includes('refresh'))).toHaveLength(1);
  });
});

describe('retries', () => {
  it('retries after 1, 5 and 15 minutes, then fails', async () => {
    const { server, phone, app, addVideo, countUploads } = await startApp();
    server.faults.push({ route: UPLOAD_ROUTE, drop: 'request' });
    const { fileId } = await addVideo();

    const uploadCounts = [];
    for (const minuteCount of [1, 5, 15, 60]) {
      await advanceTime(minuteCount * MINUTE_MS - 1);
      uploadCounts.push(countUploads());
      await advanceTime(1);
      uploadCounts.push(countUploads());
    }

    expect(uploadCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 4]);
    expect(app.getEntries()).toMatchObject([{ failureReason: 'network' }]);
    const file = await phone.database.read((session) => findMediaFile(session, fileId));
    expect(file).toMatchObject({ state: 'stored', uploadState: 'failed' });
  });

  it('treats a request that times out as a lack of network', async () => {
    const { server, app, addVideo } = await startApp();
    server.faults.push(createDelayFault(UPLOAD_ROUTE).fault);
    await addVideo();

    await advanceTime(2 * MINUTE_MS);

    expect(app.getEntries()).toMatchObject([{ attemptCount: 1, failureReason: null }]);
  });

  it('requeues on reconnect what failed offline', async () => {
    const { app, network, addVideo, isBackedUp } = await startApp();
    network.setConnection('none');
    const { id } = await addVideo();
    await app.dispatch(backUpNow());
    await advanceTime(21 * MINUTE_MS);
    expect(app.getEntries()).toMatchObject([{ failureReason: 'network' }]);

    network.setConnection('wifi');
    await advanceTime();

    expect(isBackedUp(id)).toBe(true);
    expect(app.getEntries()).toEqual([]);
  });

  it('does not fail a large file while each attempt stores a chunk', async () => {
    const { server, addVideo, isBackedUp } = await startApp();
    server.faults = Array.from({ length: 5 }, () => ({
      route: UPLOAD_ROUTE,
      skipCount: 1,
      count: 1,
      drop: 'request',
    }));
    const { id } = await addVideo(6 * CHUNK_BYTES);

    await advanceTime(5 * MINUTE_MS);

    expect(isBackedUp(id)).toBe(true);
  });

  it.each([
    [413, 'file_too_large', 'too_large', UPLOAD_ROUTE],
    [413, 'quota_exceeded', 'quota', UPLOAD_ROUTE],
    [500, 'server_error', 'server', UPLOAD_ROUTE],
    [503, 'unavailable', 'server', /^PUT .backup.blocks/],
  ])('fails only that block after %i %s, until Retry', async (status, code, reason, route) => {
    const { server, app, network, addVideo, isBackedUp } = await startApp();
    server.faults.push({ route, count: 1, response: createErrorResponse(status, code) });
    const failedVideo = await addVideo();
    const otherVideo = await addVideo();
    network.setConnection('none');
    network.setConnection('wifi');
    await advanceTime(30 * MINUTE_MS);
    expect(app.getEntries()).toMatchObject([{ blockId: failedVideo.id, failureReason: reason }]);
    expect(isBackedUp(otherVideo.id)).toBe(true);

    await app.dispatch(backUpNow(failedVideo.id));

    expect(isBackedUp(failedVideo.id)).toBe(true);
  });
});

describe('videos on mobile data', () => {
  it('wait for Wi-Fi', async () => {
    const { network, addVideo, isBackedUp, countUploads } = await startApp();
    network.setConnection('cellular');
    const { id } = await addVideo();
    await advanceTime(30 * MINUTE_MS);
    expect(countUploads()).toBe(0);

    network.setConnection('wifi');
    await advanceTime();

    expect(isBackedUp(id)).toBe(true);
  });

  it('upload once the student allows any connection', async () => {
    const { app, network, addVideo, isBackedUp } = await startApp();
    network.setConnection('cellular');
    const { id } = await addVideo();

    await app.dispatch(updateSettings({ videoUploadNetwork: 'any' }));

    expect(isBackedUp(id)).toBe(true);
  });

  it('upload after "Back up now", retries included', async () => {
    const { server, app, network, addVideo, isBackedUp } = await startApp();
    network.setConnection('cellular');
    server.faults.push({ route: UPLOAD_ROUTE, count: 1, drop: 'request' });
    const { id } = await addVideo();

    await app.dispatch(backUpNow());
    await advanceTime(MINUTE_MS);

    expect(isBackedUp(id)).toBe(true);
  });

  it('pause at the next chunk when Wi-Fi is lost', async () => {
    const { server, network, addVideo, countUploads } = await startApp();
    const { fault, releaseRequests } = createDelayFault(UPLOAD_ROUTE);
    server.faults.push(fault);
    await addVideo(2 * CHUNK_BYTES);

    network.setConnection('cellular');
    releaseRequests();
    await advanceTime(MINUTE_MS);

    expect(countUploads()).toBe(1);
  });
});

describe('interruptions', () => {
  it('keeps the queue after a 401, and sends it after the next sign-in', async () => {
    const { server, app, addVideo, isBackedUp } = await startApp();
    server.revokeSessions(EMAIL);
    const { id } = await addVideo();
    expect(app.getState().backup.account?.status).toBe('expired');
    expect(app.getEntries()).toMatchObject([{ blockId: id, failureReason: null }]);

    await app.dispatch(sendSignInCode(EMAIL));
    const code = server.codes.get(EMAIL) ?? '';
    const confirmAccountChange = async () => false;
    await app.dispatch(
      signIn({ email: EMAIL, code, restoresAfterSignIn: false, confirmAccountChange }),
    );

    expect(isBackedUp(id)).toBe(true);
  });

  it('resumes a forced upload on mobile data after a kill', async () => {
    const { server, phone, app, network, addVideo, isBackedUp, countUploads } = await startApp();
    network.setConnection('cellular');
    server.faults.push(createDelayFault(UPLOAD_ROUTE, { skipCount: 2, count: 1 }).fault);
    const { id } = await addVideo(3 * CHUNK_BYTES);
    await app.dispatch(backUpNow());

    await app.kill();
    await startStore(phone);

    expect(isBackedUp(id)).toBe(true);
    expect(countUploads()).toBe(4);
  });

  it('rebuilds a lost queue from the database', async () => {
    const { phone, app, network, addVideo, isBackedUp } = await startApp();
    network.setConnection('none');
    const { id } = await addVideo();

    await app.kill();
    await AsyncStorage.clear();
    network.setConnection('wifi');
    await startStore(phone);

    expect(isBackedUp(id)).toBe(true);
  });

  it('stops an upload at sign-out', async () => {
    const { server, app, addVideo, countUploads } = await startApp();
    const { fault, releaseRequests } = createDelayFault(UPLOAD_ROUTE);
    server.faults.push(fault);
    await addVideo(2 * CHUNK_BYTES);

    await app.dispatch(signOutOfBackup());
    releaseRequests();
    await advanceTime(30 * MINUTE_MS);

    expect(countUploads()).toBe(1);
    expect(app.getState().backup.account?.status).toBe('signedOut');
  });
});
