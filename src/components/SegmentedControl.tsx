import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, radius, spacing } from '../config/tokens';
import { estimateTextWidth, getTextMetrics } from '../config/typography';
import { useAppTheme } from '../context/AppThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { Option, OptionValue } from '../types/option';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends OptionValue> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

const SEGMENT_PADDING = 10;

/** A row of tabs that becomes two rows when the labels do not fit in one. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const metrics = getTextMetrics(useAppTheme(), 'caption');
  const availableWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.md;
  const segmentWidths = options.map(
    (option) => estimateTextWidth(option.label, metrics) + SEGMENT_PADDING,
  );
  const requiredWidth = segmentWidths.reduce((total, width) => total + width, 0);
  const pairStyle =
    Math.max(...segmentWidths) <= availableWidth / 2 ? styles.halfTarget : styles.unevenTarget;
  const splitIndex = Math.ceil(options.length / 2);
  const rows =
    requiredWidth <= availableWidth
      ? [options]
      : [options.slice(0, splitIndex), options.slice(splitIndex)];

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {rows.map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                testID={option.testID}
                style={[styles.target, rowOptions.length === 2 && pairStyle]}
              >
                <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                  <Text
                    variant="caption"
                    weight={isSelected ? 'semibold' : 'medium'}
                    color={isSelected ? 'primary' : 'textSecondary'}
                    align="center"
                  >
                    {option.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme, cardShadow, isHighContrast }) => ({
  track: {
    paddingHorizontal: 3,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: 3 },
  halfTarget: { flexBasis: '45%' },
  unevenTarget: { minWidth: '40%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - 3,
  },
  selectedSegment: {
    backgroundColor: colorScheme === 'dark' ? colors.background : colors.surface,
    boxShadow: isHighContrast ? `0px 0px 0px 2px ${colors.primary}` : cardShadow,
  },
}));
