import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { SpeechRateSheet } from '../reader/SpeechRateSheet';
import { Row } from '../Row';

export function SpeechRateRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const ttsRate = useAppSelector((state) => state.settings.ttsRate);
  const [isOpen, setIsOpen] = useState(false);
  const rateText = `${formatDecimal(ttsRate)}×`;

  return (
    <>
      <Row
        icon="volume-high"
        iconColor="teal"
        title={t('settings.speechRate')}
        value={rateText}
        onPress={() => setIsOpen(true)}
        testID="settings-speech-rate"
      />
      {isOpen && <SpeechRateSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
