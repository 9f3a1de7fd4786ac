import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playHaptic } from '../../lib/haptics';
import { PinPad } from './PinPad';

type NewPinPromptProps = { onSubmit: (pin: string) => Promise<void>; onClose: () => void };

/** Asks for a new PIN twice. */
export function NewPinPrompt({ onSubmit, onClose }: NewPinPromptProps): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const step = firstPin === null ? 'choose' : 'repeat';
  useAnnouncement(step === 'repeat' ? t('teacher.newPin.repeat.title') : error);

  async function submitPin(pin: string): Promise<void> {
    if (firstPin === null) {
      setFirstPin(pin);
      setError(undefined);
    } else if (pin === firstPin) {
      await onSubmit(pin);
    } else {
      playHaptic('error');
      setFirstPin(null);
      setError(t('teacher.newPin.mismatch'));
    }
  }

  return (
    <PinPad
      title={t(`teacher.newPin.${step}.title`)}
      message={t(`teacher.newPin.${step}.message`)}
      error={error}
      onSubmit={submitPin}
      onClose={onClose}
    />
  );
}
