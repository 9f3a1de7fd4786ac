import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, radius, spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { AgendaActions } from '../../hooks/useAgendaActions';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useGetAgendaPageQuery } from '../../store/endpoints/agenda';
import type { AgendaFilter } from '../../types/agenda';
import { createAgendaRows, type AgendaListRow } from '../../utils/agenda';
import { ErrorView } from '../ErrorView';
import { SectionLabel } from '../SectionLabel';
import { SkeletonRows } from '../SkeletonRows';
import { StatusView } from '../StatusView';
import { AgendaEntryLink } from './AgendaEntryLink';
import { AgendaItemRow } from './AgendaItemRow';

const PAGE_SIZE = 100;

type AgendaListProps = { filter: AgendaFilter; actions: AgendaActions; header: ReactElement };

export function AgendaList({ filter, actions, header }: AgendaListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useCurrentTime();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: page, error, refetch } = useGetAgendaPageQuery({ ...filter, now, limit });
  const rows = useMemo(() => createAgendaRows(page?.entries ?? [], now), [page, now]);

  if (error) {
    return <ErrorView error={error} onRetry={refetch} />;
  }

  function renderRow({ item: row }: { item: AgendaListRow }): ReactElement {
    if (row.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionLabel
            label={`${t(`agenda.groups.${row.group}`)} · ${page?.counts[row.group]}`}
            color={row.group === 'overdue' ? 'danger' : 'textSecondary'}
          />
        </View>
      );
    }
    return (
      <View
        style={[styles.entry, row.isFirst && styles.firstEntry, row.isLast && styles.lastEntry]}
      >
        <AgendaItemRow
          item={row.entry}
          now={now}
          actions={actions}
          link={<AgendaEntryLink entry={row.entry} />}
        />
      </View>
    );
  }

  const emptyKey = filter.status === 'done' ? 'emptyDone' : 'empty';
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (row.type === 'heading' ? row.group : row.entry.id)}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        page ? (
          <View style={styles.empty}>
            <StatusView
              icon="checkmark-done"
              title={t(`agenda.${emptyKey}.title`)}
              message={t(`agenda.${emptyKey}.message`)}
            />
          </View>
        ) : (
          <SkeletonRows />
        )
      }
      renderItem={renderRow}
      onEndReached={() => {
        if (page?.entries.length === limit) {
          setLimit(limit + PAGE_SIZE);
        }
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  empty: { paddingTop: spacing.xxxl },
  // The rows of a group form one card, though the list renders each of them on its own.
  entry: {
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstEntry: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastEntry: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
