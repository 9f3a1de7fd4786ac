import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/AppThemeContext';
import type { MenuAction } from '../../context/OverlayContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useActor } from '../../hooks/useActor';
import { useClassMenuActions } from '../../hooks/useClassMenuActions';
import { useFormatters } from '../../hooks/useFormatters';
import type { ClassWithFolder } from '../../types/notebook';
import type { Section } from '../../types/records';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { ClassEditorSheet, type EditedClass } from './ClassEditorSheet';

type ClassHeaderProps = ClassWithFolder & { section: Section };

export function ClassHeader({ classEntry, folder, section }: ClassHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const { formatDate } = useFormatters();
  const { isLargeText } = useTheme();
  const actor = useActor(classEntry.id);
  const [editedClass, setEditedClass] = useState<EditedClass | null>(null);
  const getClassMenuActions = useClassMenuActions({
    onEdit: setEditedClass,
    onRemoved: navigation.goBack,
  });

  const target = { classId: classEntry.id, section };
  const title = t('common.className', { number: classEntry.number });
  const subtitle = `${folder.name} · ${formatDate(classEntry.date)}`;

  function showClassMenu(): void {
    const viewActions: MenuAction[] = [
      {
        label: t('notebook.class.readSection'),
        icon: 'volume-high',
        testID: 'class-menu-read-section',
        onPress: () => navigation.navigate('Reader', { target, startsSpeaking: true }),
      },
    ];
    const editActions = actor.role === 'student' ? getClassMenuActions(classEntry) : [];
    showMenu({ title: classEntry.title ?? title, actions: [...viewActions, ...editActions] });
  }

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={isLargeText ? undefined : subtitle}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreActions')}
            testID="class-menu"
            onPress={showClassMenu}
          />
        }
      />
      {editedClass && (
        <ClassEditorSheet
          folderId={folder.id}
          editedClass={editedClass}
          onClose={() => setEditedClass(null)}
        />
      )}
    </>
  );
}
