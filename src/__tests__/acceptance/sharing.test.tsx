import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestRecording } from '../../../test/audioFactories';
import { createTestNote } from '../../../test/factories';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { renderBiology } from '../../../test/renderBiology';
import { setTestPin } from '../../../test/teacherPin';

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
