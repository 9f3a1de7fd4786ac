import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, radius, spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import type { DialogOptions } from '../context/OverlayContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Portal } from './Portal';
import { Text } from './Text';

type DialogProps = DialogOptions & { onClose: (actionId: string | null) => void };

export function Dialog({ title, message, actions, cancelLabel, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus();
  const cancelDialog = (): void => onClose(null);

  // Unlike Keyboard.dismiss, this also closes the keyboard of a WebView.
  useEffect(() => void KeyboardController.dismiss(), []);

  return (
    <Portal>
      <Backdrop onClose={cancelDialog} />
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
          style={styles.frame}
        >
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={cancelDialog}
            testID="dialog"
            style={styles.dialog}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <Text ref={titleRef} role="heading" variant="heading" align="center">
                {title}
              </Text>
              {message ? (
                <Text
                  variant={isLargeText ? 'caption' : 'body'}
                  color="textSecondary"
                  align="center"
                >
                  {message}
                </Text>
              ) : null}
              <View style={styles.actions}>
                {actions.map(({ id, label, variant }) => (
                  <Button
                    key={id}
                    label={label}
                    variant={variant}
                    onPress={() => onClose(id)}
                    testID={`dialog-${id}`}
                  />
                ))}
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="text"
                  onPress={cancelDialog}
                  testID="dialog-cancel"
                />
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: isLargeText ? spacing.sm : spacing.xxl,
    pointerEvents: 'box-none',
  },
  frame: { flexShrink: 1, width: '100%', maxWidth: 400 },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: isLargeText ? spacing.md : spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  actions: { gap: spacing.sm, paddingTop: spacing.md },
}));
