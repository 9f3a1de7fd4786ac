import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('loads the sample notebook only once', async ({ page }) => {
  await openApp(page, { sample: true });

  await page.reload();

  await expect(page.getByText('Maths', { exact: true })).toHaveCount(1);
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

  test('gives the app a window as wide as a phone', async ({ page }) => {
    await page.goto('/');

    const appRoot = page.frameLocator('iframe').locator('#root');

    expect(await appRoot.evaluate(() => window.innerWidth)).toBe(390);
  });

  test('opens empty and offers the sample notebook', async ({ page }) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await expect(app.getByText('Create your first folder')).toBeVisible();

    await page.getByRole('link', { name: 'Load the sample notebook' }).click();

    await expect(app.getByText('Maths', { exact: true })).toBeVisible();
  });
});
