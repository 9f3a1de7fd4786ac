import * as v from 'valibot';

import { MAX_TEXT_SIZE, MIN_TEXT_SIZE, PAGE_LONG_SIDE } from '../../config/drawing';
import {
  INK_COLORS,
  INK_TOOLS,
  type DrawingDocument,
  type StrokePoint,
  type TextBox,
} from '../../types/drawing';

const DOCUMENT_VERSION = 1;
// A stroke can run off the page, but no screen reaches this far.
const MAX_COORDINATE = 100_000;

export type ParsedDocument =
  | { status: 'valid'; document: DrawingDocument }
  | { status: 'unknownVersion' }
  | { status: 'invalid' };

const coordinateSchema = v.custom<number>(isCoordinate);
const lengthSchema = v.pipe(v.number(), v.minValue(1), v.maxValue(PAGE_LONG_SIDE));

const versionSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

const documentSchema = v.object({
  page: v.object({ width: lengthSchema, height: lengthSchema }),
  strokes: v.array(
    v.object({
      tool: v.picklist(INK_TOOLS),
      color: v.picklist(INK_COLORS),
      size: lengthSchema,
      // A schema for each point would copy up to 400,000 tuples.
      points: v.custom<StrokePoint[]>(isPointList),
    }),
  ),
  textBoxes: v.array(
    v.object({
      id: v.string(),
      text: v.string(),
      x: coordinateSchema,
      y: coordinateSchema,
      maxWidth: lengthSchema,
      fontSize: v.pipe(v.number(), v.minValue(MIN_TEXT_SIZE), v.maxValue(MAX_TEXT_SIZE)),
      color: v.picklist(INK_COLORS),
    }),
  ),
});

export function serializeDocument({ page, strokes, textBoxes }: DrawingDocument): string {
  return JSON.stringify({ version: DOCUMENT_VERSION, page, strokes, textBoxes });
}

/** Accepts any string: a restore can bring a damaged document, or one from a later release. */
export function parseDocument(strokesJson: string): ParsedDocument {
  const versioned = v.safeParse(versionSchema, strokesJson);
  if (!versioned.success) {
    return { status: 'invalid' };
  }
  if (versioned.output.version !== DOCUMENT_VERSION) {
    return { status: 'unknownVersion' };
  }
  const parsed = v.safeParse(documentSchema, versioned.output, { abortEarly: true });
  return parsed.success ? { status: 'valid', document: parsed.output } : { status: 'invalid' };
}

/** Returns the boxes from top to bottom, and from left to right within a line. */
export function sortInReadingOrder(textBoxes: readonly TextBox[]): TextBox[] {
  const lines: TextBox[][] = [];
  for (const box of [...textBoxes].sort((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    if (line?.[0] && box.y - line[0].y < line[0].fontSize) {
      line.push(box);
    } else {
      lines.push([box]);
    }
  }
  return lines.flatMap((line) => line.sort((a, b) => a.x - b.x));
}

export function getPlainText({ textBoxes }: DrawingDocument): string {
  return sortInReadingOrder(textBoxes)
    .map(({ text }) => text)
    .join('\n');
}

function isCoordinate(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) <= MAX_COORDINATE;
}

function isPointList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((point) => Array.isArray(point) && point.length === 3 && point.every(isCoordinate))
  );
}
