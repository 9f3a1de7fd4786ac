import { expect, test } from '@playwright/test';

import { auditScreen } from './support/auditScreen';
import { listScreens, openScreen, VARIANTS } from './support/screenCatalogue';

// Lists and headers measure themselves a few frames after they appear, and signal nothing.
const LAYOUT_DELAY_MS = 400;

for (const screen of listScreens()) {
  // Text clips first at 200% on a narrow screen, and touch targets are smallest at 100%.
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${screen.area}/${screen.name} ${variantName} is accessible`, async ({ page }) => {
      await openScreen(page, screen, variant);
      await page.waitForTimeout(LAYOUT_DELAY_MS);

      expect(await auditScreen(page)).toEqual([]);
    });
  }
}
