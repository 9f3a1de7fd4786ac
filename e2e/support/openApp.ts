import type { Page } from '@playwright/test';

import type { Settings } from '../../src/types/settings';
import { serializeSettings, SETTINGS_STORAGE_KEY } from '../../test/serializeSettings';

export type OpenAppOptions = {
  /** Loads the sample notebook. The notebook is empty otherwise. */
  sample?: boolean;
  settings?: Partial<Settings>;
  apiUrl?: string;
};

// Metro builds the bundle on the first request when PREVIEW_URL is set.
const START_TIMEOUT_MS = 150_000;

/** Opens the preview and waits for its first screen. `page.reload()` then relaunches the app. */
export async function openApp(page: Page, { sample, settings = {}, apiUrl }: OpenAppOptions = {}) {
  page.on('pageerror', (error) => console.error(`Uncaught error in the app: ${error.stack}`));
  await page.addInitScript(
    ({ key, value }) => {
      // Settings that the app has stored take precedence after a reload.
      if (window === window.top && !localStorage.getItem(key)) localStorage.setItem(key, value);
    },
    { key: SETTINGS_STORAGE_KEY, value: serializeSettings(settings) },
  );

  const query = new URLSearchParams({ frame: '0' });
  if (sample) query.set('sample', '1');
  if (apiUrl) query.set('apiUrl', apiUrl);
  const response = await page.goto(`/?${query}`, { timeout: START_TIMEOUT_MS });
  if (!response?.ok()) throw new Error(`The preview responded with status ${response?.status()}`);

  const startError = await Promise.race([
    page.waitForEvent('pageerror', { timeout: 0 }),
    page.locator('#root [role="button"]').first().waitFor({ timeout: START_TIMEOUT_MS }),
  ]);
  if (startError) throw startError;
}
