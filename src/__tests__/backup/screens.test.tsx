import { randomBytes, randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createDevice,
  createNote,
  createSignedOutDevice,
  editNote,
  EMAIL,
  readNoteTexts,
  storeVideo,
  syncDevice,
} from '../../../test/backupDevices';
import { createSyncedDevices } from '../../../test/backupFixtures';
import { createErrorResponse } from '../../../test/backupServer/http';
import { InMemoryBackupServer } from '../../../test/backupServer/InMemoryBackupServer';
import { expectBackupStatus, openBackupScreen, submitSignIn } from '../../../test/backupSteps';
import { createTestBlock } from '../../../test/factories';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { renderApp } from '../../../test/renderApp';

/** Opens the app on a tablet that has a video block whose file does not download. */
async function renderWithRemoteVideo() {
  const { server, phone, tablet, target } = await createSyncedDevices();
  await createTestBlock(phone, target, await storeVideo(phone, randomBytes(1000)));
  await syncDevice(phone);
  server.faults.push({ route: /^GET .backup.media/, response: createErrorResponse(500, 'x') });
  await renderApp({ adapters: tablet.adapters });
  return { server, tablet };
}

describe('the Backup screen', () => {
  it('shows a failed upload with its reason until Retry succeeds', async () => {
    const { server, phone, target } = await createSyncedDevices();
    await createTestBlock(phone, target, await storeVideo(phone, randomBytes(3000)));
    server.limits.maxAccountBytes = 1000;
    await renderApp({ adapters: phone.adapters });
    await openBackupScreen();
    await expectBackupStatus("1 item isn't backed up");
    expect(screen.getByTestId('backup-queue')).toHaveTextContent(
      /Maths · Class 1 · VideoNot uploaded. Safe on this phone. Your backup space is full./,
    );

    server.limits.maxAccountBytes = 20e9;
    fireEvent.press(screen.getByRole('button', { name: 'Retry: Maths · Class 1 · Video' }));

    await expectBackupStatus('Everything is backed up');
    expect(await screen.findByText('3 kB of 20 GB')).toBeOnTheScreen();
  });

  it('reports no success while one record is refused', async () => {
    const { server, phone, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'edited');
    server.refusedIds.add(note.id);

    await renderApp({ adapters: phone.adapters });
    await openBackupScreen();

    await expectBackupStatus("1 item isn't backed up");
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('asks to sign in again after a 401', async () => {
    const { server, phone } = await createSyncedDevices();
    server.revokeSessions(EMAIL);
    await renderApp({ adapters: phone.adapters });

    await openBackupScreen();
    await expectBackupStatus('Sign in again to keep backing up');
    await pressTestId('backup-sign-in');
    await submitSignIn(server, EMAIL);

    await expectBackupStatus('Everything is backed up');
  });

  it('asks for an app update when a record has a newer schemaVersion', async () => {
    const { server, phone, note } = await createSyncedDevices();
    const notebook = server.getNotebook(EMAIL);
    const record = notebook.records.get(note.id)!;
    notebook.store({ ...record, schemaVersion: 2, writeId: randomUUID(), baseRevision: null });

    await renderApp({ adapters: phone.adapters });
    await openBackupScreen();

    await expectBackupStatus("1 item isn't restored yet");
    expect(screen.getByText('Update Pauta')).toBeOnTheScreen();
  });

  it.each([
    ['backup-sign-out', /1 file isn't downloaded yet/, 'POST /auth/sign-out'],
    ['backup-delete-account', /1 item is only in your backup/, 'DELETE /account'],
  ])('%s warns of files to download, and keeps the notebook', async (testId, warning, route) => {
    const { server, tablet } = await renderWithRemoteVideo();
    await openBackupScreen();
    await expectBackupStatus('1 file to download');

    await pressTestId(testId);
    await screen.findByText(warning);
    await pressTestId('dialog-confirm');

    await screen.findByText('Keep your notebook safe');
    expect(server.requestLog).toContain(route);
    expect(await tablet.adapters.secureStorage.getItem('backupToken')).toBeNull();
    expect((await readNoteTexts(tablet)).live).toEqual(['original']);
  });
});

describe('restore from the empty home screen', () => {
  it('signs in, restores, and offers a PIN for teacher feedback', async () => {
    const { server, phone, target } = await createSyncedDevices();
    await createNote(phone, { ...target, section: 'teacher' }, 'Well done');
    await syncDevice(phone);
    await renderApp({ adapters: (await createSignedOutDevice(server)).adapters });

    await pressTestId('folders-restore');
    await submitSignIn(server, EMAIL);
    await screen.findByText("Protect your teacher's feedback?");
    await pressTestId('dialog-cancel');
    await screen.findByText('4 items restored');
    await pressTestId('header-back');

    await openLatestClass();
    expect(await screen.findByText('original')).toBeOnTheScreen();
  });

  it('skips sign-in when the student is signed in', async () => {
    await renderApp({ adapters: (await createDevice(new InMemoryBackupServer())).adapters });

    await pressTestId('folders-restore');

    await screen.findByText('This phone already has all the notes in your backup.');
    await expectBackupStatus('Everything is backed up');
  });

  it('pauses while the phone is almost full', async () => {
    const { adapters } = await createDevice(new InMemoryBackupServer());
    adapters.fileStorage.freeBytes = 1000;
    await renderApp({ adapters });

    await pressTestId('folders-restore');

    await expectBackupStatus('Restore paused');
    expect(screen.getByText(/This phone is almost full/)).toBeOnTheScreen();
  });
});

describe('a class', () => {
  it('downloads a file that failed when the student retries', async () => {
    const { server } = await renderWithRemoteVideo();
    await openLatestClass();
    await screen.findByText("The server isn't working right now.");
    server.faults = [];

    await pressTestId('remote-file-download');

    await waitFor(() => expect(screen.queryByTestId('remote-file')).toBeNull());
    expect(screen.getByTestId('block-video')).toBeOnTheScreen();
  });

  it("shows another device's edit", async () => {
    const { phone, tablet, note } = await createSyncedDevices();
    await renderApp({ adapters: phone.adapters });
    await openLatestClass();
    await screen.findByText('original');

    await editNote(tablet, note.id, 'from the tablet');
    await act(() => syncDevice(tablet));

    expect(await screen.findByText('from the tablet')).toBeOnTheScreen();
  });

  it('never replaces the text of an open editor, and tells of the replaced version', async () => {
    const { phone, tablet, note } = await createSyncedDevices();
    await renderApp({ adapters: phone.adapters });
    await openLatestClass();
    fireEvent.press(await screen.findByText('original'));
    const editor = await screen.findByTestId('note-editor');

    await editNote(tablet, note.id, 'from the tablet');
    await act(() => syncDevice(tablet));
    await waitFor(async () =>
      expect((await readNoteTexts(phone)).live).toEqual(['from the tablet']),
    );
    expect(screen.getByTestId('note-editor')).toHaveDisplayValue('<div>original</div>');
    fireEvent.changeText(editor, '<div>from the editor</div>');

    await screen.findByText(/^An item was changed on two devices/);
    expect(await readNoteTexts(phone)).toEqual({
      live: ['from the editor'],
      copies: ['from the tablet'],
    });
  });
});
