import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CameraFacing, CameraHandle, CameraProps } from '../../adapters/CameraAdapters';
import { spacing } from '../../config/tokens';
import type { Timestamp } from '../../types/records';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { DarkScreen } from '../viewer/DarkScreen';
import { CaptureTool } from './CaptureTool';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';

export type CameraSessionProps = {
  mode: CameraProps['mode'];
  title: string;
  isBusy: boolean;
  /** Set while a video is being recorded. */
  recordingStartedAt?: Timestamp;
  onShutter: (camera: CameraHandle) => void;
  onGallery: () => void;
  onError: () => void;
};

/** The running camera and its controls. */
export function CameraSession({
  mode,
  title,
  isBusy,
  recordingStartedAt,
  onShutter,
  onGallery,
  onError,
}: CameraSessionProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);

  const isLandscape = window.width > window.height;
  const isRecording = recordingStartedAt !== undefined;
  const videoAction = isRecording ? 'stopRecording' : 'startRecording';

  const torchButton = facing === 'back' && (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-off'}
      label={t('camera.torch')}
      isChecked={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const header = (
    <ScreenHeader title={isRecording ? undefined : title} leading="close" actions={torchButton}>
      {isRecording && <RecordingTimer startedAt={recordingStartedAt} />}
    </ScreenHeader>
  );

  return (
    <DarkScreen header={header} testID="camera">
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <Viewfinder
          ref={cameraRef}
          mode={mode}
          facing={facing}
          isTorchOn={isTorchOn && facing === 'back'}
          isLandscape={isLandscape}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
          <CaptureTool
            icon="images"
            label={t('camera.gallery')}
            disabled={isBusy}
            onPress={onGallery}
            testID="camera-gallery"
          />
          <ShutterButton
            action={mode === 'photo' ? 'takePhoto' : videoAction}
            isBusy={isBusy && !isRecording}
            disabled={!isReady}
            onPress={() => cameraRef.current && onShutter(cameraRef.current)}
          />
          <CaptureTool
            icon="camera-reverse"
            label={t('camera.flip')}
            aria-label={t('camera.flipCamera')}
            // Changing the lens ends a recording.
            disabled={isBusy}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            testID="camera-flip"
          />
        </View>
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row', paddingBottom: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xl,
  },
  landscapeControls: {
    flexDirection: 'column',
    paddingVertical: 0,
    paddingHorizontal: spacing.xl,
  },
});
