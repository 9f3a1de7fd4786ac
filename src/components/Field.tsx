import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';

import type { Theme } from '../config/theme';
import { CONTROL_HEIGHT, radius, spacing } from '../config/tokens';
import { getTextMetrics } from '../config/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

type FieldProps = { label: string; error?: string; hint?: string; children: ReactNode };

/** A label above a control, with its hint or error below. */
export function Field({ label, error, hint, children }: FieldProps): ReactNode {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="caption" weight="medium" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outlined box that text, select and date fields share. */
export function getFieldBoxStyle({ colors }: Theme): ViewStyle {
  return {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  };
}

export function getFieldInputStyle(theme: Theme): TextStyle {
  // A line height on a single-line TextInput shifts its text off centre on iOS.
  const { fontFamily, fontSize, letterSpacing } = getTextMetrics(theme, 'rowTitle', 'regular');
  return {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.colors.text,
    fontFamily,
    fontSize,
    letterSpacing,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
