import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useAppSelector } from '../../store/hooks';
import { selectIsMicrophoneInUse, selectIsRecordingActive } from '../../store/recordingSlice';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { StatusView } from '../StatusView';

/**
 * Withholds a video screen during an audio recording. Filming needs the microphone, and on iOS a
 * video player switches the audio session to a category that cannot record.
 */
export function RecordingGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMicrophoneInUse = useAppSelector(selectIsMicrophoneInUse);
  const isRecordingActive = useAppSelector(selectIsRecordingActive);
  const { stop } = useRecordingControls();

  if (!isMicrophoneInUse) {
    return children;
  }
  return (
    <Screen header={<ScreenHeader leading="close" />} testID="audio-guard">
      <StatusView icon="mic" title={t('audio.guardTitle')} message={t('audio.guardMessage')}>
        <Button label={t('audio.stopAndSave')} isLoading={!isRecordingActive} onPress={stop} />
        <Button
          variant="tinted"
          label={t('audio.keepRecording')}
          onPress={() => navigation.goBack()}
        />
      </StatusView>
    </Screen>
  );
}
