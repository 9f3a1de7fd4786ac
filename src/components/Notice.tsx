import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import { radius, spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'primary', tint: 'primaryTint', icon: 'information-circle' },
  warning: { color: 'warning', tint: 'warningTint', icon: 'warning' },
  danger: { color: 'danger', tint: 'dangerTint', icon: 'alert-circle' },
} as const;

type NoticeProps = {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; testID?: string };
  onDismiss?: () => void;
  testID?: string;
};

export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  action,
  onDismiss,
  testID,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useAppTheme();
  const { color, tint, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: colors[tint] }]}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon ?? toneIcon} size={20} color={color} />
        </View>
      )}
      <View style={[styles.body, action && styles.bodyWithAction]}>
        {title ? (
          <Text variant="caption" weight="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} testID={action.testID} style={styles.action}>
            <Text variant="caption" weight="semibold" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.close')}
          color={color}
          onPress={onDismiss}
          testID={testID && `${testID}-dismiss`}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  icon: { paddingTop: spacing.md },
  body: { flex: 1, justifyContent: 'center', paddingVertical: spacing.md },
  bodyWithAction: { paddingBottom: 0 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -spacing.sm },
});
