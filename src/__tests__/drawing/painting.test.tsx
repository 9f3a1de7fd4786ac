import fc from 'fast-check';

import { createTestContext } from '../../../test/createTestContext';
import {
  operationArbitrary,
  PROPERTY_OPTIONS,
  textBoxArbitrary,
} from '../../../test/drawingArbitraries';
import { BLANK_PAGE } from '../../config/drawing';
import { InkRaster } from '../../services/drawing/InkRaster';
import { loadFonts, measureTextBox, type Fonts } from '../../services/drawing/paintText';
import type { Stroke, TextBox } from '../../types/drawing';
import { applyOperation, createDrawing } from '../../utils/drawing/operations';

describe('InkRaster', () => {
  const createRaster = () => new InkRaster({ x: 100.3, y: 50.7, width: 1000, height: 1400 }, 0.15);

  function readAlpha(raster: InkRaster, strokes: readonly Stroke[]) {
    const image = raster.render(strokes);
    const pixels = image.readPixels()!;
    image.dispose();
    return pixels.filter((_, index) => index % 4 === 3);
  }

  it('matches a full repaint after any edits and an undo', () => {
    const operations = fc.array(operationArbitrary, { maxLength: 15, size: 'max' });
    const property = fc.property(operations, fc.nat(), (edits, undoIndex) => {
      const [incremental, fresh] = [createRaster(), createRaster()];
      const versions = [createDrawing(null)];
      for (const operation of edits) {
        versions.push(applyOperation(versions.at(-1)!, operation));
        incremental.render(versions.at(-1)!.strokes).dispose();
      }

      const { strokes } = versions[undoIndex % versions.length]!;
      const expected = readAlpha(fresh, strokes);
      // Skia splits curves at a clip, which shifts the anti-aliasing of their edges.
      const wrongPixels = readAlpha(incremental, strokes).filter(
        (alpha, index) => Math.abs(alpha - expected[index]!) > 96,
      );
      expect(wrongPixels).toHaveLength(0);
      incremental.dispose();
      fresh.dispose();
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });
});

describe('text layout', () => {
  const box: TextBox = {
    id: 'a',
    text: 'Answer',
    x: 100,
    y: 100,
    maxWidth: 600,
    fontSize: 40,
    color: 'blue',
  };
  let fonts: Fonts;

  beforeAll(async () => {
    fonts = await loadFonts(await createTestContext());
  });

  it('covers no more of the page than a short text needs', () => {
    const { width, height } = measureTextBox(box, BLANK_PAGE, fonts);

    expect(width).toBeLessThan(200);
    expect(height).toBe(58);
  });

  it('wraps a long text within its width', () => {
    const text = 'Plants make their own food from light, water and air.';

    const { width, height } = measureTextBox({ ...box, text }, BLANK_PAGE, fonts);

    expect(width).toBeLessThanOrEqual(600);
    expect(height).toBe(108);
  });

  it('keeps any text inside the page', () => {
    const property = fc.property(
      textBoxArbitrary,
      fc.lorem({ maxCount: 140, size: 'max' }),
      (anyBox, text) => {
        const { x, y, width, height } = measureTextBox({ ...anyBox, text }, BLANK_PAGE, fonts);

        expect(Math.min(x, y, 1200 - x - width, 1600 - y - height)).toBeGreaterThan(-0.01);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });
});
