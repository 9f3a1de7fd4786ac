import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';
import type { Settings } from '../../src/types/settings';
import { openApp, type OpenAppOptions } from './openApp';

/** One screen or state. Each file in e2e/screens/ exports a list of them as `screens`. */
export type CatalogueScreen = {
  name: string;
  /** How the app starts. The default is the sample notebook. */
  options?: OpenAppOptions;
  /** Navigates from the first screen, in any language, and waits until the target is visible. */
  open: (page: Page, t: TFunction) => Promise<unknown>;
};

type Variant = { viewport: { width: number; height: number }; settings: Partial<Settings> };

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');

export const VARIANTS = {
  standard: { viewport: { width: 390, height: 844 }, settings: {} },
  large: { viewport: { width: 320, height: 640 }, settings: { language: 'es', fontScale: 2 } },
} satisfies Record<string, Variant>;

export function listScreens(): (CatalogueScreen & { area: string })[] {
  return readdirSync(SCREENS_DIRECTORY).flatMap((fileName) => {
    const screens: CatalogueScreen[] = require(path.join(SCREENS_DIRECTORY, fileName)).screens;
    return screens.map((screen) => ({ ...screen, area: path.parse(fileName).name }));
  });
}

export async function openScreen(page: Page, screen: CatalogueScreen, variant: Variant) {
  const settings = { ...variant.settings, ...screen.options?.settings };
  const t = await createInstance().init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: settings.language ?? 'en',
    interpolation: { escapeValue: false },
  });

  await page.setViewportSize(variant.viewport);
  // Without motion, a screen is in its final position as soon as it is visible.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { sample: true, ...screen.options, settings });
  await screen.open(page, t);
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image that is off screen never decodes.
    for (const image of document.images) image.loading = 'eager';
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });
}
