import { expect, test } from '@playwright/test';

import { openImage } from '../test/imageFixtures';
import { addBlock, getVisible, openNewClass } from './notebook';
import {
  denyCapturePermissions,
  openCamera,
  readStoredImage,
  recordVideoFor,
  setPageVisibility,
} from './support/camera';
import { writeNote } from './support/notes';
import { openApp } from './support/openApp';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openNewClass(page);
});

test('acceptance check 11: a denied camera is explained, and Text still works', async ({
  page,
}) => {
  await denyCapturePermissions(page);

  await addBlock(page, 'photo');

  await expect(page.getByRole('heading', { name: 'The camera is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click();
  await addBlock(page, 'text');
  await writeNote(page, 'Copied from the board');

  await expect(getVisible(page, 'class-block-text')).toContainText('Copied from the board');
});

test('photographs the board in two taps and stores a JPEG', async ({ page }) => {
  await openCamera(page, 'photo');
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('crop-save').click();

  const photo = openImage(await readStoredImage(page, page.getByTestId('block-image')));

  expect((await photo.metadata()).format).toBe('jpeg');
  // Chromium's fake camera shows a green field.
  const { r, g } = (await photo.stats()).dominant;
  expect(g).toBeGreaterThan(r);
});

test('records a video and plays it full screen', async ({ page }) => {
  await recordVideoFor(page, 2);
  await page.getByRole('button', { name: 'Stop and save' }).click();

  const block = page.getByRole('button', { name: /^Video, 0:\d\d$/ });
  await expect(block.locator('img')).toBeVisible();
  await block.click();

  const video = page.getByTestId('video-viewer').locator('video');
  await expect
    .poll(() => video.evaluate(({ currentTime }: HTMLVideoElement) => currentTime))
    .toBeGreaterThan(0.5);
});

test('keeps a video that backgrounding interrupts', async ({ page }) => {
  await recordVideoFor(page, 2);

  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');

  await expect(page.getByRole('alertdialog', { name: 'Recording stopped' })).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(page.getByTestId('block-video')).toBeVisible();
});
