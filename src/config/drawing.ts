import type { DrawingTool, InkColor, ToolWidth } from '../types/drawing';
import type { Size } from '../types/image';

export const PAGE_LONG_SIDE = 1600;
export const BLANK_PAGE: Size = { width: 1200, height: PAGE_LONG_SIDE };
export const PAPER_GRID_SPACING = 80;

/** About 175 dpi on A4. PNG encoding blocks the JavaScript thread in proportion to the area. */
export const RENDER_LONG_SIDE_PX = 2048;

/** About 8 MB of JSON, half of what the backup server accepts for one record. */
export const MAX_POINT_COUNT = 400_000;
export const MAX_TEXT_BOX_LENGTH = 1000;
export const MIN_TEXT_SIZE = 14;
export const MAX_TEXT_SIZE = 240;

/** Diameters in page units. */
export const TOOL_SIZES: Record<Exclude<DrawingTool, 'text'>, Record<ToolWidth, number>> = {
  pen: { thin: 5, medium: 11, thick: 22 },
  highlighter: { thin: 26, medium: 48, thick: 80 },
  eraser: { thin: 24, medium: 64, thick: 140 },
};

// These colours are part of the saved picture, so they are the same in every theme.

export const PAPER_COLORS = { blank: '#FFFFFF', gridLine: '#BCD0F0' } as const;

export const INK_COLOR_VALUES: Record<InkColor, string> = {
  black: '#0F172A',
  white: '#FFFFFF',
  blue: '#1D5BC9',
  red: '#E5383B',
  green: '#16A34A',
  yellow: '#FFD24D',
};

export const HIGHLIGHTER_OPACITY = 0.4;

/** An opaque fill gives each text a contrast of at least 4.5:1 over any photo. */
export const TEXT_BOX_COLORS: Record<InkColor, { text: string; fill: string }> = {
  black: { text: '#0F172A', fill: '#FFFFFF' },
  white: { text: '#FFFFFF', fill: '#0F172A' },
  blue: { text: '#1D5BC9', fill: '#FFFFFF' },
  red: { text: '#B9262F', fill: '#FFFFFF' },
  green: { text: '#15733A', fill: '#FFFFFF' },
  yellow: { text: '#0F172A', fill: '#FFE27A' },
};

/** Painted over the page, which is light or dark whatever the theme. The halo shows on dark. */
export const SELECTION_COLORS = {
  frame: '#005AB4',
  halo: '#FFFFFF',
  eraser: 'rgba(135, 146, 165, 0.55)',
} as const;
