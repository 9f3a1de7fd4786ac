import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { radius, spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Card } from './Card';

// Most local queries finish sooner, and then no placeholder flashes.
const APPEARANCE_DELAY_MS = 120;

type SkeletonRowsProps = { rowCount?: number; rowHeight?: number };

export function SkeletonRows({ rowCount = 4, rowHeight = 80 }: SkeletonRowsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      testID="skeleton-rows"
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} isPadded={false} style={[styles.row, { height: rowHeight }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md, padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '40%',
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  longLine: { width: '70%' },
}));
