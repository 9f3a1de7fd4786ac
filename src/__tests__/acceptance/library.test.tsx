import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createTestItem } from '../../../test/agendaFactories';
import { createTestRecording } from '../../../test/audioFactories';
import { createPhotoContent } from '../../../test/cameraFactories';
import {
  createTestBlock,
  createTestClass,
  createTestFolder,
  createTestNote,
} from '../../../test/factories';
import { deleteTestRecord } from '../../../test/libraryFactories';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { renderApp } from '../../../test/renderApp';
import { enterPin, setTestPin, TEST_PIN } from '../../../test/teacherPin';
import { keepConflictCopy } from '../../services/blocks';
import type { ServiceContext } from '../../services/ServiceContext';

async function seedBiology(context: ServiceContext) {
  const { id: folderId } = await createTestFolder(context, { name: 'Biología', color: 'green' });
  const { id: classId } = await createTestClass(context, { folderId, number: 9, title: 'Tejidos' });
  const target = { classId, section: 'summaries' } as const;
  const note = await createTestNote(context, target, 'La célula es la unidad de la vida');
  return { folderId, classId, target, note };
}

type Biology = Awaited<ReturnType<typeof seedBiology>>;

/** Launches the app with one folder, class and note, and whatever `extendSeed` adds. */
function renderBiology(
  extendSeed?: (context: ServiceContext, biology: Biology) => Promise<unknown>,
) {
  return renderApp({
    seed: async (context) => {
      const biology = await seedBiology(context);
      await extendSeed?.(context, biology);
      return biology;
    },
  });
}

describe('Search', () => {
  async function searchFor(query: string) {
    await pressTestId('tab-search');
    fireEvent.changeText(await screen.findByTestId('search-input'), query);
  }

  it('highlights a word typed without its accent, and opens its section', async () => {
    await renderBiology();

    await searchFor('celula');

    expect(await screen.findByTestId('search-match')).toHaveTextContent('célula');
    expect(screen.getByText('Biología · Class 9')).toBeOnTheScreen();
    await pressTestId('search-result');
    expect(await screen.findByTestId('class-tab-summaries')).toBeSelected();
  });

  it('opens a folder', async () => {
    await renderBiology();

    await searchFor('bio');
    await pressTestId('search-result');

    expect(await screen.findByTestId('folder-class-row')).toBeOnTheScreen();
  });

  it('opens an agenda item in its editor', async () => {
    await renderBiology((context, { folderId }) =>
      createTestItem(context, { folderId, title: 'Examen' }),
    );

    await searchFor('exam');
    await pressTestId('search-result');

    expect(await screen.findByTestId('agenda-editor-title')).toHaveDisplayValue('Examen');
  });

  it('offers all folders when the chosen one has no results', async () => {
    await renderBiology((context) => createTestFolder(context, { name: 'Maths' }));
    await searchFor('celula');

    await pressTestId('search-filter');
    fireEvent.press(await screen.findByRole('radio', { name: 'Maths' }));
    expect(await screen.findByText('You searched only in “Maths”.')).toBeOnTheScreen();
    await pressTestId('search-all-folders');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderBiology(async (context, { target }) => {
      for (let index = 0; index < 24; index++) await createTestNote(context, target, 'Célula');
    });
    await searchFor('celula');
    await screen.findByText('25 results');

    fireEvent(screen.getByTestId('search-results'), 'endReached');

    await waitFor(() =>
      expect(screen.root.findByProps({ testID: 'search-results' }).props.data).toHaveLength(25),
    );
  });

  it('drops a result that is deleted after it was opened', async () => {
    await renderBiology();
    await searchFor('celula');
    await pressTestId('search-result');

    await pressTestId('class-block-menu');
    await pressTestId('block-menu-delete');
    await pressTestId('dialog-confirm');
    await screen.findByTestId('snackbar');
    await pressTestId('header-back');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('Sharing', () => {
  async function openClassExport(scope: 'section' | 'class') {
    await pressTestId('class-share');
    await pressTestId(`class-menu-share-${scope}`);
  }

  it('shares a section in large print', async () => {
    const { adapters } = await renderBiology();
    await openLatestClass('summaries');

    await openClassExport('section');
    await pressTestId('export-large-print');
    await pressTestId('export-share');

    await waitFor(() => expect(screen.queryByTestId('export-sheet')).toBeNull());
    const [file] = adapters.sharing.sharedFiles;
    expect(file).toMatchObject({
      fileName: 'Biología - Class 9 - Summaries.pdf',
      mime: 'application/pdf',
    });
    expect(String(file?.content)).toMatch(/font-size: 24px.*La célula es/s);
  });

  it('shares a folder from its settings', async () => {
    const { adapters } = await renderBiology();

    for (const testId of [
      'folders-card',
      'folder-settings',
      'folder-settings-share',
      'export-share',
    ]) {
      await pressTestId(testId);
    }

    await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  });

  it('shares protected feedback without the PIN', async () => {
    const { adapters } = await renderBiology(async (context, { classId }) => {
      await createTestNote(context, { classId, section: 'teacher' }, 'Muy bien');
      await setTestPin(context);
    });
    await openLatestClass('teacher');

    for (const testId of ['class-block-menu', 'block-menu-share-pdf', 'export-share']) {
      await pressTestId(testId);
    }

    await waitFor(() =>
      expect(adapters.sharing.sharedFiles[0]?.fileName).toBe(
        'Biología - Class 9 - Teacher - Text.pdf',
      ),
    );
  });

  it('shares the file of a recording', async () => {
    const { adapters } = await renderBiology((context, { classId }) =>
      createTestRecording(context, { classId, section: 'general' }),
    );
    await openLatestClass();

    await pressTestId('class-block-menu');
    await pressTestId('block-menu-share-file');

    await waitFor(() =>
      expect(adapters.sharing.sharedFiles).toMatchObject([
        { fileName: 'Biología - Class 9 - General - Audio.m4a', mime: 'audio/mp4' },
      ]),
    );
  });

  it('explains that an empty section has nothing to share', async () => {
    await renderBiology();
    await openLatestClass('homework');

    await openClassExport('section');

    expect(await screen.findByText(/nothing to share here yet/)).toBeOnTheScreen();
    expect(screen.queryByTestId('export-share')).toBeNull();
  });

  it('shows progress, and shares nothing after Cancel', async () => {
    const { adapters } = await renderBiology();
    let finishPrinting = (_uri: string) => {};
    jest
      .spyOn(adapters.pdfPrinter, 'printToFile')
      .mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
    await openLatestClass();
    await openClassExport('class');

    await pressTestId('export-share');
    await screen.findByRole('progressbar', { name: 'Making the pages…' });
    await pressTestId('export-cancel');
    await act(async () =>
      finishPrinting(adapters.fileStorage.addExternalFile(Uint8Array.of(1), 'pdf')),
    );

    expect(adapters.sharing.sharedFiles).toEqual([]);
  });

  it('explains a full phone and lets the student try again', async () => {
    const { adapters } = await renderBiology();
    jest.spyOn(adapters.pdfPrinter, 'printToFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await openLatestClass();
    await openClassExport('class');

    await pressTestId('export-share');
    expect(await screen.findByText(/Your phone is full/)).toBeOnTheScreen();
    await pressTestId('export-share');

    await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  });
});

describe('Recently deleted', () => {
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
});
