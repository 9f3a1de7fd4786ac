import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { FolderSummary } from '../../types/notebook';
import { FolderNextDue } from '../agenda/FolderNextDue';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type FolderCardProps = {
  folder: FolderSummary;
  onPress: (folder: FolderSummary) => void;
  onLongPress: (folder: FolderSummary) => void;
};

/** Takes its colours from the enclosing `AccentProvider`. */
export const FolderCard = memo(function FolderCard({
  folder,
  onPress,
  onLongPress,
}: FolderCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      testID="folders-card"
      accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
      onAccessibilityAction={() => onLongPress(folder)}
      style={styles.card}
      onPress={() => onPress(folder)}
      onLongPress={() => onLongPress(folder)}
    >
      <View style={styles.body}>
        <View>
          <Text variant="rowTitle" weight="semibold" color="primary">
            {folder.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('notebook.folder.classCount', { count: folder.classCount })}
          </Text>
        </View>
        <FolderNextDue folderId={folder.id} />
      </View>
      <View style={styles.tab} />
    </Touchable>
  );
});

const TAB_HEIGHT = 12;

const useStyles = createThemedStyles(({ colors, isHighContrast }) => ({
  card: { flex: 1, paddingTop: TAB_HEIGHT - 3 },
  tab: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 68,
    height: TAB_HEIGHT,
    borderTopLeftRadius: TAB_HEIGHT,
    borderTopRightRadius: TAB_HEIGHT,
    backgroundColor: colors.primary,
  },
  body: {
    flexGrow: 1,
    minHeight: 128,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: 14,
    borderRadius: radius.card,
    borderTopLeftRadius: 0,
    borderWidth: isHighContrast ? 1 : 0,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
