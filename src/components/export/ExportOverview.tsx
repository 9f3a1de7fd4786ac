import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import type { ExportSummary } from '../../types/export';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** The file that will be shared, and the images that it will lack. */
export function ExportOverview({ summary }: { summary: ExportSummary }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const { fileName, blockCount, missingImageCount } = summary;

  return (
    <>
      <View style={styles.file}>
        {!isLargeText && <IconTile icon="document-text" size={48} />}
        <View style={styles.texts}>
          <Text weight="medium" testID="export-file-name">
            {fileName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('export.itemCount', { count: blockCount })}
          </Text>
        </View>
      </View>
      {missingImageCount > 0 && (
        <Notice tone="warning" message={t('export.missingImages', { count: missingImageCount })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
