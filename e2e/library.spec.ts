import { expect, test, type Page } from '@playwright/test';

import { addBlock, getVisible, openBlockMenu, openLatestClass } from './notebook';
import { fillLongDivision, fillSubtraction, typeFromCell } from './support/grid';
import {
  captureSharedFile,
  deleteBlock,
  deleteFolder,
  openClassExport,
  openFolderSettings,
  openRecentlyDeleted,
  searchFor,
} from './support/library';
import { openApp } from './support/openApp';

// The width between the margins, if a CSS pixel prints as 0.8 pt.
const PRINTABLE_WIDTH_PX = 639;

test.beforeEach(({ page }) => openApp(page, { sample: true }));

test('finds a note as the student types, and opens it', async ({ page }) => {
  await searchFor(page, 'LINEA poe');

  await expect(page.getByTestId('search-match')).toHaveText(['línea', 'poema']);
  await page.getByTestId('search-result').click();
  await expect(getVisible(page, 'class-block-text').first()).toContainText(
    'Un verso es cada línea',
  );
});

test('hides a deleted folder from search until it is restored', async ({ page }) => {
  await deleteFolder(page, 'Biology');
  await searchFor(page, 'nucleus');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await page.reload();
  await openRecentlyDeleted(page);
  await expect(page.getByTestId('trash-entry')).toContainText('30 days left');
  await page.getByRole('button', { name: 'Restore: Biology' }).click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await getVisible(page, 'header-back').click();

  await searchFor(page, 'nucleus');
  await expect(page.getByTestId('search-match')).toHaveText('nucleus');
});

test('deletes one entry permanently, then empties the rest', async ({ page }) => {
  await deleteFolder(page, 'Biology');
  await openLatestClass(page);
  await deleteBlock(page, 'audio');
  await page.reload();
  await openRecentlyDeleted(page);
  await expect(page.getByText(/^Emptying frees [\d.]+ [kM]B$/)).toBeVisible();

  await page.getByRole('button', { name: 'Delete permanently: Biology' }).click();
  await page.getByTestId('dialog-confirm').click();
  await expect(getVisible(page, 'trash-entry')).toHaveCount(1);
  await page.getByTestId('trash-empty').click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByText('Nothing deleted')).toBeVisible();
});

test('shares the file of a recording', async ({ page }) => {
  await openLatestClass(page);
  await openBlockMenu(page, 'audio');

  const { fileName } = await captureSharedFile(page, 'block-menu-share-file');

  expect(fileName).toBe('Maths - Class 6 - General - Audio.webm');
});

test('shares a folder', async ({ page }) => {
  await openFolderSettings(page, 'Biology');
  await page.getByTestId('folder-settings-share').click();

  const { content } = await captureSharedFile(page, 'export-share');
  await page.setContent(String(content));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText([
    'Class 1 · Living things',
    'Class 2 · The microscope',
    'Class 3 · The cell',
  ]);
});

test('prints a class with all six kinds and a 30 × 30 grid', async ({ page }, testInfo) => {
  await openLatestClass(page, 'homework');
  await addGrid(page, fillSubtraction);
  await addGrid(page, fillLargestGrid);

  for (const isLargePrint of [false, true]) {
    await openClassExport(page, 'class');
    if (isLargePrint) await page.getByTestId('export-large-print').click();
    const { content } = await captureSharedFile(page, 'export-share');
    const pdfPath = testInfo.outputPath(isLargePrint ? 'large-print.pdf' : 'standard.pdf');
    const printedPage = await printHtml(page, String(content), pdfPath);

    await expect(printedPage.locator('body')).toContainText(
      /common denominator.*Audio · .*Video · .*Teacher feedback/s,
    );
    await expect(printedPage.getByRole('img')).toHaveCount(2);
    expect(await printedPage.evaluate(() => document.documentElement.scrollWidth)).toBe(
      PRINTABLE_WIDTH_PX,
    );
    await printedPage.close();
  }
});

async function addGrid(page: Page, fillGrid: (page: Page) => Promise<void>) {
  await addBlock(page, 'grid');
  await fillGrid(page);
  await page.getByTestId('grid-done').click();
  await page.getByTestId('grid-editor').waitFor({ state: 'detached' });
}

async function fillLargestGrid(page: Page) {
  await fillLongDivision(page);
  await page.getByTestId('grid-size').click();
  for (const testId of ['grid-rows', 'grid-columns']) {
    while ((await page.getByTestId(testId).textContent()) !== '30') {
      await page.getByTestId(`${testId}-increase`).dispatchEvent('click');
    }
  }
  await page.getByTestId('sheet-close').click();
  await typeFromCell(page, 5, 29, '9');
}

/** Writes the PDF, and returns the page that it was printed from. */
async function printHtml(page: Page, html: string, pdfPath: string) {
  const printedPage = await page.context().newPage();
  await printedPage.setViewportSize({ width: PRINTABLE_WIDTH_PX, height: 900 });
  await printedPage.setContent(html);
  await printedPage.pdf({ path: pdfPath, preferCSSPageSize: true });
  return printedPage;
}
