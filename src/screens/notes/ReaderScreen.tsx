import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '../../components/ErrorView';
import { Reader } from '../../components/reader/Reader';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StatusView } from '../../components/StatusView';
import { AccentProvider } from '../../context/AppThemeContext';
import { useListBlocksQuery } from '../../store/endpoints/blocks';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import type { RootScreenProps } from '../../types/routes';
import { createSentences } from '../../utils/speech/sentences';

export function ReaderScreen({ route: { params } }: RootScreenProps<'Reader'>): ReactNode {
  const { t } = useTranslation();
  const { target, blockId } = params;
  const classQuery = useGetClassQuery(target.classId);
  const blocksQuery = useListBlocksQuery(target);
  const sentences = useMemo(
    () =>
      (blocksQuery.data ?? [])
        .filter(({ id }) => blockId === undefined || id === blockId)
        .flatMap(({ content }) => createSentences(content)),
    [blocksQuery.data, blockId],
  );

  if (classQuery.data && sentences.length > 0) {
    const { classEntry, folder } = classQuery.data;
    return (
      <AccentProvider color={target.section === 'teacher' ? 'purple' : folder.color}>
        <Reader params={params} sentences={sentences} classEntry={classEntry} folder={folder} />
      </AccentProvider>
    );
  }

  const failedQuery = [classQuery, blocksQuery].find(({ isError }) => isError);
  const isLoading = classQuery.isLoading || blocksQuery.isLoading;
  return (
    <Screen header={<ScreenHeader title={t('reader.title')} leading="close" />}>
      {failedQuery && <ErrorView error={failedQuery.error} onRetry={failedQuery.refetch} />}
      {!failedQuery && isLoading && <SkeletonRows />}
      {!failedQuery && !isLoading && (
        <StatusView
          icon="volume-high"
          title={t('reader.emptyTitle')}
          message={t('reader.emptyMessage')}
          testID="reader-empty"
        />
      )}
    </Screen>
  );
}
