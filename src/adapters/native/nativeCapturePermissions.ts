import { Camera } from 'expo-camera';

import type { CapturePermissions } from '../CameraAdapters';

export const nativeCapturePermissions: CapturePermissions = {
  async isGranted(device) {
    const { granted } = await (device === 'camera'
      ? Camera.getCameraPermissionsAsync()
      : Camera.getMicrophonePermissionsAsync());
    return granted;
  },

  async request(device) {
    const { granted } = await (device === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : Camera.requestMicrophonePermissionsAsync());
    return granted;
  },
};
