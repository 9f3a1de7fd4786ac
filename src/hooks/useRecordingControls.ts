import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '../lib/haptics';
import { useAppDispatch } from '../store/hooks';
import { bookmarkAdded, selectRecordedSeconds } from '../store/recordingSlice';
import {
  discardRecording,
  retryRecordingSave,
  stopRecording,
  toggleRecordingPause,
} from '../store/recordingThunks';
import { formatDuration } from '../utils/formatting';
import { useConfirm } from './useConfirm';
import { useShowError } from './useShowError';

export type RecordingControls = {
  addBookmark: () => void;
  togglePause: () => void;
  stop: () => void;
  retrySave: () => void;
  /** Asks first. */
  discard: () => Promise<void>;
};

export function useRecordingControls(): RecordingControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useShowError();

  return {
    addBookmark() {
      dispatch(bookmarkAdded());
      playHaptic('impact');
      const seconds = dispatch((_dispatch, getState) => selectRecordedSeconds(getState()));
      AccessibilityInfo.announceForAccessibility(
        t('audio.marked', { time: formatDuration(seconds) }),
      );
    },
    togglePause() {
      playHaptic('selection');
      dispatch(toggleRecordingPause());
    },
    stop: () => void dispatch(stopRecording('requested')),
    retrySave: () => void dispatch(retryRecordingSave()),
    async discard() {
      const isConfirmed = await confirm({
        title: t('audio.discardTitle'),
        message: t('audio.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await dispatch(discardRecording()).catch(showError);
      }
    },
  };
}
