import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestContext } from '../../../test/createTestContext';
import { createTestClass, createTestFolder, createTestNote } from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { renderApp } from '../../../test/renderApp';
import { findRecord } from '../../db/repositories/records';

async function seedTwoNotes(context: TestContext) {
  const classEntry = await createTestClass(context);
  const target = { classId: classEntry.id, section: 'general' } as const;
  await createTestNote(context, target, 'First note');
  await createTestNote(context, target, 'Second note');
  return classEntry;
}

async function submitFolderName(name: string) {
  fireEvent.changeText(await screen.findByTestId('folder-editor-name'), name);
  await pressTestId('folder-editor-save');
}

async function chooseFolderAction(testId: string) {
  fireEvent(await screen.findByTestId('folders-card'), 'longPress');
  await pressTestId(testId);
}

async function chooseFirstBlockAction(testId: string) {
  const [menuButton] = await screen.findAllByTestId('class-block-menu');
  fireEvent.press(menuButton!);
  await pressTestId(testId);
}

describe('Folders', () => {
  it('keeps a new folder after a kill', async () => {
    const { relaunch } = await renderApp();
    await pressTestId('folders-add');
    await submitFolderName('  Chemistry ');
    await screen.findByTestId('folders-card');

    await relaunch();

    expect(await screen.findByText('Chemistry')).toBeOnTheScreen();
  });

  it('names the cause when the name is blank', async () => {
    await renderApp();
    await pressTestId('folders-add');

    await submitFolderName('   ');

    expect(await screen.findByText('This can’t be empty')).toBeOnTheScreen();
  });

  it('keeps the typed name when the disk is full', async () => {
    const { adapters } = await renderApp();
    await pressTestId('folders-add');
    adapters.sqlite.failAllWrites();

    await submitFolderName('Chemistry');

    expect(await screen.findByTestId('snackbar')).toHaveTextContent(/space|full/);
    expect(screen.getByTestId('folder-editor-name')).toHaveDisplayValue('Chemistry');
  });

  it('renames a folder from its long-press menu', async () => {
    await renderApp({ seed: createTestFolder });
    await chooseFolderAction('folder-menu-rename');

    await submitFolderName('Algebra');

    expect(await screen.findByText('Algebra')).toBeOnTheScreen();
  });

  it('states the class count before it deletes a folder', async () => {
    await renderApp({ seed: createTestClass });

    await chooseFolderAction('folder-menu-delete');

    expect(await screen.findByText(/^It has 1 class\./)).toBeOnTheScreen();
  });

  it('erases a folder that is deleted permanently', async () => {
    const { context, seeded } = await renderApp({ seed: createTestFolder });
    await chooseFolderAction('folder-menu-delete');

    await pressTestId('dialog-purge');

    await screen.findByText('Create your first folder');
    expect(
      await context.database.read((session) => findRecord(session, 'folder', seeded.id)),
    ).toBeNull();
  });
});

describe('Folder', () => {
  it('shows the empty state', async () => {
    await renderApp({ seed: createTestFolder });

    await pressTestId('folders-card');

    expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
  });

  it('names the sections with content in a row’s label', async () => {
    await renderApp({ seed: seedTwoNotes });

    await pressTestId('folders-card');

    expect(await screen.findByTestId('folder-class-row')).toHaveAccessibleName(
      /With content: General$/,
    );
  });
});

describe('Class', () => {
  beforeEach(async () => {
    await renderApp({ seed: seedTwoNotes });
    await openLatestClass();
  });

  it('selects the tab of the page that was swiped to', async () => {
    fireEvent(screen.getByTestId('pager'), 'pageChange', 1);

    expect(await screen.findByText('No summaries yet')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Summaries' })).toBeSelected();
  });

  it('moves a block down from its menu', async () => {
    await chooseFirstBlockAction('block-menu-move-down');

    await waitFor(() =>
      expect(screen.getAllByTestId('class-block-text')[0]).toHaveTextContent(/Second note/),
    );
  });

  it('moves a block to another section', async () => {
    await chooseFirstBlockAction('block-menu-move');
    await pressTestId('move-block-section-homework');
    await waitFor(() => expect(screen.getByTestId('move-block-confirm')).toBeEnabled());

    await pressTestId('move-block-confirm');

    await screen.findByText('Moved to Homework');
    await pressTestId('class-tab-homework');
    expect(await screen.findByText('First note')).toBeOnTheScreen();
  });

  it('brings a deleted block back with Undo', async () => {
    await chooseFirstBlockAction('block-menu-delete');
    await pressTestId('dialog-confirm');
    await screen.findByTestId('snackbar');
    await waitFor(() => expect(screen.queryByText('First note')).toBeNull());

    await pressTestId('snackbar-action');

    expect(await screen.findByText('First note')).toBeOnTheScreen();
  });

  it('leaves the screen when the class is deleted', async () => {
    await pressTestId('class-menu');
    await pressTestId('class-menu-delete');

    await pressTestId('dialog-confirm');

    expect(await screen.findByText('0 classes')).toBeOnTheScreen();
  });
});

describe('start-up', () => {
  it('opens the same notebook after a failed open and a retry', async () => {
    const adapters = createFakeAdapters();
    jest.spyOn(adapters, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp({ adapters, seed: createTestFolder });
    await screen.findByText('Your notebook didn’t open');

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Maths')).toBeOnTheScreen();
  });

  it('shows the crash screen when a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const adapters = createFakeAdapters();
    adapters.Pager = () => {
      throw new Error('Render failed');
    };
    await renderApp({ adapters, seed: createTestClass });

    await pressTestId('folders-continue');

    expect(await screen.findByText('Pauta ran into a problem')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
