import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFolderAgenda } from '../../hooks/useFolderAgenda';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The lower lines of a folder's card. */
export function FolderNextDue({ folderId }: { folderId: string }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useAppTheme();
  const { formatRelativeDateTime } = useFormatters();
  const now = useCurrentTime();
  const agenda = useFolderAgenda(folderId);

  if (!agenda) {
    return (
      <Text variant="caption" color="textSecondary">
        {agenda === null ? t('agenda.empty.title') : ''}
      </Text>
    );
  }
  const isOverdue = agenda.nextDueAt < now;
  const color = isOverdue ? 'danger' : 'textSecondary';
  return (
    <View>
      <Text variant="caption" weight="medium">
        {agenda.nextTitle}
      </Text>
      <View style={styles.due}>
        <Icon
          name={isOverdue ? 'alert-circle' : 'time-outline'}
          size={14 * fontScale}
          color={color}
        />
        <Text
          variant="label"
          weight={isOverdue ? 'semibold' : 'regular'}
          color={color}
          style={styles.dueText}
        >
          {isOverdue ? t('agenda.overdueItem') : formatRelativeDateTime(agenda.nextDueAt, now)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  due: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dueText: { flexShrink: 1 },
});
