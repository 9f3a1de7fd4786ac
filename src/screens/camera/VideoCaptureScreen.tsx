import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordingGuard } from '../../components/audio/RecordingGuard';
import { Button } from '../../components/Button';
import { CaptureView } from '../../components/camera/CaptureView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusView } from '../../components/StatusView';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useVideoCapture } from '../../hooks/useVideoCapture';
import type { BlockTarget } from '../../types/records';
import type { RootScreenProps } from '../../types/routes';

export function VideoCaptureScreen({ route }: RootScreenProps<'VideoCapture'>): ReactElement {
  return (
    <RecordingGuard>
      <VideoCapture target={route.params.target} />
    </RecordingGuard>
  );
}

function VideoCapture({ target }: { target: BlockTarget }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { state, isBusy, startRecording, stopRecording, pickVideo } = useVideoCapture(target);

  if (state.status === 'failed') {
    return (
      <Screen header={<ScreenHeader title={t('camera.addVideo')} leading="close" />}>
        <StatusView
          icon="videocam"
          title={t('camera.saveFailed.title')}
          message={`${getErrorMessage(state.error)} ${t('camera.saveFailed.hint')}`}
          testID="video-save-failed"
        >
          <Button label={t('common.retry')} icon="refresh" onPress={state.retry} />
          <Button
            label={t('camera.saveFailed.later')}
            variant="tinted"
            onPress={() => navigation.goBack()}
          />
        </StatusView>
      </Screen>
    );
  }
  const isRecording = state.status === 'recording';
  return (
    <CaptureView
      mode="video"
      isBusy={isBusy}
      recordingStartedAt={isRecording ? state.startedAt : undefined}
      onShutter={isRecording ? stopRecording : startRecording}
      onGallery={pickVideo}
    />
  );
}
