import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '../../context/AppThemeContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { Notice } from '../Notice';
import { NoticeArea } from './NoticeArea';

/** Points at the keyboard's microphone, until the student dismisses the tip or opens its help. */
export function DictationTip({ onHelp }: { onHelp: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const dispatch = useAppDispatch();
  const hasSeenTip = useAppSelector((state) => state.settings.hasSeenDictationTip);
  const dismissTip = () => dispatch(updateSettings({ hasSeenDictationTip: true }));

  function openHelp(): void {
    dismissTip();
    onHelp();
  }

  // At large sizes the tip and the keyboard would cover the note. The toolbar has the same help.
  if (hasSeenTip || isLargeText) {
    return null;
  }
  return (
    <NoticeArea>
      <Notice
        icon="mic"
        message={t('notes.dictation.tip')}
        action={{ label: t('notes.dictation.tipAction'), onPress: openHelp }}
        onDismiss={dismissTip}
        testID="dictation-tip"
      />
    </NoticeArea>
  );
}
