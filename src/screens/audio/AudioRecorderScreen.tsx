import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecorderButtons } from '../../components/audio/RecorderButtons';
import { RecordingProgress } from '../../components/audio/RecordingProgress';
import { RecordingStartError } from '../../components/audio/RecordingStartError';
import { Button } from '../../components/Button';
import { ControlsLayout } from '../../components/ControlsLayout';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusView } from '../../components/StatusView';
import { spacing } from '../../config/tokens';
import { AccentProvider, useAppTheme } from '../../context/AppThemeContext';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useRecordingStart } from '../../hooks/useRecordingStart';
import { useUnsavedRecordingMessage } from '../../hooks/useUnsavedRecordingMessage';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import { useAppSelector } from '../../store/hooks';
import { selectRecordingStatus, selectRecordingTarget } from '../../store/recordingSlice';
import type { RootScreenProps } from '../../types/routes';

/** Starts recording on open. The recording lives in the store, so it continues after leaving. */
export function AudioRecorderScreen({
  navigation,
  route,
}: RootScreenProps<'AudioRecorder'>): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const { failure, retry } = useRecordingStart(route.params.target);
  const controls = useRecordingControls();
  const unsavedMessage = useUnsavedRecordingMessage();
  const status = useAppSelector(selectRecordingStatus);
  const recordingTarget = useAppSelector(selectRecordingTarget);
  const hasEnded = useHasRecordingEnded(recordingTarget !== null);
  const { classId, section } = recordingTarget ?? route.params.target;
  const { data: parent } = useGetClassQuery(classId);
  const subtitle =
    parent &&
    [
      parent.folder.name,
      t('common.className', { number: parent.classEntry.number }),
      t(`common.sections.${section}`),
    ].join(' · ');

  useEffect(() => {
    if (hasEnded) {
      navigation.goBack();
    }
  }, [hasEnded, navigation]);

  function renderContent(): ReactNode {
    if (failure) {
      return <RecordingStartError failure={failure} onRetry={retry} />;
    }
    if (status === 'unsaved') {
      return (
        <StatusView icon="alert" title={t('audio.unsavedTitle')} message={unsavedMessage}>
          <Button label={t('common.retry')} onPress={controls.retrySave} />
        </StatusView>
      );
    }
    const buttons = (
      <View style={[styles.actions, isLargeText && styles.compactActions]}>
        <RecorderButtons />
        <Button
          variant="text"
          label={t(isLargeText ? 'audio.takeNotesShort' : 'audio.takeNotes')}
          onPress={() => navigation.goBack()}
          testID="audio-take-notes"
        />
      </View>
    );
    return (
      <ControlsLayout controls={buttons}>
        <RecordingProgress />
      </ControlsLayout>
    );
  }

  const discardButton = recordingTarget && (
    <IconButton
      icon="trash-outline"
      label={t('audio.discard')}
      disabled={status === 'saving'}
      onPress={controls.discard}
      testID="audio-discard"
    />
  );

  return (
    <AccentProvider color={section === 'teacher' ? 'purple' : parent?.folder.color}>
      <Screen
        testID="audio-recorder"
        header={
          <ScreenHeader
            title={t(isLargeText ? 'common.blockKinds.audio' : 'audio.title')}
            subtitle={subtitle && !isLargeText ? subtitle : undefined}
            leading={failure ? 'close' : 'collapse'}
            actions={discardButton}
          />
        }
      >
        {!hasEnded && renderContent()}
      </Screen>
    </AccentProvider>
  );
}

function useHasRecordingEnded(hasRecording: boolean): boolean {
  const [hasStarted, setHasStarted] = useState(hasRecording);
  if (hasRecording && !hasStarted) {
    setHasStarted(true);
  }
  return hasStarted && !hasRecording;
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xl, paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  compactActions: { gap: 0, paddingBottom: 0 },
});
