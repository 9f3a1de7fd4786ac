import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { DrawingEditorModel } from '../../hooks/drawing/useDrawingEditor';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { TextBoxPanel } from './TextBoxPanel';
import { TextComposer } from './TextComposer';
import { ToolPanel } from './ToolPanel';

type DrawingToolbarProps = { editor: DrawingEditorModel; onOpenPaper: () => void };

/** Keeps one height for every tool and while typing, so that the page never shifts. */
export function DrawingToolbar({ editor, onOpenPaper }: DrawingToolbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [{ height }, onLayout] = useLayoutSize();
  const { selection, isTyping, setText, finishTyping } = editor.textTool;
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  if (selection && isTyping) {
    return (
      <>
        <View key="spacer" style={{ height }} />
        <TextComposer
          text={selection.box.text}
          minHeight={height}
          onChangeText={(text) => setText(selection.box, text)}
          onDone={finishTyping}
        />
      </>
    );
  }
  return (
    <View style={[styles.bar, insetStyle]} onLayout={onLayout}>
      <View style={styles.panel}>
        {selection ? (
          <TextBoxPanel editor={editor} selection={selection} />
        ) : (
          <ToolPanel editor={editor} onOpenPaper={onOpenPaper} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
}));
