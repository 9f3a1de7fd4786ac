import { expect, test, type Locator } from '@playwright/test';

import { getVisible, openLatestClass } from './notebook';
import { auditScreen } from './support/auditScreen';
import { openApp } from './support/openApp';

/** Returns the font size of each text element. Icons are hidden from assistive technology. */
function listFontSizes(container: Locator) {
  return container
    .locator('div[dir]:not([aria-hidden])')
    .evaluateAll((texts) => texts.map((text) => parseFloat(getComputedStyle(text).fontSize)));
}

test('acceptance check 9: at 200%, list and note text enlarges without clipping', async ({
  page,
}) => {
  await openApp(page, { sample: true });
  await page.getByTestId('tab-settings').click();

  for (let step = 0; step < 10; step += 1) {
    await page.getByRole('button', { name: 'Increase: Text size' }).click();
  }

  await expect(page.getByTestId('settings-font-scale-value')).toHaveText('200%');
  await page.getByTestId('tab-folders').click();
  await getVisible(page, 'folders-card').first().waitFor();
  expect(Math.min(...(await listFontSizes(getVisible(page, 'folders-card'))))).toBeGreaterThan(23);
  await expect.poll(() => auditScreen(page)).toEqual([]);

  await openLatestClass(page);
  const note = getVisible(page, 'class-block-text').first();
  await note.waitFor();
  expect(await listFontSizes(note)).toContain(36);
  await expect.poll(() => auditScreen(page)).toEqual([]);
});
