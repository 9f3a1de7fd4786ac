import type { Session } from '../../db/database';
import { registerRemoteFiles } from '../../db/repositories/backup/files';
import {
  clearPendingRecords,
  markRecordsPending,
} from '../../db/repositories/backup/pendingRecords';
import { releaseClassNumbers } from '../../db/repositories/backup/pulledRecords';
import {
  deleteStagedRecords,
  listStagedRecords,
  loadStagedPayloads,
} from '../../db/repositories/backup/stagedRecords';
import { loadLocalRecords, storeSyncStates } from '../../db/repositories/backup/syncStates';
import type { LocalRecord, RecordVersion, RemoteRecord } from '../../types/backup';
import {
  RECORD_TYPES,
  type Block,
  type RecordsByType,
  type RecordType,
  type Tombstone,
} from '../../types/records';
import { splitIntoBatches } from '../../utils/backup/batches';
import { mergeRecord } from '../../utils/backup/mergeRecord';
import { parseRemoteRecord } from '../../utils/backup/parseRemoteRecord';
import {
  confirmWrite,
  createFollowUpWrite,
  isBlock,
  isTombstone,
} from '../../utils/backup/versions';
import { keepConflictCopy } from '../blocks';
import { applyTombstone } from './applyTombstone';
import { createParentResolver, type ParentResolver } from './parentResolver';
import {
  loadPurgeSurvivors,
  storePurgeSurvivors,
  trackPurgeSurvivor,
  type PurgeSurvivors,
} from './purgeSurvivors';
import { storeChanges } from './storeChanges';

export type ApplyResult = {
  changedCount: number;
  hasTeacherBlocks: boolean;
  /** Nothing may be pushed before another pull. */
  needsFullPull: boolean;
};

/** The merged state of one record, ready to be stored. */
type Resolution = {
  id: string;
  local: LocalRecord;
  remote: RemoteRecord;
  version: RecordVersion;
  replacedBlock?: Block;
};

/**
 * Merges the staged records into the notebook, parents first. A record stays staged while this app
 * cannot read it or its parent has not arrived.
 */
export async function applyStagedRecords(
  session: Session,
  recoversOrphans: boolean,
): Promise<ApplyResult> {
  const resolveParents = createParentResolver(session, recoversOrphans);
  const survivors = await loadPurgeSurvivors(session);
  const result = { changedCount: 0, hasTeacherBlocks: false };
  const tombstones: Tombstone[] = [];

  for (const type of RECORD_TYPES) {
    const rows = await listStagedRecords(session, type);
    // Class numbers are resolved over all classes at once.
    const batches = type === 'classEntry' && rows.length > 0 ? [rows] : splitIntoBatches(rows);
    for (const batch of batches) {
      const ids = batch.map(({ id }) => id);
      const resolutions = await resolveBatch(session, type, ids, resolveParents, survivors);
      const versions = await storeResolutions(session, type, resolutions);
      tombstones.push(...versions.filter(isTombstone));
      result.changedCount += versions.length;
      result.hasTeacherBlocks ||= versions.some(
        (version) => isBlock(version) && version.authorRole === 'teacher',
      );
    }
  }

  for (const tombstone of tombstones.reverse()) {
    await applyTombstone(session, tombstone);
  }
  await storePurgeSurvivors(session, survivors);
  return { ...result, needsFullPull: survivors.needsFullPull };
}

async function resolveBatch(
  session: Session,
  type: RecordType,
  ids: string[],
  resolveParents: ParentResolver,
  survivors: PurgeSurvivors,
): Promise<Resolution[]> {
  const getLocalRecord = await loadLocalRecords(session, type, ids);
  const resolutions: Resolution[] = [];
  for (const payload of await loadStagedPayloads(session, ids)) {
    const remote = parseRemoteRecord(type, payload);
    if (!remote) {
      continue;
    }
    const { id } = remote.version;
    const local = getLocalRecord(id);
    const {
      version: mergedVersion,
      source,
      replacedBlock,
    } = mergeRecord(local, remote, survivors.ids);
    const version = isTombstone(mergedVersion)
      ? mergedVersion
      : await resolveParents(mergedVersion);
    if (version) {
      if (type === 'folder' || type === 'classEntry') {
        trackPurgeSurvivor(survivors, local, remote, version);
      }
      const isNewWrite = source === 'combined' || version !== mergedVersion;
      resolutions.push({
        id,
        local,
        remote,
        replacedBlock,
        version: isNewWrite ? createFollowUpWrite(version) : version,
      });
    }
  }
  return resolutions;
}

/** Returns the versions that changed. The caller applies the tombstones among them. */
async function storeResolutions(
  session: Session,
  type: RecordType,
  resolutions: Resolution[],
): Promise<RecordVersion[]> {
  const ids = resolutions.map(({ id }) => id);
  await deleteStagedRecords(session, ids);
  await storeSyncStates(
    session,
    resolutions.map(({ local, remote }) =>
      confirmWrite(local.syncState, remote.version, remote.revision),
    ),
  );
  await clearPendingRecords(session, ids);
  await markRecordsPending(
    session,
    resolutions
      .filter(({ version, remote }) => version.writeId !== remote.version.writeId)
      .map(({ id }) => ({ type, id })),
  );
  await registerRemoteFiles(
    session,
    resolutions.flatMap(({ remote }) => remote.files),
  );

  const changedVersions = resolutions
    .filter(({ version, local }) => version.writeId !== local.version?.writeId)
    .map(({ version }) => version);
  if (type === 'classEntry') {
    await releaseClassNumbers(
      session,
      changedVersions.filter(isTombstone).map(({ id }) => id),
    );
  }
  const records = changedVersions.filter(
    (version): version is RecordsByType[RecordType] => !isTombstone(version),
  );
  await storeChanges(session, type, records);

  for (const { version, replacedBlock } of resolutions) {
    if (replacedBlock && isBlock(version)) {
      // The replaced version's own class may not exist on this phone.
      await keepConflictCopy(session, { ...replacedBlock, classId: version.classId });
    }
  }
  return changedVersions;
}
