import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { setCurrentTime } from '../../../test/clock';
import type { TestContext } from '../../../test/createTestContext';
import { createTestClass, createTestFolder } from '../../../test/factories';
import { listInVisualOrder, pressTestId } from '../../../test/notebookNavigation';
import { renderApp } from '../../../test/renderApp';
import { listFolderSummaries } from '../../db/repositories/folders';

afterEach(() => jest.useRealTimers());

function seedClasses(numbers: number[]) {
  return async (context: TestContext) => {
    const { id: folderId } = await createTestFolder(context);
    for (const number of numbers) {
      await createTestClass(context, { folderId, number, date: '2027-01-04' });
    }
  };
}

it('acceptance check 1: a fresh install shows the empty state and has no data', async () => {
  const { context } = await renderApp();

  expect(await screen.findByText('Create your first folder')).toBeOnTheScreen();
  expect(await context.database.read(listFolderSummaries)).toEqual([]);
});

it('acceptance check 2: a new class pre-fills 3 and today, and is listed first', async () => {
  setCurrentTime(new Date(2027, 0, 11, 9));
  await renderApp({ seed: seedClasses([1, 2]) });
  await pressTestId('folders-card');

  await pressTestId('folder-add-class');

  expect(await screen.findByTestId('class-editor-number')).toHaveDisplayValue('3');
  expect(within(screen.getByTestId('class-editor')).getByText('Mon 11 Jan')).toBeOnTheScreen();
  await pressTestId('class-editor-save');
  await waitFor(() =>
    expect(listInVisualOrder('folder-class-row')[0]).toHaveAccessibleName('Class 3. Mon 11 Jan'),
  );
});

it('acceptance check 3: a duplicate class number blocks saving', async () => {
  const { context } = await renderApp({ seed: seedClasses([3]) });
  await pressTestId('folders-card');
  await pressTestId('folder-add-class');

  fireEvent.changeText(await screen.findByTestId('class-editor-number'), '3');
  await pressTestId('class-editor-save');

  expect(await screen.findByText('Number already used in this folder')).toBeOnTheScreen();
  expect(await context.database.read(listFolderSummaries)).toMatchObject([{ classCount: 1 }]);
});
