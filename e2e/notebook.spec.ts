import { expect, test, type Page } from '@playwright/test';

import { addBlock, createClass, createFolder, openFolder, openNewClass } from './notebook';
import { writeNote } from './support/notes';
import { openApp } from './support/openApp';

async function openFolderWithClasses(page: Page, classCount: number) {
  await openApp(page);
  await createFolder(page, 'Maths');
  await openFolder(page, 'Maths');
  for (let index = 0; index < classCount; index++) await createClass(page);
}

test('acceptance check 1: a fresh install shows the empty state', async ({ page }) => {
  await openApp(page);

  await expect(page.getByText('Create your first folder')).toBeVisible();
  await expect(page.getByTestId('folders-card')).toHaveCount(0);
});

test('acceptance check 2: a new class pre-fills 3 and today, and is listed first', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-11T12:00:00Z') });
  await openFolderWithClasses(page, 2);

  await page.getByTestId('folder-add-class').click();

  await expect(page.getByTestId('class-editor-number')).toHaveValue('3');
  await expect(page.getByTestId('class-editor-date')).toContainText('Mon 11 Jan');
  await page.getByTestId('class-editor-save').click();
  await expect(page.getByTestId('folder-class-row')).toHaveCount(3);
  await expect(page.locator('[data-testid=folder-class-row]:above(:text("Class 2"))')).toHaveText([
    /Class 3/,
  ]);
});

test('acceptance check 3: a duplicate class number blocks saving', async ({ page }) => {
  await openFolderWithClasses(page, 3);
  await page.getByTestId('folder-add-class').click();

  await page.getByTestId('class-editor-number').fill('3');
  await page.getByTestId('class-editor-save').click();

  await expect(page.getByText('Number already used in this folder')).toBeVisible();
  await expect(page.getByTestId('folder-class-row')).toHaveCount(3);
});

for (const [timezoneId, time] of [
  ['America/Argentina/Buenos_Aires', '2027-01-11T23:30:00-03:00'],
  ['Europe/Madrid', '2027-01-11T00:30:00+01:00'],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`a class created at ${time} has the local date`, async ({ page }) => {
      await page.clock.install({ time: new Date(time) });

      await openFolderWithClasses(page, 1);

      await expect(page.getByTestId('folder-class-row')).toContainText('Mon 11 Jan');
    });
  });
}

test('a dragged block keeps its new index after a relaunch', async ({ page }) => {
  await openApp(page);
  await openNewClass(page);
  for (const text of ['First note', 'Second note']) {
    await addBlock(page, 'text');
    await writeNote(page, text);
  }
  const blocks = page.getByTestId('class-block-text');
  await expect(blocks).toHaveCount(2);
  const box = (await blocks.first().boundingBox())!;

  await page.mouse.move(box.x + 120, box.y + 24);
  await page.mouse.down();
  // The drag starts after a long press.
  await page.waitForTimeout(1500);
  await page.mouse.move(box.x + 120, box.y + 24 + box.height * 1.2, { steps: 20 });
  await page.mouse.up();

  await expect(blocks.first()).toContainText('Second note');
  await page.getByTestId('header-back').filter({ visible: true }).click();
  await page.reload();
  await page.getByTestId('folders-continue').click();
  await expect(blocks.first()).toContainText('Second note');
});
