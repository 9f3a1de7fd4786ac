import { dequal } from 'dequal/lite';

import { BLANK_PAGE, PAGE_LONG_SIDE } from '../../config/drawing';
import type { Drawing, DrawingOperation, Stroke, TextBox } from '../../types/drawing';
import type { Size } from '../../types/image';
import { scaleToLongSide } from './geometry';
import { eraseStrokes } from './strokes';

/** Returns an empty drawing: over a photo of `photoSize`, or on blank paper for null. */
export function createDrawing(photoSize: Size | null): Drawing {
  return {
    page: getPageSize(photoSize),
    background: photoSize ? 'photo' : 'blank',
    strokes: [],
    textBoxes: [],
  };
}

/** Returns `drawing` itself when `operation` changes nothing. */
export function applyOperation(drawing: Drawing, operation: DrawingOperation): Drawing {
  switch (operation.type) {
    case 'addStroke':
      return { ...drawing, strokes: [...drawing.strokes, operation.stroke] };
    case 'erase':
      return keepStrokes(drawing, eraseStrokes(drawing.strokes, operation));
    case 'eraseAll':
      return keepStrokes(drawing, []);
    case 'putTextBox':
      return putTextBox(drawing, operation.textBox);
    case 'removeTextBox': {
      const textBoxes = drawing.textBoxes.filter(({ id }) => id !== operation.id);
      return textBoxes.length === drawing.textBoxes.length ? drawing : { ...drawing, textBoxes };
    }
    case 'setBackground': {
      const { background, photoSize } = operation;
      // A page with content keeps its size, so that nothing on it moves or is cut off.
      const isEmpty = drawing.strokes.length === 0 && drawing.textBoxes.length === 0;
      const page = isEmpty ? getPageSize(background === 'photo' ? photoSize : null) : drawing.page;
      const isSamePage = dequal(page, drawing.page);
      if (isSamePage && background === drawing.background) {
        return drawing;
      }
      return { ...drawing, background, page: isSamePage ? drawing.page : page };
    }
  }
}

function getPageSize(photoSize: Size | null): Size {
  return photoSize ? scaleToLongSide(photoSize, PAGE_LONG_SIDE) : BLANK_PAGE;
}

function keepStrokes(drawing: Drawing, strokes: readonly Stroke[]): Drawing {
  return strokes.length === drawing.strokes.length ? drawing : { ...drawing, strokes };
}

function putTextBox(drawing: Drawing, textBox: TextBox): Drawing {
  const existingBox = drawing.textBoxes.find(({ id }) => id === textBox.id);
  if (dequal(existingBox, textBox)) {
    return drawing;
  }
  const textBoxes = existingBox
    ? drawing.textBoxes.map((box) => (box === existingBox ? textBox : box))
    : [...drawing.textBoxes, textBox];
  return { ...drawing, textBoxes };
}
