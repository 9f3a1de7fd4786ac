import fc from 'fast-check';

import {
  positionArbitrary,
  PROPERTY_OPTIONS,
  textBoxArbitrary,
} from '../../../test/drawingArbitraries';
import { BLANK_PAGE } from '../../config/drawing';
import { parseDocument, serializeDocument } from '../../utils/drawing/document';
import {
  adjustTextBox,
  createTextBox,
  findFreePosition,
  moveTextBox,
  normalizeBoxText,
} from '../../utils/drawing/textBoxes';
import {
  FITTED_VIEWPORT,
  getPageTransform,
  getVisibleRect,
  pinchViewport,
  toPagePosition,
} from '../../utils/drawing/viewport';

describe('viewport', () => {
  const layout = { page: BLANK_PAGE, frame: { width: 360, height: 480 } };
  const createPair = (x: number, y: number, gap: number) =>
    [
      { x: x - gap / 2, y },
      { x: x + gap / 2, y },
    ] as const;

  it('centres a page that is narrower than the frame', () => {
    const landscape = { page: BLANK_PAGE, frame: { width: 800, height: 400 } };

    expect(getPageTransform(FITTED_VIEWPORT, landscape)).toEqual({
      scale: 0.25,
      offset: { x: 250, y: 0 },
    });
  });

  it('keeps the content between the fingers in position while zooming', () => {
    const viewport = pinchViewport(
      FITTED_VIEWPORT,
      layout,
      createPair(90, 120, 40),
      createPair(90, 120, 120),
    );

    const anchor = toPagePosition({ x: 90, y: 120 }, getPageTransform(viewport, layout));
    expect(viewport.zoom).toBe(3);
    expect(anchor).toEqual({ x: expect.closeTo(300), y: expect.closeTo(400) });
  });

  it('stays between 1x and 5x with the page covering the frame, after any pinches', () => {
    const pair = fc.tuple(positionArbitrary, positionArbitrary);
    const property = fc.property(fc.array(fc.tuple(pair, pair)), (pinches) => {
      const viewport = pinches.reduce(
        (current, [from, to]) => pinchViewport(current, layout, from, to),
        FITTED_VIEWPORT,
      );
      const visible = getVisibleRect(getPageTransform(viewport, layout), BLANK_PAGE, layout.frame);

      expect(viewport.zoom).toBeGreaterThanOrEqual(1);
      expect(viewport.zoom).toBeLessThanOrEqual(5);
      expect(visible.width * viewport.zoom).toBeCloseTo(1200);
      expect(visible.height * viewport.zoom).toBeCloseTo(1600);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('text boxes', () => {
  const rect = { x: 100, y: 100, width: 200, height: 60 };

  it('cannot be moved off the page', () => {
    const property = fc.property(textBoxArbitrary, positionArbitrary, (box, { x, y }) => {
      const moved = moveTextBox(box, rect, { x: 2 * x - 1600, y: 2 * y - 1600 }, BLANK_PAGE);

      expect(Math.min(moved.x, moved.y, 1000 - moved.x, 1540 - moved.y)).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('can be loaded again after any adjustments', () => {
    const adjustments = fc.array(
      fc.constantFrom('smaller', 'larger', 'narrower', 'wider', 'left'),
      {
        maxLength: 40,
        size: 'max',
      },
    );
    const fontSizes = fc.integer({ min: 1, max: 1000 });
    const property = fc.property(
      positionArbitrary,
      fontSizes,
      adjustments,
      (position, fontSize, steps) => {
        const box = steps.reduce(
          (current, step) => adjustTextBox(current, rect, step, BLANK_PAGE),
          createTextBox({ id: 'a', position, fontSize, color: 'blue' }, BLANK_PAGE),
        );

        const strokesJson = serializeDocument({ page: BLANK_PAGE, strokes: [], textBoxes: [box] });
        expect(parseDocument(strokesJson).status).toBe('valid');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('start below the boxes that are in view when no position is given', () => {
    const area = { x: 0, y: 0, ...BLANK_PAGE };

    expect(findFreePosition(area, [{ ...rect, y: 20 }], 40)).toEqual({ x: 40, y: 116 });
  });

  it('keep line breaks and symbols, and lose control characters', () => {
    expect(normalizeBoxText(' 3 < 5 🙂\r\na\u0000b\t\n')).toBe('3 < 5 🙂\na b');
  });
});
