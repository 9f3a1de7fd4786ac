import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createTestItem } from '../../../test/agendaFactories';
import { createPhotoContent } from '../../../test/cameraFactories';
import { createTestBlock, createTestClass, createTestNote } from '../../../test/factories';
import { deleteTestRecord } from '../../../test/libraryFactories';
import { pressTestId } from '../../../test/notebookNavigation';
import { renderBiology, type Biology } from '../../../test/renderBiology';
import { enterPin, setTestPin, TEST_PIN } from '../../../test/teacherPin';
import { keepConflictCopy } from '../../services/blocks';
import type { ServiceContext } from '../../services/ServiceContext';

async function openRecentlyDeleted() {
  await pressTestId('tab-settings');
  await pressTestId('settings-recently-deleted');
}

async function seedDeletedFeedback(context: ServiceContext, { classId }: Biology) {
  const feedback = await createTestNote(context, { classId, section: 'teacher' }, 'Muy bien');
  await deleteTestRecord(context, 'block', feedback.id);
  await setTestPin(context);
}

it('restores a folder with its reminders', async () => {
  const { adapters } = await renderBiology(async (context, { folderId }) => {
    await createTestItem(context, { folderId, reminderOffsetMin: 0 });
    await deleteTestRecord(context, 'folder', folderId);
  });
  await openRecentlyDeleted();
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  expect(adapters.reminders.scheduled.size).toBe(0);

  await pressTestId('trash-entry-restore');

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
  await waitFor(() => expect(adapters.reminders.scheduled.size).toBe(1));
});

it('restores a note with its class, and says that the class has a new number', async () => {
  await renderBiology(async (context, { folderId, classId, note }) => {
    await deleteTestRecord(context, 'block', note.id);
    await deleteTestRecord(context, 'classEntry', classId);
    await createTestClass(context, { folderId, number: 9 });
  });
  await openRecentlyDeleted();

  fireEvent.press(await screen.findByRole('button', { name: /^Restore: La célula/ }));

  expect(await screen.findByText('Number 9 was taken, so it is now class 10')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});

it('labels a replaced version and gives it no deadline', async () => {
  await renderBiology((context, { note }) =>
    context.database.write((session) => keepConflictCopy(session, note)),
  );

  await openRecentlyDeleted();

  expect(await screen.findByText('Replaced version')).toBeOnTheScreen();
  expect(screen.getByText('Kept until you delete it')).toBeOnTheScreen();
});

it('shows a photo and its space, and frees it when emptied', async () => {
  const { adapters } = await renderBiology(async (context, { target }) => {
    const photo = await createTestBlock(context, target, await createPhotoContent(context));
    await deleteTestRecord(context, 'block', photo.id);
  });
  await openRecentlyDeleted();
  expect(await screen.findByTestId('trash-entry-image')).toBeOnTheScreen();
  expect(screen.getByText(/^Emptying frees [\d.]+ kB$/)).toBeOnTheScreen();

  await pressTestId('trash-empty');
  await pressTestId('dialog-confirm');

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
  expect(adapters.fileStorage.files.size).toBe(0);
});

it('erases the words of a permanently deleted note from the search index', async () => {
  const { adapters } = await renderBiology((context, { note }) =>
    deleteTestRecord(context, 'block', note.id),
  );
  const countIndexPages = () =>
    adapters.sqlite
      .openTestConnection()
      .execute(
        "select count(*) from search_index_data where instr(block, cast('nidad' as blob))",
        [],
      );
  await openRecentlyDeleted();
  expect(await countIndexPages()).toEqual([[1]]);

  await pressTestId('trash-entry-purge');
  await pressTestId('dialog-confirm');

  await waitFor(async () => expect(await countIndexPages()).toEqual([[0]]));
});

it('asks for the PIN before it restores feedback', async () => {
  await renderBiology(seedDeletedFeedback);
  await openRecentlyDeleted();

  await pressTestId('trash-entry-restore');
  await enterPin(TEST_PIN);

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});

it('keeps feedback when emptying gets no PIN', async () => {
  await renderBiology(seedDeletedFeedback);
  await openRecentlyDeleted();

  await pressTestId('trash-empty');
  await pressTestId('dialog-confirm');
  fireEvent.press(within(await screen.findByTestId('pin-pad')).getByTestId('header-back'));

  expect(await screen.findByText('Muy bien')).toBeOnTheScreen();
});

it('keeps the entry and says why when a restore fails', async () => {
  const { adapters } = await renderBiology((context, { note }) =>
    deleteTestRecord(context, 'block', note.id),
  );
  await openRecentlyDeleted();
  adapters.sqlite.failAllWrites();

  await pressTestId('trash-entry-restore');

  expect(await screen.findByText(/Your phone is full/)).toBeOnTheScreen();
  expect(screen.getByTestId('trash-entry')).toBeOnTheScreen();
});
