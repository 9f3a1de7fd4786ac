import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from './ErrorView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SkeletonRows } from './SkeletonRows';
import { StatusView } from './StatusView';

type MissingRecordScreenProps = {
  recordName: 'folder' | 'class';
  query: { isLoading: boolean; error?: unknown; refetch: () => unknown };
};

/** Stands in for a screen whose folder or class is loading, failed to load, or was deleted. */
export function MissingRecordScreen({ recordName, query }: MissingRecordScreenProps): ReactElement {
  const { t } = useTranslation();

  function renderContent(): ReactElement {
    if (query.isLoading) {
      return <SkeletonRows />;
    }
    if (query.error) {
      return <ErrorView error={query.error} onRetry={query.refetch} />;
    }
    return (
      <StatusView
        icon="trash"
        title={t(`notebook.${recordName}.missingTitle`)}
        message={t('notebook.missingMessage')}
      />
    );
  }

  return <Screen header={<ScreenHeader />}>{renderContent()}</Screen>;
}
