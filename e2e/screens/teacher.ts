import type { Page } from '@playwright/test';

import { openLatestClass } from '../notebook';
import type { CatalogueScreen } from '../support/screenCatalogue';
import { enterPin, openTeacherPinSettings, setTeacherPin } from '../support/teacherPin';

async function openLockedSection(page: Page) {
  await setTeacherPin(page, '1234');
  await page.reload();
  await openLatestClass(page, 'teacher');
  await page.getByTestId('teacher-enter').waitFor();
}

async function openPinPad(page: Page) {
  await openLockedSection(page);
  await page.getByTestId('teacher-enter').click();
  await page.getByTestId('pin-pad').waitFor();
}

async function openResetDialog(page: Page) {
  await openPinPad(page);
  await page.getByTestId('pin-forgot').click();
  await page.getByTestId('dialog').waitFor();
}

async function enterTeacherMode(page: Page) {
  await openLatestClass(page, 'teacher');
  await page.getByTestId('teacher-enter').click();
  await page.getByTestId('teacher-banner').waitFor();
}

export const screens: CatalogueScreen[] = [
  {
    name: 'pin-off',
    options: { sample: false },
    async open(page) {
      await openTeacherPinSettings(page);
      await page.getByTestId('teacher-pin-set').waitFor();
    },
  },
  { name: 'pin-on', options: { sample: false }, open: (page) => setTeacherPin(page, '1234') },
  {
    name: 'pin-pad',
    async open(page) {
      await openPinPad(page);
      await enterPin(page, '12');
    },
  },
  {
    name: 'pin-lockout',
    async open(page) {
      await openPinPad(page);
      for (const pin of ['0000', '1111', '2222']) await enterPin(page, pin);
      await page.getByRole('button', { name: '0', exact: true, disabled: true }).waitFor();
    },
  },
  { name: 'forgot-pin', open: openResetDialog },
  {
    name: 'locked-with-pending-reset',
    async open(page) {
      await openResetDialog(page);
      await page.getByTestId('dialog-confirm').click();
      await page.getByTestId('pin-pad').getByTestId('header-back').click();
      await page.getByTestId('class-screen').getByTestId('pin-reset-notice').waitFor();
    },
  },
  { name: 'mode', open: enterTeacherMode },
  {
    name: 'label',
    async open(page) {
      await enterTeacherMode(page);
      await page.getByTestId('teacher-edit-label').click();
      await page.getByTestId('teacher-label').waitFor();
    },
  },
];
