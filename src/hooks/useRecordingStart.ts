import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { reportError } from '../lib/sentry';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectRecordingStatus } from '../store/recordingSlice';
import { startRecording } from '../store/recordingThunks';
import { keepTeacherModeDuring } from '../store/teacherModeSlice';
import type { BlockTarget } from '../types/records';
import { getErrorCode } from '../utils/errors';
import { useInitialActor } from './useActor';
import { useAppStateChange } from './useAppStateChange';

export type RecordingStartFailure = 'permissionDenied' | 'storageFull' | 'microphoneUnavailable';

export type RecordingStart = { failure: RecordingStartFailure | null; retry: () => void };

/** Asks for the microphone on mount and starts recording, unless a recording is in progress. */
export function useRecordingStart(target: BlockTarget): RecordingStart {
  const { audioRecorder } = useAdapters();
  const dispatch = useAppDispatch();
  const actor = useInitialActor(target.classId);
  const isIdle = useAppSelector(selectRecordingStatus) === 'idle';
  const [failure, setFailure] = useState<RecordingStartFailure | null>(null);

  async function attemptStart(): Promise<RecordingStartFailure | null> {
    try {
      const isGranted =
        (await audioRecorder.hasPermission()) ||
        (await dispatch(keepTeacherModeDuring(() => audioRecorder.requestPermission())));
      if (!isGranted) {
        return 'permissionDenied';
      }
      await dispatch(startRecording(target, actor));
      return null;
    } catch (error) {
      if (getErrorCode(error) === 'storage_full') {
        return 'storageFull';
      }
      reportError(error);
      return 'microphoneUnavailable';
    }
  }

  function retryStart(): void {
    setFailure(null);
    void attemptStart().then(setFailure);
  }

  const startOnMount = useEffectEvent(() => {
    if (isIdle) {
      void attemptStart().then(setFailure);
    }
  });
  useEffect(() => startOnMount(), []);

  useAppStateChange({
    // It only checks: Android's permission prompt itself backgrounds and foregrounds the app.
    async onForeground() {
      if (failure === 'permissionDenied' && (await audioRecorder.hasPermission())) {
        retryStart();
      }
    },
  });

  return { failure, retry: retryStart };
}
