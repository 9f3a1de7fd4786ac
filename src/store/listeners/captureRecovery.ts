import { recoverGalleryPick, recoverPhotos, recoverVideos } from '../../services/captureRecovery';
import { captureSaved } from '../captureThunks';
import { appStarted } from '../lifecycle';
import type { StartListening } from '../types';

export function addCaptureRecoveryListeners(startListening: StartListening): void {
  // One listener each, so that a failure of one does not hold back the others.
  for (const recoverCaptures of [recoverVideos, recoverPhotos, recoverGalleryPick]) {
    startListening({
      actionCreator: appStarted,
      effect: async (_action, { extra, dispatch }) => {
        if (await recoverCaptures(extra)) {
          dispatch(captureSaved);
        }
      },
    });
  }
}
