import { expect, test } from '@playwright/test';

import { auditScreen } from './support/auditScreen';
import { listScreens, openScreen, VARIANTS } from './support/screenCatalogue';

// Text clips first at 200% on a narrow screen, and touch targets are smallest at 100%.
const AUDITED_VARIANTS = VARIANTS.filter(({ name }) => name === 'large' || name === 'light');

// Lists and headers measure themselves a few frames after they appear, and signal nothing.
const LAYOUT_DELAY_MS = 400;

for (const screen of listScreens()) {
  for (const variant of AUDITED_VARIANTS) {
    test(`${screen.area}/${screen.name} ${variant.name} is accessible`, async ({ page }) => {
      await openScreen(page, screen, variant);
      await page.waitForTimeout(LAYOUT_DELAY_MS);

      expect(await auditScreen(page)).toEqual([]);
    });
  }
}
