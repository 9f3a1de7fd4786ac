import * as v from 'valibot';

import { SCHEMA_VERSION } from '../../config/backup';
import { MAX_CLASS_NUMBER } from '../../config/limits';
import type { FileDescriptor, RemoteRecord } from '../../types/backup';
import { EXTENSIONS_BY_MIME, type MediaMime } from '../../types/mediaFile';
import {
  FOLDER_COLORS,
  LANGUAGES,
  REMINDER_OFFSETS_MIN,
  SECTIONS,
  type RecordFields,
  type RecordsByType,
  type RecordType,
} from '../../types/records';
import { getFileIds } from '../blockContent';
import { contentSchema, countSchema, idSchema } from './contentSchema';

const MAX_DATE_MS = 8.64e15;

const timestampSchema = v.pipe(v.number(), v.minValue(-MAX_DATE_MS), v.maxValue(MAX_DATE_MS));
const optionalTextSchema = v.nullable(v.string());

const envelopeSchema = v.object({
  id: idSchema,
  writeId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
  purgedAt: v.nullable(timestampSchema),
  schemaVersion: v.literal(SCHEMA_VERSION),
  revision: countSchema,
  ancestorWriteIds: v.array(v.string()),
  data: v.unknown(),
});

const fileSchema = v.object({
  id: idSchema,
  mime: v.picklist(Object.keys(EXTENSIONS_BY_MIME) as MediaMime[]),
  sizeBytes: countSchema,
});

type RecordData<Type extends RecordType> = RecordFields<Type> & { files?: FileDescriptor[] };

const DATA_SCHEMAS: { [Type in RecordType]: v.GenericSchema<unknown, RecordData<Type>> } = {
  folder: v.object({
    name: v.string(),
    color: v.picklist(FOLDER_COLORS),
    speechLanguage: v.nullable(v.picklist(LANGUAGES)),
    teacherLabel: optionalTextSchema,
  }),
  classEntry: v.object({
    folderId: idSchema,
    number: v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_CLASS_NUMBER)),
    date: v.pipe(v.string(), v.isoDate()),
    title: optionalTextSchema,
  }),
  block: v.pipe(
    v.object({
      classId: idSchema,
      section: v.picklist(SECTIONS),
      position: v.pipe(v.number(), v.finite()),
      authorRole: v.picklist(['student', 'teacher']),
      teacherLabel: optionalTextSchema,
      contentVersion: idSchema,
      conflictOfId: v.nullable(idSchema),
      content: contentSchema,
      files: v.array(fileSchema),
    }),
    v.check(({ content, files }) =>
      getFileIds(content).every((fileId) => files.some(({ id }) => id === fileId)),
    ),
  ),
  agendaItem: v.object({
    folderId: idSchema,
    classId: v.nullable(idSchema),
    title: v.string(),
    dueAt: timestampSchema,
    reminderOffsetMin: v.nullable(v.picklist(REMINDER_OFFSETS_MIN)),
    status: v.picklist(['pending', 'done']),
    completedAt: v.nullable(timestampSchema),
  }),
};

/** Returns null for a malformed record, and for one with another `schemaVersion`. */
export function parseRemoteRecord(type: RecordType, payload: unknown): RemoteRecord | null {
  const envelope = v.safeParse(envelopeSchema, payload);
  if (!envelope.success) {
    return null;
  }
  const { schemaVersion, revision, ancestorWriteIds, purgedAt, data, ...metadata } =
    envelope.output;
  if (purgedAt !== null) {
    return { version: { ...metadata, type, purgedAt }, revision, ancestorWriteIds, files: [] };
  }

  const parsedData = v.safeParse(DATA_SCHEMAS[type], data);
  if (!parsedData.success) {
    return null;
  }
  const { files = [], ...fields } = parsedData.output as RecordData<RecordType>;
  const version = { ...metadata, ...fields } as RecordsByType[RecordType];
  return { version, revision, ancestorWriteIds, files };
}
