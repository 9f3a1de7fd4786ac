import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TEXT_BOX_LENGTH } from '../../config/drawing';
import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useBackHandler } from '../../hooks/useBackHandler';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { DictationSheet } from '../notes/DictationSheet';
import { TextField } from '../TextField';

const COUNTER_THRESHOLD = MAX_TEXT_BOX_LENGTH * 0.9;

type TextComposerProps = {
  text: string;
  minHeight: number;
  onChangeText: (text: string) => void;
  onDone: () => void;
};

/** A native field above the keyboard, at the app's text size. The page shows the text as it comes. */
export function TextComposer({
  text,
  minHeight,
  onChangeText,
  onDone,
}: TextComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useAppTheme();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  useBackHandler(onDone);

  function openHelp(): void {
    Keyboard.dismiss();
    setIsHelpOpen(true);
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.composer, { minHeight }]}>
      <BottomBar>
        <View style={styles.row}>
          <View style={styles.field}>
            <TextField
              label={t('drawing.text.fieldLabel')}
              placeholder={isLargeText ? undefined : t('drawing.text.placeholder')}
              value={text}
              onChangeText={onChangeText}
              autoFocus
              multiline
              maxLength={MAX_TEXT_BOX_LENGTH}
              maxCharacterCount={text.length > COUNTER_THRESHOLD ? MAX_TEXT_BOX_LENGTH : undefined}
              style={styles.input}
              testID="drawing-text-input"
            />
          </View>
          <IconButton
            icon="checkmark"
            label={t('common.done')}
            variant="filled"
            onPress={onDone}
            testID="drawing-text-done"
          />
        </View>
        {!isLargeText && (
          <Button
            label={t('notes.dictation.title')}
            icon="mic-outline"
            variant="text"
            isCompact
            onPress={openHelp}
            style={styles.helpButton}
            testID="drawing-dictation-help"
          />
        )}
      </BottomBar>
      {isHelpOpen && <DictationSheet onClose={() => setIsHelpOpen(false)} />}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 96 },
  helpButton: { alignSelf: 'flex-start', margin: -spacing.sm },
}));
