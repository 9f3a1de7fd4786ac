import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from '../CameraAdapters';

const VIDEO_BITS_PER_SECOND = 2_000_000;
// Android reads `maxFileSize` as a 32-bit integer.
const MAX_FILE_SIZE_OPTION = 2 ** 31 - 1;
// The photo is encoded again after the crop, so this pass keeps almost all detail.
const PHOTO_QUALITY = 0.95;

export function NativeCamera({
  ref,
  mode,
  facing,
  zoom,
  isTorchOn,
  onReady,
  onError,
}: CameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const options = { quality: PHOTO_QUALITY, shutterSound: false };
      return getResultUri(await cameraRef.current?.takePictureAsync(options));
    },
    async record({ maxDurationSec, maxSizeBytes }) {
      const video = await cameraRef.current?.recordAsync({
        maxDuration: maxDurationSec,
        maxFileSize: Math.min(maxSizeBytes, MAX_FILE_SIZE_OPTION),
        // iOS applies `videoBitrate` only when a codec is named.
        codec: 'avc1',
      });
      return getResultUri(video);
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      zoom={zoom}
      enableTorch={isTorchOn}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

function getResultUri(result: { uri: string } | undefined): string {
  if (!result) {
    throw new Error('The camera is not mounted');
  }
  return result.uri;
}
