import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import {
  addBlock,
  createClass,
  createFolder,
  getVisible,
  openFolder,
  openLatestClass,
} from './notebook';
import { openFoldersTab, readFileChecksums, signIn, submitSignIn } from './support/backup';
import { test } from './support/backupServer';
import { openCamera } from './support/camera';
import { saveDrawing, writeOverPhoto } from './support/drawing';
import { fillColumnSum } from './support/grid';
import { captureSharedFile, openClassExport } from './support/library';
import { writeNote } from './support/notes';
import { openApp } from './support/openApp';

const SUBJECTS = ['Matemáticas', 'Lengua', 'Historia', 'Biología', 'Inglés'];
const settings = { language: 'es', fontScale: 2 } as const;

function expectCompleteBackup(page: Page) {
  return expect(page.getByTestId('backup-status')).toHaveText('Tu copia está al día', {
    timeout: 60_000,
  });
}

test('a school week in Spanish at 200% comes back on a new phone', async ({
  page,
  browser,
  server,
}) => {
  test.slow();
  const { apiUrl, readCode } = server;
  const email = `${randomUUID()}@example.com`;
  await openApp(page, { apiUrl, settings });

  await test.step('five subjects and a class', async () => {
    for (const subject of SUBJECTS) await createFolder(page, subject);
    await openFolder(page, 'Matemáticas');
    await createClass(page, 'Sumas');
    await page.getByTestId('folder-class-row').click();
  });

  await test.step('a recorded lesson, with a photo of the board meanwhile', async () => {
    await addBlock(page, 'audio');
    await expect(page.getByTestId('audio-timer')).toHaveText(/0:0[1-9]/);
    await page.getByTestId('audio-take-notes').click();
    await openCamera(page, 'photo');
    await page.getByTestId('camera-shutter').click();
    await page.getByTestId('crop-save').click();
    await getVisible(page, 'class-block-photo').waitFor();
    await getVisible(page, 'audio-bar-stop').click();
    await getVisible(page, 'class-block-audio').waitFor();
  });

  await test.step('a typed answer on the photo', async () => {
    await writeOverPhoto(page);
    await page.getByTestId('drawing-tool-text').click();
    await page.getByTestId('drawing-text-add').click();
    await page.getByTestId('drawing-text-input').fill('Son 734');
    await page.getByTestId('drawing-text-done').click();
    await saveDrawing(page);
    await expect(getVisible(page, 'class-block-drawing')).toBeInViewport();
  });

  await test.step('column arithmetic for homework', async () => {
    await page.getByTestId('class-tab-homework').click();
    await page.getByTestId('class-add-to-agenda').click();
    await page.getByTestId('agenda-editor-save').click();
    await page.getByTestId('agenda-editor').waitFor({ state: 'detached' });
    await addBlock(page, 'grid');
    await fillColumnSum(page);
    await page.getByTestId('grid-done').click();
    await expect(page.getByTestId('grid-block')).toBeInViewport();
  });

  await test.step('teacher feedback', async () => {
    await page.getByTestId('class-tab-teacher').click();
    await page.getByTestId('teacher-enter').click();
    await addBlock(page, 'text');
    await writeNote(page, 'Muy bien');
    await page.getByTestId('teacher-done').click();
  });

  await test.step('a PDF', async () => {
    await openClassExport(page, 'class');
    const { content } = await captureSharedFile(page, 'export-share');
    expect(content.toString()).toContain('Muy bien');
  });

  await test.step('a backup', async () => {
    await signIn(page, email, readCode);
    await expectCompleteBackup(page);
  });

  const newPhone = await browser.newPage();
  await openApp(newPhone, { apiUrl, settings });
  await newPhone.getByTestId('folders-restore').click();
  await submitSignIn(newPhone, email, readCode);
  await newPhone.getByTestId('dialog-cancel').click();
  await expectCompleteBackup(newPhone);
  await openFoldersTab(newPhone);

  await expect(newPhone.getByTestId('folders-card').first()).toContainText('Tarea: Sumas');
  await openLatestClass(newPhone, 'homework');
  await expect(newPhone.getByTestId('grid-block')).toHaveAccessibleName(/Fila 4: 7 3 4/);
  expect(await readFileChecksums(newPhone)).toEqual(await readFileChecksums(page));
});
