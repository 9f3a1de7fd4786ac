import { useTranslation } from 'react-i18next';

import { selectCanTransferVideos } from '../store/backup/selectors';
import { useAppSelector } from '../store/hooks';
import type { FailureReason } from '../types/backup';
import { isWaitingForWifi } from '../utils/backup/retries';
import { useFormatters } from './useFormatters';

export type UploadStatus = { state: 'queued' | 'uploading' | 'failed'; text: string };

/** Describes a pending record. `refusalReason` is set when the server refused its current write. */
export function useUploadStatus(
  recordId: string,
  refusalReason: FailureReason | null,
): UploadStatus {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const entry = useAppSelector(({ uploadQueue }) =>
    uploadQueue.entries.find(({ blockId }) => blockId === recordId),
  );
  const transfer = useAppSelector(({ backup: { upload } }) =>
    upload.current?.id === recordId ? upload.current : null,
  );
  const isConnected = useAppSelector(({ backup }) => backup.network.isConnected);
  const canTransferVideos = useAppSelector(selectCanTransferVideos);

  const reason = entry ? entry.failureReason : refusalReason;
  if (reason) {
    const outcome = t(reason === 'missing_file' ? 'backup.item.missing' : 'backup.item.failed');
    return { state: 'failed', text: `${outcome} ${t(`backup.reasons.${reason}`)}` };
  }
  if (transfer) {
    const percent = formatPercent(transfer.transferredBytes / Math.max(1, transfer.totalBytes));
    return { state: 'uploading', text: t('backup.item.uploading', { percent }) };
  }
  if (entry && isWaitingForWifi(entry, canTransferVideos)) {
    return { state: 'queued', text: t('backup.item.waitingForWifi') };
  }
  const needsConnection = !isConnected || Boolean(entry?.nextAttemptAt);
  return {
    state: 'queued',
    text: t(needsConnection ? 'backup.item.waitingForConnection' : 'backup.item.queued'),
  };
}
