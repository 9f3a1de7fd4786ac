import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DELETED_RETENTION_DAYS } from '../../config/limits';
import { spacing } from '../../config/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import type { TrashActions } from '../../hooks/useTrashActions';
import type { Trash } from '../../types/trash';
import { Button } from '../Button';
import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

type TrashSummaryProps = { trash: Trash; actions: TrashActions };

export function TrashSummary({ trash, actions }: TrashSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text weight="semibold">
            {t('trash.reclaimableSpace', { size: formatBytes(trash.reclaimableBytes) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('trash.retention', { dayCount: DELETED_RETENTION_DAYS })}
          </Text>
        </View>
        <Button
          label={t('trash.empty')}
          variant="dangerTinted"
          isCompact
          isLoading={actions.isPurging}
          onPress={() => void actions.emptyTrash(trash.entries)}
          testID="trash-empty"
        />
      </Card>
      <SectionLabel label={t('trash.itemCount', { count: trash.entries.length })} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: spacing.xs },
});
