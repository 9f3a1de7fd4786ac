import { createFolder, openFolder, openLatestClass } from '../notebook';
import type { CatalogueScreen } from '../support/screenCatalogue';

export const screens: CatalogueScreen[] = [
  {
    name: 'list',
    async open(page) {
      await page.getByTestId('tab-agenda').click();
      await page.getByTestId('agenda-row').first().waitFor();
    },
  },
  {
    name: 'empty',
    options: { sample: false },
    async open(page, t) {
      await createFolder(page, 'Maths');
      await page.getByTestId('tab-agenda').click();
      await page.getByText(t('agenda.empty.message')).waitFor();
    },
  },
  {
    name: 'folder-reminders-off',
    async open(page) {
      await page.evaluate(() => localStorage.setItem('reminderPermission', 'denied'));
      await openFolder(page, 'Maths');
      await page.getByTestId('folder-agenda').click();
      await page.getByTestId('agenda-turn-on-reminders').waitFor();
    },
  },
  {
    name: 'editor',
    async open(page, t) {
      await openLatestClass(page, 'homework');
      await page.getByTestId('class-add-to-agenda').click();
      await page.getByTestId('agenda-editor-day-0').click();
      await page.getByTestId('agenda-editor-reminder-1440').click();
      await page.getByText(t('agenda.reminderPassed')).waitFor();
    },
  },
];
