import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createErrorResponse } from '../../test/backupServer/http';
import { InMemoryBackupServer, type Fault } from '../../test/backupServer/InMemoryBackupServer';
import { getVisible, openLatestClass } from '../notebook';
import { openBackupScreen, openFoldersTab, signIn, submitEmail } from '../support/backup';
import { deleteStoredFiles, setPageVisibility } from '../support/camera';
import type { CatalogueScreen } from '../support/screenCatalogue';

const EMAIL = 'student@example.com';
const API_PATH = '/backup-api';
const UPLOAD_ROUTE = /^PUT .backup.media/;
const NEVER = new Promise(() => {});

const options = { apiUrl: API_PATH };

/** Answers the page's API requests from an in-memory server. */
async function serveInMemory(page: Page, faults: Fault[] = []) {
  const server = new InMemoryBackupServer();
  server.faults = faults;
  await page.route(`**${API_PATH}/**`, async (route, request) => {
    const response = await server.handle({
      method: request.method(),
      path: request.url().split(API_PATH)[1] ?? '',
      headers: request.headers(),
      body: request.postDataBuffer() ?? Buffer.alloc(0),
    });
    await (response ? route.fulfill(response) : route.abort());
  });
  return server;
}

async function openSignIn(page: Page, faults?: Fault[]) {
  await serveInMemory(page, faults);
  await openBackupScreen(page);
  await page.getByTestId('backup-sign-in').click();
}

async function openSignedIn(page: Page, faults?: Fault[]) {
  const server = await serveInMemory(page, faults);
  await signIn(page, EMAIL, async () => server.codes.get(EMAIL) ?? '');
  return server;
}

async function openCompleteBackup(page: Page, t: TFunction) {
  const server = await openSignedIn(page);
  await page.getByText(t('backup.status.complete')).waitFor();
  return server;
}

/** The first upload fails, the second succeeds and the third stays in progress. */
async function openBusyQueue(page: Page, t: TFunction) {
  await openSignedIn(page, [
    { route: UPLOAD_ROUTE, count: 1, response: createErrorResponse(500, 'server_error') },
    { route: /^PUT .backup.blocks/, skipCount: 1, delayUntil: NEVER },
  ]);
  await page.getByText(t('backup.item.uploading', { percent: '100%' })).waitFor();
  await page.getByTestId('backup-retry').waitFor();
}

async function openSampleClass(page: Page) {
  await openFoldersTab(page);
  await openLatestClass(page);
}

function deleteClassesOnServer(server: InMemoryBackupServer) {
  const notebook = server.getNotebook(EMAIL);
  for (const record of [...notebook.records.values()]) {
    if (record.type === 'classEntry') {
      const write = { writeId: randomUUID(), updatedAt: Date.now(), deletedAt: Date.now() };
      notebook.store({ ...record, ...write, baseRevision: record.revision });
    }
  }
}

export const screens: CatalogueScreen[] = [
  {
    name: 'signed-out',
    options,
    async open(page) {
      await openBackupScreen(page);
      await page.getByTestId('backup-sign-in').waitFor();
    },
  },
  {
    name: 'sign-in-unreachable',
    options,
    async open(page, t) {
      await openSignIn(page, [{ route: /auth/, drop: 'request' }]);
      await submitEmail(page, EMAIL);
      await page.getByText(t('backup.signIn.unreachable')).waitFor();
    },
  },
  {
    name: 'invalid-code',
    options,
    async open(page, t) {
      await openSignIn(page);
      await submitEmail(page, EMAIL);
      await page.getByTestId('sign-in-code').fill('048213');
      await page.getByText(t('backup.signIn.invalidCode')).first().waitFor();
    },
  },
  { name: 'complete', options, open: openCompleteBackup },
  { name: 'uploading', options, open: openBusyQueue },
  {
    name: 'offline',
    options,
    async open(page, t) {
      await openSignedIn(page, [{ route: UPLOAD_ROUTE, drop: 'request' }]);
      await page.getByText(t('backup.item.waitingForConnection')).first().waitFor();
      await page.context().setOffline(true);
      await page.getByText(t('backup.notices.offline')).waitFor();
    },
  },
  {
    name: 'expired',
    options,
    async open(page, t) {
      (await openCompleteBackup(page, t)).revokeSessions(EMAIL);
      await page.getByTestId('backup-start').click();
      await page.getByTestId('backup-sign-in').waitFor();
      await page.getByTestId('snackbar').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'failed-block',
    options,
    async open(page) {
      const response = createErrorResponse(413, 'quota_exceeded');
      await openSignedIn(page, [{ route: UPLOAD_ROUTE, response }]);
      await openSampleClass(page);
      await getVisible(page, 'block-upload-retry').first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'class-deleted-elsewhere',
    options,
    async open(page, t) {
      const server = await openCompleteBackup(page, t);
      await openSampleClass(page);
      deleteClassesOnServer(server);
      await setPageVisibility(page, 'hidden');
      await setPageVisibility(page, 'visible');
      await page.getByText(t('notebook.class.missingTitle')).waitFor();
    },
  },
  {
    name: 'failed-download',
    options,
    async open(page, t) {
      const server = await openCompleteBackup(page, t);
      server.faults = [{ route: /^GET .backup.media/, response: createErrorResponse(503, 'x') }];
      await deleteStoredFiles(page);
      await page.getByTestId('backup-restore').click();
      await page.getByTestId('snackbar').waitFor();
      await page.getByTestId('snackbar').waitFor({ state: 'detached' });
      await openSampleClass(page);
      await getVisible(page, 'remote-file-download').first().scrollIntoViewIfNeeded();
    },
  },
];
