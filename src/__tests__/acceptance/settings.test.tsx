import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { TestContext } from '../../../test/createTestContext';
import { createTestClass, createTestNote } from '../../../test/factories';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { emitAppState, renderApp } from '../../../test/renderApp';

function setWindow(width: number, fontScale: number) {
  const metrics = { width, height: 640, scale: 2, fontScale };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

async function seedNote(context: TestContext) {
  const { id: classId } = await createTestClass(context, { title: 'Fractions' });
  await createTestNote(context, { classId, section: 'general' }, 'Find a common denominator');
}

async function adjustSlider(name: string, actionName: string, stepCount: number) {
  const slider = await screen.findByRole('adjustable', { name });
  for (let step = 0; step < stepCount; step += 1) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

beforeEach(() => setWindow(390, 1));

it('acceptance check 9: at 200%, list and note text doubles and has no line limit', async () => {
  await renderApp({ seed: seedNote });
  await pressTestId('tab-settings');

  for (let step = 0; step < 10; step += 1) await pressTestId('settings-font-scale-increase');

  expect(screen.getByText('200%')).toBeOnTheScreen();
  expect(screen.getByTestId('settings-preview')).toHaveStyle({ fontSize: 36 });
  await pressTestId('tab-folders');
  await pressTestId('folders-card');
  const rowTitle = await screen.findByText('Fractions');
  expect(rowTitle).toHaveStyle({ fontSize: 34 });
  expect(rowTitle).not.toHaveProp('numberOfLines');
  await pressTestId('folder-class-row');
  const note = await screen.findByText('Find a common denominator');
  expect(note).toHaveStyle({ fontSize: 36 });
  expect(note).not.toHaveProp('numberOfLines');
});

it('keeps every tab and Save at 200% in Spanish with the largest system font on 320 dp', async () => {
  setWindow(320, 3.5);
  await renderApp({ settings: { language: 'es', fontScale: 2 }, seed: seedNote });

  await pressTestId('folders-add');
  expect(await screen.findByText('Guardar')).toHaveStyle({ fontSize: 32 });
  await pressTestId('sheet-close');
  await openLatestClass();

  for (const name of ['General', 'Resúmenes', 'Tareas', 'Docente']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  }
});

it('stops the font scale at 80%', async () => {
  await renderApp();
  await pressTestId('tab-settings');

  await adjustSlider('Text size', 'decrement', 5);

  expect(screen.getByRole('adjustable', { value: { text: '80%' } })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Decrease: Text size' })).toBeDisabled();
});

it('stops the read-aloud speed at 2.0', async () => {
  await renderApp();
  await pressTestId('tab-settings');
  await pressTestId('settings-speech-rate');

  await adjustSlider('Read-aloud speed', 'increment', 12);

  expect(screen.getByRole('adjustable', { value: { text: '2.0×' } })).toBeOnTheScreen();
});

it('applies wider spacing', async () => {
  await renderApp();
  await pressTestId('tab-settings');

  await pressTestId('settings-wide-spacing');

  expect(screen.getByRole('switch', { name: /Wider spacing/ })).toBeChecked();
  expect(screen.getByTestId('settings-preview')).toHaveStyle({ letterSpacing: 1.08 });
});

it('applies the dark high-contrast palette', async () => {
  await renderApp();
  await pressTestId('tab-settings');

  await pressTestId('settings-high-contrast');
  await pressTestId('settings-appearance');
  await pressTestId('settings-appearance-dark');

  expect(screen.getByTestId('settings-screen')).toHaveStyle({ backgroundColor: '#000000' });
});

it('switches to Spanish and keeps it after a restart', async () => {
  const { relaunch } = await renderApp();
  await pressTestId('tab-settings');
  await pressTestId('settings-language');

  await pressTestId('settings-language-es');

  expect(await screen.findByText('Tamaño del texto')).toBeOnTheScreen();
  await emitAppState('background');
  await relaunch();
  expect(await screen.findByText('Carpetas')).toBeOnTheScreen();
});
