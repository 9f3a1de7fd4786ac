import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAX_COMBINED_FONT_SCALE } from '../../config/theme';
import { radius, spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Slider } from '../Slider';
import { Text } from '../Text';

export function TextSizeCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const dispatch = useAppDispatch();
  const fontScale = useAppSelector((state) => state.settings.fontScale);
  const isCapped = fontScale * useWindowDimensions().fontScale > MAX_COMBINED_FONT_SCALE;

  // The slider is above the preview, so that it stays near the finger while the preview grows.
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text weight="medium" style={styles.title}>
          {t('settings.textSize')}
        </Text>
        <Badge label={formatPercent(fontScale)} testID="settings-font-scale-value" />
      </View>
      <Slider
        label={t('settings.textSize')}
        value={fontScale}
        min={0.8}
        max={2}
        step={0.1}
        valueText={formatPercent(fontScale)}
        onChange={(value) => dispatch(updateSettings({ fontScale: value }))}
        testID="settings-font-scale"
      />
      <View style={styles.preview}>
        <Text variant="note" testID="settings-preview">
          {t('settings.preview')}
        </Text>
      </View>
      {isCapped && (
        <Text variant="caption" color="textSecondary">
          {t('settings.textSizeCapped')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  preview: { padding: 14, borderRadius: radius.control, backgroundColor: colors.background },
}));
