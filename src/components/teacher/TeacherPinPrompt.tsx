import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useShowError } from '../../hooks/useShowError';
import { playHaptic } from '../../lib/haptics';
import {
  useGetTeacherPinStatusQuery,
  useRequestTeacherPinResetMutation,
  useVerifyTeacherPinMutation,
} from '../../store/endpoints/teacherPin';
import { PIN_LOCKOUT_MS, type PinPurpose } from '../../types/teacherPin';
import { Button } from '../Button';
import { PinPad } from './PinPad';
import { PinResetNotice } from './PinResetNotice';

type TeacherPinPromptProps = {
  purpose: PinPurpose;
  /** Receives the verified PIN, or null when the pad is closed. */
  onClose: (pin: string | null) => void;
};

export function TeacherPinPrompt({ purpose, onClose }: TeacherPinPromptProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useShowError();
  const now = useCurrentTime(1000);
  const { data: status } = useGetTeacherPinStatusQuery();
  const [verifyPin] = useVerifyTeacherPinMutation();
  const [requestReset] = useRequestTeacherPinResetMutation();
  const [rejectionMessage, setRejectionMessage] = useState<string>();

  const lockedUntil = status?.lockedUntil ?? null;
  const isLocked = lockedUntil !== null;
  const lockoutMessage = isLocked
    ? t('teacher.pin.locked', {
        seconds: Math.max(1, Math.ceil(Math.min(lockedUntil - now, PIN_LOCKOUT_MS) / 1000)),
      })
    : undefined;
  // The countdown is announced once, not every second.
  useAnnouncement(isLocked ? t('teacher.pin.lockedAnnouncement') : rejectionMessage);

  async function submitPin(pin: string): Promise<void> {
    const { data: result, error } = await verifyPin(pin);
    if (!result) {
      showError(error);
    } else if (result.outcome === 'accepted') {
      playHaptic('success');
      onClose(pin);
    } else {
      playHaptic('error');
      setRejectionMessage(
        result.outcome === 'rejected'
          ? t('teacher.pin.rejected', { count: result.remainingAttemptCount })
          : undefined,
      );
    }
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('teacher.reset.forgot'),
      message: t('teacher.reset.explanation'),
      confirmLabel: t('teacher.reset.confirm'),
    });
    if (isConfirmed) {
      await requestReset().unwrap().catch(showError);
    }
  }

  return (
    <PinPad
      title={t('teacher.pin.title')}
      message={t(`teacher.pin.purposes.${purpose}`)}
      error={lockoutMessage ?? rejectionMessage}
      isLocked={isLocked}
      onSubmit={submitPin}
      onClose={() => onClose(null)}
    >
      {status?.resetAt ? (
        <PinResetNotice resetAt={status.resetAt} />
      ) : (
        <Button
          label={t('teacher.reset.forgot')}
          variant="text"
          onPress={confirmReset}
          testID="pin-forgot"
        />
      )}
    </PinPad>
  );
}
