import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { TOOL_WIDTHS, type ToolWidth } from '../../types/drawing';
import { Touchable } from '../Touchable';

const SAMPLE_HEIGHTS: Record<ToolWidth, number> = { thin: 2, medium: 5, thick: 11 };

type ToolWidthPickerProps = { value: ToolWidth; onChange: (width: ToolWidth) => void };

export function ToolWidthPicker({ value, onChange }: ToolWidthPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('drawing.widthLabel')} style={styles.track}>
      {TOOL_WIDTHS.map((width) => (
        <Touchable
          key={width}
          role="radio"
          aria-label={t(`drawing.widths.${width}`)}
          aria-checked={width === value}
          onPress={() => onChange(width)}
          style={[styles.segment, width === value && styles.checkedSegment]}
          testID={`drawing-width-${width}`}
        >
          <View
            style={[
              styles.sample,
              width === value && styles.checkedSample,
              { height: SAMPLE_HEIGHTS[width] },
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  checkedSegment: {
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  sample: { width: 44, borderRadius: radius.pill, backgroundColor: colors.textSecondary },
  checkedSample: { backgroundColor: colors.primary },
}));
