import { randomUUID } from 'node:crypto';

import { expect, type Browser, type Page } from '@playwright/test';

import type { RunningServer } from '../test/backupServer/startRealServer';
import { BLOCK_KINDS } from '../src/types/blockContent';
import {
  addBlock,
  createClass,
  createFolder,
  getVisible,
  openFolder,
  openLatestClass,
  openNewClass,
} from './notebook';
import {
  expectCompleteBackup,
  openBackupScreen,
  openFoldersTab,
  readFileChecksums,
  signIn,
  submitSignIn,
} from './support/backup';
import { test } from './support/backupServer';
import { openCamera, recordVideoFor } from './support/camera';
import { dragFingers, locatePage, saveDrawing } from './support/drawing';
import { typeFromCell } from './support/grid';
import { closeNoteEditor, findNoteField, writeNote } from './support/notes';
import { openApp } from './support/openApp';

const createEmail = () => `${randomUUID()}@example.com`;

async function restoreInNewProfile(
  browser: Browser,
  { apiUrl, readCode }: RunningServer,
  email: string,
  timezoneId?: string,
) {
  const page = await browser.newPage({ timezoneId });
  await openApp(page, { apiUrl });
  await page.getByTestId('folders-restore').click();
  await submitSignIn(page, email, readCode);
  await expectCompleteBackup(page);
  await openFoldersTab(page);
  return page;
}

async function addVideo(page: Page) {
  await recordVideoFor(page, 2);
  await page.getByRole('button', { name: 'Stop and save' }).click();
  await getVisible(page, 'class-block-video').waitFor();
}

async function addEveryBlockKind(page: Page) {
  await addBlock(page, 'text');
  await writeNote(page, 'La fracción 3 < 5 && "x" 😀');
  await addVideo(page);

  await addBlock(page, 'audio');
  await expect(page.getByTestId('audio-timer')).toHaveText(/0:0[2-9]/);
  await page.getByTestId('audio-stop').click();

  await openCamera(page, 'photo');
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('crop-save').click();

  await addBlock(page, 'drawing');
  const at = await locatePage(page, 3 / 4);
  await dragFingers(page, [at(0.2, 0.3), at(0.8, 0.6)]);
  await saveDrawing(page);

  await addBlock(page, 'grid');
  await typeFromCell(page, 0, 1, '12');
  await page.getByTestId('grid-done').click();
  await page.getByTestId('grid-editor').waitFor({ state: 'detached' });
}

/** Starts on Folders and returns what each block shows and announces. */
async function readBlocks(page: Page) {
  await page.setViewportSize({ width: 390, height: 3000 });
  await openLatestClass(page);
  await expect(page.getByText('Uploaded', { exact: true })).toHaveCount(4);
  await expect(page.getByTestId('audio-play')).toBeEnabled();
  return Promise.all(
    BLOCK_KINDS.map((kind) => getVisible(page, `class-block-${kind}`).ariaSnapshot()),
  );
}

test('acceptance check 12: a video is queued in airplane mode and uploads after reconnecting', async ({
  page,
  server,
}) => {
  await openApp(page, { apiUrl: server.apiUrl });
  await signIn(page, createEmail(), server.readCode);
  await expectCompleteBackup(page);
  await openFoldersTab(page);
  await page.context().setOffline(true);

  await openNewClass(page);
  await addVideo(page);
  await openBackupScreen(page);
  await page.getByTestId('backup-start').click();
  await openFoldersTab(page);
  await openLatestClass(page);
  const status = getVisible(page, 'block-upload-status');
  await expect(status).toContainText('Queued, waiting for a connection');

  await page.context().setOffline(false);

  await expect(status).toContainText('Uploaded');
});

test('restores all six block kinds in a fresh profile', async ({ page, browser, server }) => {
  test.slow();
  const email = createEmail();
  await openApp(page, { apiUrl: server.apiUrl });
  await openNewClass(page);
  await addEveryBlockKind(page);
  await signIn(page, email, server.readCode);
  await expectCompleteBackup(page);
  await openFoldersTab(page);

  const newPage = await restoreInNewProfile(browser, server, email);

  const checksums = await readFileChecksums(page);
  // The video, its poster, the recording, the photo and the drawing's render.
  expect(checksums).toHaveLength(5);
  expect(await readFileChecksums(newPage)).toEqual(checksums);
  expect(await readBlocks(newPage)).toEqual(await readBlocks(page));
  await expect(getVisible(newPage, 'class-block-text')).toContainText(
    'La fracción 3 < 5 && "x" 😀',
  );
  await newPage.close();
});

test("shows another device's edit, but not in an open editor", async ({
  page,
  browser,
  server,
}) => {
  test.slow();
  const email = createEmail();
  await openApp(page, { apiUrl: server.apiUrl });
  await openNewClass(page);
  await addBlock(page, 'text');
  await writeNote(page, 'Shared');
  await signIn(page, email, server.readCode);
  await expectCompleteBackup(page);
  await openFoldersTab(page);
  await openLatestClass(page);
  const tablet = await restoreInNewProfile(browser, server, email);
  await openLatestClass(tablet);

  await page.getByText('Shared').click();
  const field = await findNoteField(page);
  await tablet.getByText('Shared').click();
  await writeNote(tablet, ' by the tablet');
  await expect(page.getByTestId('class-block-text')).toContainText('by the tablet');
  await expect(field).toHaveText('Shared');
  await field.press('End');
  await page.keyboard.type(' by the phone');
  await closeNoteEditor(page);

  await expect(tablet.getByText(/^An item was changed on two devices/)).toBeVisible();
  await expect(getVisible(tablet, 'class-block-text')).toContainText('Shared by the phone');
  await tablet.close();
});

for (const [timezoneId, localTime, otherTimezoneId] of [
  ['America/Argentina/Buenos_Aires', '2027-03-10T23:30:00-03:00', 'Europe/Madrid'],
  ['Europe/Madrid', '2027-03-10T00:30:00+01:00', 'America/Argentina/Buenos_Aires'],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('keeps the local date of a class through a restore', async ({ page, browser, server }) => {
      const email = createEmail();
      await page.clock.setSystemTime(localTime);
      await openApp(page, { apiUrl: server.apiUrl });
      await createFolder(page, 'Maths');
      await openFolder(page, 'Maths');
      await createClass(page);
      await expect(page.getByTestId('folder-class-row')).toContainText('10 Mar');
      await signIn(page, email, server.readCode);
      await expectCompleteBackup(page);

      const newPage = await restoreInNewProfile(browser, server, email, otherTimezoneId);
      await openFolder(newPage, 'Maths');

      await expect(newPage.getByTestId('folder-class-row')).toContainText('10 Mar');
      await newPage.close();
    });
  });
}
