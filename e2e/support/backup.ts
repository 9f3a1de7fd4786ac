import { expect, type Page } from '@playwright/test';

import { getVisible } from '../notebook';

/** Goes back until the tab bar shows. An editor that is saving can close by itself meanwhile. */
async function returnToTabs(page: Page) {
  const settingsTab = getVisible(page, 'tab-settings');
  await expect(async () => {
    if (await settingsTab.isHidden())
      await getVisible(page, 'header-back').click({ timeout: 2000 });
    expect(await settingsTab.isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

export async function openFoldersTab(page: Page) {
  await returnToTabs(page);
  await page.getByTestId('tab-folders').click();
}

export async function openBackupScreen(page: Page) {
  await returnToTabs(page);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-backup').click();
}

export async function submitEmail(page: Page, email: string) {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-send').click();
}

/** Starts on the sign-in screen and ends on the Backup screen. */
export async function submitSignIn(
  page: Page,
  email: string,
  readCode: (email: string) => Promise<string>,
) {
  await submitEmail(page, email);
  await page.getByTestId('sign-in-code').waitFor();
  await page.getByTestId('sign-in-code').fill(await readCode(email));
  await page.getByTestId('backup-overview').waitFor();
}

export async function signIn(
  page: Page,
  email: string,
  readCode: (email: string) => Promise<string>,
) {
  await openBackupScreen(page);
  await page.getByTestId('backup-sign-in').click();
  await submitSignIn(page, email, readCode);
}

export function expectCompleteBackup(page: Page) {
  return expect(page.getByTestId('backup-status')).toHaveText('Everything is backed up', {
    timeout: 60_000,
  });
}

/** Returns the sorted SHA-256 digests of the files in the preview's documents directory, thumbnails aside. */
export function readFileChecksums(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('documents');
    const checksums: string[] = [];
    for await (const name of directory.keys()) {
      if (name.includes('thumbnail')) continue;
      const file = await (await directory.getFileHandle(name)).getFile();
      const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
      checksums.push(btoa(String.fromCharCode(...new Uint8Array(digest))));
    }
    return checksums.sort();
  });
}
