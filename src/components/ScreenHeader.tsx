import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../config/tokens';
import { estimateTextWidth, getTextMetrics } from '../config/typography';
import { useAppTheme } from '../context/AppThemeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
  collapse: { icon: 'chevron-down', labelKey: 'common.minimize' },
} as const;

type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_BUTTONS | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
};

export function ScreenHeader({
  title = '',
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const navigation = useContext(NavigationContext);
  const rowWidth = useWindowDimensions().width - 2 * spacing.sm;
  const [actionsWidth, setActionsWidth] = useState(0);

  const leadingWidth = leading === 'none' ? 0 : MIN_TOUCH_SIZE;
  const sideWidth = Math.max(leadingWidth, actionsWidth);
  const titleMetrics = getTextMetrics(theme, 'rowTitle');
  const subtitleMetrics = getTextMetrics(theme, 'label');
  const isCentered =
    estimateTextWidth(title, titleMetrics) <= rowWidth - 2 * sideWidth &&
    (theme.isLargeText ||
      estimateTextWidth(subtitle ?? '', subtitleMetrics) <= rowWidth - 2 * sideWidth);
  const isTitleBelow = title
    .split(' ')
    .some((word) => estimateTextWidth(word, titleMetrics) > rowWidth - leadingWidth - actionsWidth);
  const isSubtitleBelow = isTitleBelow || theme.isLargeText;
  const sideStyle = isCentered && !children && { minWidth: sideWidth };

  const titleText = title !== '' && (
    <Text role="heading" variant="rowTitle" weight="semibold" align="center">
      {title}
    </Text>
  );
  const subtitleText = subtitle !== undefined && (
    <Text variant="label" weight="regular" color="textSecondary" align="center">
      {subtitle}
    </Text>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={sideStyle}>
          {leading !== 'none' && (
            <IconButton
              icon={LEADING_BUTTONS[leading].icon}
              label={t(LEADING_BUTTONS[leading].labelKey)}
              onPress={() => (onLeadingPress ? onLeadingPress() : navigation?.goBack())}
              testID="header-back"
            />
          )}
        </View>
        <View style={styles.center}>
          {children}
          {!children && !isTitleBelow && titleText}
          {!children && !isSubtitleBelow && subtitleText}
        </View>
        <View style={[styles.trailing, sideStyle]}>
          <View
            style={styles.actions}
            onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
          >
            {actions}
          </View>
        </View>
      </View>
      {!children && isTitleBelow && titleText}
      {!children && isSubtitleBelow && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, paddingHorizontal: spacing.xs },
  trailing: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
