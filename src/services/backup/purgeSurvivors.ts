import type { Session } from '../../db/database';
import { defineDeviceValue } from '../../db/repositories/deviceValues';
import type { LocalRecord, RecordVersion, RemoteRecord } from '../../types/backup';
import { hasParentIn, isTombstone } from '../../utils/backup/versions';
import { storedCursor } from './serverState';

const storedSurvivorIds = defineDeviceValue<string[]>('purgeSurvivorIds');

/**
 * The folders and classes whose purge lost to an edit. Without this, a folder that was restored on
 * one device would be emptied when its 30 days end on another.
 */
export type PurgeSurvivors = {
  ids: Set<string>;
  /** This phone has erased the children of a survivor, and only the server still has them. */
  needsFullPull: boolean;
};

export async function loadPurgeSurvivors(session: Session): Promise<PurgeSurvivors> {
  return { ids: new Set(await storedSurvivorIds.get(session)), needsFullPull: false };
}

/** Takes a folder or class and its merged `version`. */
export function trackPurgeSurvivor(
  survivors: PurgeSurvivors,
  local: LocalRecord,
  remote: RemoteRecord,
  version: RecordVersion,
): void {
  const wasPurgedLocally = local.isPending && local.version !== null && isTombstone(local.version);
  if (!isTombstone(version) && (wasPurgedLocally || isTombstone(remote.version))) {
    survivors.ids.add(version.id);
    survivors.needsFullPull ||= wasPurgedLocally && !hasParentIn(version, survivors.ids);
  }
}

/** Keeps the survivors only until the full pull that brings their children back is applied. */
export async function storePurgeSurvivors(
  session: Session,
  { ids, needsFullPull }: PurgeSurvivors,
): Promise<void> {
  await storedSurvivorIds.set(session, needsFullPull ? [...ids] : null);
  if (needsFullPull) {
    await storedCursor.set(session, '');
  }
}
