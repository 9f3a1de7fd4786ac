import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_ZOOM, MIN_ZOOM, stepZoom } from '../../utils/zoom';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

type ZoomButtonsProps = { level: number; onChange: (level: number) => void };

/** The button alternative to pinching. */
export function ZoomButtons({ level, onChange }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatters();

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={t('viewer.zoomOut')}
        variant="tinted"
        disabled={level <= MIN_ZOOM}
        onPress={() => onChange(stepZoom(level, -1))}
        testID="zoom-out"
      />
      <Text
        weight="semibold"
        align="center"
        style={styles.level}
        aria-live="polite"
        testID="zoom-level"
      >
        {t('viewer.zoomLevel', {
          level: format.formatDecimal(level, Number.isInteger(level) ? 0 : 1),
        })}
      </Text>
      <IconButton
        icon="add"
        label={t('viewer.zoomIn')}
        variant="tinted"
        disabled={level >= MAX_ZOOM}
        onPress={() => onChange(stepZoom(level, 1))}
        testID="zoom-in"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  level: { minWidth: 48 },
});
