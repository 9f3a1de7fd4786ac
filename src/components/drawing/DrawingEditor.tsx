import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useDrawingEditor } from '../../hooks/drawing/useDrawingEditor';
import { useDrawingExit } from '../../hooks/drawing/useDrawingExit';
import { useDrawingWriter } from '../../hooks/drawing/useDrawingWriter';
import { usePaper } from '../../hooks/drawing/usePaper';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { OpenedDrawing } from '../../services/drawing/openDrawing';
import type { BlockEditorParams } from '../../types/routes';
import { RecordingBar } from '../audio/RecordingBar';
import { HeaderSaveButton } from '../HeaderSaveButton';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DrawingCanvas } from './DrawingCanvas';
import { DrawingToolbar } from './DrawingToolbar';
import { PaperSheet } from './PaperSheet';
import { SideToolbar } from './SideToolbar';

type DrawingEditorProps = { params: BlockEditorParams; opened: OpenedDrawing };

export function DrawingEditor({ params, opened }: DrawingEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const showSnackbar = useSnackbar();
  const editor = useDrawingEditor(opened);
  const paper = usePaper(opened.photo, editor.dispatch);
  const writer = useDrawingWriter(params, opened, editor.drawing, paper.photo);
  const { isSaving, saveAndClose } = useDrawingExit(params.target.classId, writer);
  const [isPaperSheetOpen, setIsPaperSheetOpen] = useState(false);
  const hasSideToolbar = useIsPhoneLandscape();

  const restoredMessage = opened.editable.draft && t('drawing.draft.restored');
  useEffect(() => {
    if (restoredMessage) {
      showSnackbar({ message: restoredMessage });
    }
  }, [restoredMessage, showSnackbar]);

  const header = (
    <ScreenHeader
      leading="close"
      actions={<HeaderSaveButton onPress={saveAndClose} testID="drawing-save" />}
    >
      <View style={styles.historyButtons}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={!editor.canUndo}
          onPress={() => editor.dispatch({ type: 'undo' })}
          testID="drawing-undo"
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('common.redo')}
          disabled={!editor.canRedo}
          onPress={() => editor.dispatch({ type: 'redo' })}
          testID="drawing-redo"
        />
      </View>
    </ScreenHeader>
  );

  const toolbar = <DrawingToolbar editor={editor} onOpenPaper={() => setIsPaperSheetOpen(true)} />;

  return (
    <>
      <Screen
        header={header}
        footer={!hasSideToolbar && toolbar}
        isFullWidth
        testID="drawing-editor"
      >
        <RecordingBar />
        <View style={styles.columns}>
          <DrawingCanvas editor={editor} photo={paper.photo?.image ?? null} fonts={opened.fonts} />
          {hasSideToolbar && <SideToolbar>{toolbar}</SideToolbar>}
        </View>
      </Screen>
      {(isSaving || paper.isImporting) && (
        // It also takes the touches, since a stroke drawn now would miss the save.
        <View style={[StyleSheet.absoluteFill, styles.busyOverlay]}>
          <ActivityIndicator
            size="large"
            color={colors.onInverse}
            aria-label={t(isSaving ? 'drawing.saving' : 'common.loading')}
          />
        </View>
      )}
      {isPaperSheetOpen && (
        <PaperSheet
          background={editor.drawing.background}
          paper={paper}
          onClose={() => setIsPaperSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  historyButtons: { flexDirection: 'row', justifyContent: 'center' },
  busyOverlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
