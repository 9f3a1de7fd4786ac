import { useEffect, useEffectEvent, useState } from 'react';

import type { CaptureDevice } from '../adapters/CameraAdapters';
import { useAdapters } from '../context/AdaptersContext';
import { reportError } from '../lib/sentry';
import { useAppDispatch } from '../store/hooks';
import { keepTeacherModeDuring } from '../store/teacherModeSlice';
import { useAppStateChange } from './useAppStateChange';

/** A device name means that its permission is denied. */
export type CapturePermissionStatus = 'pending' | 'granted' | CaptureDevice;

/** Asks for the permissions on mount, and checks them again on each return from the settings. */
export function useCapturePermissions(devices: readonly CaptureDevice[]): CapturePermissionStatus {
  const dispatch = useAppDispatch();
  const { capturePermissions } = useAdapters();
  const [status, setStatus] = useState<CapturePermissionStatus>('pending');

  async function findDeniedDevice(mayPrompt: boolean): Promise<CaptureDevice | null> {
    for (const device of devices) {
      const isGranted =
        (await capturePermissions.isGranted(device)) ||
        (mayPrompt &&
          (await dispatch(keepTeacherModeDuring(() => capturePermissions.request(device)))));
      if (!isGranted) {
        return device;
      }
    }
    return null;
  }

  function updateStatus(mayPrompt: boolean): void {
    findDeniedDevice(mayPrompt).then(
      (device) => setStatus(device ?? 'granted'),
      (error) => {
        reportError(error);
        setStatus('camera');
      },
    );
  }

  const requestPermissions = useEffectEvent(() => updateStatus(true));
  useEffect(() => requestPermissions(), []);

  useAppStateChange({
    // On Android a prompt also ends in a foreground event, so prompting here would loop.
    onForeground: () => status !== 'pending' && updateStatus(false),
  });

  return status;
}
