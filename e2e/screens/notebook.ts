import {
  createFolder,
  openBlockMenu,
  openFolder,
  openLatestClass,
  openNewClass,
} from '../notebook';
import type { CatalogueScreen } from '../support/screenCatalogue';

export const screens: CatalogueScreen[] = [
  {
    name: 'folders-empty',
    options: { sample: false },
    open: (page) => page.getByTestId('folders-restore').waitFor(),
  },
  { name: 'folders', open: (page) => page.getByTestId('folders-continue').waitFor() },
  {
    name: 'folder-editor',
    async open(page) {
      await page.getByTestId('folders-add').click();
      await page.getByTestId('folder-editor-name').fill('Chemistry');
    },
  },
  {
    name: 'folder-menu',
    async open(page) {
      await page.getByTestId('folders-card').first().click({ delay: 700 });
      await page.getByTestId('folder-menu-delete').waitFor();
    },
  },
  {
    name: 'folder',
    async open(page) {
      await openFolder(page, 'Maths');
      await page.getByTestId('folder-class-row').first().waitFor();
    },
  },
  {
    name: 'folder-empty',
    options: { sample: false },
    async open(page, t) {
      await createFolder(page, 'Ciencias de la naturaleza');
      await openFolder(page, 'Ciencias');
      await page.getByText(t('notebook.folder.emptyTitle')).waitFor();
    },
  },
  {
    name: 'folder-settings',
    async open(page) {
      await openFolder(page, 'Maths');
      await page.getByTestId('folder-settings').click();
      await page.getByTestId('folder-settings-delete').waitFor();
    },
  },
  {
    name: 'folder-delete',
    async open(page) {
      await openFolder(page, 'Maths');
      await page.getByTestId('folder-settings').click();
      await page.getByTestId('folder-settings-delete').click();
      await page.getByTestId('dialog-purge').waitFor();
    },
  },
  {
    name: 'class-editor-duplicate',
    async open(page, t) {
      await openFolder(page, 'Maths');
      await page.getByTestId('folder-add-class').click();
      await page.getByTestId('class-editor-number').fill('3');
      await page.getByTestId('class-editor-save').click();
      await page.getByText(t('common.errors.duplicate_class_number')).waitFor();
    },
  },
  {
    name: 'class',
    async open(page) {
      await openLatestClass(page);
      await page.getByTestId('class-block-text').first().waitFor();
    },
  },
  {
    name: 'class-empty',
    options: { sample: false },
    async open(page, t) {
      await openNewClass(page);
      await page.getByText(t('notebook.class.empty.general.title')).waitFor();
    },
  },
  {
    name: 'class-menu',
    async open(page) {
      await openLatestClass(page);
      await page.getByTestId('class-menu').click();
      await page.getByTestId('class-menu-delete').waitFor();
    },
  },
  {
    name: 'block-menu',
    async open(page) {
      await openLatestClass(page);
      await openBlockMenu(page, 'text');
      await page.getByTestId('block-menu-delete').waitFor();
    },
  },
  {
    name: 'block-move',
    async open(page) {
      await openLatestClass(page);
      await openBlockMenu(page, 'text');
      await page.getByTestId('block-menu-move').click();
      await page.getByTestId('move-block-section-homework').click();
    },
  },
  {
    name: 'block-caption',
    async open(page) {
      await openLatestClass(page, 'homework');
      await openBlockMenu(page, 'grid');
      await page.getByTestId('block-menu-caption').click();
      await page.getByTestId('caption-editor-text').fill('478 + 256');
    },
  },
  {
    name: 'startup-error',
    options: { sample: false },
    async open(page) {
      await page.addInitScript(() => {
        Worker.prototype.postMessage = () => {
          throw new Error('The SQLite worker is unreachable');
        };
      });
      await page.reload();
      await page.getByTestId('fatal-error-screen').waitFor();
    },
  },
  {
    name: 'block-deleted',
    async open(page) {
      await openLatestClass(page);
      await openBlockMenu(page, 'text');
      await page.getByTestId('block-menu-delete').click();
      await page.getByTestId('dialog-confirm').click();
      await page.getByTestId('snackbar-action').waitFor();
    },
  },
];
