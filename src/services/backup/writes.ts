import type { Session } from '../../db/database';
import { listFiles, setUploadState } from '../../db/repositories/backup/files';
import { clearAcceptedWrites, storeRefusal } from '../../db/repositories/backup/pendingRecords';
import { stageRecords } from '../../db/repositories/backup/stagedRecords';
import { loadLocalRecords, storeSyncStates } from '../../db/repositories/backup/syncStates';
import { getRefusalReason } from '../../lib/backupApi/errors';
import type { ApiSchema } from '../../types/api';
import type { RecordVersion, SyncState } from '../../types/backup';
import { RECORD_TYPES, type RecordReference } from '../../types/records';
import { serializeWrite } from '../../utils/backup/serializeWrite';
import { addKnownWrite, confirmWrite, isBlock } from '../../utils/backup/versions';
import { getFileIds } from '../../utils/blockContent';

export type PreparedWrite = {
  version: RecordVersion;
  syncState: SyncState;
  payload: ApiSchema<'RecordWrite'>;
};

/**
 * Serializes the current versions of pending records. Each write is recorded before it is sent, so
 * that a later pull recognizes it even if the response is lost.
 */
export async function prepareWrites(
  session: Session,
  references: RecordReference[],
): Promise<PreparedWrite[]> {
  const writesById = new Map<string, PreparedWrite>();
  for (const type of RECORD_TYPES) {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    if (ids.length === 0) {
      continue;
    }
    const getLocalRecord = await loadLocalRecords(session, type, ids);
    for (const { version, isPending, syncState } of ids.map(getLocalRecord)) {
      if (version && isPending) {
        const fileIds = isBlock(version) ? getFileIds(version.content) : [];
        const files = fileIds.length > 0 ? await listFiles(session, fileIds) : [];
        writesById.set(version.id, {
          version,
          syncState: addKnownWrite(syncState, version),
          payload: serializeWrite(version, syncState.revision, files),
        });
      }
    }
  }
  const writes = references.flatMap(({ id }) => writesById.get(id) ?? []);
  await storeSyncStates(
    session,
    writes.map(({ syncState }) => syncState),
  );
  return writes;
}

/** Stores the server's answer to each write, and returns whether any was based on an old version. */
export async function storeWriteResults(
  session: Session,
  writes: PreparedWrite[],
  results: ApiSchema<'WriteResult'>[],
): Promise<boolean> {
  const acceptedVersions: RecordVersion[] = [];
  const confirmedStates: SyncState[] = [];
  let hasStaleWrites = false;

  for (const [index, { version, syncState }] of writes.entries()) {
    const result = results[index];
    if (result?.status === 'accepted') {
      acceptedVersions.push(version);
      confirmedStates.push(confirmWrite(syncState, version, result.revision));
    } else if (result?.status === 'stale_revision') {
      await stageRecords(session, [result.current]);
      hasStaleWrites = true;
    } else if (result?.status === 'media_missing') {
      const state = { uploadState: 'local', remoteId: null } as const;
      await setUploadState(session, result.missingFileIds, state);
    } else if (result?.code === 'response_too_large') {
      hasStaleWrites = true;
    } else {
      const reason = getRefusalReason(result?.code ?? null);
      await storeRefusal(session, { id: version.id, writeId: version.writeId, reason });
    }
  }

  await storeSyncStates(session, confirmedStates);
  await clearAcceptedWrites(session, acceptedVersions);
  return hasStaleWrites;
}
