import { expect, test as baseTest, type Page } from '@playwright/test';

import { createFolder } from './notebook';
import { setPageVisibility } from './support/camera';
import { openApp } from './support/openApp';

// Playwright's `timezoneId` option cannot change during a test.
const test = baseTest.extend<{ setTimeZone: (timezoneId: string) => Promise<unknown> }>({
  async setTimeZone({ page }, provide) {
    const session = await page.context().newCDPSession(page);
    await provide((timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId }));
  },
});

test.beforeEach(({ setTimeZone }) => setTimeZone('Europe/Madrid'));

async function createItem(page: Page, now: string, due: { date: string; time: string }) {
  await page.clock.install({ time: new Date(now) });
  await openApp(page);
  await createFolder(page, 'Maths');
  await page.getByTestId('tab-agenda').click();
  await page.getByTestId('agenda-add').click();
  await page.getByTestId('agenda-editor-title').fill('Hand in essay');
  await page.getByTestId('agenda-editor-date').click();
  await page.getByTestId('date-picker').fill(due.date);
  await page.getByTestId('agenda-editor-time').click();
  await page.getByTestId('time-picker').fill(due.time);
  await page.getByTestId('agenda-editor-reminder-0').click();
  await page.getByTestId('agenda-editor-save').click();
  await page.getByTestId('agenda-row').waitFor();
}

async function advanceClockTo(page: Page, time: string) {
  await page.clock.fastForward(new Date(time).getTime() - (await page.evaluate(() => Date.now())));
}

test('acceptance check 7: the reminder of an item due in 2 min arrives and opens the item', async ({
  page,
}) => {
  await createItem(page, '2027-01-11T09:00:00+01:00', { date: '2027-01-11', time: '09:02' });
  await page.getByTestId('tab-folders').click();

  await advanceClockTo(page, '2027-01-11T09:02:01+01:00');
  await page.getByTestId('preview-notification').click();

  await expect(page.getByTestId('agenda-editor-title')).toHaveValue('Hand in essay');
});

test('acceptance check 8: an item marked done moves to Done and no notification fires', async ({
  page,
}) => {
  await createItem(page, '2027-01-11T09:00:00+01:00', { date: '2027-01-11', time: '10:00' });

  await page.getByTestId('agenda-row-check').click();
  await expect(page.getByText('Done · 1')).toBeVisible();
  await advanceClockTo(page, '2027-01-11T10:00:05+01:00');

  await expect(page.getByTestId('snackbar')).toBeHidden();
  await expect(page.getByTestId('preview-notification')).toHaveCount(0);
});

test('an item due after the clocks change keeps its time and fires at it', async ({ page }) => {
  await createItem(page, '2027-03-26T12:00:00+01:00', { date: '2027-03-28', time: '09:00' });

  await advanceClockTo(page, '2027-03-28T08:55:00+02:00');
  await expect(page.getByText('Today · 1')).toBeVisible();
  await expect(page.getByTestId('agenda-row')).toContainText('Today, 9:00');
  await expect(page.getByTestId('preview-notification')).toHaveCount(0);

  await advanceClockTo(page, '2027-03-28T09:00:01+02:00');
  await expect(page.getByTestId('preview-notification')).toContainText('Hand in essay');
});

test('a reminder fires at the listed time after a change of time zone', async ({
  page,
  setTimeZone,
}) => {
  await createItem(page, '2027-01-11T09:00:00+01:00', { date: '2027-01-11', time: '18:00' });

  await setPageVisibility(page, 'hidden');
  await setTimeZone('Atlantic/Canary');
  await setPageVisibility(page, 'visible');

  await expect(page.getByTestId('agenda-row')).toContainText('Today, 17:00');
  await advanceClockTo(page, '2027-01-11T17:00:01Z');
  await expect(page.getByTestId('preview-notification')).toContainText('17:00');
});
