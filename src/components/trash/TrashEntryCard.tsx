import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { TrashActions } from '../../hooks/useTrashActions';
import type { Timestamp } from '../../types/records';
import type { TrashEntry } from '../../types/trash';
import { describeDeletedRecord, getRemainingDayCount } from '../../utils/trash';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TrashEntryPreview } from './TrashEntryPreview';

const URGENT_DAY_COUNT = 3;

type TrashEntryCardProps = { entry: TrashEntry; now: Timestamp; actions: TrashActions };

export function TrashEntryCard({ entry, now, actions }: TrashEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, details } = describeDeletedRecord(entry, t);
  const dayCount = entry.expiresAt === null ? null : getRemainingDayCount(entry.expiresAt, now);
  const isUrgent = dayCount !== null && dayCount <= URGENT_DAY_COUNT;

  return (
    <Card isPadded={false} style={styles.card} testID="trash-entry">
      <View style={styles.summary}>
        <TrashEntryPreview entry={entry} />
        <View style={styles.texts}>
          {entry.block?.isConflictCopy && (
            <Badge label={t('trash.replacedVersion')} icon="copy" color="amber" />
          )}
          {entry.block?.isFeedback && (
            <Badge label={t('common.teacher')} icon="school" color="purple" />
          )}
          <Text weight="medium" numberOfLines={4}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        <Text
          variant="caption"
          weight={isUrgent ? 'semibold' : 'regular'}
          color={isUrgent ? 'danger' : 'textSecondary'}
          style={styles.retention}
        >
          {dayCount === null ? t('trash.neverExpires') : t('trash.daysLeft', { count: dayCount })}
        </Text>
        <View style={styles.buttons}>
          <Button
            label={t('common.restore')}
            aria-label={`${t('common.restore')}: ${title}`}
            variant="text"
            isCompact
            onPress={() => actions.restoreEntry(entry)}
            style={styles.restoreButton}
            testID="trash-entry-restore"
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`${t('common.deletePermanently')}: ${title}`}
            onPress={() => void actions.purgeEntry(entry)}
            testID="trash-entry-purge"
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { marginBottom: spacing.md },
  summary: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flex: isLargeText ? undefined : 1, gap: spacing.xs },
  footer: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  retention: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  restoreButton: { flexShrink: 1 },
}));
