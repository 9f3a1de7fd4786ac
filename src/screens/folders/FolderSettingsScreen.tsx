import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '../../components/export/ExportSheet';
import { FolderEditorSheet } from '../../components/folders/FolderEditorSheet';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AccentProvider } from '../../context/AppThemeContext';
import { useRecordRemoval } from '../../hooks/useRecordRemoval';
import { useShowError } from '../../hooks/useShowError';
import {
  useListFoldersQuery,
  useSetFolderPreferencesMutation,
} from '../../store/endpoints/folders';
import { LANGUAGES, type Language } from '../../types/records';
import type { RootScreenProps } from '../../types/routes';

export function FolderSettingsScreen({
  navigation,
  route: {
    params: { folderId },
  },
}: RootScreenProps<'FolderSettings'>): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const { removeFolder } = useRecordRemoval();
  const [setFolderPreferences] = useSetFolderPreferencesMutation();
  const [openSheet, setOpenSheet] = useState<'name' | 'color' | 'language' | 'export' | null>(null);
  const query = useListFoldersQuery();
  const folder = query.data?.find(({ id }) => id === folderId);
  if (!folder) {
    return <MissingRecordScreen recordName="folder" query={query} />;
  }

  function getLanguageLabel(language: Language | null): string {
    return language ? t(`common.languages.${language}`) : t('notebook.folder.appLanguage');
  }

  function setSpeechLanguage(speechLanguage: Language | null): void {
    setFolderPreferences({ folderId, preferences: { speechLanguage } }).unwrap().catch(showError);
  }

  return (
    <AccentProvider color={folder.color}>
      <Screen
        isScrollable
        testID="folder-settings-screen"
        header={<ScreenHeader title={t('notebook.folder.settings')} />}
      >
        <RowGroup>
          <Row
            icon="folder"
            title={t('notebook.folder.name')}
            subtitle={folder.name}
            testID="folder-settings-name"
            onPress={() => setOpenSheet('name')}
          />
          <Row
            icon="color-palette"
            title={t('notebook.folder.color')}
            subtitle={t(`common.colors.${folder.color}`)}
            testID="folder-settings-color"
            onPress={() => setOpenSheet('color')}
          />
          <Row
            icon="volume-high"
            title={t('notebook.folder.speechLanguage')}
            subtitle={getLanguageLabel(folder.speechLanguage)}
            testID="folder-settings-language"
            onPress={() => setOpenSheet('language')}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="share-outline"
            title={t('notebook.folder.share')}
            testID="folder-settings-share"
            onPress={() => setOpenSheet('export')}
          />
          <Row
            icon="trash"
            title={t('notebook.folder.delete')}
            isDestructive
            testID="folder-settings-delete"
            onPress={async () => {
              if (await removeFolder(folder)) {
                navigation.popToTop();
              }
            }}
          />
        </RowGroup>
        {(openSheet === 'name' || openSheet === 'color') && (
          <FolderEditorSheet
            folder={folder}
            focusesName={openSheet === 'name'}
            onClose={() => setOpenSheet(null)}
          />
        )}
        {openSheet === 'export' && (
          <ExportSheet scope={{ type: 'folder', folderId }} onClose={() => setOpenSheet(null)} />
        )}
        {openSheet === 'language' && (
          <OptionSheet
            title={t('notebook.folder.speechLanguage')}
            options={[null, ...LANGUAGES].map((value) => ({
              value,
              label: getLanguageLabel(value),
            }))}
            value={folder.speechLanguage}
            onChange={setSpeechLanguage}
            onClose={() => setOpenSheet(null)}
          />
        )}
      </Screen>
    </AccentProvider>
  );
}
