import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingBar } from '../../components/audio/RecordingBar';
import { Button } from '../../components/Button';
import { ClassEditorSheet, type EditedClass } from '../../components/classes/ClassEditorSheet';
import { ClassList } from '../../components/classes/ClassList';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { spacing } from '../../config/tokens';
import { AccentProvider } from '../../context/AppThemeContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useClassMenuActions } from '../../hooks/useClassMenuActions';
import { useFolderAgenda } from '../../hooks/useFolderAgenda';
import { useShowError } from '../../hooks/useShowError';
import { useLazyGetNextClassNumberQuery } from '../../store/endpoints/classEntries';
import { useListFoldersQuery } from '../../store/endpoints/folders';
import type { ClassSummary, FolderSummary } from '../../types/notebook';
import type { RootScreenProps } from '../../types/routes';
import { toCalendarDate } from '../../utils/calendarDate';

export function FolderScreen({ route }: RootScreenProps<'Folder'>): ReactElement {
  const query = useListFoldersQuery();
  const folder = query.data?.find(({ id }) => id === route.params.folderId);
  if (!folder) {
    return <MissingRecordScreen recordName="folder" query={query} />;
  }
  return (
    <AccentProvider color={folder.color}>
      <FolderContent folder={folder} />
    </AccentProvider>
  );
}

function FolderContent({ folder }: { folder: FolderSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useShowError();
  const showMenu = useActionMenu();
  const [getNextClassNumber] = useLazyGetNextClassNumberQuery();
  const [editedClass, setEditedClass] = useState<EditedClass | null>(null);
  const getClassMenuActions = useClassMenuActions({ onEdit: setEditedClass });
  const folderId = folder.id;
  const agenda = useFolderAgenda(folderId);
  const counts = [
    t('notebook.folder.classCount', { count: folder.classCount }),
    agenda && t('notebook.folder.pendingCount', { count: agenda.pendingCount }),
  ];

  async function openNewClass(): Promise<void> {
    const number = await getNextClassNumber(folderId).unwrap();
    setEditedClass({ number, date: toCalendarDate(Date.now()), title: null });
  }

  function showClassMenu(summary: ClassSummary): void {
    const title = t('common.className', { number: summary.number });
    showMenu({ title, actions: getClassMenuActions(summary) });
  }

  const addButtonProps = {
    label: t('notebook.class.new'),
    testID: 'folder-add-class',
    onPress: () => void openNewClass().catch(showError),
  };
  const heading = (
    <View style={styles.heading}>
      <Text variant="display" color="primary" role="heading">
        {folder.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {counts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
  const headerActions = (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('notebook.folder.agenda')}
        testID="folder-agenda"
        onPress={() => navigation.navigate('FolderAgenda', { folderId })}
      />
      <IconButton
        icon="settings-outline"
        label={t('notebook.folder.settings')}
        testID="folder-settings"
        onPress={() => navigation.navigate('FolderSettings', { folderId })}
      />
    </>
  );

  return (
    <Screen testID="folder-screen" header={<ScreenHeader actions={headerActions} />}>
      <View style={styles.content}>
        {folder.classCount === 0 ? (
          <>
            {heading}
            <StatusView
              icon="albums"
              title={t('notebook.folder.emptyTitle')}
              message={t('notebook.folder.emptyMessage')}
            >
              <Button {...addButtonProps} icon="add" />
            </StatusView>
          </>
        ) : (
          <>
            <ClassList
              folderId={folderId}
              heading={heading}
              onPress={({ id }) => navigation.navigate('Class', { classId: id })}
              onLongPress={showClassMenu}
            />
            <FloatingButton {...addButtonProps} isExtended />
          </>
        )}
      </View>
      <RecordingBar />
      {editedClass && (
        <ClassEditorSheet
          folderId={folderId}
          editedClass={editedClass}
          onClose={() => setEditedClass(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
