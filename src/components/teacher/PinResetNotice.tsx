import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '../../context/AppThemeContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { Timestamp } from '../../types/records';
import { Notice } from '../Notice';

export function PinResetNotice({ resetAt }: { resetAt: Timestamp }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const { formatRelativeDateTime } = useFormatters();
  const time = formatRelativeDateTime(resetAt, useCurrentTime()).toLowerCase();
  const deadline = t('teacher.reset.pending', { time });

  return (
    <Notice
      tone="warning"
      icon="time"
      // With large text, the second sentence would leave no room for the feedback above it.
      message={isLargeText ? deadline : `${deadline} ${t('teacher.reset.cancelHint')}`}
      testID="pin-reset-notice"
    />
  );
}
