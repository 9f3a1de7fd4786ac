import type { Page } from '@playwright/test';

import type { CatalogueScreen } from '../support/screenCatalogue';

async function openSettings(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-screen').waitFor();
}

async function openSettingsSheet(page: Page, rowTestId: string) {
  await openSettings(page);
  await page.getByTestId(rowTestId).click();
  await page.getByRole('dialog').waitFor();
}

export const screens: CatalogueScreen[] = [
  { name: 'settings', options: { sample: false }, open: openSettings },
  {
    name: 'high-contrast-wide-spacing',
    options: { sample: false, settings: { isHighContrast: true, hasWideSpacing: true } },
    open: openSettings,
  },
  {
    name: 'appearance',
    options: { sample: false },
    open: (page) => openSettingsSheet(page, 'settings-appearance'),
  },
  {
    name: 'speech-rate',
    options: { sample: false },
    open: (page) => openSettingsSheet(page, 'settings-speech-rate'),
  },
];
