import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorView } from '../../components/ErrorView';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StatusView } from '../../components/StatusView';
import { NewPinPrompt } from '../../components/teacher/NewPinPrompt';
import { PinResetNotice } from '../../components/teacher/PinResetNotice';
import { useOverlays } from '../../context/OverlayContext';
import { useShowError } from '../../hooks/useShowError';
import { useSnackbar } from '../../hooks/useSnackbar';
import { playHaptic } from '../../lib/haptics';
import {
  useChangeTeacherPinMutation,
  useGetTeacherPinStatusQuery,
} from '../../store/endpoints/teacherPin';

export function TeacherPinSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const showSnackbar = useSnackbar();
  const { requestTeacherPin } = useOverlays();
  const { data: status, error: statusError, refetch } = useGetTeacherPinStatusQuery();
  const [changePin] = useChangeTeacherPinMutation();
  const [pendingChange, setPendingChange] = useState<{ currentPin: string | null } | null>(null);

  async function savePin(currentPin: string | null, newPin: string | null): Promise<void> {
    const { error } = await changePin({ currentPin, newPin });
    setPendingChange(null);
    if (error) {
      showError(error);
      return;
    }
    playHaptic('success');
    showSnackbar({ message: t(newPin ? 'teacher.settings.saved' : 'teacher.settings.removed') });
  }

  async function startChange(): Promise<void> {
    const currentPin = await requestTeacherPin('change');
    if (currentPin !== null) {
      setPendingChange({ currentPin });
    }
  }

  async function removePin(): Promise<void> {
    const currentPin = await requestTeacherPin('remove');
    if (currentPin !== null) {
      await savePin(currentPin, null);
    }
  }

  function renderContent(): ReactNode {
    if (!status) {
      return statusError ? (
        <ErrorView error={statusError} onRetry={refetch} />
      ) : (
        <SkeletonRows rowCount={2} />
      );
    }
    if (!status.hasPin) {
      return (
        <StatusView
          icon="school"
          title={t('teacher.settings.offTitle')}
          message={t('teacher.settings.offMessage')}
        >
          <Button
            label={t('teacher.settings.set')}
            icon="lock-closed"
            onPress={() => setPendingChange({ currentPin: null })}
            testID="teacher-pin-set"
          />
        </StatusView>
      );
    }
    return (
      <>
        {status.resetAt ? <PinResetNotice resetAt={status.resetAt} /> : null}
        <RowGroup>
          <Row
            icon="lock-closed"
            iconColor="purple"
            title={t('teacher.settings.onTitle')}
            subtitle={t('teacher.settings.onMessage')}
          />
        </RowGroup>
        <RowGroup>
          {status.resetAt ? (
            <Row
              icon="shield-checkmark"
              iconColor="green"
              title={t('teacher.settings.keep')}
              onPress={() => void requestTeacherPin('keep')}
              testID="teacher-pin-keep"
            />
          ) : null}
          <Row
            icon="keypad"
            title={t('teacher.settings.change')}
            onPress={startChange}
            testID="teacher-pin-change"
          />
          <Row
            icon="lock-open"
            title={t('teacher.settings.remove')}
            isDestructive
            onPress={removePin}
            testID="teacher-pin-remove"
          />
        </RowGroup>
      </>
    );
  }

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('teacher.pin.title')} />}
        isScrollable={status?.hasPin}
        testID="teacher-pin-settings"
      >
        {renderContent()}
      </Screen>
      {pendingChange && (
        <NewPinPrompt
          onSubmit={(newPin) => savePin(pendingChange.currentPin, newPin)}
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
