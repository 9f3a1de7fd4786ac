import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CameraHandle } from '../adapters/CameraAdapters';
import { playHaptic } from '../lib/haptics';
import { reportError } from '../lib/sentry';
import { discardCapture } from '../services/captures';
import { beginVideoRecording, finishVideoRecording } from '../services/videos';
import { runCaptureSave, runCaptureStep, toCaptureError } from '../store/captureThunks';
import { useAppDispatch } from '../store/hooks';
import type { CaptureDestination } from '../types/capture';
import type { Timestamp } from '../types/records';
import { useAppStateChange } from './useAppStateChange';
import { useCloseWhenDone } from './useCloseWhenDone';
import { useKeepScreenAwake } from './useKeepScreenAwake';

export type VideoRecorderState =
  | { status: 'idle' | 'saving' | 'saved' }
  | { status: 'recording'; startedAt: Timestamp }
  | { status: 'failed'; error: unknown; retry: () => void };

type VideoRecorder = {
  state: VideoRecorderState;
  /** Resolves when the recording has ended and its save has been attempted. */
  record: (camera: CameraHandle) => Promise<void>;
  stop: () => void;
};

/** Records one video, saves it however it ends, and then closes the screen. */
export function useVideoRecorder(destination: CaptureDestination): VideoRecorder {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [state, setState] = useState<VideoRecorderState>({ status: 'idle' });
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const cameraRef = useRef<CameraHandle>(null);
  const stopCauseRef = useRef<'request' | 'interruption'>(null);
  const isActive = state.status === 'recording' || state.status === 'saving';

  function stopRecording(cause: 'request' | 'interruption'): void {
    stopCauseRef.current ??= cause;
    cameraRef.current?.stopRecording();
  }

  async function saveRecording(finish: () => Promise<void>): Promise<void> {
    setState({ status: 'saving' });
    try {
      await finish();
      playHaptic('success');
      setState({ status: 'saved' });
    } catch (error) {
      playHaptic('error');
      setState({
        status: 'failed',
        error: toCaptureError(error),
        retry: () => void saveRecording(finish),
      });
    }
  }

  async function recordVideo(camera: CameraHandle): Promise<void> {
    stopCauseRef.current = null;
    const recording = await dispatch(
      runCaptureStep((context) => beginVideoRecording(context, destination)),
    );
    if (stopCauseRef.current !== null) {
      await dispatch(runCaptureStep((context) => discardCapture(context, recording.file.id)));
      return;
    }
    const startedAt = Date.now();
    cameraRef.current = camera;
    playHaptic('impact');
    setState({ status: 'recording', startedAt });

    // After a failure the camera can still have left a playable file.
    const uri = await camera.record(recording.limits).catch((error) => {
      reportError(error);
      return null;
    });
    cameraRef.current = null;
    const elapsedSec = (Date.now() - startedAt) / 1000;
    const result = { uri, elapsedSec, isStopRequested: stopCauseRef.current === 'request' };
    await saveRecording(() =>
      dispatch(runCaptureSave((context) => finishVideoRecording(context, recording, result))),
    );
  }

  useKeepScreenAwake(isActive);
  useAppStateChange({ onBackground: () => stopRecording('interruption') });
  const handleBlur = useEffectEvent(() => stopRecording('interruption'));
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  // Unmounting the camera rejects the recording, so leaving waits for the save.
  usePreventRemove(isActive, ({ data }) => {
    setLeaveAction(data.action);
    stopRecording('request');
  });
  useCloseWhenDone(state.status === 'saved' && leaveAction === null);
  useEffect(() => {
    if (state.status === 'saved' && leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }, [state.status, leaveAction, navigation]);

  return { state, record: recordVideo, stop: () => stopRecording('request') };
}
