import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle, PickedVideo } from '../adapters/CameraAdapters';
import { LOW_SPACE_BYTES } from '../config/capture';
import { useAdapters } from '../context/AdaptersContext';
import { playHaptic } from '../lib/haptics';
import { importVideo } from '../services/videos';
import { openGallery, runCaptureSave } from '../store/captureThunks';
import { useAppDispatch } from '../store/hooks';
import type { BlockTarget } from '../types/records';
import { hasErrorCode } from '../utils/errors';
import { formatDuration } from '../utils/formatting';
import { useInitialActor } from './useActor';
import { useCaptureTask } from './useCaptureTask';
import { useCloseWhenDone } from './useCloseWhenDone';
import { useDialog } from './useDialog';
import { useFormatters } from './useFormatters';
import { useVideoRecorder, type VideoRecorderState } from './useVideoRecorder';

type VideoCapture = {
  state: VideoRecorderState;
  isBusy: boolean;
  startRecording: (camera: CameraHandle) => void;
  stopRecording: () => void;
  pickVideo: () => void;
};

export function useVideoCapture(target: BlockTarget): VideoCapture {
  const { t } = useTranslation();
  const format = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { fileStorage } = useAdapters();
  const destination = { target, actor: useInitialActor(target.classId) };
  const recorder = useVideoRecorder(destination);
  const { isRunning, runTask } = useCaptureTask();
  const [isImported, setIsImported] = useState(false);

  useCloseWhenDone(isImported);

  async function confirmFreeSpace(): Promise<boolean> {
    const freeBytes = await fileStorage.getFreeBytes();
    if (freeBytes >= LOW_SPACE_BYTES) {
      return true;
    }
    const choice = await showDialog({
      title: t('camera.lowSpace.title'),
      message: t('camera.lowSpace.message', { freeSpace: format.formatBytes(freeBytes) }),
      actions: [
        { id: 'record', label: t('camera.lowSpace.record') },
        { id: 'trash', label: t('camera.lowSpace.openRecentlyDeleted'), variant: 'tinted' },
      ],
    });
    if (choice === 'trash') {
      navigation.navigate('RecentlyDeleted');
    }
    return choice === 'record';
  }

  async function savePickedVideo(video: PickedVideo): Promise<void> {
    try {
      await dispatch(runCaptureSave((context) => importVideo(context, video, destination)));
      playHaptic('success');
      setIsImported(true);
    } catch (error) {
      if (!hasErrorCode(error, 'video_too_long')) {
        throw error;
      }
      void showDialog({
        title: t('camera.videoNotAdded'),
        message: t('camera.videoTooLong', { duration: formatDuration(video.durationSec) }),
        actions: [],
        cancelLabel: t('common.ok'),
      });
    }
  }

  return {
    state: recorder.state,
    isBusy: isRunning || recorder.state.status === 'saving',
    startRecording: (camera) =>
      runTask(async () => {
        if (await confirmFreeSpace()) {
          await recorder.record(camera);
        }
      }),
    stopRecording: recorder.stop,
    pickVideo: () =>
      runTask(async () => {
        const [video] = await dispatch(openGallery('video', destination));
        if (video?.kind === 'video') {
          await savePickedVideo(video);
        }
      }),
  };
}
