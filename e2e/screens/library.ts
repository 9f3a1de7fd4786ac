import { openLatestClass, openNewClass } from '../notebook';
import {
  deleteBlock,
  deleteFolder,
  openClassExport,
  openRecentlyDeleted,
  searchFor,
} from '../support/library';
import type { CatalogueScreen } from '../support/screenCatalogue';

export const screens: CatalogueScreen[] = [
  {
    name: 'search',
    options: { sample: false },
    async open(page, t) {
      await page.getByTestId('tab-search').click();
      await page.getByText(t('search.introTitle')).waitFor();
    },
  },
  {
    name: 'search-results',
    async open(page) {
      await searchFor(page, 'frac');
      await page.getByTestId('search-result').first().waitFor();
    },
  },
  {
    name: 'search-no-results',
    async open(page) {
      await searchFor(page, 'frac');
      await page.getByTestId('search-filter').click();
      await page.getByRole('radio', { name: 'Biology' }).click();
      await page.getByTestId('search-all-folders').waitFor();
    },
  },
  {
    name: 'export',
    async open(page) {
      await openLatestClass(page);
      await openClassExport(page, 'class');
      await page.getByTestId('export-share').waitFor();
    },
  },
  {
    name: 'export-empty',
    options: { sample: false },
    async open(page, t) {
      await openNewClass(page);
      await page.getByTestId('class-menu').waitFor();
      await openClassExport(page, 'section');
      await page.getByText(t('export.nothingToShare')).waitFor();
    },
  },
  {
    name: 'trash',
    async open(page) {
      await deleteFolder(page, 'Biology');
      await openLatestClass(page);
      await deleteBlock(page, 'text');
      await deleteBlock(page, 'photo');
      await page.getByTestId('header-back').filter({ visible: true }).click();
      await page.getByTestId('snackbar').waitFor({ state: 'detached' });
      await openRecentlyDeleted(page);
      await page.getByTestId('trash-entry').first().waitFor();
    },
  },
  {
    name: 'trash-empty',
    options: { sample: false },
    async open(page, t) {
      await openRecentlyDeleted(page);
      await page.getByText(t('trash.noEntriesTitle')).waitFor();
    },
  },
];
