import { expect, test } from '@playwright/test';

import { addBlock, openLatestClass, openNewClass } from './notebook';
import {
  fillColumnSum,
  fillLongDivision,
  fillSubtraction,
  getGridCell,
  typeFromCell,
} from './support/grid';
import { openApp } from './support/openApp';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openNewClass(page);
  await page.getByTestId('class-tab-homework').click();
  await addBlock(page, 'grid');
});

test('acceptance check 6: a 6×6 grid with "12" and "+" reopens with the same values', async ({
  page,
}) => {
  await typeFromCell(page, 0, 1, '12');
  await typeFromCell(page, 1, 0, '+');
  await page.getByTestId('grid-done').click();
  await page.getByTestId('grid-block').waitFor();

  await page.reload();
  await openLatestClass(page, 'homework');
  await page.getByTestId('grid-block').click();

  await expect(page.getByText('6 rows × 6 columns')).toBeVisible();
  await expect(getGridCell(page, 0, 1)).toHaveText('12');
  await expect(getGridCell(page, 1, 0)).toHaveText('+');
});

test('a sum takes its carries without leaving the answer row', async ({ page }) => {
  await fillColumnSum(page);

  await expect(getGridCell(page, 0, 2)).toHaveAccessibleName('Row 1, column 3, empty, carry 1');
  await expect(getGridCell(page, 3, 2)).toHaveAccessibleName('Row 4, column 3, 7');
});

test('a subtraction crosses out the digit that lends', async ({ page }) => {
  await fillSubtraction(page);

  await expect(getGridCell(page, 1, 2)).toHaveAccessibleName(
    'Row 2, column 3, 5, crossed out, carry 4',
  );
});

test('a long division has a line beside and over the dividend', async ({ page }) => {
  await fillLongDivision(page);

  await expect(getGridCell(page, 1, 2)).toHaveAccessibleName(/1, line on the left$/);
  await expect(getGridCell(page, 0, 4)).toHaveAccessibleName(/3, line below$/);
});

test('the active cell stays in view in a grid wider than the screen', async ({ page }) => {
  await page.getByTestId('grid-size').click();
  await page.getByRole('button', { name: 'Increase: Columns' }).click({ clickCount: 6, delay: 50 });
  await page.getByTestId('sheet-close').click();

  for (let step = 0; step < 9; step++) await page.getByTestId('grid-key-right').click();

  await expect(getGridCell(page, 1, 10)).toBeInViewport({ ratio: 0.99 });
});
