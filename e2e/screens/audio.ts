import type { Page } from '@playwright/test';

import { addBlock, getVisible, openLatestClass } from '../notebook';
import { denyCapturePermissions } from '../support/camera';
import type { CatalogueScreen } from '../support/screenCatalogue';

async function openRecorder(page: Page) {
  await openLatestClass(page, 'summaries');
  await addBlock(page, 'audio');
}

async function startRecording(page: Page) {
  await openRecorder(page);
  await page
    .getByTestId('audio-timer')
    .filter({ hasNotText: /^0:0[01]$/ })
    .waitFor();
  await page.getByTestId('audio-mark').click();
}

/** Answers in place of the preview's SQLite worker, as it does on a full disk. */
function failDatabaseInserts(page: Page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (!request.sql.startsWith('insert')) return postMessage.call(this, request);
      const data = { errorMessage: 'database or disk is full' };
      this.dispatchEvent(new MessageEvent('message', { data }));
    };
  });
}

export const screens: CatalogueScreen[] = [
  { name: 'recorder', open: startRecording },
  {
    name: 'paused',
    async open(page, t) {
      await startRecording(page);
      await page.getByTestId('audio-pause').click();
      await page.getByRole('button', { name: t('audio.resume') }).waitFor();
    },
  },
  {
    name: 'bar',
    async open(page) {
      await startRecording(page);
      await page.getByTestId('audio-take-notes').click();
      await getVisible(page, 'audio-bar').waitFor();
    },
  },
  {
    name: 'player',
    async open(page) {
      await openLatestClass(page);
      const block = getVisible(page, 'class-block-audio').first();
      await block.getByRole('slider').tap();
      await block.getByTestId('audio-speed').click();
    },
  },
  {
    name: 'video-blocked',
    async open(page) {
      await startRecording(page);
      await page.getByTestId('audio-take-notes').click();
      await addBlock(page, 'video');
      await page.getByTestId('audio-guard').waitFor();
    },
  },
  {
    name: 'unsaved',
    async open(page, t) {
      await startRecording(page);
      await failDatabaseInserts(page);
      await page.getByTestId('audio-stop').click();
      await page.getByText(t('audio.unsavedTitle')).waitFor();
    },
  },
  {
    name: 'killed',
    async open(page) {
      await startRecording(page);
      await page.reload();
      await page.getByTestId('dialog').waitFor();
    },
  },
  {
    name: 'permission-denied',
    async open(page) {
      await denyCapturePermissions(page);
      await openRecorder(page);
      await page.getByTestId('permission-denied').waitFor();
    },
  },
  {
    name: 'storage-full',
    async open(page) {
      await page.evaluate(() => {
        navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
      });
      await openRecorder(page);
      await page.getByTestId('audio-start-error').waitFor();
    },
  },
];
