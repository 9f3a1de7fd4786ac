import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { ErrorView } from '../../components/ErrorView';
import { FloatingButton } from '../../components/FloatingButton';
import { FolderEditorSheet } from '../../components/folders/FolderEditorSheet';
import { FolderGrid } from '../../components/folders/FolderGrid';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { spacing } from '../../config/tokens';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useRecordRemoval } from '../../hooks/useRecordRemoval';
import { useListFoldersQuery } from '../../store/endpoints/folders';
import type { FolderSummary } from '../../types/notebook';

export function FoldersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const { removeFolder } = useRecordRemoval();
  const { data: folders, error, refetch } = useListFoldersQuery();
  const [editor, setEditor] = useState<{ folder?: FolderSummary; focusesName?: boolean } | null>();

  function showFolderMenu(folder: FolderSummary): void {
    showMenu({
      title: folder.name,
      actions: [
        {
          label: t('common.rename'),
          icon: 'pencil',
          testID: 'folder-menu-rename',
          onPress: () => setEditor({ folder }),
        },
        {
          label: t('notebook.folder.changeColor'),
          icon: 'color-palette',
          testID: 'folder-menu-color',
          onPress: () => setEditor({ folder, focusesName: false }),
        },
        {
          label: t('common.delete'),
          icon: 'trash',
          isDestructive: true,
          testID: 'folder-menu-delete',
          onPress: () => void removeFolder(folder),
        },
      ],
    });
  }

  function renderContent(): ReactElement {
    if (error) {
      return <ErrorView error={error} onRetry={refetch} />;
    }
    if (!folders) {
      return <SkeletonRows rowHeight={136} />;
    }
    const addButtonProps = {
      label: t('notebook.folder.new'),
      testID: 'folders-add',
      onPress: () => setEditor({}),
    };
    if (folders.length === 0) {
      return (
        <StatusView
          icon="folder"
          title={t('notebook.folders.emptyTitle')}
          message={t('notebook.folders.emptyMessage')}
        >
          <Button {...addButtonProps} icon="add" />
          <Button
            variant="text"
            label={t('notebook.folders.restore')}
            testID="folders-restore"
            onPress={() => navigation.navigate('SignIn', { restoresAfterSignIn: true })}
          />
        </StatusView>
      );
    }
    return (
      <>
        <FolderGrid
          folders={folders}
          onPress={({ id }) => navigation.navigate('Folder', { folderId: id })}
          onLongPress={showFolderMenu}
        />
        <FloatingButton {...addButtonProps} />
      </>
    );
  }

  return (
    <Screen testID="folders-screen">
      <View style={styles.brand}>
        <BrandMark size={34} />
        <Text variant="title" role="heading">
          {t('common.appName')}
        </Text>
      </View>
      {renderContent()}
      {editor && <FolderEditorSheet {...editor} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
