import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle } from '../adapters/CameraAdapters';
import { playHaptic } from '../lib/haptics';
import { reportError } from '../lib/sentry';
import { discardCapture } from '../services/captures';
import type { SourceImage } from '../services/images';
import { savePhoto, stagePhotos } from '../services/photos';
import { openGallery, runCaptureSave, runCaptureStep } from '../store/captureThunks';
import { useAppDispatch } from '../store/hooks';
import type { ImageEdit } from '../types/image';
import type { BlockTarget } from '../types/records';
import { NO_EDIT } from '../utils/crop';
import { useInitialActor } from './useActor';
import { useCaptureTask } from './useCaptureTask';
import { useCloseWhenDone } from './useCloseWhenDone';
import { useDialog } from './useDialog';

export type PhotoCapture = {
  /** The photos that wait for their crop. The first is on screen. */
  queue: SourceImage[];
  /** The length that `queue` started with. */
  totalCount: number;
  isBusy: boolean;
  isDone: boolean;
  takePhoto: (camera: CameraHandle) => void;
  pickPhotos: () => void;
  /** Saves the first `count` photos. `edit` applies to the first, and the others stay uncropped. */
  savePhotos: (count: number, edit: ImageEdit) => void;
  discardPhotos: (count: number) => void;
};

export function usePhotoCapture(target: BlockTarget): PhotoCapture {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const destination = { target, actor: useInitialActor(target.classId) };
  const { isRunning, runTask } = useCaptureTask();
  const [queue, setQueue] = useState<SourceImage[]>([]);
  const [totalCount, setTotalCount] = useState(0);
  const [hasSaved, setHasSaved] = useState(false);
  const isDone = hasSaved && queue.length === 0;

  useCloseWhenDone(isDone);

  async function enqueuePhotos(uris: string[]): Promise<void> {
    const { sources, unreadableCount, error } = await dispatch(
      runCaptureStep((context) => stagePhotos(context, uris, destination)),
    );
    setQueue(sources);
    setTotalCount(sources.length);
    if (unreadableCount > 0) {
      void showDialog({
        title: t('camera.notAdded'),
        message: t('camera.unreadablePhotos', { count: unreadableCount }),
        actions: [],
        cancelLabel: t('common.ok'),
      });
    }
    if (error) {
      throw error;
    }
  }

  async function saveFirstPhotos(count: number, firstEdit: ImageEdit): Promise<void> {
    for (const [index, source] of queue.slice(0, count).entries()) {
      const edit = index === 0 ? firstEdit : NO_EDIT;
      await dispatch(runCaptureSave((context) => savePhoto(context, source, edit, destination)));
      setQueue(queue.slice(index + 1));
      setHasSaved(true);
    }
  }

  // Something else can close the screen, such as a tap on a reminder.
  const saveRemainingPhotos = useEffectEvent(() => {
    if (!isRunning) {
      saveFirstPhotos(queue.length, NO_EDIT).catch(reportError);
    }
  });
  useEffect(() => () => saveRemainingPhotos(), []);

  return {
    queue,
    totalCount,
    isBusy: isRunning,
    isDone,
    takePhoto: (camera) =>
      runTask(async () => {
        playHaptic('impact');
        await enqueuePhotos([await camera.takePhoto()]);
      }),
    pickPhotos: () =>
      runTask(async () => {
        const photos = await dispatch(openGallery('photo', destination));
        await enqueuePhotos(photos.map(({ uri }) => uri));
      }),
    savePhotos: (count, edit) =>
      runTask(async () => {
        await saveFirstPhotos(count, edit);
        playHaptic('success');
      }),
    discardPhotos: (count) =>
      runTask(async () => {
        for (const [index, { fileId }] of queue.slice(0, count).entries()) {
          await dispatch(runCaptureStep((context) => discardCapture(context, fileId)));
          setQueue(queue.slice(index + 1));
        }
      }),
  };
}
