import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestItem } from '../../../test/agendaFactories';
import { createTestFolder, createTestNote } from '../../../test/factories';
import { pressTestId } from '../../../test/notebookNavigation';
import { renderBiology } from '../../../test/renderBiology';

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
