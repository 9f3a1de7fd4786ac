import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BLOCK_KIND_ICONS } from '../../config/icons';
import { useBackupActions } from '../../hooks/useBackupActions';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { useAppSelector } from '../../store/hooks';
import type { WaitingRecord } from '../../types/backup';
import { Button } from '../Button';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

const MAX_ROW_COUNT = 6;

const RECORD_ICONS = {
  folder: 'folder',
  classEntry: 'book',
  block: 'document-text',
  agendaItem: 'calendar',
} as const;

/** Lists the upload in progress, then failures, then the start of the queue. */
export function WaitingRecordList({ records }: { records: WaitingRecord[] }): ReactElement {
  const { t } = useTranslation();
  const entries = useAppSelector(({ uploadQueue }) => uploadQueue.entries);
  const uploadingId = useAppSelector(({ backup }) => backup.upload.current?.id);
  const failedIds = new Set(entries.flatMap((entry) => (entry.failureReason ? entry.blockId : [])));

  function getRank({ id, refusalReason }: WaitingRecord): number {
    if (id === uploadingId) {
      return 0;
    }
    return refusalReason || failedIds.has(id) ? 1 : 2;
  }

  const visibleRecords = [...records].sort((a, b) => getRank(a) - getRank(b));
  const hiddenCount = visibleRecords.splice(MAX_ROW_COUNT).length;
  return (
    <RowGroup testID="backup-queue">
      {visibleRecords.map((record) => (
        <WaitingRecordRow key={record.id} record={record} />
      ))}
      {hiddenCount > 0 && (
        <Row
          title={t('backup.item.more', { count: hiddenCount })}
          icon="ellipsis-horizontal"
          iconColor="slate"
        />
      )}
    </RowGroup>
  );
}

function WaitingRecordRow({ record }: { record: WaitingRecord }): ReactElement {
  const { id, type, blockKind, folderName, classNumber, title, refusalReason } = record;
  const { t } = useTranslation();
  const { startBackup } = useBackupActions();
  const { state, text } = useUploadStatus(id, refusalReason);
  const className = classNumber === null ? null : t('common.className', { number: classNumber });
  const detail = blockKind ? t(`common.blockKinds.${blockKind}`) : title;
  const name =
    [folderName, className, detail].filter(Boolean).join(' · ') || t('backup.item.deleted');
  const hasFailed = state === 'failed';

  return (
    <Row
      title={name}
      icon={blockKind ? BLOCK_KIND_ICONS[blockKind] : RECORD_ICONS[type]}
      iconColor={hasFailed ? 'red' : undefined}
      subtitle={text}
      subtitleColor={hasFailed ? 'danger' : 'textSecondary'}
      trailing={
        hasFailed && (
          <Button
            label={t('backup.retry')}
            aria-label={t('backup.retryItem', { name })}
            variant="text"
            isCompact
            onPress={() => startBackup(id)}
            testID="backup-retry"
          />
        )
      }
    />
  );
}
