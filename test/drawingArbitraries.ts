import fc from 'fast-check';

import { DRAWING_BACKGROUNDS } from '../src/types/blockContent';
import {
  INK_COLORS,
  INK_TOOLS,
  type DrawingOperation,
  type Stroke,
  type TextBox,
} from '../src/types/drawing';
import { applyOperation, createDrawing } from '../src/utils/drawing/operations';
import { createStrokePoint } from '../src/utils/drawing/strokes';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

const coordinate = fc.integer({ min: -5000, max: 170_000 }).map((value) => value / 100);
export const positionArbitrary = fc.record(
  { x: coordinate, y: coordinate },
  { noNullPrototype: true },
);

const pointArbitrary = fc
  .tuple(positionArbitrary, fc.integer({ min: 0, max: 1000 }))
  .map(([position, pressure]) => createStrokePoint(position, pressure / 1000));

export const strokeArbitrary: fc.Arbitrary<Stroke> = fc.record(
  {
    tool: fc.constantFrom(...INK_TOOLS),
    color: fc.constantFrom(...INK_COLORS),
    size: fc.integer({ min: 5, max: 80 }),
    points: fc.array(pointArbitrary, { minLength: 1, maxLength: 8 }),
  },
  { noNullPrototype: true },
);

const textBoxId = fc.constantFrom('a', 'b', 'c');

export const textBoxArbitrary: fc.Arbitrary<TextBox> = fc.record(
  {
    id: textBoxId,
    text: fc.string({ unit: 'grapheme', maxLength: 40 }),
    x: coordinate,
    y: coordinate,
    maxWidth: fc.integer({ min: 50, max: 1200 }),
    fontSize: fc.integer({ min: 14, max: 240 }),
    color: fc.constantFrom(...INK_COLORS),
  },
  { noNullPrototype: true },
);

const side = fc.integer({ min: 1, max: 2560 });

export const operationArbitrary: fc.Arbitrary<DrawingOperation> = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('addStroke'), stroke: strokeArbitrary }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('erase'),
      from: positionArbitrary,
      to: positionArbitrary,
      radius: fc.integer({ min: 12, max: 70 }),
    }),
  },
  fc.record({ type: fc.constant('eraseAll') }),
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('putTextBox'), textBox: textBoxArbitrary }),
  },
  fc.record({ type: fc.constant('removeTextBox'), id: textBoxId }),
  fc.record({
    type: fc.constant('setBackground'),
    background: fc.constantFrom(...DRAWING_BACKGROUNDS),
    photoSize: fc.record({ width: side, height: side }),
  }),
);

export const drawingArbitrary = fc
  .array(operationArbitrary, { maxLength: 20, size: 'max' })
  .map((operations) => operations.reduce(applyOperation, createDrawing(null)));
