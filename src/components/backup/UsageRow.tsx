import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useUsage } from '../../hooks/useUsage';
import { Row } from '../Row';

export function UsageRow(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const usage = useUsage();

  const value = usage
    ? t('backup.status.bytesOfTotal', {
        done: formatBytes(usage.usedBytes),
        total: formatBytes(usage.limitBytes),
      })
    : t(usage === null ? 'backup.options.spaceUnknown' : 'common.loading');
  return (
    <Row title={t('backup.options.spaceUsed')} icon="server" iconColor="slate" value={value} />
  );
}
