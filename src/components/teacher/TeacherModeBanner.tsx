import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { radius, spacing } from '../../config/tokens';
import { AccentProvider, useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useActor } from '../../hooks/useActor';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import { useAppDispatch } from '../../store/hooks';
import { endTeacherMode, type TeacherActor } from '../../store/teacherModeSlice';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TeacherLabelSheet } from './TeacherLabelSheet';

/** Shown while the class is in teacher mode. It has the screen's side margins and a gap below. */
export function TeacherModeBanner({ classId }: { classId: string }): ReactNode {
  const actor = useActor(classId);
  if (actor.role !== 'teacher') {
    return null;
  }

  return (
    <AccentProvider color="purple">
      <ActiveBanner actor={actor} />
    </AccentProvider>
  );
}

function ActiveBanner({ actor }: { actor: TeacherActor }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const dispatch = useAppDispatch();
  const folder = useGetClassQuery(actor.classId).data?.folder;
  const [isEditingLabel, setIsEditingLabel] = useState(false);
  const labelText = actor.label ?? t('teacher.label.add');

  function leaveTeacherMode(): void {
    dispatch(endTeacherMode());
    AccessibilityInfo.announceForAccessibility(t('teacher.mode.ended'));
  }

  return (
    <View style={styles.banner} testID="teacher-banner">
      <Touchable
        aria-label={`${t('teacher.mode.title')}, ${labelText}`}
        accessibilityHint={t('teacher.label.editHint')}
        onPress={() => setIsEditingLabel(true)}
        testID="teacher-edit-label"
        style={styles.identity}
      >
        {!isLargeText && <Icon name="school" size={24} color="onPrimary" />}
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color="onPrimary">
            {t('teacher.mode.title')}
          </Text>
          {!isLargeText && (
            <Text variant="caption" color="onPrimary">
              {labelText}
            </Text>
          )}
        </View>
        <Icon name="pencil" size={16} color="onPrimary" />
      </Touchable>
      {isLargeText ? (
        <IconButton
          icon="checkmark"
          label={t('common.done')}
          variant="tinted"
          onPress={leaveTeacherMode}
          testID="teacher-done"
        />
      ) : (
        <Button
          label={t('common.done')}
          variant="tinted"
          isCompact
          onPress={leaveTeacherMode}
          testID="teacher-done"
        />
      )}
      {isEditingLabel && folder && (
        <TeacherLabelSheet
          folderId={folder.id}
          label={actor.label}
          onClose={() => setIsEditingLabel(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: isLargeText ? spacing.xs : spacing.sm,
    paddingLeft: isLargeText ? spacing.md : spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isLargeText ? spacing.xs : spacing.md,
  },
  texts: { flexShrink: 1 },
}));
