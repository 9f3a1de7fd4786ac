import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAppTheme } from '../../context/AppThemeContext';
import { measureTextBox, type Fonts } from '../../services/drawing/paintText';
import type { Drawing, InkColor, MeasuredTextBox, Position, TextBox } from '../../types/drawing';
import type { EditorAction } from '../../utils/drawing/editorState';
import {
  adjustTextBox,
  createTextBox,
  findFreePosition,
  normalizeBoxText,
  type TextBoxAdjustment,
} from '../../utils/drawing/textBoxes';
import { createId } from '../../utils/ids';
import { useFormatters } from '../useFormatters';
import type { PageViewport } from './usePageViewport';

/** The size on screen, in dp, of a drawing's first text. Later texts match the last one. */
const INITIAL_FONT_SIZE = 14;
/** In page units. A larger text would cover the question above a worksheet's answer line. */
const MAX_INITIAL_FONT_SIZE = 60;

type TextToolOptions = {
  drawing: Drawing;
  fonts: Fonts;
  color: InkColor;
  viewport: PageViewport;
  dispatch: (action: EditorAction) => void;
};

export type TextTool = {
  selection: MeasuredTextBox | null;
  isTyping: boolean;
  measureBoxes: () => MeasuredTextBox[];
  select: (box: TextBox) => void;
  deselect: () => void;
  /** `position` is in page units. Without it, the box starts on a free line in view. */
  addBox: (position?: Position) => void;
  startTyping: (box: TextBox) => void;
  setText: (box: TextBox, text: string) => void;
  finishTyping: () => void;
  adjust: (measuredBox: MeasuredTextBox, adjustment: TextBoxAdjustment) => void;
  replace: (box: TextBox) => void;
  remove: (box: TextBox) => void;
};

export function useTextTool({
  drawing: { page, textBoxes },
  fonts,
  color,
  viewport,
  dispatch,
}: TextToolOptions): TextTool {
  const { t } = useTranslation();
  const format = useFormatters();
  const { fontScale } = useAppTheme();
  const [target, setTarget] = useState<{ id: string; isTyping: boolean } | null>(null);

  const selectedBox = textBoxes.find(({ id }) => id === target?.id);
  const selection = useMemo(
    () =>
      selectedBox ? { box: selectedBox, rect: measureTextBox(selectedBox, page, fonts) } : null,
    [selectedBox, page, fonts],
  );

  const measureBoxes = (): MeasuredTextBox[] =>
    textBoxes.map((box) => ({ box, rect: measureTextBox(box, page, fonts) }));

  function replaceTextBox(textBox: TextBox): void {
    dispatch({ type: 'apply', operation: { type: 'putTextBox', textBox } });
  }

  function deleteTextBox({ id }: TextBox): void {
    dispatch({ type: 'apply', operation: { type: 'removeTextBox', id } });
    setTarget(null);
  }

  function setText(box: TextBox, text: string): void {
    dispatch({ type: 'preview', operation: { type: 'putTextBox', textBox: { ...box, text } } });
  }

  function startTyping(box: TextBox): void {
    setText(box, box.text);
    setTarget({ id: box.id, isTyping: true });
  }

  function addBox(requestedPosition?: Position): void {
    const readableSize = (INITIAL_FONT_SIZE * fontScale) / viewport.transform.scale;
    const fontSize = textBoxes.at(-1)?.fontSize ?? Math.min(readableSize, MAX_INITIAL_FONT_SIZE);
    const takenRects = requestedPosition ? [] : measureBoxes().map(({ rect }) => rect);
    const position =
      requestedPosition ?? findFreePosition(viewport.visibleRect, takenRects, fontSize);
    startTyping(createTextBox({ id: createId(), position, fontSize, color }, page));
  }

  function finishTyping(): void {
    if (!selectedBox) {
      return;
    }
    const text = normalizeBoxText(selectedBox.text);
    if (text === '') {
      deleteTextBox(selectedBox);
    } else {
      replaceTextBox({ ...selectedBox, text });
      setTarget({ id: selectedBox.id, isTyping: false });
    }
  }

  function applyAdjustment({ box, rect }: MeasuredTextBox, adjustment: TextBoxAdjustment): void {
    const adjustedBox = adjustTextBox(box, rect, adjustment, page);
    const adjustedRect = measureTextBox(adjustedBox, page, fonts);
    replaceTextBox(adjustedBox);
    viewport.revealRect(adjustedRect);
    AccessibilityInfo.announceForAccessibility(
      t('drawing.text.placement', {
        left: format.formatPercent(adjustedRect.x / page.width),
        top: format.formatPercent(adjustedRect.y / page.height),
        width: format.formatPercent(adjustedRect.width / page.width),
      }),
    );
  }

  return {
    selection,
    isTyping: selection !== null && target?.isTyping === true,
    measureBoxes,
    select: ({ id }) => setTarget({ id, isTyping: false }),
    deselect: () => setTarget(null),
    addBox,
    startTyping,
    setText,
    finishTyping,
    adjust: applyAdjustment,
    replace: replaceTextBox,
    remove: deleteTextBox,
  };
}
