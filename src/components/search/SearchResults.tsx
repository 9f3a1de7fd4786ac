import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSearchInfiniteQuery } from '../../store/endpoints/search';
import type { SearchResult } from '../../types/search';
import { Button } from '../Button';
import { ErrorView } from '../ErrorView';
import { SkeletonRows } from '../SkeletonRows';
import { StatusView } from '../StatusView';
import { SearchResultCard } from './SearchResultCard';
import { SearchSummary, type FolderFilter } from './SearchSummary';

type SearchResultsProps = { query: string; filter: FolderFilter };

export function SearchResults({ query, filter }: SearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const folderId = filter.selectedFolder?.value ?? null;
  // `data` keeps the previous query's results on screen until the next ones arrive.
  const { data, error, refetch, hasNextPage, fetchNextPage } = useSearchInfiniteQuery({
    query,
    folderId,
  });
  const results = useMemo(() => data?.pages.flatMap((page) => page.results), [data]);

  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, folderId]);

  if (error) {
    return <ErrorView error={error} onRetry={refetch} />;
  }
  const resultCount = data?.pages[0]?.totalCount;
  if (resultCount === undefined) {
    return <SkeletonRows rowHeight={104} />;
  }
  if (resultCount === 0) {
    return <NoResultsView filter={filter} />;
  }
  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => hasNextPage && void fetchNextPage()}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SearchSummary resultCount={resultCount} filter={filter} />}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      testID="search-results"
    />
  );
}

function NoResultsView({ filter }: { filter: FolderFilter }): ReactElement {
  const { t } = useTranslation();
  const { selectedFolder, onSelect } = filter;
  useAnnouncement(t('search.noResultsTitle'));

  return (
    <StatusView
      icon="search"
      title={t('search.noResultsTitle')}
      message={
        selectedFolder
          ? t('search.noResultsInFolder', { name: selectedFolder.label })
          : t('search.noResultsMessage')
      }
      testID="search-no-results"
    >
      {selectedFolder && (
        <Button
          label={t('search.searchAllFolders')}
          onPress={() => onSelect(null)}
          testID="search-all-folders"
        />
      )}
    </StatusView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md } });
