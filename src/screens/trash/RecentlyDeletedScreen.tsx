import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorView } from '../../components/ErrorView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StatusView } from '../../components/StatusView';
import { TrashEntryCard } from '../../components/trash/TrashEntryCard';
import { TrashSummary } from '../../components/trash/TrashSummary';
import { DELETED_RETENTION_DAYS } from '../../config/limits';
import { spacing } from '../../config/tokens';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTrashActions } from '../../hooks/useTrashActions';
import { useGetTrashQuery } from '../../store/endpoints/trash';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('trash.title')} />} testID="trash-screen">
      <TrashList />
    </Screen>
  );
}

function TrashList(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const actions = useTrashActions();
  const { data: trash, error, refetch } = useGetTrashQuery();

  if (error) {
    return <ErrorView error={error} onRetry={refetch} />;
  }
  if (!trash) {
    return <SkeletonRows rowHeight={136} />;
  }
  if (trash.entries.length === 0) {
    return (
      <StatusView
        icon="trash"
        title={t('trash.noEntriesTitle')}
        message={t('trash.noEntriesMessage', { dayCount: DELETED_RETENTION_DAYS })}
      />
    );
  }
  return (
    <FlashList
      data={trash.entries}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<TrashSummary trash={trash} actions={actions} />}
      renderItem={({ item }) => <TrashEntryCard entry={item} now={now} actions={actions} />}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md } });
