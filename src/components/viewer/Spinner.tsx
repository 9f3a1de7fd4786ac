import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '../../context/AppThemeContext';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <ActivityIndicator
      size="large"
      color={colors.text}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
