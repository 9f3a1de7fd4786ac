import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, MAX_CONTENT_WIDTH, spacing } from '../../config/tokens';
import { AccentProvider, useAppTheme } from '../../context/AppThemeContext';
import type { FolderSummary } from '../../types/notebook';
import { FolderCard } from './FolderCard';
import { TodayBanner } from './TodayBanner';

const MIN_CARD_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

type FolderGridProps = {
  folders: FolderSummary[];
  onPress: (folder: FolderSummary) => void;
  onLongPress: (folder: FolderSummary) => void;
};

export function FolderGrid({ folders, onPress, onLongPress }: FolderGridProps): ReactElement {
  const { fontScale } = useAppTheme();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const fittingColumnCount = Math.floor(width / (MIN_CARD_WIDTH * Math.max(fontScale, 1)));
  const columnCount = Math.min(Math.max(fittingColumnCount, 1), MAX_COLUMN_COUNT);

  return (
    <FlashList
      data={folders}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={TodayBanner}
      ListHeaderComponentStyle={styles.banner}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <AccentProvider color={item.color}>
            <FolderCard folder={item} onPress={onPress} onLongPress={onLongPress} />
          </AccentProvider>
        </View>
      )}
    />
  );
}

const HALF_GAP = spacing.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: HALF_GAP, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  banner: { paddingHorizontal: HALF_GAP, paddingBottom: HALF_GAP },
  cell: { flex: 1, padding: HALF_GAP },
});
