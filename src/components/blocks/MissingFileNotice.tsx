import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { Notice } from '../Notice';

/** Replaces a block's body when its file is not on the disk or cannot be decoded. */
export function MissingFileNotice(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container} testID="missing-file">
      <Notice
        tone="warning"
        title={t('viewer.missingTitle')}
        message={t('viewer.missingMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
