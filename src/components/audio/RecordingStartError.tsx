import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingStartFailure } from '../../hooks/useRecordingStart';
import { Button } from '../Button';
import { PermissionDeniedView } from '../PermissionDeniedView';
import { StatusView } from '../StatusView';

type RecordingStartErrorProps = { failure: RecordingStartFailure; onRetry: () => void };

export function RecordingStartError({ failure, onRetry }: RecordingStartErrorProps): ReactNode {
  const { t } = useTranslation();

  if (failure === 'permissionDenied') {
    return (
      <PermissionDeniedView
        icon="mic-off"
        title={t('audio.permissionTitle')}
        message={t('audio.permissionMessage')}
      />
    );
  }
  return (
    <StatusView
      icon="alert"
      title={t('audio.startFailedTitle')}
      message={t(failure === 'storageFull' ? 'audio.noSpaceMessage' : 'audio.startFailedMessage')}
      testID="audio-start-error"
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StatusView>
  );
}
