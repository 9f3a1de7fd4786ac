import { expect, type Page } from '@playwright/test';

export async function enterPin(page: Page, pin: string) {
  // The pad ignores keys while it checks the previous entry.
  await expect(page.getByTestId('pin-progress')).toHaveAttribute('aria-label', /^0 /);
  for (const digit of pin) await page.getByTestId(`pin-key-${digit}`).click();
}

export async function openTeacherPinSettings(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-teacher-pin').click();
}

/** Starts on a tab and ends on the Teacher PIN screen. */
export async function setTeacherPin(page: Page, pin: string) {
  await openTeacherPinSettings(page);
  await page.getByTestId('teacher-pin-set').click();
  await enterPin(page, pin);
  await enterPin(page, pin);
  await page.getByTestId('teacher-pin-change').waitFor();
}
