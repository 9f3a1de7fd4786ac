import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { DrawingEditorModel } from '../../hooks/drawing/useDrawingEditor';
import { TextBoxPanel } from './TextBoxPanel';
import { TextComposer } from './TextComposer';
import { ToolPanel } from './ToolPanel';

type DrawingToolbarProps = { editor: DrawingEditorModel; onOpenPaper: () => void };

/** Keeps one height for every tool and while typing, so that the page never shifts. */
export function DrawingToolbar({ editor, onOpenPaper }: DrawingToolbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { selection, isTyping, setText, finishTyping } = editor.textTool;
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <>
      <View style={[styles.bar, insetStyle, isTyping && styles.hidden]} aria-hidden={isTyping}>
        <View style={styles.panel}>
          {selection ? (
            <TextBoxPanel editor={editor} selection={selection} />
          ) : (
            <ToolPanel editor={editor} onOpenPaper={onOpenPaper} />
          )}
        </View>
      </View>
      {selection && isTyping && (
        <TextComposer
          text={selection.box.text}
          onChangeText={(text) => setText(selection.box, text)}
          onDone={finishTyping}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  hidden: { opacity: 0, pointerEvents: 'none' },
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
}));
