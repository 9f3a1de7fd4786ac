import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import type { AutosaveState } from '../../hooks/useAutosave';
import type { Section } from '../../types/records';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';

const STATUS_ICONS = {
  unchanged: 'document-text-outline',
  saving: 'ellipsis-horizontal',
  saved: 'checkmark-circle-outline',
  failed: 'alert-circle-outline',
} as const;

type NoteEditorHeaderProps = {
  section: Section;
  status: AutosaveState['status'];
  onUndo: () => void;
  onRedo: () => void;
};

export function NoteEditorHeader({
  section,
  status,
  onUndo,
  onRedo,
}: NoteEditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const navigation = useNavigation();
  const statusText =
    status === 'unchanged' ? t(`common.sections.${section}`) : t(`notes.autosave.${status}`);

  return (
    <ScreenHeader
      title={t('notes.editor.title')}
      subtitle={statusText}
      actions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            label={t('common.undo')}
            onPress={onUndo}
            testID="note-undo"
          />
          <IconButton
            icon="arrow-redo-outline"
            label={t('common.redo')}
            onPress={onRedo}
            testID="note-redo"
          />
          <Button
            label={t('common.done')}
            isCompact
            onPress={() => navigation.goBack()}
            style={styles.doneButton}
            testID="note-done"
          />
        </>
      }
    >
      {/* Large titles would wrap and leave no room for the note above the keyboard. */}
      {isLargeText && (
        <View accessible role="img" aria-label={statusText}>
          <Icon name={STATUS_ICONS[status]} color="textSecondary" />
        </View>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  doneButton: { marginRight: spacing.sm },
});
