import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCapturePermissions } from '../../hooks/useCapturePermissions';
import { Button } from '../Button';
import { PermissionDeniedView } from '../PermissionDeniedView';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { StatusView } from '../StatusView';
import { DarkScreen } from '../viewer/DarkScreen';
import { Spinner } from '../viewer/Spinner';
import { CameraSession, type CameraSessionProps } from './CameraSession';

const REQUIRED_DEVICES = { photo: ['camera'], video: ['camera', 'microphone'] } as const;

/** Shows the camera, or the reason why it cannot run. The gallery works in either case. */
export function CaptureView(props: Omit<CameraSessionProps, 'title' | 'onError'>): ReactElement {
  const { mode, isBusy, onGallery } = props;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const permission = useCapturePermissions(REQUIRED_DEVICES[mode]);
  const [hasFailed, setHasFailed] = useState(false);

  const title = t(mode === 'photo' ? 'camera.addPhoto' : 'camera.addVideo');
  const header = <ScreenHeader title={title} leading="close" />;

  // Unmounting the camera would reject a capture in progress.
  const isCapturing = props.recordingStartedAt !== undefined;
  if (isCapturing || (permission === 'granted' && !hasFailed && isFocused)) {
    return <CameraSession {...props} title={title} onError={() => setHasFailed(true)} />;
  }
  if (permission === 'pending' || (permission === 'granted' && !hasFailed)) {
    return (
      <DarkScreen header={header} testID="camera-starting">
        <Spinner />
      </DarkScreen>
    );
  }

  const galleryButton = (
    <Button
      label={t('camera.chooseFromGallery')}
      variant="tinted"
      isLoading={isBusy}
      onPress={onGallery}
      testID="camera-gallery"
    />
  );
  return (
    <Screen header={header}>
      {permission === 'granted' ? (
        <StatusView
          icon="camera"
          title={t('camera.unavailable.title')}
          message={t('camera.unavailable.message')}
          testID="camera-unavailable"
        >
          <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
          {galleryButton}
        </StatusView>
      ) : (
        <PermissionDeniedView
          icon={permission === 'camera' ? 'camera' : 'mic'}
          title={t(`camera.denied.${permission}Title`)}
          message={t(`camera.denied.${mode}Message`)}
        >
          {galleryButton}
        </PermissionDeniedView>
      )}
    </Screen>
  );
}
