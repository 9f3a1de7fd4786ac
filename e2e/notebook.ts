import type { Locator, Page } from '@playwright/test';

import type { BlockKind } from '../src/types/blockContent';
import type { Section } from '../src/types/records';

/** Screens below the current one stay mounted, so a test id can also match hidden elements. */
export function getVisible(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export async function createFolder(page: Page, name: string) {
  await page.getByTestId('folders-add').click();
  await page.getByTestId('folder-editor-name').fill(name);
  await page.getByTestId('folder-editor-save').click();
  await page.getByTestId('folder-editor').waitFor({ state: 'detached' });
}

export async function openFolder(page: Page, name: string) {
  await page.getByTestId('folders-card').filter({ hasText: name }).click();
}

/** Starts on the Folder screen and saves the pre-filled number and date. */
export async function createClass(page: Page, title = '') {
  await page.getByTestId('folder-add-class').click();
  await page.getByTestId('class-editor-title').fill(title);
  await page.getByTestId('class-editor-save').click();
  await page.getByTestId('class-editor').waitFor({ state: 'detached' });
}

/** Starts on an empty notebook and ends in class 1 of a new folder named Maths. */
export async function openNewClass(page: Page) {
  await createFolder(page, 'Maths');
  await openFolder(page, 'Maths');
  await createClass(page);
  await page.getByTestId('folder-class-row').click();
}

/** Opens the most recent class. In the sample notebook it has a block of every kind. */
export async function openLatestClass(page: Page, section: Section = 'general') {
  await page.getByTestId('folders-continue').click();
  await page.getByTestId(`class-tab-${section}`).click();
}

/** Presses a toolbar button, through the Add menu when large text has collapsed the toolbar. */
export async function addBlock(page: Page, kind: BlockKind) {
  const kindButton = page.getByTestId(`class-add-${kind}`);
  const menuButton = page.getByTestId('class-add');
  await kindButton.or(menuButton).first().waitFor();
  if (await menuButton.isVisible()) await menuButton.click();
  await kindButton.click();
}

export async function openBlockMenu(page: Page, kind: BlockKind) {
  await getVisible(page, `class-block-${kind}`).first().getByTestId('class-block-menu').click();
}
