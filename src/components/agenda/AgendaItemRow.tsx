import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import type { AgendaActions } from '../../hooks/useAgendaActions';
import { useFormatters } from '../../hooks/useFormatters';
import type { AgendaItem, Timestamp } from '../../types/records';
import { getAgendaGroup } from '../../utils/agenda';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CHECK_SIZE = 32;

type AgendaItemRowProps = {
  item: AgendaItem;
  now: Timestamp;
  actions: AgendaActions;
  /** Shown under the title, before the due time. */
  link?: ReactNode;
};

export function AgendaItemRow({ item, now, actions, link }: AgendaItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale, isLargeText } = useAppTheme();
  const { formatRelativeDateTime } = useFormatters();
  const group = getAgendaGroup(item, now);
  const isDone = group === 'done';
  const dueColor = group === 'overdue' ? 'danger' : 'textSecondary';
  const due = formatRelativeDateTime(item.dueAt, now);
  const hasReminder = item.reminderOffsetMin !== null && !isDone && group !== 'overdue';
  const labelParts = [
    item.title,
    group === 'overdue' && t('agenda.overdueItem'),
    due,
    hasReminder && t('agenda.hasReminder'),
  ];

  const check = (
    <Icon
      name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
      size={CHECK_SIZE}
      color={isDone ? 'success' : 'outline'}
    />
  );
  const dueLine = (
    <View aria-hidden style={styles.due}>
      {group === 'overdue' && <Icon name="alert-circle" size={14 * fontScale} color={dueColor} />}
      <Text variant="caption" color={dueColor} style={styles.shrink}>
        {due}
      </Text>
      {hasReminder && <Icon name="notifications-outline" size={14 * fontScale} color={dueColor} />}
    </View>
  );

  return (
    <View testID="agenda-row">
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={labelParts.filter(Boolean).join(', ')}
        testID="agenda-row-check"
        style={[styles.toggle, isLargeText && styles.stackedToggle, !link && styles.lastLine]}
        onPress={() => actions.toggleStatus(item)}
        onLongPress={() => actions.showItemMenu(item)}
      >
        {check}
        <View style={styles.shrink}>
          <Text
            variant="rowTitle"
            color={isDone ? 'textSecondary' : 'text'}
            style={isDone && styles.doneTitle}
          >
            {item.title}
          </Text>
          {!link && dueLine}
        </View>
      </Touchable>
      {link && (
        <View style={[styles.details, isLargeText && styles.stackedDetails]}>
          {link}
          {dueLine}
        </View>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t('notebook.block.menu', { name: item.title })}
        testID="agenda-row-menu"
        style={styles.menu}
        onPress={() => actions.showItemMenu(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 10,
    paddingLeft: spacing.md,
    paddingRight: 48,
  },
  stackedToggle: { flexDirection: 'column', alignItems: 'stretch', paddingRight: spacing.md },
  lastLine: { paddingBottom: spacing.md },
  doneTitle: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.md,
    paddingLeft: spacing.md + CHECK_SIZE + 10,
    paddingRight: spacing.md,
  },
  stackedDetails: { marginTop: 0, paddingBottom: spacing.md, paddingLeft: spacing.md },
  due: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexShrink: 1,
    minHeight: 28,
  },
  shrink: { flexShrink: 1 },
  menu: { position: 'absolute', top: spacing.xs, right: 0 },
});
