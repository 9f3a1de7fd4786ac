import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RichTextEditorHandle } from '../../adapters/NotesAdapters';
import { radius, spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { useAppSelector } from '../../store/hooks';
import type { EditableBlock } from '../../types/notebook';
import type { TextFormat } from '../../types/richText';
import type { BlockEditorParams } from '../../types/routes';
import { getToggleActions, type PellAction } from '../../utils/richText/pellPage';
import { RecordingBar } from '../audio/RecordingBar';
import { BottomBar } from '../BottomBar';
import { Screen } from '../Screen';
import { AutosaveFailureNotice } from './AutosaveFailureNotice';
import { DictationSheet } from './DictationSheet';
import { DictationTip } from './DictationTip';
import { FormatToolbar } from './FormatToolbar';
import { NoteEditorHeader } from './NoteEditorHeader';
import { NoteField } from './NoteField';
import { NoticeArea } from './NoticeArea';

type NoteEditorProps = { params: BlockEditorParams; editable: EditableBlock };

export function NoteEditor({ params, editable }: NoteEditorProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const { autosave, getHtml, handleInput, handleChange } = useNoteEditor(
    params,
    editable,
    editorRef,
  );
  const [activeFormats, setActiveFormats] = useState<TextFormat[]>([]);
  const [isDictationHelpOpen, setIsDictationHelpOpen] = useState(false);
  const { status } = autosave.state;

  const isBehindPinPad = useAppSelector(({ teacherMode }) => teacherMode.interruptedActor !== null);
  // Keyboard.dismiss does not reach a WebView, which would keep taking input.
  useEffect(() => {
    if (isBehindPinPad) {
      editorRef.current?.blur();
    }
  }, [isBehindPinPad]);

  function runAction(action: PellAction): void {
    editorRef.current?.runAction(action);
  }

  function openDictationHelp(): void {
    editorRef.current?.blur();
    setIsDictationHelpOpen(true);
  }

  return (
    // The keyboard covers the toolbar's bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen
        header={
          <NoteEditorHeader
            section={params.target.section}
            status={status}
            onUndo={() => runAction('undo')}
            onRedo={() => runAction('redo')}
          />
        }
        footer={
          <BottomBar>
            <FormatToolbar
              activeFormats={activeFormats}
              onToggle={(format) => getToggleActions(format, activeFormats).forEach(runAction)}
              onDictationHelp={openDictationHelp}
            />
          </BottomBar>
        }
        testID="note-screen"
      >
        <View style={styles.page}>
          <NoteField
            ref={editorRef}
            getHtml={getHtml}
            onInput={handleInput}
            onChange={handleChange}
            onFormatsChange={setActiveFormats}
          />
        </View>
        {status === 'failed' && (
          <NoticeArea>
            <AutosaveFailureNotice autosave={autosave} />
          </NoticeArea>
        )}
        {!editable.block && status === 'unchanged' && <DictationTip onHelp={openDictationHelp} />}
        <RecordingBar />
      </Screen>
      {isDictationHelpOpen && <DictationSheet onClose={() => setIsDictationHelpOpen(false)} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderColor: colors.border,
    backgroundColor: colors.surface,
    // Large words need the whole width of the screen.
    ...(isLargeText
      ? { borderTopWidth: 1 }
      : {
          marginHorizontal: spacing.md,
          marginVertical: spacing.sm,
          borderRadius: radius.card,
          borderWidth: 1,
        }),
  },
}));
