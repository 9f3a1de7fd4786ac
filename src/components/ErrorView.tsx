import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { StatusView } from './StatusView';

type ErrorViewProps = { error?: unknown; onRetry: () => void };

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <StatusView
      icon="alert"
      title={t('common.loadErrorTitle')}
      message={getErrorMessage(error)}
      testID="error-view"
    >
      <Button
        label={t('common.retry')}
        icon="refresh"
        onPress={() => onRetry()}
        testID="error-retry"
      />
    </StatusView>
  );
}
