import type { Actor, BlockTarget } from './records';

/** Where a photo or video goes, and who adds it. */
export type CaptureDestination = { target: BlockTarget; actor: Actor };

export type CaptureNoticeKind =
  | 'interrupted'
  | 'durationLimit'
  | 'storageLimit'
  | 'videoRecovered'
  | 'videoLost'
  | 'photosRecovered'
  | 'pickFailed';

/** The outcome of a capture that the student did not finish, kept until it has been shown. */
export type CaptureNotice = { id: string; kind: CaptureNoticeKind; target: BlockTarget };
