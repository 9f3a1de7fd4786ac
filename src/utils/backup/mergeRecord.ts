import { dequal } from 'dequal/lite';

import type { LocalRecord, RecordVersion, RemoteRecord, SyncState } from '../../types/backup';
import type { Block, RecordMetadata } from '../../types/records';
import { hasParentIn, isBlock, isTombstone } from './versions';

export type MergeResult = {
  version: RecordVersion;
  /** A `combined` version is neither side's, and needs a write of its own. */
  source: 'local' | 'remote' | 'combined';
  /** A version whose content would be lost without a conflict copy. */
  replacedBlock?: Block;
};

/**
 * Decides which version of one record this phone keeps. `survivorIds` are the folders and classes
 * whose purge has lost to an edit: the purge of their children loses with it.
 */
export function mergeRecord(
  { version: localVersion, isPending, syncState }: LocalRecord,
  remote: RemoteRecord,
  survivorIds: ReadonlySet<string>,
): MergeResult {
  const remoteResult = { version: remote.version, source: 'remote' } as const;
  if (localVersion === null) {
    return remoteResult;
  }
  const unpurgedVersion = findUnpurgedVersion(localVersion, remote.version);
  if (unpurgedVersion && hasParentIn(unpurgedVersion, survivorIds)) {
    return rejectPurge(localVersion, remote.version);
  }
  if (includesWrite(remote, localVersion.writeId)) {
    return remoteResult;
  }

  const localResult = { version: localVersion, source: 'local' } as const;
  // The server holds an earlier local version, as after a write whose response was lost.
  if (syncState.knownWrites.some(({ writeId }) => writeId === remote.version.writeId)) {
    return localResult;
  }
  if (!isPending) {
    return remoteResult;
  }

  // From here on, neither write saw the other. A purge loses to an edit that it did not see.
  if (isTombstone(localVersion) || isTombstone(remote.version)) {
    return rejectPurge(localVersion, remote.version);
  }

  const isLocalNewer = isNewer(localVersion, remote.version);
  const newerResult = isLocalNewer ? localResult : remoteResult;
  if (!isBlock(localVersion) || !isBlock(remote.version)) {
    return newerResult;
  }

  const localSide = {
    block: localVersion,
    hasUnseenContent: !isContentKnownToServer(localVersion, syncState, remote),
  };
  const remoteSide = {
    block: remote.version,
    hasUnseenContent: !isContentKnownLocally(remote.version, syncState),
  };
  return isLocalNewer
    ? preserveContent(newerResult, localSide, remoteSide)
    : preserveContent(newerResult, remoteSide, localSide);
}

function rejectPurge(localVersion: RecordVersion, remoteVersion: RecordVersion): MergeResult {
  if (isTombstone(localVersion)) {
    return { version: remoteVersion, source: 'remote' };
  }
  const updatedAt = Math.max(localVersion.updatedAt, remoteVersion.updatedAt);
  return { version: { ...localVersion, updatedAt }, source: 'combined' };
}

/** Returns the other version when exactly one of the two is a tombstone. */
function findUnpurgedVersion(a: RecordVersion, b: RecordVersion): RecordVersion | null {
  if (isTombstone(a) === isTombstone(b)) {
    return null;
  }
  return isTombstone(a) ? b : a;
}

type BlockSide = { block: Block; hasUnseenContent: boolean };

function preserveContent(
  newerResult: MergeResult,
  winner: BlockSide,
  loser: BlockSide,
): MergeResult {
  if (!loser.hasUnseenContent || dequal(loser.block.content, winner.block.content)) {
    return newerResult;
  }
  // A deleted block expires, so the edit that its delete did not see needs a copy too.
  if (winner.hasUnseenContent || winner.block.deletedAt !== null) {
    return { ...newerResult, replacedBlock: loser.block };
  }
  // The winner only moved or restored the block, so both changes fit in one version.
  const { content, contentVersion } = loser.block;
  return { version: { ...winner.block, content, contentVersion }, source: 'combined' };
}

function isNewer(version: RecordMetadata, other: RecordMetadata): boolean {
  return version.updatedAt === other.updatedAt
    ? version.writeId > other.writeId
    : version.updatedAt > other.updatedAt;
}

function includesWrite({ version, ancestorWriteIds }: RemoteRecord, writeId: string): boolean {
  return version.writeId === writeId || ancestorWriteIds.includes(writeId);
}

function isContentKnownLocally({ contentVersion }: Block, syncState: SyncState): boolean {
  return (
    contentVersion === syncState.baseContentVersion ||
    syncState.knownWrites.some((write) => write.contentVersion === contentVersion)
  );
}

function isContentKnownToServer(
  { contentVersion }: Block,
  syncState: SyncState,
  remote: RemoteRecord,
): boolean {
  return (
    contentVersion === syncState.baseContentVersion ||
    syncState.knownWrites.some(
      (write) => write.contentVersion === contentVersion && includesWrite(remote, write.writeId),
    )
  );
}
