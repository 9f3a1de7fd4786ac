import type { Position, Stroke } from '../../types/drawing';
import type { EditorAction } from './editorState';
import { getDistance } from './geometry';
import type { Drag } from './PointerTracker';
import {
  createStrokePoint,
  DEFAULT_PRESSURE,
  EMPTY_SVG_PATH,
  getCircleSvgPath,
  getStrokeSvgPath,
} from './strokes';
import { toPagePosition, type PageTransform } from './viewport';

/** In dp. Closer samples add size without changing the shape. */
const MIN_SAMPLE_DISTANCE = 1;
/** In dp. It is wider than the systems' own, for hands that shake. */
const MAX_TAP_DISTANCE = 12;

/** `showLivePath` paints an SVG path, in page units, without a React render. */
type DragOutput = { transform: PageTransform; showLivePath: (svgPath: string) => void };

export function startInkDrag(
  start: Position,
  style: Omit<Stroke, 'points'>,
  { transform, showLivePath }: DragOutput,
  onFinish: (stroke: Stroke) => void,
): Drag {
  const firstPosition = toPagePosition(start, transform);
  const stroke = { ...style, points: [createStrokePoint(firstPosition, DEFAULT_PRESSURE)] };
  let lastSample = start;
  showLivePath(getStrokeSvgPath(stroke));

  return {
    move(sample) {
      if (getDistance(lastSample, sample) < MIN_SAMPLE_DISTANCE) {
        return;
      }
      lastSample = sample;
      const pressure = sample.pressure ?? DEFAULT_PRESSURE;
      if (stroke.points.length === 1) {
        // The first touch event has no pressure, and the default would start the line with a blob.
        stroke.points[0] = createStrokePoint(firstPosition, pressure);
      }
      stroke.points.push(createStrokePoint(toPagePosition(sample, transform), pressure));
      showLivePath(getStrokeSvgPath(stroke));
    },
    end: () => onFinish(stroke),
    cancel: () => showLivePath(EMPTY_SVG_PATH),
  };
}

export function startEraserDrag(
  start: Position,
  radius: number,
  { transform, showLivePath }: DragOutput,
  dispatch: (action: EditorAction) => void,
): Drag {
  let from = toPagePosition(start, transform);

  function movePointer(position: Position): void {
    const to = toPagePosition(position, transform);
    showLivePath(getCircleSvgPath(to, radius));
    dispatch({ type: 'preview', operation: { type: 'erase', from, to, radius } });
    from = to;
  }

  function finishDrag(type: 'commitPreview' | 'cancelPreview'): void {
    showLivePath(EMPTY_SVG_PATH);
    dispatch({ type });
  }

  movePointer(start);
  return {
    move: movePointer,
    end: () => finishDrag('commitPreview'),
    cancel: () => finishDrag('cancelPreview'),
  };
}

/** Calls `onTap` when the pointer lifts near `start`, and `startDrag` once it moves away. */
export function startTapOrDrag(start: Position, onTap: () => void, startDrag: () => Drag): Drag {
  let drag: Drag | null = null;
  return {
    move(sample) {
      if (!drag && getDistance(start, sample) > MAX_TAP_DISTANCE) {
        drag = startDrag();
      }
      drag?.move(sample);
    },
    end: () => (drag ? drag.end() : onTap()),
    cancel: () => drag?.cancel(),
  };
}
