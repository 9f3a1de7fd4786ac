import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFolderOptions } from '../../hooks/useFolderOptions';
import type { AgendaFilter } from '../../types/agenda';
import type { AgendaStatus } from '../../types/records';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { OptionSheet } from '../OptionSheet';

const STATUSES = [null, 'pending', 'done'] as const;

type AgendaFiltersProps = { filter: AgendaFilter; onChange: (filter: AgendaFilter) => void };

export function AgendaFilters({ filter, onChange }: AgendaFiltersProps): ReactElement {
  const { t } = useTranslation();
  const folderOptions = useFolderOptions();
  const { isLargeText } = useAppTheme();
  const [openSheet, setOpenSheet] = useState<'folder' | 'status' | null>(null);
  const folderLabel =
    folderOptions.find(({ value }) => value === filter.folderId)?.label ?? t('agenda.allFolders');
  const statusLabel = t(`agenda.statuses.${filter.status ?? 'all'}`);
  const statusProps = {
    options: STATUSES.map((value) => ({
      value,
      label: t(`agenda.statuses.${value ?? 'all'}`),
      testID: `agenda-filter-${value ?? 'all'}`,
    })),
    value: filter.status ?? null,
    onChange: (status: AgendaStatus | null) => onChange({ ...filter, status }),
  };

  return (
    <View style={styles.filters}>
      <Chip
        label={folderLabel}
        aria-label={`${t('agenda.folder')}: ${folderLabel}`}
        trailingIcon="chevron-down"
        isSelected={Boolean(filter.folderId)}
        testID="agenda-filter-folder"
        onPress={() => setOpenSheet('folder')}
      />
      {isLargeText ? (
        <Chip
          label={statusLabel}
          aria-label={`${t('agenda.status')}: ${statusLabel}`}
          trailingIcon="chevron-down"
          isSelected={Boolean(filter.status)}
          testID="agenda-filter-status"
          onPress={() => setOpenSheet('status')}
        />
      ) : (
        <ChipGroup {...statusProps} label={t('agenda.status')} />
      )}
      {openSheet === 'status' && (
        <OptionSheet
          {...statusProps}
          title={t('agenda.status')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'folder' && (
        <OptionSheet<string | null>
          title={t('agenda.folder')}
          options={[
            { value: null, label: t('agenda.allFolders'), icon: 'albums' },
            ...folderOptions,
          ]}
          value={filter.folderId ?? null}
          onChange={(folderId) => onChange({ ...filter, folderId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
