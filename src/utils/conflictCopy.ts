import type { Block, Timestamp } from '../types/records';
import { deriveId } from './ids';

/**
 * Returns the deleted block that keeps a version which lost a conflict. Its id depends only on
 * that version, so devices that detect the same conflict create the same record.
 */
export function createConflictCopy(losingVersion: Block, deletedAt: Timestamp): Block {
  return {
    ...losingVersion,
    id: deriveId(`conflict:${losingVersion.id}:${losingVersion.contentVersion}`),
    conflictOfId: losingVersion.id,
    deletedAt,
  };
}
