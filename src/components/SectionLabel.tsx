import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../config/palettes';
import { spacing } from '../config/tokens';
import { Text } from './Text';

type SectionLabelProps = { label: string; color?: ColorName; testID?: string };

export function SectionLabel({
  label,
  color = 'textSecondary',
  testID,
}: SectionLabelProps): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color={color}
      style={styles.label}
      testID={testID}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
