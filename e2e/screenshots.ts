import { test } from '@playwright/test';

import { listScreens, openScreen, VARIANTS } from './support/screenCatalogue';

// Lists and canvases draw a few frames after their container appears, and signal nothing.
const DRAW_DELAY_MS = 400;

for (const screen of listScreens()) {
  for (const variant of VARIANTS) {
    test(`${screen.area}/${screen.name} ${variant.name}`, async ({ page }) => {
      await openScreen(page, screen, variant);
      await page.waitForTimeout(DRAW_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${screen.area}/${screen.name}.${variant.name}.png`,
        animations: 'disabled',
      });
    });
  }
}
