import { expect, test, type Page } from '@playwright/test';

import {
  createOrientedJpeg,
  createQuadrantImage,
  createTransparentPng,
  createTruncatedJpeg,
  EXIF_ORIENTATIONS,
  openImage,
  readPixel,
  readQuadrantColors,
  UPRIGHT_QUADRANTS,
} from '../test/imageFixtures';
import { addBlock, getVisible, openNewClass } from './notebook';
import { dragBy, pickFiles, readStoredImage } from './support/camera';
import { dragFingers, locatePage } from './support/drawing';
import { openApp } from './support/openApp';

// These tests run the phone's image adapter on the browser's decoders, which cannot read HEIC.

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openNewClass(page);
  await addBlock(page, 'photo');
});

async function saveAndReadPhoto(page: Page) {
  await page.getByTestId('crop-save').click();
  return readStoredImage(page, page.getByTestId('block-image'));
}

for (const orientation of EXIF_ORIENTATIONS) {
  test(`imports EXIF orientation ${orientation}, crops it and writes over it`, async ({ page }) => {
    const source = await createOrientedJpeg(orientation);
    expect(await openImage(source).metadata()).toMatchObject({ orientation });
    await pickFiles(page, 'image/jpeg', [source]);
    await page.getByTestId('crop-edges').click();
    await page.getByTestId('crop-trim-more').click({ clickCount: 2 });

    const photo = await saveAndReadPhoto(page);

    const { width, height, exif } = await openImage(photo).metadata();
    expect({ width, height, exif }).toEqual({ width: 360, height: 200, exif: undefined });
    expect(await readQuadrantColors(photo)).toEqual(UPRIGHT_QUADRANTS);

    await page.getByTestId('block-image').click();
    await page.getByRole('button', { name: 'Write over' }).click();
    const toScreen = await locatePage(page, width / height);
    await dragFingers(page, [toScreen(0.55, 0.1), toScreen(0.95, 0.1)]);
    await page.getByTestId('drawing-save').click();
    const drawing = getVisible(page, 'class-block-drawing').getByTestId('block-image');
    const render = await readStoredImage(page, drawing);

    expect(await readQuadrantColors(render)).toEqual(UPRIGHT_QUADRANTS);
    const [, greenUnderStroke] = await readPixel(render, 0.75, 0.1);
    expect(greenUnderStroke).toBeLessThan(128);
  });
}

test('crops a rotated photo with a dragged handle', async ({ page }) => {
  await pickFiles(page, 'image/jpeg', [await createOrientedJpeg(6)]);
  await page.getByTestId('crop-rotate').click();

  await dragBy(page, page.getByTestId('crop-handle-bottom'), 0, -400);

  expect(await readQuadrantColors(await saveAndReadPhoto(page))).toEqual([
    'blue',
    'red',
    'blue',
    'red',
  ]);
});

test('stores a transparent PNG as a JPEG on white', async ({ page }) => {
  await pickFiles(page, 'image/png', [await createTransparentPng()]);

  const photo = await saveAndReadPhoto(page);

  expect((await openImage(photo).metadata()).format).toBe('jpeg');
  expect(await readQuadrantColors(photo)).toEqual(['red', 'white', 'white', 'white']);
});

test('reduces a 48 MP image to 2,560 px', async ({ page }) => {
  await pickFiles(page, 'image/jpeg', [await createQuadrantImage(8000, 6000).jpeg().toBuffer()]);

  await page.getByTestId('crop-save').click({ timeout: 90_000 });
  await page.getByTestId('block-image').waitFor({ timeout: 90_000 });
  const photo = await readStoredImage(page, page.getByTestId('block-image'));

  expect(await openImage(photo).metadata()).toMatchObject({ width: 2560, height: 1920 });
  expect(await readQuadrantColors(photo)).toEqual(UPRIGHT_QUADRANTS);
});

test('explains a truncated file', async ({ page }) => {
  await pickFiles(page, 'image/jpeg', [await createTruncatedJpeg()]);

  await expect(page.getByRole('alertdialog')).toContainText('A photo is damaged');
  await expect(page.getByTestId('crop-editor')).toHaveCount(0);
});
