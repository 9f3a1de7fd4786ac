import { expect, type Page } from '@playwright/test';

import { addBlock, openLatestClass, openNewClass } from '../notebook';
import {
  dragFingers,
  locatePage,
  openWorksheet,
  saveDrawing,
  typeTextAt,
} from '../support/drawing';
import type { CatalogueScreen } from '../support/screenCatalogue';

const options = { sample: false };

async function drawOnBlankPage(page: Page) {
  await openNewClass(page);
  await addBlock(page, 'drawing');
  const at = await locatePage(page, 3 / 4);
  await dragFingers(page, [at(0.2, 0.3), at(0.8, 0.4)]);
  return at;
}

async function startWorksheet(page: Page) {
  await openNewClass(page);
  const at = await openWorksheet(page);
  await page.getByTestId('drawing-tool-text').click();
  await typeTextAt(page, at(0.15, 0.22), '56');
  await page.getByTestId('drawing-text-done').click();
  await typeTextAt(page, at(0.15, 0.58), 'They use it to make their food from water and air.');
}

export const screens: CatalogueScreen[] = [
  {
    name: 'editor',
    async open(page) {
      await openLatestClass(page);
      await page.getByTestId('class-block-text').first().hover();
      const editButton = page.getByTestId('drawing-edit');
      // The list mounts a block only when it is near the screen.
      await expect(async () => {
        await page.mouse.wheel(0, 400);
        await editButton.waitFor({ timeout: 500 });
      }).toPass();
      await editButton.click();
      await locatePage(page, 3 / 2);
    },
  },
  {
    name: 'zoomed-eraser',
    options,
    async open(page) {
      const at = await drawOnBlankPage(page);
      await page.getByTestId('drawing-paper').click();
      await page.getByTestId('drawing-paper-grid').click();
      await page.getByTestId('drawing-tool-highlighter').click();
      await dragFingers(page, [at(0.3, 0.5), at(0.6, 0.3)]);
      await page.getByTestId('drawing-zoom-in').click();
      await page.getByTestId('drawing-tool-eraser').click();
    },
  },
  {
    name: 'text-tool',
    options,
    async open(page) {
      await drawOnBlankPage(page);
      await page.getByTestId('drawing-tool-text').click();
    },
  },
  { name: 'typing', options, open: startWorksheet },
  {
    name: 'text-selected',
    options,
    async open(page) {
      await startWorksheet(page);
      await page.getByTestId('drawing-text-done').click();
    },
  },
  {
    name: 'block',
    options,
    async open(page) {
      await startWorksheet(page);
      await saveDrawing(page);
      await page.getByTestId('block-image').locator('img').waitFor();
    },
  },
  {
    name: 'paper',
    options,
    async open(page) {
      await drawOnBlankPage(page);
      await page.getByTestId('drawing-paper').click();
      await page.getByTestId('drawing-paper-gallery').waitFor();
    },
  },
  {
    name: 'leave',
    options,
    async open(page, t) {
      await drawOnBlankPage(page);
      await page.getByRole('button', { name: t('common.close') }).click();
      await page.getByTestId('dialog-discard').waitFor();
    },
  },
  {
    name: 'draft-notice',
    options,
    async open(page) {
      await drawOnBlankPage(page);
      await page.waitForTimeout(3000);
      await page.reload();
      await openLatestClass(page);
      await page.getByTestId('drawing-draft-notice').waitFor();
    },
  },
];
