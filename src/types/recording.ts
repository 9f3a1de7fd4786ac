import type { Actor, BlockTarget } from './records';

/** What a recording's block needs besides the audio file. */
export type RecordingMetadata = {
  fileId: string;
  target: BlockTarget;
  actor: Actor;
  levels: number[];
  bookmarksMs: number[];
};

export type RecordingStopReason =
  'requested' | 'background' | 'interrupted' | 'timeLimit' | 'storageFull' | 'killed';

/** How a recording ended. `durationSec` is null when nothing playable was left to save. */
export type RecordingOutcome = { reason: RecordingStopReason; durationSec: number | null };
