import { SCHEMA_VERSION } from '../../config/backup';
import type { ApiSchema } from '../../types/api';
import type { FileDescriptor, RecordVersion } from '../../types/backup';
import type { RecordMetadata } from '../../types/records';
import { isBlock, isTombstone } from './versions';

/** `revision` is the one that the write replaces, or 0. `files` are those of a block. */
export function serializeWrite(
  version: RecordVersion,
  revision: number,
  files: FileDescriptor[],
): ApiSchema<'RecordWrite'> {
  const { id, createdAt, updatedAt, deletedAt, writeId } = version;
  const envelope = {
    id,
    createdAt,
    updatedAt,
    deletedAt,
    writeId,
    purgedAt: null,
    schemaVersion: SCHEMA_VERSION,
    baseRevision: revision === 0 ? null : revision,
  };

  if (isTombstone(version)) {
    return { ...envelope, type: version.type, purgedAt: version.purgedAt, data: null };
  }
  if (isBlock(version)) {
    const descriptors = files.map(({ id, mime, sizeBytes }) => ({ id, mime, sizeBytes }));
    return { ...envelope, type: 'block', data: { ...getFields(version), files: descriptors } };
  }
  if ('dueAt' in version) {
    return { ...envelope, type: 'agendaItem', data: getFields(version) };
  }
  if ('number' in version) {
    return { ...envelope, type: 'classEntry', data: getFields(version) };
  }
  return { ...envelope, type: 'folder', data: getFields(version) };
}

function getFields<Record extends RecordMetadata>(
  record: Record,
): Omit<Record, keyof RecordMetadata> {
  const { id, createdAt, updatedAt, deletedAt, writeId, ...fields } = record;
  return fields;
}
