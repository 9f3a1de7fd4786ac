import type { Page } from '@playwright/test';

import { addBlock, openLatestClass, openNewClass } from '../notebook';
import { fillLongDivision, fillSubtraction, pressGridTool } from '../support/grid';
import type { CatalogueScreen } from '../support/screenCatalogue';

async function openNewGrid(page: Page) {
  await openNewClass(page);
  await addBlock(page, 'grid');
}

function createEditorScreen(name: string, prepare: (page: Page) => Promise<void>): CatalogueScreen {
  return {
    name,
    options: { sample: false },
    async open(page) {
      await openNewGrid(page);
      await prepare(page);
    },
  };
}

export const screens: CatalogueScreen[] = [
  {
    name: 'block',
    async open(page) {
      await openLatestClass(page, 'homework');
      await page.getByTestId('grid-block').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'sum',
    async open(page) {
      await openLatestClass(page, 'homework');
      await page.getByTestId('grid-block').click();
      await page.getByTestId('grid-cell-4-3').click();
      await page.getByTestId('grid-key-up').click();
    },
  },
  createEditorScreen('subtraction', fillSubtraction),
  createEditorScreen('division', fillLongDivision),
  createEditorScreen('symbols', (page) => page.getByTestId('grid-key-symbols').click()),
  createEditorScreen('letters', (page) => page.getByTestId('grid-key-letters').click()),
  createEditorScreen('lines', (page) => pressGridTool(page, 'grid-line')),
  createEditorScreen('size', (page) => page.getByTestId('grid-size').click()),
];
