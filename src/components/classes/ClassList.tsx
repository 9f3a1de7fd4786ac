import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, spacing } from '../../config/tokens';
import { useListClassesQuery } from '../../store/endpoints/classEntries';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import type { ClassSummary } from '../../types/notebook';
import { ErrorView } from '../ErrorView';
import { SegmentedControl } from '../SegmentedControl';
import { SkeletonRows } from '../SkeletonRows';
import { ClassRow } from './ClassRow';

type ClassListProps = {
  folderId: string;
  /** Scrolls with the list, so that large text leaves room for the rows. */
  heading: ReactElement;
  onPress: (summary: ClassSummary) => void;
  onLongPress: (summary: ClassSummary) => void;
};

export function ClassList({
  folderId,
  heading,
  onPress,
  onLongPress,
}: ClassListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sort = useAppSelector((state) => state.settings.classSort);
  const { data: summaries, error, refetch } = useListClassesQuery({ folderId, sort });

  if (error) {
    return <ErrorView error={error} onRetry={refetch} />;
  }
  return (
    <FlashList
      testID="folder-class-list"
      data={summaries}
      keyExtractor={({ id }) => id}
      // Maintaining the position would hide a new class above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {heading}
          <View style={styles.row}>
            <SegmentedControl
              label={t('notebook.folder.sort')}
              value={sort}
              options={[
                {
                  value: 'number',
                  label: t('notebook.folder.sortByNumber'),
                  testID: 'folder-sort-number',
                },
                {
                  value: 'date',
                  label: t('notebook.folder.sortByDate'),
                  testID: 'folder-sort-date',
                },
              ]}
              onChange={(classSort) => dispatch(updateSettings({ classSort }))}
            />
          </View>
        </>
      }
      ListEmptyComponent={<SkeletonRows />}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ClassRow summary={item} onPress={onPress} onLongPress={onLongPress} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
