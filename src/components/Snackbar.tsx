import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, radius, spacing } from '../config/tokens';
import type { SnackbarOptions } from '../context/OverlayContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_DURATION_MS = 5000;

/** A long message stays for long enough to be read slowly. */
const DURATION_PER_CHARACTER_MS = 90;

/** Clears the tab bar with its floating button, a toolbar, or the footer of a sheet. */
const BOTTOM_CLEARANCE = 140;
const KEYBOARD_CLEARANCE = 84;

type SnackbarProps = SnackbarOptions & { onClose: () => void };

export function Snackbar({ message, action, onClose }: SnackbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(insets.bottom + BOTTOM_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE);
  useAnnouncement(action ? `${message}. ${action.label}` : message);

  useEffect(() => {
    const durationMs = Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(onClose, durationMs);
    return () => clearTimeout(timer);
  }, [message, onClose]);

  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        role="status"
        testID="snackbar"
        style={styles.snackbar}
      >
        <Text variant="caption" weight="medium" color="onInverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onClose();
              action.onPress();
            }}
            testID="snackbar-action"
            style={styles.action}
          >
            <Text weight="semibold" color="inverseAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isHighContrast, isLargeText, raisedShadow }) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: 520,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    borderRadius: radius.control,
    borderWidth: isHighContrast ? 1 : 0,
    borderColor: colors.outline,
    backgroundColor: colors.inverseSurface,
    boxShadow: raisedShadow,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.lg },
  action: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
