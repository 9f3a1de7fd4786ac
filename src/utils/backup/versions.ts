import type { KnownWrite, RecordVersion, SyncState } from '../../types/backup';
import type { Block, RecordMetadata, Tombstone } from '../../types/records';
import { createId } from '../ids';

const MAX_KNOWN_WRITE_COUNT = 16;

export function isTombstone(version: RecordVersion): version is Tombstone {
  return 'purgedAt' in version;
}

export function isBlock(version: RecordVersion): version is Block {
  return 'content' in version;
}

export function hasParentIn(version: RecordVersion, parentIds: ReadonlySet<string>): boolean {
  return isBlock(version)
    ? parentIds.has(version.classId)
    : 'folderId' in version && parentIds.has(version.folderId);
}

/** Returns a write that the app makes by itself. At 1 ms later, it loses to any real edit. */
export function createFollowUpWrite<Version extends RecordMetadata>(version: Version): Version {
  return { ...version, updatedAt: version.updatedAt + 1, writeId: createId() };
}

export function describeWrite(version: RecordVersion): KnownWrite {
  return {
    writeId: version.writeId,
    contentVersion: isBlock(version) ? version.contentVersion : null,
  };
}

export function createSyncState(id: string): SyncState {
  return { id, revision: 0, baseContentVersion: null, knownWrites: [] };
}

export function addKnownWrite(state: SyncState, version: RecordVersion): SyncState {
  const otherWrites = state.knownWrites.filter(({ writeId }) => writeId !== version.writeId);
  const knownWrites = [...otherWrites, describeWrite(version)].slice(-MAX_KNOWN_WRITE_COUNT);
  return { ...state, knownWrites };
}

/** Records that the server holds `version` at `revision`. */
export function confirmWrite(
  state: SyncState,
  version: RecordVersion,
  revision: number,
): SyncState {
  const baseContentVersion = describeWrite(version).contentVersion;
  return { ...addKnownWrite(state, version), revision, baseContentVersion };
}
