import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ExportProgress } from '../../types/export';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** The system reports no progress while it prints, so that step has the end of the bar. */
const RENDERING_FRACTION = 0.9;

export function ExportProgressBar({ doneCount, totalCount }: ExportProgress): ReactElement {
  const { t } = useTranslation();
  const isPrinting = doneCount === totalCount;
  const label = isPrinting
    ? t('export.printing')
    : t('export.adding', { number: doneCount + 1, count: totalCount });
  useAnnouncement(isPrinting ? label : undefined);

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <ProgressBar progress={(RENDERING_FRACTION * doneCount) / totalCount} label={label} />
    </>
  );
}
