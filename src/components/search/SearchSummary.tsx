import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Option } from '../../types/option';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';

export type FolderFilter = {
  folderOptions: Option<string>[];
  selectedFolder: Option<string> | undefined;
  onSelect: (folderId: string | null) => void;
};

type SearchSummaryProps = { resultCount: number; filter: FolderFilter };

export function SearchSummary({ resultCount, filter }: SearchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { folderOptions, selectedFolder, onSelect } = filter;
  const summary = t('search.resultCount', { count: resultCount });
  useAnnouncement(summary);

  const filterLabel = selectedFolder?.label ?? t('search.allFolders');
  const options: Option<string | null>[] = [
    { value: null, label: t('search.allFolders'), icon: 'albums' },
    ...folderOptions,
  ];

  return (
    <View style={styles.row}>
      <Text variant="caption" weight="semibold" color="textSecondary" style={styles.count}>
        {summary}
      </Text>
      <Chip
        label={filterLabel}
        aria-label={`${t('search.filter')}: ${filterLabel}`}
        trailingIcon="chevron-down"
        isSelected={selectedFolder !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
        testID="search-filter"
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('search.filter')}
          options={options}
          value={selectedFolder?.value ?? null}
          onChange={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  count: { paddingHorizontal: spacing.xs },
});
