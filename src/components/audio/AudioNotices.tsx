import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';
import { useDialog } from '../../hooks/useDialog';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUnsavedRecordingMessage } from '../../hooks/useUnsavedRecordingMessage';
import { playHaptic } from '../../lib/haptics';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordingOutcomeChanged, selectRecordingStatus } from '../../store/recordingSlice';
import { retryRecordingSave } from '../../store/recordingThunks';
import type { RecordingOutcome } from '../../types/recording';
import { formatDuration } from '../../utils/formatting';

/** Tells the student how each recording ended, on whichever screen is open. Mount it once. */
export function AudioNotices(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showSnackbar = useSnackbar();
  const confirm = useConfirm();
  const outcome = useAppSelector((state) => state.recording.outcome);
  const isUnsaved = useAppSelector(selectRecordingStatus) === 'unsaved';
  const stopReason = useAppSelector((state) => state.recording.stopReason);
  const unsavedMessage = useUnsavedRecordingMessage();

  const showOutcome = useEffectEvent(async ({ reason, durationSec }: RecordingOutcome) => {
    if (reason === 'requested' && durationSec !== null) {
      playHaptic('success');
      showSnackbar({ message: t('audio.saved') });
    } else {
      playHaptic('error');
      const result =
        durationSec === null
          ? t('audio.lostPart')
          : t('audio.keptPart', { duration: formatDuration(durationSec) });
      await showDialog({
        title: t(durationSec === null ? 'audio.lostTitle' : 'audio.stoppedTitle'),
        message: `${t(`audio.reasons.${reason}`)} ${result}`,
        actions: [],
        cancelLabel: t('common.ok'),
      });
    }
    dispatch(recordingOutcomeChanged(null));
  });

  const showSaveFailure = useEffectEvent(async () => {
    playHaptic('error');
    // After a tap on Stop, the recorder or its bar is on screen and already shows the failure.
    if (stopReason === 'requested') {
      return;
    }
    const isRetryConfirmed = await confirm({
      title: t('audio.unsavedTitle'),
      message: unsavedMessage,
      confirmLabel: t('common.retry'),
      cancelLabel: t('common.close'),
    });
    if (isRetryConfirmed) {
      await dispatch(retryRecordingSave());
    }
  });

  useEffect(() => {
    if (outcome) {
      void showOutcome(outcome);
    }
  }, [outcome]);

  useEffect(() => {
    if (isUnsaved) {
      void showSaveFailure();
    }
  }, [isUnsaved]);

  return null;
}
