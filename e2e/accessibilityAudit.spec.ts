import { expect, test } from '@playwright/test';

import { auditScreen } from './support/auditScreen';
import { openApp } from './support/openApp';

const TITLE = '[data-testid=settings-screen] [role=heading]';
const BUTTON = '[data-testid=settings-font-scale-increase]';

// Each style sheet breaks the Settings screen in one way.
const STYLE_FAULTS = [
  { problem: 'Clipped text', css: `${TITLE} { height: 8px; overflow: hidden }` },
  { problem: 'Word split across lines', css: `${TITLE} { width: 30px }` },
  {
    problem: 'Overlapping text',
    css: '[data-testid=settings-font-scale-value] { position: absolute; left: 0 }',
  },
  { problem: 'Small touch target', css: `${BUTTON} { min-width: 0; width: 30px !important }` },
  { problem: 'axe color-contrast', css: `${TITLE} { color: #CCC !important }` },
];

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-screen').waitFor();
});

for (const { problem, css } of STYLE_FAULTS) {
  test(`the audit reports "${problem}" on a broken screen`, async ({ page }) => {
    await page.addStyleTag({ content: css });

    expect(await auditScreen(page)).toContainEqual(expect.stringContaining(problem));
  });
}

test('the audit reports a control without a label', async ({ page }) => {
  await page.locator(BUTTON).evaluate((button) => button.removeAttribute('aria-label'));

  expect(await auditScreen(page)).toContainEqual(expect.stringContaining('axe button-name'));
});
