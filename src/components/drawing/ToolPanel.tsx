import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import type { DrawingEditorModel } from '../../hooks/drawing/useDrawingEditor';
import { useActionMenu } from '../../hooks/useActionMenu';
import { sortInReadingOrder } from '../../utils/drawing/document';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { InkColorPicker } from './InkColorPicker';
import { ToolbarRow } from './ToolbarRow';
import { ToolButton } from './ToolButton';
import { ToolWidthPicker } from './ToolWidthPicker';

const TOOLS = ['pen', 'highlighter', 'eraser', 'text'] as const;

type ToolPanelProps = { editor: DrawingEditorModel; onOpenPaper: () => void };

export function ToolPanel({ editor, onOpenPaper }: ToolPanelProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const showMenu = useActionMenu();
  const { drawing, tools, textTool } = editor;

  function showTextList(): void {
    const actions = sortInReadingOrder(drawing.textBoxes).map((box) => ({
      label: box.text,
      icon: 'text' as const,
      onPress: () => textTool.select(box),
    }));
    showMenu({ title: t('drawing.text.list'), actions });
  }

  return (
    <>
      <ToolbarRow role="radiogroup" aria-label={t('drawing.toolLabel')}>
        {TOOLS.map((tool) => (
          <ToolButton
            key={tool}
            glyph={tool}
            label={t(`drawing.tools.${tool}`)}
            isChecked={tool === tools.tool}
            onPress={() => tools.setTool(tool)}
            testID={`drawing-tool-${tool}`}
          />
        ))}
        <ToolButton
          glyph="paper"
          label={t('drawing.paper.title')}
          onPress={onOpenPaper}
          testID="drawing-paper"
        />
      </ToolbarRow>
      <ToolbarRow>
        {tools.tool === 'eraser' ? (
          <Button
            label={t('drawing.eraseAll')}
            variant="dangerTinted"
            isCompact
            disabled={drawing.strokes.length === 0}
            onPress={() => editor.dispatch({ type: 'apply', operation: { type: 'eraseAll' } })}
            style={styles.wideButton}
            testID="drawing-erase-all"
          />
        ) : (
          <InkColorPicker value={tools.color} onChange={tools.setColor} />
        )}
      </ToolbarRow>
      <ToolbarRow>
        {tools.tool === 'text' ? (
          <>
            <Button
              label={t('drawing.text.add')}
              icon={isLargeText ? undefined : 'add'}
              variant="tinted"
              isCompact
              onPress={() => textTool.addBox()}
              style={styles.wideButton}
              testID="drawing-text-add"
            />
            <IconButton
              icon="list"
              label={t('drawing.text.list')}
              variant="tinted"
              disabled={drawing.textBoxes.length === 0}
              onPress={showTextList}
              style={styles.listButton}
              testID="drawing-text-list"
            />
          </>
        ) : (
          <ToolWidthPicker value={tools.width} onChange={tools.setWidth} />
        )}
      </ToolbarRow>
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { flex: 1, paddingVertical: 0 },
  listButton: { marginLeft: spacing.sm },
});
