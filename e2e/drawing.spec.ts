import { expect, test, type Page } from '@playwright/test';

import { openImage, readPixel } from '../test/imageFixtures';
import { addBlock, getVisible, openLatestClass, openNewClass } from './notebook';
import { openCamera } from './support/camera';
import {
  dragFingers,
  dragStylus,
  locatePage,
  openWorksheet,
  readNewestImage,
  saveDrawing,
  typeTextAt,
  writeOverPhoto,
} from './support/drawing';
import { openApp } from './support/openApp';

const WHITE = [255, 255, 255];
const BLACK_INK = [15, 23, 42];
const RED_INK = [229, 56, 59];

async function openBlankPage(page: Page) {
  await addBlock(page, 'drawing');
  return locatePage(page, 3 / 4);
}

async function saveAndReadRender(page: Page) {
  await saveDrawing(page);
  return readNewestImage(page, 'png');
}

async function readScreenPixel(page: Page, point: { x: number; y: number }) {
  return readPixel(await page.screenshot({ clip: { ...point, width: 1, height: 1 } }), 0, 0);
}

/** Returns true when the pixel on screen is dark. The browser converts its exact colour. */
async function hasInkOnScreen(page: Page, point: { x: number; y: number }) {
  return (await readScreenPixel(page, point)).every((channel) => channel < 100);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openNewClass(page);
});

test('acceptance check 4: writing over a photo adds a drawing with that background', async ({
  page,
}) => {
  await page.getByTestId('class-tab-summaries').click();
  await openCamera(page, 'photo');
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('crop-save').click();
  await writeOverPhoto(page);
  const photo = await readNewestImage(page, 'jpg');
  const { width, height } = await openImage(photo).metadata();
  const at = await locatePage(page, width / height);

  await dragFingers(page, [at(0.2, 0.3), at(0.8, 0.3)]);
  const render = await saveAndReadRender(page);

  await expect(getVisible(page, 'class-block-drawing')).toBeVisible();
  await expect(page.getByTestId('class-tab-summaries')).toHaveAttribute('aria-selected', 'true');
  expect(await readPixel(render, 0.5, 0.3)).toEqual(RED_INK);
  const photoPixel = await readPixel(photo, 0.9, 0.9);
  expect(photoPixel).not.toEqual(WHITE);
  expect(await readPixel(render, 0.9, 0.9)).toEqual(
    photoPixel.map((channel) => expect.closeTo(channel, -1)),
  );
});

test('fills in a worksheet by typing, and changes an answer later', async ({ page }) => {
  const at = await openWorksheet(page);
  await page.getByRole('radio', { name: 'Text' }).click();
  const answers = ['54', 'Lima', 'They use its energy to make their food from water and air.'];
  for (const [index, answer] of answers.entries()) {
    await typeTextAt(page, at(0.15, 0.22 + index * 0.18), answer);
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await saveDrawing(page);

  await page.getByRole('button', { name: 'Edit drawing' }).click();
  await page.getByRole('radio', { name: 'Text' }).click();
  // The white fill of the second answer covers the grey paper.
  await expect.poll(() => readScreenPixel(page, at(0.146, 0.4))).toEqual(WHITE);
  await page.touchscreen.tap(at(0.17, 0.22).x, at(0.17, 0.22).y);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Your text').fill('56');
  const render = await saveAndReadRender(page);

  await expect(page.getByRole('button', { name: /^Drawing: 56 Lima They use/ })).toBeVisible();
  expect(await readPixel(render, 0.145, 0.4)).toEqual(WHITE);
  expect(await readPixel(render, 0.5, 0.4)).not.toEqual(WHITE);
});

test('shows ink while the pointer moves, and removes it on erase', async ({ page }) => {
  const at = await openBlankPage(page);
  await page.getByRole('radio', { name: 'Thick' }).click();

  await page.mouse.move(at(0.2, 0.5).x, at(0.2, 0.5).y);
  await page.mouse.down();
  await page.mouse.move(at(0.8, 0.5).x, at(0.8, 0.5).y, { steps: 12 });
  await expect.poll(() => hasInkOnScreen(page, at(0.5, 0.5))).toBe(true);
  await page.mouse.up();

  await page.getByRole('radio', { name: 'Eraser' }).click();
  await dragFingers(page, [at(0.3, 0.4), at(0.3, 0.6)]);
  await expect.poll(() => hasInkOnScreen(page, at(0.5, 0.5))).toBe(false);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => hasInkOnScreen(page, at(0.5, 0.5))).toBe(true);
});

test('pinches without leaving ink, and draws under the finger while zoomed', async ({ page }) => {
  const at = await openBlankPage(page);

  await dragFingers(page, [at(0.4, 0.5), at(0.3, 0.5)], [at(0.6, 0.5), at(0.7, 0.5)]);
  await page.getByRole('button', { name: 'Show the top' }).waitFor();
  await dragFingers(page, [at(0.2, 0.2), at(0.8, 0.2)]);
  await expect(page.getByTestId('drawing-canvas')).toHaveAccessibleName(/1 line,/);
  await expect.poll(() => hasInkOnScreen(page, at(0.5, 0.2))).toBe(true);

  const render = await saveAndReadRender(page);
  expect(await readPixel(render, 0.5, 0.35)).toEqual(BLACK_INK);
  expect(await readPixel(render, 0.5, 0.2)).toEqual(WHITE);
});

test('follows stylus pressure, then ignores a palm', async ({ page }) => {
  const at = await openBlankPage(page);

  await dragStylus(page, at(0.2, 0.25), at(0.8, 0.25), 1);
  await dragStylus(page, at(0.2, 0.5), at(0.8, 0.5), 0.1);
  await dragFingers(page, [at(0.2, 0.75), at(0.8, 0.75)]);

  const render = await saveAndReadRender(page);
  expect(await readPixel(render, 0.5, 0.254)).toEqual(BLACK_INK);
  expect(await readPixel(render, 0.5, 0.504)).toEqual(WHITE);
  expect(await readPixel(render, 0.5, 0.75)).toEqual(WHITE);
});

test('offers an unsaved drawing after a reload', async ({ page }) => {
  const at = await openBlankPage(page);
  await dragFingers(page, [at(0.2, 0.5), at(0.8, 0.5)]);
  // The draft is written at most 1.5 s after a change, and nothing on screen reports it.
  await page.waitForTimeout(3000);

  await page.reload();
  await openLatestClass(page);
  await page.getByRole('button', { name: 'Continue drawing' }).click();

  expect(await readPixel(await saveAndReadRender(page), 0.5, 0.5)).toEqual(BLACK_INK);
});
