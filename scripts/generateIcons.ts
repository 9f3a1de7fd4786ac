// Renders every icon in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

const mark = readFileSync('assets/mark.svg', 'utf8');

const WITHOUT_TILE = '#tile { display: none }';
const MONOCHROME = `${WITHOUT_TILE} #dot { fill: #FFFFFF }`;
// Android's launchers crop an adaptive icon to a central circle of 66/108 of its width.
const ADAPTIVE_VIEW_BOX = '-28 -28 156 156';

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg.replace('<svg ', `<svg width="${sizePx}" height="${sizePx}" `)));
}

function restyleMark(css: string, viewBox: string): string {
  return mark.replace(/viewBox=".*?">/, `viewBox="${viewBox}"><style>${css}</style>`);
}

const icons = {
  // iOS rounds the corners itself and rejects an alpha channel.
  icon: renderSvg(mark.replace(/ rx="\d+"/, ''), 1024).removeAlpha(),
  'adaptive-icon': renderSvg(restyleMark(WITHOUT_TILE, ADAPTIVE_VIEW_BOX), 1024),
  'monochrome-icon': renderSvg(restyleMark(MONOCHROME, ADAPTIVE_VIEW_BOX), 1024),
  'notification-icon': renderSvg(restyleMark(MONOCHROME, '14 16 72 72'), 96),
  'splash-icon': renderSvg(mark, 512),
};

for (const [name, image] of Object.entries(icons)) void image.toFile(`assets/${name}.png`);
