import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { DrawingEditorModel } from '../../hooks/drawing/useDrawingEditor';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { InkColor, MeasuredTextBox } from '../../types/drawing';
import { Touchable } from '../Touchable';
import { InkColorPicker } from './InkColorPicker';
import { ToolbarRow } from './ToolbarRow';
import { ToolButton } from './ToolButton';
import { ToolGlyph } from './ToolGlyph';

const SIZE_ADJUSTMENTS = ['smaller', 'larger'] as const;
const LAYOUT_ADJUSTMENTS = ['left', 'up', 'down', 'right', 'narrower', 'wider'] as const;

type TextBoxPanelProps = { editor: DrawingEditorModel; selection: MeasuredTextBox };

/** Everything that can be done to the selected text, without a drag. */
export function TextBoxPanel({ editor, selection }: TextBoxPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { textTool, tools } = editor;
  const { box } = selection;
  useAnnouncement(t('drawing.text.selected', { text: box.text }));

  function setColor(color: InkColor): void {
    textTool.replace({ ...box, color });
    tools.setColor(color);
  }

  return (
    <>
      <ToolbarRow>
        <ToolButton
          glyph="edit"
          label={t('common.edit')}
          onPress={() => textTool.startTyping(box)}
          testID="drawing-text-edit"
        />
        {SIZE_ADJUSTMENTS.map((adjustment) => (
          <ToolButton
            key={adjustment}
            glyph={adjustment}
            label={t(`drawing.text.${adjustment}`)}
            onPress={() => textTool.adjust(selection, adjustment)}
            testID={`drawing-text-${adjustment}`}
          />
        ))}
        <ToolButton
          glyph="delete"
          label={t('drawing.text.delete')}
          color="danger"
          onPress={() => textTool.remove(box)}
          testID="drawing-text-delete"
        />
        <ToolButton
          glyph="done"
          label={t('common.done')}
          color="primary"
          onPress={textTool.deselect}
          testID="drawing-text-deselect"
        />
      </ToolbarRow>
      <ToolbarRow>
        <InkColorPicker value={box.color} onChange={setColor} />
      </ToolbarRow>
      <ToolbarRow>
        {LAYOUT_ADJUSTMENTS.map((adjustment) => (
          <Touchable
            key={adjustment}
            aria-label={t(`drawing.text.${adjustment}`)}
            onPress={() => textTool.adjust(selection, adjustment)}
            style={styles.layoutButton}
            testID={`drawing-text-${adjustment}`}
          >
            <ToolGlyph name={adjustment} size={24} color={colors.primary} />
          </Touchable>
        ))}
      </ToolbarRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layoutButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
