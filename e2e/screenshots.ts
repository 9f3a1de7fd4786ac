import { test, type Page } from '@playwright/test';

import { listScreens, openScreen, VARIANTS } from './support/screenCatalogue';

// Lists and canvases draw a few frames after their container appears, and signal nothing.
const DRAW_DELAY_MS = 500;
const TABLET_VIEWPORT = { width: 1180, height: 820 };
const LANDSCAPE_VIEWPORT = { width: 780, height: 360 };

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(DRAW_DELAY_MS);
  await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
}

for (const screen of listScreens()) {
  const name = `${screen.area}/${screen.name}`;

  // The app follows the system's theme and the window, so one launch gives four pictures.
  test(`${name} light, dark, tablet and landscape`, async ({ page }) => {
    await openScreen(page, screen, VARIANTS.standard);
    await saveScreenshot(page, `${name}.light`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(page, `${name}.dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(TABLET_VIEWPORT);
    await saveScreenshot(page, `${name}.tablet`);
    await page.setViewportSize(LANDSCAPE_VIEWPORT);
    await saveScreenshot(page, `${name}.landscape`);
  });

  test(`${name} large`, async ({ page }) => {
    await openScreen(page, screen, VARIANTS.large);
    await saveScreenshot(page, `${name}.large`);
  });
}
