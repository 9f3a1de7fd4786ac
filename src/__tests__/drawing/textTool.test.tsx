import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createBoardPhotoBlock } from '../../../test/drawingFactories';
import {
  dragOnCanvas,
  tapCanvas,
  typeTextAt,
  writeOverFirstBlock,
} from '../../../test/drawingSteps';
import { readPixel } from '../../../test/imageFixtures';
import { pressTestId } from '../../../test/notebookNavigation';
import { renderNewDrawing, renderSection } from '../../../test/renderDrawingEditor';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** The box's top left corner is at (286, 366.2) on the page, and its font size is 46.7. */
async function renderWithText(text = 'Answer') {
  const app = await renderNewDrawing();
  await pressTestId('drawing-tool-text');
  await typeTextAt([90, 120], text);
  return app;
}

it('fills in a worksheet, and reads its answers in page order', async () => {
  const { saveAndRead } = await renderSection(createBoardPhotoBlock);
  await writeOverFirstBlock();
  await pressTestId('drawing-tool-text');

  await typeTextAt([90, 360], '3 < 5 && "x"');
  await typeTextAt([90, 120], ' 12 ');

  const { content, png } = await saveAndRead();
  expect(content.plain).toBe('12\n3 < 5 && "x"');
  expect(await readPixel(png, 0.245, 0.25)).toEqual([255, 255, 255]);
  expect(await screen.findByLabelText('Drawing: 12 3 < 5 && "x"')).toBeOnTheScreen();
});

it('leaves no box and no undo step when nothing is typed', async () => {
  await renderWithText('  ');

  expect(screen.getByTestId('drawing-canvas')).toHaveAccessibleName(/0 texts/);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('saves the text that is still being typed', async () => {
  const { saveAndRead } = await renderNewDrawing();
  await pressTestId('drawing-tool-text');

  tapCanvas([90, 120]);
  fireEvent.changeText(screen.getByLabelText('Your text'), 'Half a thought ');

  expect((await saveAndRead()).content.plain).toBe('Half a thought');
});

it('edits the selected text on a tap, as one undo step', async () => {
  const { saveAndRead } = await renderWithText();

  tapCanvas([100, 120]);
  fireEvent.changeText(screen.getByDisplayValue('Answer'), 'Answer 1');
  fireEvent.changeText(screen.getByDisplayValue('Answer 1'), 'Answer 12');
  pressButton('Done');
  pressButton('Undo');

  expect((await saveAndRead()).content.plain).toBe('Answer');
});

it('moves a box with a drag', async () => {
  const { saveAndRead } = await renderWithText();

  dragOnCanvas([100, 120], [130, 270]);

  const [box] = (await saveAndRead()).textBoxes;
  expect(box).toMatchObject({ x: expect.closeTo(386, 0), y: expect.closeTo(866, 0) });
});

it('resizes a box with its handle', async () => {
  const { saveAndRead } = await renderWithText();

  dragOnCanvas([155, 140], [215, 160]);

  expect((await saveAndRead()).textBoxes[0]?.fontSize).toBeGreaterThan(85);
});

it('adds, moves, resizes and edits a box with buttons alone', async () => {
  const { saveAndRead } = await renderNewDrawing();

  fireEvent.press(screen.getByRole('radio', { name: 'Text' }));
  pressButton('Add text');
  fireEvent.changeText(screen.getByLabelText('Your text'), 'Seven');
  pressButton('Done');
  ['Move right', 'Move down', 'Bigger', 'Edit'].forEach(pressButton);
  fireEvent.changeText(screen.getByLabelText('Your text'), 'Eight');
  pressButton('Done');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^4% from the left, 3% from the top/),
  );
  expect((await saveAndRead()).textBoxes).toMatchObject([
    {
      text: 'Eight',
      x: expect.closeTo(51, 0),
      y: expect.closeTo(52.5),
      fontSize: expect.closeTo(54, 0),
    },
  ]);
});

it('selects a box from the list and deletes it', async () => {
  const { saveAndRead } = await renderWithText('Keep');
  await typeTextAt([90, 360], 'Remove');
  pressButton('Done');

  pressButton('Texts on this page');
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect((await saveAndRead()).content.plain).toBe('Keep');
});

it('keeps text when the eraser passes over it', async () => {
  const { saveAndRead } = await renderWithText();
  pressButton('Done');

  await pressTestId('drawing-tool-eraser');
  dragOnCanvas([60, 120], [200, 120]);

  expect((await saveAndRead()).content.plain).toBe('Answer');
});
