import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { reportError } from '../lib/sentry';
import { useAppDispatch } from '../store/hooks';
import { startRecording } from '../store/recordingThunks';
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
  const [failure, setFailure] = useState<RecordingStartFailure | null>(null);

  async function start(): Promise<void> {
    try {
      if ((await audioRecorder.hasPermission()) || (await audioRecorder.requestPermission())) {
        await dispatch(startRecording(target, actor));
      } else {
        setFailure('permissionDenied');
      }
    } catch (error) {
      if (getErrorCode(error) === 'storage_full') {
        setFailure('storageFull');
      } else {
        reportError(error);
        setFailure('microphoneUnavailable');
      }
    }
  }

  function retry(): void {
    setFailure(null);
    void start();
  }

  const startOnMount = useEffectEvent(start);
  useEffect(() => void startOnMount(), []);

  useAppStateChange({
    // It only checks: Android's permission prompt itself backgrounds and foregrounds the app.
    async onForeground() {
      if (failure === 'permissionDenied' && (await audioRecorder.hasPermission())) {
        retry();
      }
    },
  });

  return { failure, retry };
}
