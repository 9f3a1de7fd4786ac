import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '../../config/drawing';
import type { Drawing, InkColor, Position, Rect, TextBox } from '../../types/drawing';
import type { Size } from '../../types/image';
import { clamp } from '../zoom';
import { rectsIntersect } from './geometry';

// Proportions of a text box, as multiples of its font size.
export const TEXT_LINE_HEIGHT_EM = 1.25;
export const TEXT_PADDING_X_EM = 0.3;
export const TEXT_PADDING_Y_EM = 0.1;
const SINGLE_LINE_HEIGHT_EM = TEXT_LINE_HEIGHT_EM + 2 * TEXT_PADDING_Y_EM;
const MIN_WIDTH_EM = 3;
const MIN_INITIAL_WIDTH_EM = 8;
const NUDGE_STEP_EM = 0.4;

const SIZE_STEP_FACTOR = 1.15;
const WIDTH_STEP_FACTOR = 1.25;

export type TextBoxAdjustment =
  'left' | 'up' | 'down' | 'right' | 'smaller' | 'larger' | 'narrower' | 'wider';

type NewTextBox = { id: string; position: Position; fontSize: number; color: InkColor };

/** Returns an empty box whose first line starts at `position` and wraps at the page's edge. */
export function createTextBox({ id, position, fontSize, color }: NewTextBox, page: Size): TextBox {
  const size = clamp(fontSize, MIN_TEXT_SIZE, MAX_TEXT_SIZE);
  const x = clamp(position.x - size * TEXT_PADDING_X_EM, 0, page.width);
  return {
    id,
    text: '',
    x,
    y: clamp(position.y - (size * SINGLE_LINE_HEIGHT_EM) / 2, 0, page.height),
    maxWidth: clamp(page.width - x - size, size * MIN_INITIAL_WIDTH_EM, page.width),
    fontSize: size,
    color,
  };
}

/** Returns the start of the first line in `area` that no rectangle covers, or of its first line. */
export function findFreePosition(
  area: Rect,
  takenRects: readonly Rect[],
  fontSize: number,
): Position {
  const height = fontSize * SINGLE_LINE_HEIGHT_EM;
  const firstPosition = { x: area.x + fontSize, y: area.y + height };
  for (let y = firstPosition.y; y + height < area.y + area.height; y += height / 2) {
    const line = { x: area.x, y: y - height / 2, width: area.width, height };
    if (!takenRects.some((rect) => rectsIntersect(rect, line))) {
      return { ...firstPosition, y };
    }
  }
  return firstPosition;
}

/** Returns the rectangle of `size` nearest to `position` that lies inside the page. */
export function fitRectInPage(position: Position, size: Size, page: Size): Rect {
  return {
    x: Math.max(0, Math.min(position.x, page.width - size.width)),
    y: Math.max(0, Math.min(position.y, page.height - size.height)),
    width: size.width,
    height: size.height,
  };
}

/** `rect` is where the box is painted now. */
export function moveTextBox(box: TextBox, rect: Rect, offset: Position, page: Size): TextBox {
  const { x, y } = fitRectInPage({ x: rect.x + offset.x, y: rect.y + offset.y }, rect, page);
  return { ...box, x, y };
}

/** Scales the letters and the wrap width together, so that lines break at the same words. */
export function scaleTextBox(box: TextBox, factor: number, page: Size): TextBox {
  const fontSize = clamp(box.fontSize * factor, MIN_TEXT_SIZE, MAX_TEXT_SIZE);
  return setMaxWidth({ ...box, fontSize }, (box.maxWidth * fontSize) / box.fontSize, page);
}

/** Applies one step of a button. `rect` is where the box is painted now. */
export function adjustTextBox(
  box: TextBox,
  rect: Rect,
  adjustment: TextBoxAdjustment,
  page: Size,
): TextBox {
  const step = box.fontSize * NUDGE_STEP_EM;
  switch (adjustment) {
    case 'left':
      return moveTextBox(box, rect, { x: -step, y: 0 }, page);
    case 'right':
      return moveTextBox(box, rect, { x: step, y: 0 }, page);
    case 'up':
      return moveTextBox(box, rect, { x: 0, y: -step }, page);
    case 'down':
      return moveTextBox(box, rect, { x: 0, y: step }, page);
    case 'smaller':
      return scaleTextBox(box, 1 / SIZE_STEP_FACTOR, page);
    case 'larger':
      return scaleTextBox(box, SIZE_STEP_FACTOR, page);
    case 'narrower':
      // From the painted width, so that the first step already wraps a short text.
      return setMaxWidth(box, rect.width / WIDTH_STEP_FACTOR, page);
    case 'wider':
      return setMaxWidth(box, box.maxWidth * WIDTH_STEP_FACTOR, page);
  }
}

/** Trims, and replaces control characters other than line feeds with spaces. */
export function normalizeBoxText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .trim();
}

/** Returns the drawing as it is stored: a box that is being typed can be empty or untrimmed. */
export function normalizeTextBoxes(drawing: Drawing): Drawing {
  const textBoxes = drawing.textBoxes
    .map((box) => ({ ...box, text: normalizeBoxText(box.text) }))
    .filter(({ text }) => text !== '');
  return { ...drawing, textBoxes };
}

function setMaxWidth(box: TextBox, maxWidth: number, page: Size): TextBox {
  return { ...box, maxWidth: clamp(maxWidth, box.fontSize * MIN_WIDTH_EM, page.width) };
}
