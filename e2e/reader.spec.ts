import { expect, test, type Page } from '@playwright/test';

import { addBlock, getVisible, openLatestClass, openNewClass } from './notebook';
import { closeNoteEditor, pasteIntoNote } from './support/notes';
import { openApp } from './support/openApp';
import { finishUtterance, getUtterance, installSpeechEngine, speakWord } from './support/speech';

async function readSummaryAloud(page: Page, voiceLanguages?: string[]) {
  await installSpeechEngine(page, voiceLanguages);
  await openApp(page, { sample: true });
  await openLatestClass(page, 'summaries');
  await getVisible(page, 'class-block-read-aloud').first().click();
}

async function viewLongNote(page: Page) {
  const lines = Array.from({ length: 200 }, (_, index) => `This is line ${index + 1} of the note`);
  await installSpeechEngine(page);
  await openApp(page);
  await openNewClass(page);
  await addBlock(page, 'text');
  await pasteIntoNote(page, lines.join('\n'));
  await closeNoteEditor(page);
  await page.getByRole('button', { name: 'Keep reading' }).click();
  await expect(getLine(page, 1)).toBeInViewport();
}

function getLine(page: Page, lineNumber: number) {
  return page.getByRole('button', { name: `This is line ${lineNumber} of the note`, exact: true });
}

async function pinchReader(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (span: number) => [
    { id: 0, x: 195 - span / 2, y: 300 },
    { id: 1, x: 195 + span / 2, y: 300 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(20),
  });
  for (let span = 25; span <= 20 * scale; span += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(span),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('follows the sentence and word, and stops on leaving', async ({ page }) => {
  await readSummaryAloud(page);

  await finishUtterance(page);
  await speakWord(page, 'common');

  await expect(page.getByTestId('reader-current-sentence')).toHaveAccessibleName(
    'To add two fractions, first find a common denominator.',
  );
  await expect(page.getByTestId('reader-current-word')).toHaveText('common');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect.poll(() => getUtterance(page)).toBeNull();
});

test("remembers the folder's voice language after a relaunch", async ({ page }) => {
  await readSummaryAloud(page);
  await page.getByTestId('reader-language').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByTestId('reader-language')).toHaveText('ES');

  await page.reload();
  await openLatestClass(page);
  await getVisible(page, 'class-block-read-aloud').first().click();

  await expect.poll(() => getUtterance(page)).toMatchObject({ language: 'es' });
});

test('says so when the device has no speech engine', async ({ page }) => {
  await readSummaryAloud(page, []);

  await expect(page.getByText('Read-aloud not available on this device')).toBeVisible();
});

test('keeps the spoken word in view at 5×', async ({ page }) => {
  await readSummaryAloud(page);
  await page.getByTestId('reader-zoom-toggle').click();
  for (let step = 0; step < 4; step += 1) await page.getByTestId('zoom-in').click();

  await finishUtterance(page);
  await speakWord(page, 'common');

  await expect(page.getByTestId('reader-current-word')).toHaveCSS('font-size', '120px');
  await expect(page.getByTestId('reader-current-word')).toBeInViewport({ ratio: 0.99 });
});

test('scrolls to the sentence being read', async ({ page }) => {
  await viewLongNote(page);
  await page.getByTestId('reader-play').click();

  for (let count = 0; count < 40; count += 1) await finishUtterance(page);

  await expect(getLine(page, 41)).toBeInViewport();
});

test('keeps the reading position when the zoom buttons reflow the text', async ({ page }) => {
  await viewLongNote(page);
  await page.getByTestId('reader-text').hover();
  const rowHeight =
    (await getLine(page, 2).boundingBox())!.y - (await getLine(page, 1).boundingBox())!.y;
  await page.mouse.wheel(0, rowHeight * 99);
  await expect(getLine(page, 100)).toBeInViewport();

  await page.getByTestId('zoom-in').click();
  await expect(getLine(page, 100).getByText('100')).toHaveCSS('font-size', '48px');
  await expect(getLine(page, 100)).toBeInViewport();
  await page.getByTestId('zoom-out').click();
  await expect(getLine(page, 100).getByText('100')).toHaveCSS('font-size', '24px');
  await expect(getLine(page, 100)).toBeInViewport();
});

test('a double tap zooms in on the tapped line, and a second one zooms out', async ({ page }) => {
  await viewLongNote(page);

  await getLine(page, 8).dblclick();
  await expect(page.getByTestId('zoom-level')).toHaveText('2×');
  await expect(getLine(page, 8)).toBeInViewport();
  await getLine(page, 8).dblclick();
  await expect(page.getByTestId('zoom-level')).toHaveText('1×');
});

test('a pinch stops at 5×', async ({ page }) => {
  await viewLongNote(page);

  await pinchReader(page, 18);

  await expect(page.getByTestId('zoom-level')).toHaveText('5×');
});
