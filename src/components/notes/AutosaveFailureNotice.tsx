import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Autosave } from '../../hooks/useAutosave';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from '../Notice';

/** Shows why the last save failed, and nothing while saves succeed. */
export function AutosaveFailureNotice({ autosave }: { autosave: Autosave }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (autosave.state.status !== 'failed') {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={t('notes.autosave.failedTitle')}
      message={getErrorMessage(autosave.state.error)}
      action={{ label: t('common.retry'), onPress: autosave.saveNow, testID: 'autosave-retry' }}
      testID="autosave-failure"
    />
  );
}
