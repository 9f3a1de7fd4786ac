import { differenceInDays } from 'date-fns/differenceInDays';
import type { TFunction } from 'i18next';

import { DELETED_RETENTION_DAYS } from '../config/limits';
import type { Timestamp } from '../types/records';
import type { DeletedRecord } from '../types/trash';
import { formatDuration } from './formatting';
import { joinLines } from './joinLines';

/** Counts a started day as a whole one, so the result goes from 30 down to 1. */
export function getRemainingDayCount(expiresAt: Timestamp, now: Timestamp): number {
  const dayCount = differenceInDays(expiresAt - 1, now) + 1;
  return Math.min(DELETED_RETENTION_DAYS, Math.max(1, dayCount));
}

/** `details` says what the record is and where it was. */
export function describeDeletedRecord(
  record: DeletedRecord,
  t: TFunction,
): { title: string; details: string } {
  const { type, block, folderName, childCount: count } = record;
  const excerpt = joinLines(record.excerpt ?? '');
  const className = t('common.className', { number: record.classNumber });

  if (block) {
    const duration = block.durationSec === null ? null : formatDuration(block.durationSec);
    const kindName = t(`common.blockKinds.${block.kind}`);
    const location = [folderName, className, t(`common.sections.${block.section}`)];
    return excerpt
      ? {
          title: excerpt,
          details: joinParts(block.kind !== 'text' && kindName, duration, ...location),
        }
      : { title: joinParts(kindName, duration), details: joinParts(...location) };
  }
  if (type === 'folder') {
    const classCount = t('notebook.folder.classCount', { count });
    return { title: folderName, details: joinParts(t('trash.folder'), classCount) };
  }
  if (type === 'classEntry') {
    const blockCount = t('trash.itemCount', { count });
    return { title: joinParts(className, excerpt), details: joinParts(folderName, blockCount) };
  }
  return { title: excerpt, details: joinParts(folderName, t('notebook.tabs.Agenda')) };
}

function joinParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
