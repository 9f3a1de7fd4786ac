import { canTransferVideos } from '../../utils/backup/retries';
import type { RootState } from '../types';

export function selectIsSignedIn({ backup }: RootState): boolean {
  return backup.account?.status === 'signedIn';
}

/** An expired session still counts, because its queue is kept. */
export function selectIsBackupOn({ backup: { account } }: RootState): boolean {
  return account !== null && account.status !== 'signedOut';
}

export function selectCanTransferVideos({ backup, settings }: RootState): boolean {
  return canTransferVideos(backup.network, settings.videoUploadNetwork);
}
