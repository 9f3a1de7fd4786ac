import { expect, type Locator, type Page } from '@playwright/test';

/** The editable element inside pell's page, once it has the focus. */
export async function findNoteField(page: Page): Promise<Locator> {
  const field = page.getByTestId('note-editor').contentFrame().getByRole('textbox');
  await expect(field).toBeFocused();
  return field;
}

export async function closeNoteEditor(page: Page) {
  await page.getByTestId('note-done').click();
  await page.getByTestId('note-screen').waitFor({ state: 'detached' });
}

/** Types into the open editor and returns to the class. */
export async function writeNote(page: Page, text: string) {
  await findNoteField(page);
  await page.keyboard.type(text);
  await closeNoteEditor(page);
}

/** Pastes through the system clipboard, so that the browser's default handling applies. */
export async function pasteIntoNote(page: Page, text: string, html = '') {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const field = await findNoteField(page);
  await field.evaluate(
    (_element, formats) => navigator.clipboard.write([new ClipboardItem(formats)]),
    { 'text/plain': text, ...(html && { 'text/html': html }) },
  );
  await page.keyboard.press('ControlOrMeta+V');
}
