import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAppTheme } from '../../context/AppThemeContext';
import { useOverlays } from '../../context/OverlayContext';
import { useHasTeacherPin } from '../../hooks/useHasTeacherPin';
import { useGetTeacherPinStatusQuery } from '../../store/endpoints/teacherPin';
import { useAppDispatch } from '../../store/hooks';
import { startTeacherMode } from '../../store/teacherModeSlice';
import type { ClassWithFolder } from '../../types/notebook';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { PinResetNotice } from './PinResetNotice';

/** Replaces the block toolbar in the Teacher section while teacher mode is off. */
export function TeacherEntryBar({ classEntry, folder }: ClassWithFolder): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const dispatch = useAppDispatch();
  const { requestTeacherPin } = useOverlays();
  const hasPin = useHasTeacherPin();
  const resetAt = useGetTeacherPinStatusQuery().data?.resetAt;

  async function enterTeacherMode(): Promise<void> {
    if (!hasPin || (await requestTeacherPin('feedback')) !== null) {
      dispatch(startTeacherMode({ classId: classEntry.id, label: folder.teacherLabel }));
      AccessibilityInfo.announceForAccessibility(t('teacher.mode.started'));
    }
  }

  return (
    <BottomBar>
      {resetAt ? <PinResetNotice resetAt={resetAt} /> : null}
      <Button
        label={t(isLargeText ? 'teacher.mode.enterShort' : 'teacher.mode.enter')}
        icon={hasPin ? 'lock-closed' : 'school'}
        variant="tinted"
        onPress={enterTeacherMode}
        testID="teacher-enter"
      />
    </BottomBar>
  );
}
