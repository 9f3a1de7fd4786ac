export const BLOCK_KINDS = ['text', 'video', 'audio', 'photo', 'drawing', 'grid'] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

export type TextContent = {
  kind: 'text';
  html: string;
  plain: string;
};

export type PhotoContent = {
  kind: 'photo';
  fileId: string;
  width: number;
  height: number;
  caption: string | null;
};

export type VideoContent = {
  kind: 'video';
  fileId: string;
  /** A JPEG frame, or null when none could be extracted. */
  posterFileId: string | null;
  durationSec: number;
  width: number | null;
  height: number | null;
  caption: string | null;
};

export type AudioContent = {
  kind: 'audio';
  fileId: string;
  durationSec: number;
  /** Input levels from 0 to 100, evenly spaced over the recording. */
  levels: number[];
  /** Offsets from the start of the recording, ascending. */
  bookmarksMs: number[];
  caption: string | null;
};

export const DRAWING_BACKGROUNDS = ['blank', 'grid', 'photo'] as const;
export type DrawingBackground = (typeof DRAWING_BACKGROUNDS)[number];

export type DrawingContent = {
  kind: 'drawing';
  /** The versioned document of strokes and text boxes. */
  strokesJson: string;
  /** The text of all text boxes, for search and screen readers. */
  plain: string;
  background: DrawingBackground;
  backgroundFileId: string | null;
  /** The PNG render. Null only in a draft. */
  renderFileId: string | null;
  width: number;
  height: number;
  caption: string | null;
};

export const GRID_CELL_SIZES = ['s', 'm', 'l'] as const;
export type GridCellSize = (typeof GRID_CELL_SIZES)[number];

/** The annotations of one cell. A cell without annotations has no mark. */
export type GridMark = {
  row: number;
  col: number;
  carry: string;
  isCrossedOut: boolean;
  hasBottomLine: boolean;
  hasLeftLine: boolean;
};

export type GridContent = {
  kind: 'grid';
  rows: number;
  cols: number;
  cellSize: GridCellSize;
  cells: string[][];
  marks: GridMark[];
  caption: string | null;
};

export type BlockContent =
  TextContent | PhotoContent | VideoContent | AudioContent | DrawingContent | GridContent;

export type ContentOfKind<Kind extends BlockKind> = Extract<BlockContent, { kind: Kind }>;
