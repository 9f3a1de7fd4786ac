import { createHash } from 'node:crypto';

import { listQueuedBlocks, listReferencedFiles } from '../src/db/repositories/backup/files';
import { findRecord } from '../src/db/repositories/records';
import { agendaItems, blocks, classEntries, folders, tombstones } from '../src/db/schema/records';
import { openConnection } from '../src/services/backup/account';
import { downloadFile, listRemoteFiles } from '../src/services/backup/download';
import { completeSignIn, requestSignInCode, verifySignInCode } from '../src/services/backup/signIn';
import { syncRecords, type SyncOptions } from '../src/services/backup/sync';
import { pushBlock, uploadBlockFiles } from '../src/services/backup/upload';
import { saveBlock } from '../src/services/blocks';
import { beginCapture, storeCapturedFile } from '../src/services/captures';
import { deleteRecord, purgeRecords } from '../src/services/deletion';
import type { ServiceContext } from '../src/services/ServiceContext';
import { openNotebook } from '../src/services/startup';
import type { VideoContent } from '../src/types/blockContent';
import { STUDENT_ACTOR, type Block, type BlockTarget, type RecordType } from '../src/types/records';
import { createTextContent } from '../src/utils/richText/createTextContent';
import type { InMemoryBackupServer } from './backupServer/InMemoryBackupServer';
import { createTestBlock } from './factories';
import { createFakeAdapters } from './fakes/createFakeAdapters';

export const EMAIL = 'student@example.com';

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Returns a phone with an empty notebook that can reach `server`. */
export async function createSignedOutDevice(server: InMemoryBackupServer) {
  const adapters = createFakeAdapters();
  adapters.backupTransport.server = server;
  const { database } = await openNotebook(adapters);
  return { database, adapters };
}

export async function createDevice(server: InMemoryBackupServer, email = EMAIL) {
  const device = await createSignedOutDevice(server);
  await signInDevice(device, email, async () => server.codes.get(email) ?? '');
  return device;
}

export async function signInDevice(
  context: ServiceContext,
  email: string,
  readCode: () => Promise<string>,
) {
  await requestSignInCode(context, email, 'en');
  const result = await verifySignInCode(context, email, await readCode());
  if ('failure' in result) throw new Error(`Sign-in failed with ${result.failure}`);
  await completeSignIn(context, result);
}

export async function getConnection(context: ServiceContext) {
  const connection = await openConnection(context);
  if (!connection) throw new Error('The device is not signed in');
  return connection;
}

export async function uploadQueuedBlocks(context: ServiceContext) {
  const connection = await getConnection(context);
  const queuedBlocks = await context.database.read(listQueuedBlocks);
  for (const { blockId } of queuedBlocks) {
    const files = await uploadBlockFiles(context, connection, blockId);
    await pushBlock(context, connection, blockId, files ?? []);
  }
  return queuedBlocks.length;
}

export async function downloadRemoteFiles(context: ServiceContext) {
  for (const file of await listRemoteFiles(context)) {
    await downloadFile(context, await getConnection(context), file);
  }
}

/** Runs the services in the order of the store's workers: records, uploads, downloads. */
export async function syncDevice(context: ServiceContext, options?: SyncOptions) {
  const connection = await getConnection(context);
  await syncRecords(context, connection, options);
  if ((await uploadQueuedBlocks(context)) > 0) await syncRecords(context, connection);
  await downloadRemoteFiles(context);
}

export async function syncInOrder(...devices: ServiceContext[]) {
  for (const device of devices) await syncDevice(device);
}

/** Returns every record, and a checksum for each file that one references. */
export async function readNotebook({ database, adapters: { fileStorage } }: ServiceContext) {
  const fileChecksums: Record<string, string> = {};
  for (const file of await database.read((session) => listReferencedFiles(session, 'stored'))) {
    const bytes = await fileStorage.readBytes(file.localPath, 0, file.sizeBytes + 1);
    fileChecksums[file.id] = createHash('sha256').update(bytes).digest('hex');
  }
  return database.read(async (session) => ({
    folders: await session.select().from(folders).orderBy(folders.id),
    classEntries: await session.select().from(classEntries).orderBy(classEntries.id),
    blocks: await session.select().from(blocks).orderBy(blocks.id),
    agendaItems: await session.select().from(agendaItems).orderBy(agendaItems.id),
    tombstones: await session.select().from(tombstones).orderBy(tombstones.id),
    fileChecksums,
  }));
}

/** Returns the text of the live notes and of the conflict copies. */
export async function readNoteTexts(context: ServiceContext) {
  const notebook = await readNotebook(context);
  const getTexts = (blocks: Block[]) =>
    blocks.flatMap(({ content }) => (content.kind === 'text' ? content.plain : [])).sort();
  return {
    live: getTexts(notebook.blocks.filter(({ deletedAt }) => deletedAt === null)),
    copies: getTexts(notebook.blocks.filter(({ conflictOfId }) => conflictOfId !== null)),
  };
}

export function createNote(context: ServiceContext, target: BlockTarget, text: string) {
  return createTestBlock(context, target, createTextContent(text));
}

/** Saves `text` over the version that the device has now. */
export async function editNote(context: ServiceContext, blockId: string, text: string) {
  const block = await context.database.read((session) => findRecord(session, 'block', blockId));
  if (!block) throw new Error(`No block has id ${blockId}`);
  return saveBlock(context, {
    blockId,
    target: block,
    content: createTextContent(text),
    baseContentVersion: block.contentVersion,
    actor: STUDENT_ACTOR,
  });
}

export async function storeVideo(
  context: ServiceContext,
  bytes: Uint8Array,
): Promise<VideoContent> {
  const file = await beginCapture(context, 'video/mp4');
  await storeCapturedFile(context, file, { source: { bytes } });
  const details = { posterFileId: null, durationSec: 20, width: null, height: null, caption: null };
  return { kind: 'video', fileId: file.id, ...details };
}

export function deleteOne(context: ServiceContext, type: RecordType, id: string) {
  return deleteRecord(context, { type, id, actor: STUDENT_ACTOR });
}

export function purgeOne(context: ServiceContext, type: RecordType, id: string) {
  return purgeRecords(context, { references: [{ type, id }], actor: STUDENT_ACTOR });
}
