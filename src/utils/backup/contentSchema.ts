import * as v from 'valibot';

import { DRAWING_BACKGROUNDS, GRID_CELL_SIZES, type BlockContent } from '../../types/blockContent';
import { createTextContent } from '../richText/createTextContent';

/** File ids become file names, so nothing but a UUID may pass. */
export const idSchema = v.pipe(v.string(), v.uuid());
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const magnitudeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const caption = v.nullable(v.string());

const gridMarkSchema = v.object({
  row: countSchema,
  col: countSchema,
  carry: v.string(),
  isCrossedOut: v.boolean(),
  hasBottomLine: v.boolean(),
  hasLeftLine: v.boolean(),
});

/** Validates a pulled block's content, and sanitizes its HTML. */
export const contentSchema: v.GenericSchema<unknown, BlockContent> = v.pipe(
  v.variant('kind', [
    v.object({ kind: v.literal('text'), html: v.string() }),
    v.object({
      kind: v.literal('photo'),
      fileId: idSchema,
      width: magnitudeSchema,
      height: magnitudeSchema,
      caption,
    }),
    v.object({
      kind: v.literal('video'),
      fileId: idSchema,
      posterFileId: v.nullable(idSchema),
      durationSec: magnitudeSchema,
      width: v.nullable(magnitudeSchema),
      height: v.nullable(magnitudeSchema),
      caption,
    }),
    v.object({
      kind: v.literal('audio'),
      fileId: idSchema,
      durationSec: magnitudeSchema,
      levels: v.array(magnitudeSchema),
      bookmarksMs: v.array(magnitudeSchema),
      caption,
    }),
    v.object({
      kind: v.literal('drawing'),
      strokesJson: v.string(),
      plain: v.string(),
      background: v.picklist(DRAWING_BACKGROUNDS),
      backgroundFileId: v.nullable(idSchema),
      renderFileId: v.nullable(idSchema),
      width: magnitudeSchema,
      height: magnitudeSchema,
      caption,
    }),
    v.object({
      kind: v.literal('grid'),
      rows: countSchema,
      cols: countSchema,
      cellSize: v.picklist(GRID_CELL_SIZES),
      cells: v.array(v.array(v.string())),
      marks: v.array(gridMarkSchema),
      caption,
    }),
  ]),
  v.transform((content) => (content.kind === 'text' ? createTextContent(content.html) : content)),
  v.check(
    (content) =>
      content.kind !== 'grid' ||
      (content.cells.length === content.rows &&
        content.cells.every((cells) => cells.length === content.cols)),
  ),
);
