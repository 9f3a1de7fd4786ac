import { saveBlock } from '../../src/services/blocks';
import { loadPhoto } from '../../src/services/drawing/openDrawing';
import { loadFonts } from '../../src/services/drawing/paintText';
import { storeRender } from '../../src/services/drawing/render';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { Drawing, InkColor, Position, Stroke } from '../../src/types/drawing';
import { STUDENT_ACTOR, type Block, type BlockTarget } from '../../src/types/records';
import { createDrawingContent } from '../../src/utils/drawing/content';
import { createDrawing } from '../../src/utils/drawing/operations';
import { createStrokePoint } from '../../src/utils/drawing/strokes';
import { createId } from '../../src/utils/ids';
import { storeSampleBoard } from './camera';

const POINT_COUNT = 48;

/** Samples `getPosition` from 0 to 1, with the most pressure in the middle. */
function createStroke(color: InkColor, getPosition: (ratio: number) => Position): Stroke {
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const ratio = index / POINT_COUNT;
    return createStrokePoint(getPosition(ratio), 0.45 + 0.25 * Math.sin(ratio * Math.PI));
  });
  return { tool: 'pen', color, size: 14, points };
}

const STROKES = [
  // A ring around the denominator.
  createStroke('yellow', (ratio) => ({
    x: 1133 + (96 + 10 * ratio) * Math.cos(ratio * 6.9 - 2),
    y: 668 + (72 + 8 * ratio) * Math.sin(ratio * 6.9 - 2),
  })),
  // An arrow back to the first fraction, and the two sides of its head.
  createStroke('red', (ratio) => ({
    x: 1020 - 760 * ratio,
    y: 745 + 125 * Math.sin(ratio * Math.PI),
  })),
  createStroke('red', (ratio) => ({ x: 260 + 76 * ratio, y: 745 - 8 * ratio })),
  createStroke('red', (ratio) => ({ x: 260 + 34 * ratio, y: 745 + 68 * ratio })),
];

export async function addSampleDrawing(
  context: ServiceContext,
  target: BlockTarget,
): Promise<Block> {
  const board = await storeSampleBoard(context);
  const photo = await loadPhoto(context, board.fileId);
  if (photo.status !== 'loaded') throw new Error(`The sample board has status ${photo.status}`);

  const drawing: Drawing = {
    ...createDrawing(board),
    strokes: STROKES,
    textBoxes: [
      {
        id: createId(),
        text: '2 × 3 = 6',
        x: 480,
        y: 822,
        maxWidth: 900,
        fontSize: 64,
        color: 'black',
      },
    ],
  };
  const assets = { fonts: await loadFonts(context), photo: photo.image };
  const content = createDrawingContent(drawing, {
    backgroundFileId: board.fileId,
    renderFileId: await storeRender(context, drawing, assets),
    caption: null,
  });
  const write = { blockId: createId(), target, content, baseContentVersion: null };
  return saveBlock(context, { ...write, actor: STUDENT_ACTOR });
}
