import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AgendaEntry } from '../../types/agenda';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';

/** Opens the item's class at its homework, or its folder when it has no class. */
export function AgendaEntryLink({ entry }: { entry: AgendaEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { folderId, classId, classNumber: number } = entry;
  const hasClass = classId !== null && number !== null;
  const name = hasClass
    ? `${entry.folderName} · ${t('common.className', { number })}`
    : entry.folderName;

  return (
    <Touchable
      aria-label={t('agenda.open', { name })}
      testID="agenda-row-link"
      style={styles.link}
      onPress={() =>
        hasClass
          ? navigation.navigate('Class', { classId, section: 'homework' })
          : navigation.navigate('Folder', { folderId }, { pop: true })
      }
    >
      <Badge label={`${name}\u00A0›`} color={entry.folderColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', justifyContent: 'center' },
});
