import fc from 'fast-check';

import {
  drawingArbitrary,
  operationArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
  strokeArbitrary,
} from '../../../test/drawingArbitraries';
import type { Stroke, StrokePoint, TextBox } from '../../types/drawing';
import { getPlainText, parseDocument, serializeDocument } from '../../utils/drawing/document';
import {
  createEditorState,
  getCurrentDrawing,
  reduceEditorState,
} from '../../utils/drawing/editorState';
import { rectContains } from '../../utils/drawing/geometry';
import { applyOperation, createDrawing } from '../../utils/drawing/operations';
import {
  eraseStrokes,
  getChangedStrokes,
  getStrokeBounds,
  getStrokeCurves,
  getStrokeSvgPath,
} from '../../utils/drawing/strokes';

function createStroke(...points: StrokePoint[]): Stroke {
  return { tool: 'pen', color: 'black', size: 10, points };
}

function createBox(text: string, x: number, y: number): TextBox {
  return { id: text, text, x, y, maxWidth: 300, fontSize: 40, color: 'blue' };
}

describe('undo and redo', () => {
  it('inverts every operation', () => {
    const property = fc.property(drawingArbitrary, operationArbitrary, (drawing, operation) => {
      const applied = reduceEditorState(createEditorState(drawing), { type: 'apply', operation });
      const undone = reduceEditorState(applied, { type: 'undo' });
      const redone = reduceEditorState(undone, { type: 'redo' });

      expect(getCurrentDrawing(undone)).toBe(drawing);
      expect(getCurrentDrawing(redone)).toBe(getCurrentDrawing(applied));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('inverts a whole drag in one step', () => {
    const operations = fc.array(operationArbitrary, { minLength: 1 });
    const property = fc.property(drawingArbitrary, operations, (drawing, dragOperations) => {
      const previewed = dragOperations.reduce(
        (state, operation) => reduceEditorState(state, { type: 'preview', operation }),
        createEditorState(drawing),
      );
      const committed = reduceEditorState(previewed, { type: 'commitPreview' });

      expect(getCurrentDrawing(reduceEditorState(committed, { type: 'undo' }))).toBe(drawing);
      expect(getCurrentDrawing(reduceEditorState(previewed, { type: 'cancelPreview' }))).toBe(
        drawing,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never changes the drawing that an operation is applied to', () => {
    const property = fc.property(drawingArbitrary, operationArbitrary, (drawing, operation) => {
      const snapshot = JSON.stringify(drawing);

      applyOperation(drawing, operation);

      expect(JSON.stringify(drawing)).toBe(snapshot);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('records no step for an eraser that touches nothing', () => {
    const from = { x: 0, y: 0 };
    const operation = { type: 'erase', from, to: from, radius: 10 } as const;

    const state = reduceEditorState(createEditorState(createDrawing(null)), {
      type: 'apply',
      operation,
    });

    expect(state.history.past).toEqual([]);
  });
});

describe('eraser', () => {
  const line = createStroke([0, 100, 0.5], [1000, 100, 0.5]);

  it('erases a stroke that a fast sweep crosses between two samples', () => {
    const sweep = { from: { x: 500, y: 0 }, to: { x: 500, y: 400 }, radius: 1 };

    expect(eraseStrokes([line], sweep)).toEqual([]);
  });

  it.each([
    [125, []],
    [126, [line]],
  ])('reaches its radius plus half the line width (y = %d)', (y, expected) => {
    const position = { x: 500, y };

    expect(eraseStrokes([line], { from: position, to: position, radius: 20 })).toEqual(expected);
  });

  it('changes nothing but the strokes', () => {
    const property = fc.property(
      drawingArbitrary,
      positionArbitrary,
      positionArbitrary,
      (drawing, from, to) => {
        const erased = applyOperation(drawing, { type: 'erase', from, to, radius: 70 });

        expect({ ...erased, strokes: drawing.strokes }).toEqual(drawing);
        expect(drawing.strokes).toEqual(expect.arrayContaining([...erased.strokes]));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('strokes', () => {
  it('gives every stroke a closed outline of finite numbers', () => {
    const property = fc.property(strokeArbitrary, (stroke) => {
      expect(getStrokeSvgPath(stroke)).toMatch(/^M[-\d. Q]+Z$/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every outline inside the bounds that a repaint clears', () => {
    const property = fc.property(strokeArbitrary, (stroke) => {
      const bounds = getStrokeBounds(stroke);

      expect(getStrokeCurves(stroke).filter(([x, y]) => !rectContains(bounds, { x, y }))).toEqual(
        [],
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds exactly the strokes that an operation added or removed', () => {
    const property = fc.property(drawingArbitrary, operationArbitrary, (drawing, operation) => {
      const [before, after] = [drawing.strokes, applyOperation(drawing, operation).strokes];
      const expected = [...before, ...after].filter(
        (stroke) => before.includes(stroke) !== after.includes(stroke),
      );

      expect(getChangedStrokes(before, after)).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('paper', () => {
  const setPhoto = {
    type: 'setBackground',
    background: 'photo',
    photoSize: { width: 2000, height: 1000 },
  } as const;

  it('gives an empty page the shape of the photo', () => {
    expect(applyOperation(createDrawing(null), setPhoto).page).toEqual({
      width: 1600,
      height: 800,
    });
  });

  it('keeps the size of a page that has ink', () => {
    const drawing = { ...createDrawing(null), strokes: [createStroke([5, 5, 0.5])] };

    expect(applyOperation(drawing, setPhoto).page).toEqual({ width: 1200, height: 1600 });
  });
});

describe('document', () => {
  it('round-trips through save and load', () => {
    const property = fc.property(drawingArbitrary, ({ background, ...document }) => {
      expect(parseDocument(serializeDocument(document))).toEqual({ status: 'valid', document });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reports a later version without reading the rest', () => {
    expect(parseDocument('{"version":2,"layers":[]}')).toEqual({ status: 'unknownVersion' });
  });

  const valid = JSON.parse(serializeDocument(createDrawing(null)));
  const withStroke = (changes: object) =>
    JSON.stringify({ ...valid, strokes: [{ ...createStroke([1, 1, 1]), ...changes }] });

  it.each([
    ['an empty string', ''],
    ['truncated JSON', '{"version":1,"page":{"wid'],
    ['null', 'null'],
    ['a missing version', '{}'],
    ['a page without area', JSON.stringify({ ...valid, page: { width: 0, height: 10 } })],
    ['an oversized page', JSON.stringify({ ...valid, page: { width: 1e9, height: 10 } })],
    ['a stroke without points', withStroke({ points: [] })],
    ['a point that is not a number', withStroke({ points: [[1, '2', 1]] })],
    ['a point far outside the page', withStroke({ points: [[1e30, 1, 1]] })],
    ['an unknown colour', withStroke({ color: 'mauve' })],
  ])('rejects %s', (_name, strokesJson) => {
    expect(parseDocument(strokesJson)).toEqual({ status: 'invalid' });
  });

  it('lists text in reading order, although boxes on a line are not level', () => {
    const textBoxes = [
      createBox('third', 0, 300),
      createBox('second', 600, 95),
      createBox('first', 10, 100),
    ];

    expect(getPlainText({ ...createDrawing(null), textBoxes })).toBe('first\nsecond\nthird');
  });
});
