import type { Page } from '@playwright/test';

import { createTruncatedJpeg } from '../../test/imageFixtures';
import { addBlock, getVisible, openLatestClass } from '../notebook';
import {
  deleteStoredFiles,
  denyCapturePermissions,
  failFileWrites,
  openCamera,
  pickFiles,
  readStoredImage,
  recordVideoFor,
  setPageVisibility,
} from '../support/camera';
import type { CatalogueScreen } from '../support/screenCatalogue';

function getSamplePhoto(page: Page) {
  return getVisible(page, 'class-block-photo').getByTestId('block-image');
}

async function openCropEditor(page: Page, photoCount: number) {
  await openLatestClass(page);
  const board = await readStoredImage(page, getSamplePhoto(page));
  await addBlock(page, 'photo');
  await pickFiles(page, 'image/jpeg', Array(photoCount).fill(board));
  await page.getByTestId('crop-editor').waitFor();
}

async function openPhotoViewer(page: Page) {
  await openLatestClass(page);
  await getSamplePhoto(page).click();
  await page.getByTestId('viewer-content').waitFor();
}

async function openVideoPlayer(page: Page) {
  await openLatestClass(page, 'summaries');
  await getVisible(page, 'block-video').locator('img').waitFor();
  await getVisible(page, 'block-video').click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 1);
}

export const screens: CatalogueScreen[] = [
  {
    name: 'photo',
    async open(page) {
      await openLatestClass(page);
      await openCamera(page, 'photo');
    },
  },
  {
    name: 'permission-denied',
    async open(page) {
      await denyCapturePermissions(page);
      await openLatestClass(page);
      await addBlock(page, 'photo');
      await page.getByTestId('permission-denied').waitFor();
    },
  },
  {
    name: 'unavailable',
    async open(page) {
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
          Promise.reject(new DOMException('Device in use', 'NotReadableError'));
      });
      await openLatestClass(page);
      await addBlock(page, 'video');
      await page.getByTestId('camera-unavailable').waitFor();
    },
  },
  { name: 'crop-several', open: (page) => openCropEditor(page, 3) },
  {
    name: 'crop-edges',
    async open(page) {
      await openCropEditor(page, 1);
      await page.getByTestId('crop-edges').click();
      await page.getByTestId('crop-edge-bottom').click();
      await page.getByTestId('crop-trim-more').click({ clickCount: 4 });
    },
  },
  {
    name: 'unreadable-photo',
    async open(page) {
      await openLatestClass(page);
      await addBlock(page, 'photo');
      await pickFiles(page, 'image/jpeg', [await createTruncatedJpeg()]);
      await page.getByTestId('dialog').waitFor();
    },
  },
  {
    name: 'video-recording',
    async open(page) {
      await openLatestClass(page);
      await recordVideoFor(page, 1);
    },
  },
  {
    name: 'video-low-space',
    async open(page) {
      await page.evaluate(() => {
        navigator.storage.estimate = async () => ({ quota: 80_000_000, usage: 0 });
      });
      await openLatestClass(page);
      await openCamera(page, 'video');
      await page.getByTestId('camera-shutter').click();
      await page.getByTestId('dialog').waitFor();
    },
  },
  {
    name: 'video-interrupted',
    async open(page) {
      await openLatestClass(page, 'summaries');
      await recordVideoFor(page, 1);
      await setPageVisibility(page, 'hidden');
      await setPageVisibility(page, 'visible');
      await page.getByTestId('dialog').waitFor();
    },
  },
  {
    name: 'video-unsaved',
    async open(page, t) {
      await openLatestClass(page);
      await recordVideoFor(page, 1);
      await failFileWrites(page);
      await page.getByTestId('camera-shutter').click();
      await page.getByText(t('camera.saveFailed.title')).waitFor();
    },
  },
  {
    name: 'video-block',
    async open(page) {
      await openLatestClass(page, 'summaries');
      await getVisible(page, 'block-video').locator('img').scrollIntoViewIfNeeded();
    },
  },
  { name: 'video-player', open: openVideoPlayer },
  {
    name: 'video-unplayable',
    async open(page, t) {
      await openVideoPlayer(page);
      await page.locator('video').dispatchEvent('error');
      await page.getByText(t('viewer.unplayableTitle')).waitFor();
    },
  },
  { name: 'image-viewer', open: openPhotoViewer },
  {
    name: 'image-viewer-zoomed',
    async open(page) {
      await openPhotoViewer(page);
      await page.getByTestId('zoom-in').click();
      await page.getByTestId('pan-left').click();
    },
  },
  {
    name: 'missing-file',
    async open(page) {
      await deleteStoredFiles(page);
      await openLatestClass(page);
      await getVisible(page, 'missing-file').first().scrollIntoViewIfNeeded();
    },
  },
];
