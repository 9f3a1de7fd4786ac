import { expect, test } from '@playwright/test';

import { addBlock, getVisible, openBlockMenu, openNewClass } from './notebook';
import { openApp } from './support/openApp';
import { enterPin, setTeacherPin } from './support/teacherPin';

test('acceptance check 10: feedback has the Teacher badge and the student cannot edit it', async ({
  page,
}) => {
  await openApp(page);
  await setTeacherPin(page, '2580');
  await page.reload();
  await openNewClass(page);
  await page.getByRole('tab', { name: 'Teacher' }).click();
  await page.getByTestId('teacher-enter').click();
  await enterPin(page, '2580');
  await addBlock(page, 'text');
  const editor = page.getByTestId('note-editor').contentFrame().locator('[contenteditable=true]');
  await editor.pressSequentially('Check the carry');
  await page.getByTestId('note-done').click();

  await page.getByTestId('teacher-done').click();

  const block = getVisible(page, 'class-block-text');
  await expect(block.getByText('Teacher', { exact: true })).toBeVisible();
  await expect(block).toContainText('Check the carry');
  await openBlockMenu(page, 'text');
  const menu = page.getByTestId('action-menu');
  await expect(menu.getByRole('button', { name: 'Enlarge' })).toBeVisible();
  await expect(menu.getByRole('button', { name: /Edit|Move|Delete/ })).toHaveCount(0);
});
