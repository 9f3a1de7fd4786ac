import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useFolderOptions } from '../../hooks/useFolderOptions';
import type { AgendaFilter } from '../../types/agenda';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { OptionSheet } from '../OptionSheet';

const STATUSES = [null, 'pending', 'done'] as const;

type AgendaFiltersProps = { filter: AgendaFilter; onChange: (filter: AgendaFilter) => void };

export function AgendaFilters({ filter, onChange }: AgendaFiltersProps): ReactElement {
  const { t } = useTranslation();
  const folderOptions = useFolderOptions();
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const folderLabel =
    folderOptions.find(({ value }) => value === filter.folderId)?.label ?? t('agenda.allFolders');

  return (
    <View style={styles.filters}>
      <Chip
        label={folderLabel}
        aria-label={`${t('agenda.folder')}: ${folderLabel}`}
        trailingIcon="chevron-down"
        isSelected={Boolean(filter.folderId)}
        testID="agenda-filter-folder"
        onPress={() => setIsChoosingFolder(true)}
      />
      <ChipGroup
        label={t('agenda.status')}
        options={STATUSES.map((value) => ({
          value,
          label: t(`agenda.statuses.${value ?? 'all'}`),
          testID: `agenda-filter-${value ?? 'all'}`,
        }))}
        value={filter.status ?? null}
        onChange={(status) => onChange({ ...filter, status })}
      />
      {isChoosingFolder && (
        <OptionSheet<string | null>
          title={t('agenda.folder')}
          options={[
            { value: null, label: t('agenda.allFolders'), icon: 'albums' },
            ...folderOptions,
          ]}
          value={filter.folderId ?? null}
          onChange={(folderId) => onChange({ ...filter, folderId })}
          onClose={() => setIsChoosingFolder(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
