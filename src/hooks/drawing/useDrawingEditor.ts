import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { OpenedDrawing } from '../../services/drawing/openDrawing';
import type { Drawing, Position } from '../../types/drawing';
import { startTapOrDrag } from '../../utils/drawing/drags';
import {
  createEditorState,
  getCurrentDrawing,
  reduceEditorState,
  type EditorAction,
} from '../../utils/drawing/editorState';
import { rectContains } from '../../utils/drawing/geometry';
import type { Drag } from '../../utils/drawing/PointerTracker';
import { findTextBoxHit, startTextBoxDrag } from '../../utils/drawing/textBoxDrags';
import { toPagePosition } from '../../utils/drawing/viewport';
import { canRedo, canUndo } from '../../utils/history';
import { useSnackbar } from '../useSnackbar';
import { useCanvasGesture } from './useCanvasGesture';
import { useInkTools } from './useInkTools';
import { usePageViewport, type PageViewport } from './usePageViewport';
import { useTextTool, type TextTool } from './useTextTool';
import { useToolSettings, type ToolControls } from './useToolSettings';

export type DrawingEditorModel = {
  drawing: Drawing;
  dispatch: (action: EditorAction) => void;
  canUndo: boolean;
  canRedo: boolean;
  tools: ToolControls;
  textTool: TextTool;
  viewport: PageViewport;
  gesture: PanGesture;
  livePath: SharedValue<string>;
  /** True once a stylus has touched the page. Fingers then zoom and type, and leave no ink. */
  isStylusOnly: boolean;
  allowFingers: () => void;
};

export function useDrawingEditor({
  drawing: initialDrawing,
  fonts,
}: OpenedDrawing): DrawingEditorModel {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [state, dispatch] = useReducer(reduceEditorState, initialDrawing, createEditorState);
  const [isStylusOnly, setIsStylusOnly] = useState(false);
  const drawing = getCurrentDrawing(state);
  const { page, strokes } = drawing;
  const tools = useToolSettings(initialDrawing.background === 'photo');
  const viewport = usePageViewport(page);
  const { transform } = viewport;
  const inkTools = useInkTools({ strokes, settings: tools, transform, dispatch });
  const textTool = useTextTool({ drawing, fonts, color: tools.color, viewport, dispatch });

  function startTextDrag(start: Position): Drag {
    const { selection, isTyping } = textTool;
    const startPan = (): Drag => viewport.startPan(start);
    if (isTyping) {
      return startTapOrDrag(start, textTool.finishTyping, startPan);
    }

    const hit = findTextBoxHit(start, transform, textTool.measureBoxes(), selection);
    if (!hit) {
      const position = toPagePosition(start, transform);
      const isOnPage = rectContains({ x: 0, y: 0, ...page }, position);
      const onTap = isOnPage ? () => textTool.addBox(position) : textTool.deselect;
      return startTapOrDrag(start, onTap, startPan);
    }

    const opensKeyboard = hit.box === selection?.box && hit.part === 'body';
    return startTapOrDrag(
      start,
      () => (opensKeyboard ? textTool.startTyping(hit.box) : textTool.select(hit.box)),
      () => {
        textTool.select(hit.box);
        return startTextBoxDrag(start, hit, { transform, page }, dispatch);
      },
    );
  }

  const gesture = useCanvasGesture({
    startPinch: viewport.startPinch,
    startDrag(position, isStylus) {
      if (isStylus && !isStylusOnly) {
        setIsStylusOnly(true);
        showSnackbar({ message: t('drawing.stylusDetected') });
      }
      if (tools.tool === 'text') {
        return startTextDrag(position);
      }
      return isStylusOnly && !isStylus ? null : inkTools.startDrag(position);
    },
  });

  return {
    drawing,
    dispatch,
    canUndo: canUndo(state.history) && !textTool.isTyping,
    canRedo: canRedo(state.history) && !textTool.isTyping,
    tools: {
      ...tools,
      setTool(tool) {
        textTool.deselect();
        tools.setTool(tool);
      },
    },
    textTool,
    viewport,
    gesture,
    livePath: inkTools.livePath,
    isStylusOnly,
    allowFingers: () => setIsStylusOnly(false),
  };
}
