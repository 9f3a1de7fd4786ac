import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { MAX_POINT_COUNT, TOOL_SIZES } from '../../config/drawing';
import type { Position, Stroke, ToolSettings } from '../../types/drawing';
import { startEraserDrag, startInkDrag } from '../../utils/drawing/drags';
import type { EditorAction } from '../../utils/drawing/editorState';
import type { Drag } from '../../utils/drawing/PointerTracker';
import { countPoints, EMPTY_SVG_PATH } from '../../utils/drawing/strokes';
import type { PageTransform } from '../../utils/drawing/viewport';
import { useSnackbar } from '../useSnackbar';
import { runAfterNextFrame } from './useDisposal';

type InkToolsOptions = {
  strokes: readonly Stroke[];
  settings: ToolSettings;
  transform: PageTransform;
  dispatch: (action: EditorAction) => void;
};

export type InkTools = {
  /** The stroke in progress or the eraser's disc. A string crosses to the UI thread by value. */
  livePath: SharedValue<string>;
  startDrag: (position: Position) => Drag | null;
};

/** The pen, the highlighter and the eraser. */
export function useInkTools({ strokes, settings, transform, dispatch }: InkToolsOptions): InkTools {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const livePath = useSharedValue(EMPTY_SVG_PATH);
  const isLivePathFinished = useRef(false);

  // A finished stroke stays on the live layer until the page layer shows it, or it would blink.
  useEffect(() => {
    runAfterNextFrame(() => {
      if (isLivePathFinished.current) {
        livePath.set(EMPTY_SVG_PATH);
      }
    });
  }, [strokes, livePath]);

  function addStroke(stroke: Stroke): void {
    if (countPoints(strokes) + stroke.points.length > MAX_POINT_COUNT) {
      livePath.set(EMPTY_SVG_PATH);
      showSnackbar({ message: t('drawing.pageFull') });
      return;
    }
    isLivePathFinished.current = true;
    dispatch({ type: 'apply', operation: { type: 'addStroke', stroke } });
  }

  function startDrag(position: Position): Drag | null {
    const { tool, color, width } = settings;
    if (tool === 'text') {
      return null;
    }
    isLivePathFinished.current = false;
    const size = TOOL_SIZES[tool][width];
    const output = { transform, showLivePath: (svgPath: string) => livePath.set(svgPath) };
    return tool === 'eraser'
      ? startEraserDrag(position, size / 2, output, dispatch)
      : startInkDrag(position, { tool, color, size }, output, addStroke);
  }

  return { livePath, startDrag };
}
