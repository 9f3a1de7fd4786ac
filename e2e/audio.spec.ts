import { expect, test, type Page } from '@playwright/test';

import { addBlock, getVisible, openLatestClass, openNewClass } from './notebook';
import { openApp } from './support/openApp';

async function startRecording(page: Page) {
  await openApp(page);
  await openNewClass(page);
  await addBlock(page, 'audio');
  await expect(page.getByTestId('audio-status')).toContainText('Recording');
}

/** Presses a recorder button in the frame in which the timer first shows `time`. */
async function pressAtTime(page: Page, time: string, testId: string) {
  await page.waitForFunction(
    ([expectedTime, buttonId]) => {
      const findElement = (id?: string) =>
        document.querySelector<HTMLElement>(`[data-testid="${id}"]`);
      const isDue = findElement('audio-timer')?.textContent === expectedTime;
      if (isDue) findElement(buttonId)?.click();
      return isDue;
    },
    [time, testId],
    { timeout: 60_000 },
  );
}

test('acceptance check 5: a 20 s recording shows 0:20 and plays back', async ({ page }) => {
  await startRecording(page);
  await pressAtTime(page, '0:20', 'audio-stop');
  await expect(page.getByTestId('audio-duration')).toHaveText('0:20');

  await page.reload();
  await openLatestClass(page);
  await page.getByRole('button', { name: 'Play: Audio recording' }).click();

  await expect(page.getByTestId('audio-position')).toHaveText(/0:0[2-9]/);
});

test('draws the level of the microphone', async ({ page }) => {
  await startRecording(page);

  // A silent bar is 1 unit long, and the fake microphone beeps.
  await expect(page.getByTestId('audio-meter').locator('path').first()).toHaveAttribute(
    'd',
    /v\d{2,}/,
  );
});

test('records while the student changes section, and plays from a mark', async ({ page }) => {
  await startRecording(page);
  await pressAtTime(page, '0:03', 'audio-mark');
  await page.getByTestId('audio-take-notes').click();
  await page.getByTestId('class-tab-homework').click();
  await expect(getVisible(page, 'audio-bar')).toContainText(/Recording 0:(0[89]|[1-5]\d)/);
  await getVisible(page, 'audio-bar-stop').click();

  await page.getByTestId('class-tab-general').click();
  await expect(page.getByTestId('audio-play')).toBeEnabled();
  await page.getByRole('button', { name: 'Play from the mark at 0:03' }).click();

  await expect(page.getByTestId('audio-position')).toHaveText(/0:0[4-9]/);
});

test('keeps the recording when the app goes to the background', async ({ page }) => {
  await startRecording(page);
  await expect(page.getByTestId('audio-timer')).toHaveText(/0:0[2-9]/);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByRole('alertdialog')).toContainText('is saved in your class');
  await page.getByTestId('dialog-cancel').click();
  await expect(page.getByTestId('audio-duration')).toBeVisible();
});

test('reports a recording that a kill cut off, and leaves no block', async ({ page }) => {
  await startRecording(page);

  await page.reload();

  await expect(page.getByRole('alertdialog')).toContainText('no playable audio');
  await page.getByTestId('dialog-cancel').click();
  await openLatestClass(page);
  await expect(page.getByTestId('class-block-audio')).toHaveCount(0);
});

test('seeks to a tap on the waveform and plays from there', async ({ page }) => {
  await openApp(page, { sample: true });
  await openLatestClass(page);
  const block = getVisible(page, 'class-block-audio').first();

  await block.getByRole('slider').tap();
  await expect(block.getByTestId('audio-position')).toHaveText(/0:1[56]/);

  await block.getByTestId('audio-play').click();
  await expect(block.getByTestId('audio-position')).toHaveText(/0:(1[89]|2\d)/);
});
