import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { TestContext } from '../../../test/createTestContext';
import { createTestBlock, createTestClass } from '../../../test/factories';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { emitAppState, renderApp } from '../../../test/renderApp';
import { GridCellContent } from '../../components/grid/GridCellContent';
import { listSectionBlocks } from '../../db/repositories/blocks';
import type { Settings } from '../../types/settings';
import { createGrid, toGridContent } from '../../utils/grid/grid';

// Counts the renders of cells, which keep their real implementation.
jest.mock('../../components/grid/GridCellContent', () => ({
  GridCellContent: jest.fn(
    jest.requireActual('../../components/grid/GridCellContent').GridCellContent,
  ),
}));

async function openNewGrid(settings?: Partial<Settings>) {
  const app = await renderApp({ seed: createTestClass, settings });
  await openLatestClass('homework');
  await pressTestId('class-add-grid');
  await screen.findByTestId('grid-editor');
  const target = { classId: app.seeded.id, section: 'homework' } as const;
  const listBlocks = () =>
    app.context.database.read((session) => listSectionBlocks(session, target));
  return { ...app, listBlocks };
}

function pressKeys(...names: (string | number)[]) {
  names.forEach((name) => fireEvent.press(screen.getByTestId(`grid-key-${name}`)));
}

it('acceptance check 6: a 6×6 grid with "12" and "+" reopens with the same values', async () => {
  const { relaunch } = await openNewGrid();
  pressKeys(1, 2, 'down', 'plus');
  await pressTestId('grid-done');
  await screen.findByTestId('grid-block');

  await relaunch();
  await openLatestClass('homework');
  await pressTestId('grid-block');

  expect(await screen.findByText('6 rows × 6 columns')).toBeOnTheScreen();
  expect(screen.getByTestId('grid-cell-1-1')).toHaveAccessibleName('Row 2, column 2, 12');
  expect(screen.getByTestId('grid-cell-2-1')).toHaveAccessibleName('Row 3, column 2, +');
});

it('saves a grid with lines only on Done', async () => {
  await openNewGrid();

  await pressTestId('grid-done');

  expect(await screen.findByTestId('grid-block')).toHaveAccessibleName('Grid');
});

it('saves a grid as feedback in teacher mode', async () => {
  await renderApp({ seed: createTestClass });
  await openLatestClass('teacher');
  await pressTestId('teacher-enter');
  await pressTestId('class-add-grid');

  await pressTestId('grid-done');

  expect(await screen.findByTestId('class-block-grid')).toHaveTextContent(/Teacher/);
});

it('creates no block when an untouched grid is left with Back', async () => {
  const { listBlocks } = await openNewGrid();

  await pressTestId('header-back');

  await screen.findByTestId('class-add-grid');
  expect(await listBlocks()).toEqual([]);
});

it('saves when the app goes to the background', async () => {
  const { listBlocks } = await openNewGrid();
  pressKeys(9);

  await emitAppState('background');

  await waitFor(async () => expect(await listBlocks()).toHaveLength(1));
});

it('names the limit at the fifth character', async () => {
  await openNewGrid();

  pressKeys(1, 2, 3, 4, 5);

  expect(await screen.findByText('A cell holds up to 4 characters')).toBeOnTheScreen();
});

it('types a decimal comma in Spanish', async () => {
  await openNewGrid({ language: 'es' });

  pressKeys(2, 'decimal', 5);

  expect(screen.getByTestId('grid-cell-1-1')).toHaveAccessibleName('Fila 2, columna 2, 2,5');
});

it('types letters with the system keyboard', async () => {
  await openNewGrid();
  pressKeys('letters');

  fireEvent.changeText(screen.getByTestId('grid-text-input'), 'km');

  expect(screen.getByTestId('grid-cell-1-1')).toHaveAccessibleName('Row 2, column 2, km');
});

it('announces the row, column and value after a key', async () => {
  await openNewGrid();

  pressKeys('right', 7);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Row 2, column 3, 7');
});

it('asks before shrinking over a filled cell', async () => {
  await openNewGrid();
  await pressTestId('grid-cell-5-0');
  pressKeys(3);
  await pressTestId('grid-size');

  fireEvent.press(await screen.findByLabelText('Decrease: Rows'));

  expect(await screen.findByText('Remove the last row?')).toBeOnTheScreen();
});

it('renders only the changed cell after a key in a 30 × 30 grid', async () => {
  async function seedLargeGrid(context: TestContext) {
    const target = { classId: (await createTestClass(context)).id, section: 'general' } as const;
    await createTestBlock(context, target, toGridContent(createGrid(30, 30), null));
  }
  await renderApp({ seed: seedLargeGrid, settings: { gridCursorMove: 'right' } });
  await openLatestClass();
  await pressTestId('grid-block');
  const key = await screen.findByTestId('grid-key-7');
  jest.mocked(GridCellContent).mockClear();

  fireEvent.press(key);

  expect(GridCellContent).toHaveBeenCalledTimes(1);
});
