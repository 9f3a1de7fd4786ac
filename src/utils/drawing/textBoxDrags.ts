import type { MeasuredTextBox, Position, Rect, TextBox } from '../../types/drawing';
import type { Size } from '../../types/image';
import type { EditorAction } from './editorState';
import { getBottomRight, getDistance, inflateRect, rectContains } from './geometry';
import type { Drag } from './PointerTracker';
import { moveTextBox, scaleTextBox } from './textBoxes';
import { toPagePosition, type PageTransform } from './viewport';

// In dp, so that they stay the same size on screen at any zoom.
const HANDLE_OFFSET = 8;
const HANDLE_TOUCH_RADIUS = 24;
const BOX_TOUCH_MARGIN = 6;

export type TextBoxHit = MeasuredTextBox & { part: 'body' | 'handle' };

/** Returns the centre of the resize handle, in page units. */
export function getHandlePosition(rect: Rect, scale: number): Position {
  return getBottomRight(inflateRect(rect, HANDLE_OFFSET / scale));
}

/** Finds what is under a screen position. The inside of a box wins over a handle that is near it. */
export function findTextBoxHit(
  screenPosition: Position,
  transform: PageTransform,
  boxes: readonly MeasuredTextBox[],
  selection: MeasuredTextBox | null,
): TextBoxHit | null {
  const position = toPagePosition(screenPosition, transform);
  const findTopmostBox = (margin: number): TextBoxHit | null => {
    const match = boxes.findLast(({ rect }) => rectContains(inflateRect(rect, margin), position));
    return match ? { ...match, part: 'body' } : null;
  };
  const isOnHandle =
    selection !== null &&
    getDistance(position, getHandlePosition(selection.rect, transform.scale)) <=
      HANDLE_TOUCH_RADIUS / transform.scale;

  return (
    findTopmostBox(0) ??
    (isOnHandle
      ? { ...selection, part: 'handle' }
      : findTopmostBox(BOX_TOUCH_MARGIN / transform.scale))
  );
}

/** Moves the box by its body, or scales it by its handle, as one undo step. */
export function startTextBoxDrag(
  start: Position,
  { box, rect, part }: TextBoxHit,
  { transform, page }: { transform: PageTransform; page: Size },
  dispatch: (action: EditorAction) => void,
): Drag {
  const from = toPagePosition(start, transform);

  function getDraggedBox(to: Position): TextBox {
    const offset = { x: to.x - from.x, y: to.y - from.y };
    if (part === 'body') {
      return moveTextBox(box, rect, offset, page);
    }
    // The offset's projection on the diagonal, so that the handle stays near the pointer.
    const growth =
      (offset.x * rect.width + offset.y * rect.height) / (rect.width ** 2 + rect.height ** 2);
    return scaleTextBox({ ...box, x: rect.x, y: rect.y }, 1 + growth, page);
  }

  return {
    move(sample) {
      const textBox = getDraggedBox(toPagePosition(sample, transform));
      dispatch({ type: 'preview', operation: { type: 'putTextBox', textBox } });
    },
    end: () => dispatch({ type: 'commitPreview' }),
    cancel: () => dispatch({ type: 'cancelPreview' }),
  };
}
