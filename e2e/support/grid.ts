import type { Page } from '@playwright/test';

import type { GridCursorMove } from '../../src/types/settings';
import type { LineKind } from '../../src/utils/grid/gridMarks';

const KEY_NAMES: Record<string, string> = { '+': 'plus', '-': 'minus' };

export function getGridCell(page: Page, row: number, col: number) {
  return page.getByTestId(`grid-cell-${row}-${col}`);
}

export async function pressGridKeys(page: Page, keys: string) {
  for (const key of keys) await page.getByTestId(`grid-key-${KEY_NAMES[key] ?? key}`).click();
}

export async function typeFromCell(page: Page, row: number, col: number, keys: string) {
  await getGridCell(page, row, col).click();
  await pressGridKeys(page, keys);
}

export async function typeCarry(page: Page, digit: string) {
  await page.getByTestId('grid-carry').click();
  await pressGridKeys(page, digit);
}

/** With large text, the tool is in the More menu. */
export async function pressGridTool(page: Page, testId: string) {
  await page.getByTestId('grid-carry').waitFor();
  if (await page.getByTestId('grid-more').isVisible()) await page.getByTestId('grid-more').click();
  await page.getByTestId(testId).click();
}

export async function chooseCursorMove(page: Page, cursorMove: GridCursorMove) {
  await pressGridTool(page, 'grid-cursor-move');
  await page.getByTestId(`grid-cursor-move-${cursorMove}`).click();
}

export async function drawLine(page: Page, kind: LineKind) {
  await pressGridTool(page, 'grid-line');
  await page.getByTestId(`grid-line-${kind}`).click();
}

/** Works out 478 + 256 from right to left, as it is taught. */
export async function fillColumnSum(page: Page) {
  await chooseCursorMove(page, 'right');
  await typeFromCell(page, 1, 2, '478');
  await typeFromCell(page, 2, 1, '+256');
  await drawLine(page, 'underRow');
  await chooseCursorMove(page, 'left');
  await typeFromCell(page, 3, 4, '4');
  await typeCarry(page, '1');
  await pressGridKeys(page, '3');
  await typeCarry(page, '1');
  await pressGridKeys(page, '7');
}

/** Works out 52 − 17, borrowing a ten. */
export async function fillSubtraction(page: Page) {
  await chooseCursorMove(page, 'right');
  await typeFromCell(page, 1, 2, '52');
  await typeFromCell(page, 2, 1, '-17');
  await drawLine(page, 'underRow');
  await getGridCell(page, 1, 2).click();
  await pressGridTool(page, 'grid-cross-out');
  await typeCarry(page, '4');
  await getGridCell(page, 1, 3).click();
  await typeCarry(page, '1');
  await typeFromCell(page, 3, 2, '35');
}

/** Works out 156 ÷ 12. */
export async function fillLongDivision(page: Page) {
  await chooseCursorMove(page, 'right');
  await typeFromCell(page, 1, 0, '12156');
  await getGridCell(page, 1, 2).click();
  await drawLine(page, 'divisionOver');
  await typeFromCell(page, 0, 3, '13');
  await typeFromCell(page, 2, 1, '-12');
  await typeFromCell(page, 3, 3, '36');
  await typeFromCell(page, 4, 2, '-36');
  await drawLine(page, 'underRow');
  await typeFromCell(page, 5, 4, '0');
}
