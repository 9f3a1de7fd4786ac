import { useTranslation } from 'react-i18next';

import type { FailureReason } from '../types/backup';

/** A download misses its file on the server, whereas an upload misses it on the phone. */
export function useDownloadFailureText(): (reason: FailureReason) => string {
  const { t } = useTranslation();
  return (reason) =>
    reason === 'missing_file' ? t('backup.file.notInBackup') : t(`backup.reasons.${reason}`);
}
