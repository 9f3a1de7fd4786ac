import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '../StatusView';

export function MissingFileView(): ReactElement {
  const { t } = useTranslation();

  return (
    <StatusView
      icon="help"
      title={t('viewer.missingTitle')}
      message={t('viewer.missingMessage')}
      testID="viewer-missing-file"
    />
  );
}
