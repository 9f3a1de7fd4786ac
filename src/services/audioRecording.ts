import { defineDeviceValue } from '../db/repositories/deviceValues';
import { findMediaFile, updateMediaFile } from '../db/repositories/mediaFiles';
import { AppError } from '../types/errors';
import type { RecordingMetadata, RecordingOutcome } from '../types/recording';
import type { Actor, BlockTarget } from '../types/records';
import { createId } from '../utils/ids';
import { authorizeNewBlock } from './authorization';
import { saveBlock } from './blocks';
import {
  beginCapture,
  discardCapture,
  listRecoverableCaptures,
  storeCapturedFile,
  updateCaptureRecovery,
} from './captures';
import type { ServiceContext } from './ServiceContext';

export const MAX_RECORDING_SEC = 60 * 60;

// Finalizing the file and saving its block need space, so recording ends before the disk is full.
const MIN_FREE_BYTES = 10_000_000;

// The encoded audio can be slightly shorter than the timer that the student last saw.
const DURATION_TOLERANCE_MS = 250;

const unreadOutcome = defineDeviceValue<RecordingOutcome>('unreadRecordingOutcome');

export async function hasRecordingSpace({ adapters }: ServiceContext): Promise<boolean> {
  return (await adapters.fileStorage.getFreeBytes()) >= MIN_FREE_BYTES;
}

/** Starts the microphone and returns the id of the file that it writes. */
export async function beginRecording(
  context: ServiceContext,
  target: BlockTarget,
  actor: Actor,
): Promise<string> {
  const { audioRecorder, setAudioMode } = context.adapters;
  authorizeNewBlock(target, actor);
  if (!(await hasRecordingSpace(context))) {
    throw new AppError('storage_full', `Recording needs at least ${MIN_FREE_BYTES} free bytes`);
  }
  const recovery = { kind: 'audio', target, actor, sourceUri: null } as const;
  const { id } = await beginCapture(context, audioRecorder.mime, recovery);
  try {
    await setAudioMode('recording');
    // The file stays where the recorder writes it, so no kill can separate it from its row.
    const localPath = await audioRecorder.prepare();
    await context.database.write((session) => updateMediaFile(session, id, { localPath }));
    audioRecorder.record();
    return id;
  } catch (error) {
    await cancelRecording(context, id);
    throw error;
  }
}

export async function cancelRecording(context: ServiceContext, fileId: string): Promise<void> {
  try {
    await context.adapters.audioRecorder.stop();
  } finally {
    await discardCapture(context, fileId);
  }
}

/** Stores the levels and bookmarks so far, for a launch that has to finish the save. */
export function checkpointRecording(
  context: ServiceContext,
  { fileId, ...metadata }: RecordingMetadata,
): Promise<void> {
  return updateCaptureRecovery(context, fileId, { ...metadata, kind: 'audio', sourceUri: null });
}

/**
 * Saves a stopped recording as a block and returns its duration in seconds. Removes an unplayable
 * file and returns null. After a rejection the file is intact and the call can be repeated.
 */
export async function saveRecording(
  context: ServiceContext,
  { fileId, target, actor, levels, bookmarksMs }: RecordingMetadata,
): Promise<number | null> {
  const file = await context.database.read((session) => findMediaFile(session, fileId));
  const durationMs = file && (await context.adapters.audioRecorder.readDurationMs(file.localPath));
  if (!file || !durationMs) {
    await discardCapture(context, fileId);
    return null;
  }
  const wholeSeconds = Math.floor((durationMs + DURATION_TOLERANCE_MS) / 1000);
  const durationSec = Math.min(Math.max(wholeSeconds, 1), MAX_RECORDING_SEC);
  await storeCapturedFile(context, file, {});
  await saveBlock(context, {
    blockId: createId(),
    target,
    actor,
    baseContentVersion: null,
    content: { kind: 'audio', fileId, durationSec, levels, bookmarksMs, caption: null },
  });
  return durationSec;
}

/** Returns the recording that a kill left unsaved. No other can start until it is resolved. */
export async function findUnsavedRecording(
  context: ServiceContext,
): Promise<RecordingMetadata | null> {
  const [capture] = await listRecoverableCaptures(context, 'audio');
  if (!capture) {
    return null;
  }
  const { target, actor, levels = [], bookmarksMs = [] } = capture.recovery;
  return { fileId: capture.id, target, actor, levels, bookmarksMs };
}

export function loadUnreadOutcome({ database }: ServiceContext): Promise<RecordingOutcome | null> {
  return database.read(unreadOutcome.get);
}

/** Null marks the outcome as read. */
export function storeUnreadOutcome(
  { database }: ServiceContext,
  outcome: RecordingOutcome | null,
): Promise<void> {
  return database.write((session) => unreadOutcome.set(session, outcome));
}
