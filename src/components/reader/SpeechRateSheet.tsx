import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { Sheet } from '../Sheet';
import { Slider } from '../Slider';
import { Text } from '../Text';

export function SpeechRateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const dispatch = useAppDispatch();
  const ttsRate = useAppSelector((state) => state.settings.ttsRate);
  const rateText = `${formatDecimal(ttsRate)}×`;

  return (
    <Sheet title={t('settings.speechRate')} onClose={onClose}>
      <Text variant="display" color="primary" align="center">
        {rateText}
      </Text>
      <Slider
        label={t('settings.speechRate')}
        value={ttsRate}
        min={0.5}
        max={2}
        step={0.1}
        valueText={rateText}
        onChange={(value) => dispatch(updateSettings({ ttsRate: value }))}
        testID="settings-speech-rate-slider"
      />
    </Sheet>
  );
}
