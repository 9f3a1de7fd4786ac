import { expect, test, type Page } from '@playwright/test';

import { addBlock, openNewClass } from './notebook';
import { openCamera } from './support/camera';
import { dragFingers, locatePage } from './support/drawing';
import { openApp } from './support/openApp';

const LANDSCAPE_VIEWPORT = { width: 780, height: 360 };

async function expectBeside(page: Page, leftTestId: string, rightTestId: string) {
  await expect(async () => {
    const leftBox = (await page.getByTestId(leftTestId).boundingBox())!;
    const rightBox = (await page.getByTestId(rightTestId).boundingBox())!;
    expect(rightBox.x).toBeGreaterThanOrEqual(leftBox.x + leftBox.width);
  }).toPass({ timeout: 20_000 });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openNewClass(page);
});

test('a rotation moves the drawing tools beside the page and keeps the ink', async ({ page }) => {
  await addBlock(page, 'drawing');
  const at = await locatePage(page, 3 / 4);
  await dragFingers(page, [at(0.2, 0.5), at(0.8, 0.5)]);

  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await expectBeside(page, 'drawing-canvas', 'drawing-tool-pen');
  await expect(page.getByTestId('drawing-canvas')).toHaveAccessibleName(/ 1 line/);
});

test('the crop tools are beside the photo', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await openCamera(page, 'photo');

  await page.getByTestId('camera-shutter').click();

  await expectBeside(page, 'crop-handle-right', 'crop-rotate');
});

test('the recorder shows its whole timer and its Stop button', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await addBlock(page, 'audio');

  await expect(page.getByTestId('audio-timer')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('audio-stop')).toBeInViewport({ ratio: 1 });
});
