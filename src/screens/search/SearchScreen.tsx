import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDebounce } from 'use-debounce';

import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/search/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { StatusView } from '../../components/StatusView';
import { useFolderOptions } from '../../hooks/useFolderOptions';

const TYPING_DEBOUNCE_MS = 150;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), TYPING_DEBOUNCE_MS);
  const [folderId, setFolderId] = useState<string | null>(null);
  const folderOptions = useFolderOptions();
  // Deleting the selected folder clears the filter.
  const selectedFolder = folderOptions.find(({ value }) => value === folderId);

  return (
    <Screen header={<SearchField value={text} onChangeText={setText} />} testID="search-screen">
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
        {query === '' ? (
          <StatusView
            icon="search"
            title={t('search.introTitle')}
            message={t('search.introMessage')}
          />
        ) : (
          <SearchResults
            query={query}
            filter={{ folderOptions, selectedFolder, onSelect: setFolderId }}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
