import { FONT_FAMILIES } from '../../src/config/typography';

type Canvas2d = OffscreenCanvasRenderingContext2D;

/** The coordinate space of the board. The canvas may have any size with this aspect ratio. */
export const BOARD_SIZE = { width: 1200, height: 800 };

const BOARD_COLOR = '#29473B';
const CHALK_COLOR = '#E3EBE5';
const SHADING_COLOR = '#FFD24D';

function prepareBoard(canvas: OffscreenCanvas, title: string): Canvas2d {
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const scale = canvas.width / BOARD_SIZE.width;
  context.setTransform(scale, 0, 0, scale, 0, 0);
  context.fillStyle = BOARD_COLOR;
  context.fillRect(0, 0, BOARD_SIZE.width, BOARD_SIZE.height);

  context.fillStyle = CHALK_COLOR;
  context.textAlign = 'left';
  context.font = `66px ${FONT_FAMILIES.regular}`;
  context.fillText(title, 88, 185);
  context.fillRect(84, 214, context.measureText(title).width + 16, 7);
  context.textAlign = 'center';
  context.font = `96px ${FONT_FAMILIES.regular}`;
  return context;
}

function drawFraction(context: Canvas2d, x: number, numerator: string, denominator: string): void {
  const width = context.measureText(numerator).width + 48;
  context.fillText(numerator, x, 400);
  context.fillRect(x - width / 2, 426, width, 7);
  context.fillText(denominator, x, 528);
}

export function drawSumBoard(canvas: OffscreenCanvas): void {
  const context = prepareBoard(canvas, 'Adding fractions');
  drawFraction(context, 176, '1', '2');
  context.fillText('+', 322, 462);
  drawFraction(context, 470, '1', '3');
  context.fillText('=', 622, 462);
  drawFraction(context, 850, '3 + 2', '6');
}

export function drawSixthsBoard(canvas: OffscreenCanvas, shadedCount: number): void {
  const context = prepareBoard(canvas, 'Counting sixths');
  drawFraction(context, 960, String(shadedCount), '6');
  context.strokeStyle = CHALK_COLOR;
  context.fillStyle = SHADING_COLOR;
  context.lineWidth = 7;
  context.lineJoin = 'round';
  for (let index = 0; index < 6; index++) {
    context.beginPath();
    context.moveTo(290, 470);
    context.arc(290, 470, 180, ((index - 1.5) * Math.PI) / 3, ((index - 0.5) * Math.PI) / 3);
    context.closePath();
    if (index < shadedCount) context.fill();
    context.stroke();
  }
}
