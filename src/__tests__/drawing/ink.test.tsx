import { screen } from '@testing-library/react-native';

import { createBoardPhotoBlock, createTestDrawingContent } from '../../../test/drawingFactories';
import {
  dragOnCanvas,
  emitPointer,
  emitStylusPressure,
  layOutCanvas,
  tapCanvas,
  writeOverFirstBlock,
} from '../../../test/drawingSteps';
import { createTestBlock } from '../../../test/factories';
import { createJpeg, readPixel } from '../../../test/imageFixtures';
import { pressTestId } from '../../../test/notebookNavigation';
import { renderNewDrawing, renderSection } from '../../../test/renderDrawingEditor';
import { createScribbles } from '../../../test/scribbles';
import * as liveLayer from '../../components/drawing/LiveLayer';
import * as paintInk from '../../services/drawing/paintInk';

const WHITE = [255, 255, 255];
const BLACK_INK = [15, 23, 42];
const BOARD = [41, 71, 59].map((channel) => expect.closeTo(channel, -1));

function expectStrokeCount(count: number) {
  expect(screen.getByTestId('drawing-canvas')).toHaveAccessibleName(
    new RegExp(`\\. ${count} lines?,`),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('tools', () => {
  it('makes a dot for a tap', async () => {
    const { saveAndRead } = await renderNewDrawing();

    tapCanvas([180, 240]);

    const { png } = await saveAndRead();
    expect(await readPixel(png, 0.5, 0.5)).toEqual(BLACK_INK);
    expect(await readPixel(png, 0.52, 0.5)).toEqual(WHITE);
  });

  it('draws in the chosen colour and width', async () => {
    const { saveAndRead } = await renderNewDrawing();

    await pressTestId('drawing-color-green');
    await pressTestId('drawing-width-thick');
    dragOnCanvas([60, 120], [300, 120]);
    await pressTestId('drawing-width-thin');
    dragOnCanvas([60, 360], [300, 360]);

    const { png } = await saveAndRead();
    expect(await readPixel(png, 0.5, 0.255)).toEqual([22, 163, 74]);
    expect(await readPixel(png, 0.5, 0.755)).toEqual(WHITE);
  });

  it('lets the page show through the highlighter', async () => {
    const { saveAndRead } = await renderNewDrawing();

    await pressTestId('drawing-tool-highlighter');
    dragOnCanvas([60, 240], [300, 240]);

    expect(await readPixel((await saveAndRead()).png, 0.5, 0.5)).toEqual([255, 237, 184]);
  });

  it('erases ink and leaves the photo under it', async () => {
    const { saveAndRead } = await renderSection(createBoardPhotoBlock);
    await writeOverFirstBlock();
    dragOnCanvas([60, 120], [300, 120]);
    dragOnCanvas([60, 360], [300, 360]);

    await pressTestId('drawing-tool-eraser');
    dragOnCanvas([180, 60], [180, 180]);

    const { png, strokes } = await saveAndRead();
    expect(strokes).toHaveLength(1);
    expect(await readPixel(png, 0.5, 0.25)).toEqual(BOARD);
  });

  it('undoes one eraser drag in one step, and redoes it', async () => {
    await renderNewDrawing();
    dragOnCanvas([60, 120], [300, 120]);
    dragOnCanvas([60, 360], [300, 360]);
    await pressTestId('drawing-tool-eraser');
    dragOnCanvas([180, 60], [180, 420]);

    await pressTestId('drawing-undo');
    expectStrokeCount(2);
    await pressTestId('drawing-redo');
    expectStrokeCount(0);
  });

  it('saves squared paper', async () => {
    const { saveAndRead } = await renderNewDrawing();

    await pressTestId('drawing-paper');
    await pressTestId('drawing-paper-grid');

    const { png, content } = await saveAndRead();
    expect(content.background).toBe('grid');
    expect(await readPixel(png, 0.1, 0.5)).toEqual([188, 208, 240]);
  });

  it('takes a gallery photo as the paper', async () => {
    const { adapters, saveAndRead } = await renderNewDrawing();
    adapters.mediaPicker.selectPhoto(await createJpeg(400, 200));

    await pressTestId('drawing-paper');
    await pressTestId('drawing-paper-gallery');
    await screen.findByLabelText(/^Page\. Photo\./);

    const { png, content } = await saveAndRead();
    expect(content).toMatchObject({ background: 'photo', width: 2048, height: 1024 });
    expect(await readPixel(png, 0.999, 0.999)).toEqual(BOARD);
  });
});

describe('zoom', () => {
  it('zooms with two fingers, leaves no ink, and draws under the finger afterwards', async () => {
    const { saveAndRead } = await renderNewDrawing();

    emitPointer('down', [80, 120]);
    emitPointer('down', [100, 120], { id: 1 });
    emitPointer('move', [70, 120]);
    emitPointer('move', [110, 120], { id: 1 });
    emitPointer('up', [70, 120]);
    emitPointer('up', [110, 120], { id: 1 });
    tapCanvas([150, 120]);

    expect((await saveAndRead()).strokes.map(({ points }) => points)).toEqual([[[400, 400, 0.5]]]);
  });

  it('zooms and pans with buttons', async () => {
    const { saveAndRead } = await renderNewDrawing();

    await pressTestId('drawing-zoom-in');
    await pressTestId('drawing-pan-right');
    tapCanvas([180, 240]);

    expect((await saveAndRead()).strokes[0]?.points).toEqual([[840, 800, 0.5]]);
  });

  it('keeps page coordinates after a rotation', async () => {
    const { saveAndRead } = await renderNewDrawing();
    tapCanvas([90, 120]);

    await layOutCanvas({ width: 700, height: 296 });
    tapCanvas([305, 60]);

    const [portrait, landscape] = (await saveAndRead()).strokes;
    expect(landscape?.points).toEqual(portrait?.points);
  });

  it('keeps a long line when a second finger touches by accident', async () => {
    await renderNewDrawing();

    emitPointer('down', [60, 120]);
    emitPointer('move', [200, 120]);
    emitPointer('down', [300, 400], { id: 1 });

    expectStrokeCount(1);
  });
});

describe('stylus', () => {
  const stylus = { id: 1, isStylus: true };

  it('draws only with the stylus while a palm rests on the page', async () => {
    const { saveAndRead } = await renderNewDrawing();

    emitPointer('down', [300, 400]);
    emitPointer('move', [250, 400]);
    emitPointer('down', [60, 120], stylus);
    emitPointer('down', [320, 420], { id: 2 });
    emitPointer('move', [200, 400]);
    emitPointer('move', [120, 120], stylus);
    emitPointer('up', [180, 120], stylus);
    emitPointer('up', [200, 400]);
    emitPointer('up', [320, 420], { id: 2 });

    const { strokes } = await saveAndRead();
    expect(strokes.map(({ points }) => points.map(([x, y]) => `${x},${y}`))).toEqual([
      ['200,400', '400,400', '600,400'],
    ]);
  });

  it('ignores fingers after a stylus, until the student allows them', async () => {
    await renderNewDrawing();
    dragOnCanvas([60, 120], [300, 120], stylus);

    dragOnCanvas([60, 240], [300, 240]);
    expectStrokeCount(1);
    await pressTestId('drawing-allow-fingers');
    dragOnCanvas([60, 240], [300, 240]);
    expectStrokeCount(2);
  });

  it('discards a touch that the system cancels', async () => {
    await renderNewDrawing();

    emitPointer('down', [60, 120]);
    emitPointer('move', [200, 120]);
    emitPointer('cancel', [200, 120]);

    expectStrokeCount(0);
  });

  it('widens the line with pressure', async () => {
    const { saveAndRead } = await renderNewDrawing();

    emitStylusPressure(1);
    dragOnCanvas([60, 120], [300, 120], stylus);
    emitStylusPressure(0.1);
    dragOnCanvas([60, 360], [300, 360], stylus);

    const { png } = await saveAndRead();
    expect(await readPixel(png, 0.5, 0.254)).toEqual(BLACK_INK);
    expect(await readPixel(png, 0.5, 0.754)).toEqual(WHITE);
  });
});

describe('a full page', () => {
  async function openScribbles(strokeCount: number, pointCount?: number) {
    const strokes = createScribbles(strokeCount, pointCount);
    const app = await renderSection(async (context, target) =>
      createTestBlock(context, target, await createTestDrawingContent(context, { strokes })),
    );
    await pressTestId('drawing-edit');
    await layOutCanvas();
    return app;
  }

  it('draws, erases, undoes and saves with 5,000 strokes, and a pen move renders nothing', async () => {
    const renderSpy = jest.spyOn(liveLayer, 'LiveLayer');
    const { saveAndRead } = await openScribbles(5000);
    const paintSpy = jest.spyOn(paintInk, 'paintStrokes');

    emitPointer('down', [20, 20]);
    renderSpy.mockClear();
    for (let x = 22; x < 300; x += 2) emitPointer('move', [x, 20]);
    expect(renderSpy).not.toHaveBeenCalled();
    expect(paintSpy).not.toHaveBeenCalled();
    emitPointer('up', [300, 20]);
    expect(renderSpy).toHaveBeenCalled();
    expect(paintSpy.mock.calls.map(([, strokes]) => strokes.length)).toEqual([1]);

    await pressTestId('drawing-tool-eraser');
    tapCanvas([180, 240]);
    expect(paintSpy.mock.lastCall?.[1].length).toBeLessThan(250);
    await pressTestId('drawing-undo');
    expect((await saveAndRead()).strokes).toHaveLength(5001);
  });

  it('refuses a stroke past the point limit, and says why', async () => {
    await openScribbles(400, 1000);

    tapCanvas([180, 240]);

    expect(await screen.findByText(/This page is full/)).toBeOnTheScreen();
    expectStrokeCount(400);
  });
});
