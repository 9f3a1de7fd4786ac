import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { BlockKind } from '../../src/types/blockContent';
import { getVisible, openBlockMenu, openFolder } from '../notebook';

export async function searchFor(page: Page, query: string) {
  await page.getByTestId('tab-search').click();
  await page.getByTestId('search-input').fill(query);
}

export async function openRecentlyDeleted(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-recently-deleted').click();
}

export async function deleteBlock(page: Page, kind: BlockKind) {
  const card = await getVisible(page, `class-block-${kind}`).first().elementHandle();
  await openBlockMenu(page, kind);
  await page.getByTestId('block-menu-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await card?.waitForElementState('hidden');
}

export async function openFolderSettings(page: Page, name: string) {
  await openFolder(page, name);
  await page.getByTestId('folder-settings').click();
}

/** Starts and ends on Folders. */
export async function deleteFolder(page: Page, name: string) {
  await openFolderSettings(page, name);
  await page.getByTestId('folder-settings-delete').click();
  await page.getByTestId('dialog-delete').click();
  await page.getByTestId('folder-settings-screen').waitFor({ state: 'detached' });
}

/** Uses the class's menu when large text has folded the share button into it. */
export async function openClassExport(page: Page, scope: 'section' | 'class') {
  await getVisible(page, 'class-menu').waitFor();
  const hasShareButton = await page.getByTestId('class-share').isVisible();
  await page.getByTestId(hasShareButton ? 'class-share' : 'class-menu').click();
  await page.getByTestId(`class-menu-share-${scope}`).click();
}

/** Presses a button that shares a file, which the preview downloads. */
export async function captureSharedFile(page: Page, testId: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    page.getByTestId(testId).click(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
