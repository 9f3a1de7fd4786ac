import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECTION_ICONS } from '../../config/icons';
import { useAppTheme } from '../../context/AppThemeContext';
import type { MenuAction } from '../../context/OverlayContext';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useActor } from '../../hooks/useActor';
import { useClassMenuActions } from '../../hooks/useClassMenuActions';
import { useFormatters } from '../../hooks/useFormatters';
import type { ExportScope } from '../../types/export';
import type { ClassWithFolder } from '../../types/notebook';
import type { Section } from '../../types/records';
import { ExportSheet } from '../export/ExportSheet';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { ClassEditorSheet, type EditedClass } from './ClassEditorSheet';

type ClassHeaderProps = ClassWithFolder & { section: Section };

export function ClassHeader({ classEntry, folder, section }: ClassHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const { formatDate } = useFormatters();
  const { isLargeText } = useAppTheme();
  const actor = useActor(classEntry.id);
  const [editedClass, setEditedClass] = useState<EditedClass | null>(null);
  const [exportScope, setExportScope] = useState<ExportScope | null>(null);
  const getClassMenuActions = useClassMenuActions({
    onEdit: setEditedClass,
    onRemoved: navigation.goBack,
  });

  const target = { classId: classEntry.id, section };
  const title = t('common.className', { number: classEntry.number });
  const subtitle = `${folder.name} · ${formatDate(classEntry.date)}`;
  const menuTitle = classEntry.title ?? title;

  const shareActions: MenuAction[] = [
    {
      label: t('notebook.class.shareSection'),
      icon: SECTION_ICONS[section],
      testID: 'class-menu-share-section',
      onPress: () => setExportScope({ type: 'section', ...target }),
    },
    {
      label: t('notebook.class.share'),
      icon: 'book',
      testID: 'class-menu-share-class',
      onPress: () => setExportScope({ type: 'class', classId: classEntry.id }),
    },
  ];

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
    showMenu({
      title: menuTitle,
      actions: [...viewActions, ...(isLargeText ? shareActions : []), ...editActions],
    });
  }

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={isLargeText ? undefined : subtitle}
        actions={
          <>
            {!isLargeText && (
              <IconButton
                icon="share-outline"
                label={t('common.share')}
                testID="class-share"
                onPress={() => showMenu({ title: menuTitle, actions: shareActions })}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              testID="class-menu"
              onPress={showClassMenu}
            />
          </>
        }
      />
      {exportScope && <ExportSheet scope={exportScope} onClose={() => setExportScope(null)} />}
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
