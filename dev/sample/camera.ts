import { loadAsync } from 'expo-font';

import { FONT_ASSETS } from '../../src/config/fonts';
import { THUMBNAIL_SIDE_PX } from '../../src/config/limits';
import { FONT_FAMILIES } from '../../src/config/typography';
import { saveBlock } from '../../src/services/blocks';
import { beginCapture, storeCapturedFile, type FileSource } from '../../src/services/captures';
import type { StoredImage } from '../../src/services/images';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { BlockContent } from '../../src/types/blockContent';
import { STUDENT_ACTOR, type Block, type BlockTarget } from '../../src/types/records';
import { limitSize } from '../../src/utils/crop';
import { createId } from '../../src/utils/ids';
import { BOARD_SIZE, drawSixthsBoard, drawSumBoard } from './drawBoard';
import { encodeWebm } from './encodeWebm';

const VIDEO_SIDE_PX = 600;
const VIDEO_DURATION_SEC = 6;

async function createCanvas(maxSidePx: number): Promise<OffscreenCanvas> {
  await loadAsync(FONT_ASSETS);
  await document.fonts.load(`16px ${FONT_FAMILIES.regular}`);
  const { width, height } = limitSize(BOARD_SIZE, maxSidePx);
  return new OffscreenCanvas(width, height);
}

async function renderJpeg(
  draw: (canvas: OffscreenCanvas) => void,
  maxSidePx: number,
): Promise<FileSource> {
  const canvas = await createCanvas(maxSidePx);
  draw(canvas);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { bytes: new Uint8Array(await blob.arrayBuffer()) };
}

async function storeBoardImage(
  context: ServiceContext,
  draw: (canvas: OffscreenCanvas) => void,
): Promise<StoredImage> {
  const file = await beginCapture(context, 'image/jpeg');
  await storeCapturedFile(context, file, {
    source: await renderJpeg(draw, BOARD_SIZE.width),
    thumbnail: await renderJpeg(draw, THUMBNAIL_SIDE_PX),
  });
  return { ...BOARD_SIZE, fileId: file.id };
}

function addBlock(context: ServiceContext, target: BlockTarget, content: BlockContent) {
  const write = { blockId: createId(), target, content, baseContentVersion: null };
  return saveBlock(context, { ...write, actor: STUDENT_ACTOR });
}

/** Stores a photo of a green board that shows 1/2 + 1/3, for a block or a drawing's background. */
export function storeSampleBoard(context: ServiceContext): Promise<StoredImage> {
  return storeBoardImage(context, drawSumBoard);
}

export async function addSamplePhoto(context: ServiceContext, target: BlockTarget): Promise<Block> {
  const image = await storeSampleBoard(context);
  return addBlock(context, target, { ...image, kind: 'photo', caption: 'A half plus a third' });
}

/** Adds an animation that shades five sixths of a circle. */
export async function addSampleVideo(context: ServiceContext, target: BlockTarget): Promise<Block> {
  const canvas = await createCanvas(VIDEO_SIDE_PX);
  const bytes = await encodeWebm({
    canvas,
    frameCount: VIDEO_DURATION_SEC * 2,
    frameDurationMs: 500,
    drawFrame: (frameIndex) => drawSixthsBoard(canvas, Math.floor(frameIndex / 2)),
  });
  const file = await beginCapture(context, 'video/webm');
  await storeCapturedFile(context, file, { source: { bytes } });
  const poster = await storeBoardImage(context, (posterCanvas) => drawSixthsBoard(posterCanvas, 5));
  return addBlock(context, target, {
    kind: 'video',
    fileId: file.id,
    posterFileId: poster.fileId,
    durationSec: VIDEO_DURATION_SEC,
    width: canvas.width,
    height: canvas.height,
    caption: 'Why the answer is five sixths',
  });
}
