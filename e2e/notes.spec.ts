import { expect, test, type Page } from '@playwright/test';

import type { Settings } from '../src/types/settings';
import { addBlock, getVisible, openLatestClass, openNewClass } from './notebook';
import { closeNoteEditor, findNoteField, pasteIntoNote } from './support/notes';
import { openApp } from './support/openApp';
import { getUtterance, installSpeechEngine } from './support/speech';

async function openNewNote(page: Page, settings: Partial<Settings> = {}) {
  await openApp(page, { settings });
  await openNewClass(page);
  await addBlock(page, 'text');
  return findNoteField(page);
}

async function relaunchAndOpenNote(page: Page) {
  await page.reload();
  await openLatestClass(page);
  await getVisible(page, 'note-body').click();
  return findNoteField(page);
}

async function toggleFormat(page: Page, name: string, checked: boolean) {
  const button = page.getByRole('switch', { name });
  await button.click();
  await expect(button).toBeChecked({ checked });
}

test('keeps a heading, bold, italics and both lists after a relaunch', async ({ page }) => {
  await openNewNote(page);

  await toggleFormat(page, 'Heading', true);
  await page.keyboard.type('Cells\nThe ');
  await expect(page.getByRole('switch', { name: 'Heading' })).not.toBeChecked();
  await toggleFormat(page, 'Bold', true);
  await page.keyboard.type('nucleus');
  await toggleFormat(page, 'Bold', false);
  await toggleFormat(page, 'Italics', true);
  await page.keyboard.type(' rules');
  await toggleFormat(page, 'Italics', false);
  await page.keyboard.type('.\n');
  await toggleFormat(page, 'Bulleted list', true);
  await page.keyboard.type('Animal\nPlant\n\n');
  await toggleFormat(page, 'Numbered list', true);
  await page.keyboard.type('Look');
  await closeNoteEditor(page);

  const field = await relaunchAndOpenNote(page);
  await expect(field).toHaveJSProperty(
    'innerHTML',
    '<h2>Cells</h2><div>The <b>nucleus</b><i> rules</i>.</div>' +
      '<ul><li>Animal</li><li>Plant</li></ul><ol><li>Look</li></ol>',
  );
});

test('turns a list item into a heading and back', async ({ page }) => {
  await openNewNote(page);
  await page.keyboard.type('Cells');

  await toggleFormat(page, 'Bulleted list', true);
  await toggleFormat(page, 'Heading', true);
  await expect(page.getByRole('switch', { name: 'Bulleted list' })).not.toBeChecked();
  await toggleFormat(page, 'Numbered list', true);
  await expect(page.getByRole('switch', { name: 'Heading' })).not.toBeChecked();
  await closeNoteEditor(page);

  const field = await relaunchAndOpenNote(page);
  await expect(field).toHaveJSProperty('innerHTML', '<ol><li>Cells</li></ol>');
});

test('undoes and redoes typing', async ({ page }) => {
  await openNewNote(page);
  await page.keyboard.type('First');
  await closeNoteEditor(page);
  await getVisible(page, 'note-body').click();
  const field = await findNoteField(page);
  await page.keyboard.type(' second');

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(field).toHaveText('First');
  await page.getByRole('button', { name: 'Redo' }).click();
  await expect(field).toHaveText('First second');
});

test('undoes the first word of a new note', async ({ page }) => {
  const field = await openNewNote(page);
  await page.keyboard.type('Oops', { delay: 60 });

  await expect(async () => {
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(field).toHaveText('', { timeout: 500 });
  }).toPass();
});

test('pastes styled content as text that follows the font scale', async ({ page }) => {
  const field = await openNewNote(page, { fontScale: 1.5 });
  const imageRequests: string[] = [];
  await page.route('**/tracker.png', (route) => {
    imageRequests.push(route.request().url());
    return route.abort();
  });

  await pasteIntoNote(
    page,
    'First line\nSecond <b>line</b>\n\nFourth line',
    `<p style="font: 8px serif; color: red">First line</p>
     <img src="${new URL('/tracker.png', page.url())}" onerror="top.document.title = 'ran'">
     <script>top.document.title = 'ran'</script><p>Second line</p>`,
  );
  await page.keyboard.type('!');

  await expect(field.getByText('First line')).toHaveCSS('font-size', '27px');
  await closeNoteEditor(page);
  await expect(await relaunchAndOpenNote(page)).toHaveJSProperty(
    'innerHTML',
    '<div>First line</div><div>Second &lt;b&gt;line&lt;/b&gt;</div><div><br></div><div>Fourth line!</div>',
  );
  expect(imageRequests).toEqual([]);
});

test('pastes a long text as typed, with its blank lines and indentation', async ({ page }) => {
  await openNewNote(page);
  await page.keyboard.type('Start ');

  await pasteIntoNote(page, `${'<img src=x>\n\n  Indented\n'.repeat(30)}End`);
  await page.keyboard.type('!');
  await closeNoteEditor(page);

  const lines = '&lt;img src=x&gt;</div><div><br></div><div>  Indented</div><div>'.repeat(30);
  await expect(await relaunchAndOpenNote(page)).toHaveJSProperty(
    'innerHTML',
    `<div>Start ${lines}End!</div>`,
  );
});

test('shows, stores and speaks markup characters and emoji as typed', async ({ page }) => {
  const text = `3 < 5 && x > 2 </div> \\n "a" 'b' &amp; 👩‍🔬`;
  await installSpeechEngine(page);
  await openNewNote(page);

  await page.keyboard.type(text);
  await closeNoteEditor(page);

  await expect(getVisible(page, 'note-body')).toHaveText(text);
  await expect(await relaunchAndOpenNote(page)).toHaveText(text);
  await closeNoteEditor(page);
  await getVisible(page, 'class-block-read-aloud').click();
  await expect.poll(() => getUtterance(page)).toMatchObject({ text });
});

test('loses at most 2 s of 30 s of continuous dictation after a kill', async ({ page }) => {
  const wordIntervalMs = 40;
  const wordCount = 30_000 / wordIntervalMs;
  await page.clock.install();
  await openNewNote(page);
  await page.clock.pauseAt(Date.now() + 600_000);

  for (let wordNumber = 1; wordNumber <= wordCount; wordNumber += 1) {
    await page.keyboard.insertText(`${wordNumber} `);
    await page.clock.runFor(wordIntervalMs);
  }
  await page.reload();
  await page.clock.resume();

  const field = await relaunchAndOpenNote(page);
  const recoveredWordCount = (await field.innerText()).trim().split(' ').length;
  expect(recoveredWordCount).toBeGreaterThanOrEqual(wordCount - 2000 / wordIntervalMs);
});

test('saves text typed just before leaving, once', async ({ page }) => {
  const field = await openNewNote(page);

  await field.evaluate(() => {
    document.execCommand('insertText', false, 'Last words');
    setTimeout(
      () => parent.document.querySelector<HTMLElement>('[data-testid=note-done]')?.click(),
      20,
    );
  });

  await expect(getVisible(page, 'note-body')).toHaveText(['Last words']);
});

test('leaves no block for a note that was autosaved and then emptied', async ({ page }) => {
  await openNewNote(page);
  await page.keyboard.type('Temporary');
  await expect(page.getByText('Saved')).toBeVisible();

  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('Backspace');
  await closeNoteEditor(page);

  await expect(page.getByText('Empty note deleted')).toBeVisible();
  await expect(page.getByTestId('class-block-text')).toHaveCount(0);
});

test('applies Lexend, the theme and wide spacing inside the editor', async ({ page }) => {
  const field = await openNewNote(page, { appearance: 'dark', fontScale: 2, hasWideSpacing: true });

  await expect(field).toHaveCSS('color', 'rgb(241, 245, 251)');
  await expect(field).toHaveCSS('font-size', '36px');
  await expect(field).toHaveCSS('line-height', '65px');
  await expect(field).toHaveCSS('letter-spacing', '2.16px');
  const loadedFamilies = await field.evaluate(async (element) => {
    const fontFaces = await document.fonts.load(`16px ${getComputedStyle(element).fontFamily}`);
    return fontFaces.map(({ family }) => family);
  });
  expect(loadedFamilies).toEqual(['Lexend_400Regular']);
});
