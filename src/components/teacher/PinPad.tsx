import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { playHaptic } from '../../lib/haptics';
import { PIN_LENGTH } from '../../types/teacherPin';
import { IconTile } from '../IconTile';
import { Portal } from '../Portal';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Text } from '../Text';
import { PinKeypad } from './PinKeypad';

/** Below this window height at the default font scale, the icon gives way to the keys. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

type PinPadProps = {
  title: string;
  message: string;
  /** Replaces `message`. */
  error?: string;
  isLocked?: boolean;
  /** Called with the last digit. The pad clears when the promise settles. */
  onSubmit: (pin: string) => Promise<void>;
  onClose: () => void;
  /** Shown below the keys. */
  children?: ReactNode;
};

/** A full-screen pad for one PIN. It has its own keys, so no keyboard can record the digits. */
export function PinPad({
  title,
  message,
  error,
  isLocked = false,
  onSubmit,
  onClose,
  children,
}: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT || isLargeText;
  const isPhoneLandscape = useIsPhoneLandscape();
  const titleRef = useScreenReaderFocus();
  const [pin, setPin] = useState('');
  const describeProgress = (entered: number): string =>
    t('teacher.pin.progress', { entered, total: PIN_LENGTH });

  useBackHandler(onClose);
  // Unlike Keyboard.dismiss, this also closes the keyboard of a WebView.
  useEffect(() => void KeyboardController.dismiss(), []);

  async function changePin(nextPin: string): Promise<void> {
    if (pin.length === PIN_LENGTH) {
      return;
    }
    playHaptic('selection');
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) {
      AccessibilityInfo.announceForAccessibility(describeProgress(nextPin.length));
      return;
    }
    await onSubmit(nextPin);
    setPin('');
  }

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={styles.fill}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          <Screen
            header={<ScreenHeader leading="close" onLeadingPress={onClose} />}
            isScrollable
            testID="pin-pad"
          >
            <View style={[styles.body, isPhoneLandscape && styles.columns]}>
              <View style={[styles.prompt, isPhoneLandscape && styles.fill]}>
                {!isCompact && <IconTile icon="school" color="purple" size={72} />}
                <Text ref={titleRef} role="heading" variant="title" align="center">
                  {title}
                </Text>
                <Text
                  variant={isLargeText ? 'caption' : 'body'}
                  color={error ? 'danger' : 'textSecondary'}
                  align="center"
                  testID="pin-message"
                >
                  {error ?? message}
                </Text>
                <View
                  accessible
                  role="img"
                  testID="pin-progress"
                  aria-label={describeProgress(pin.length)}
                  style={styles.dots}
                >
                  {Array.from({ length: PIN_LENGTH }, (_, index) => (
                    <View
                      key={index}
                      style={[styles.dot, index < pin.length && styles.filledDot]}
                    />
                  ))}
                </View>
              </View>
              <View style={isPhoneLandscape && styles.fill}>
                <PinKeypad
                  disabled={isLocked}
                  isCompact={isCompact}
                  onDigit={(digit) => void changePin(pin + digit)}
                  onDelete={() => void changePin(pin.slice(0, -1))}
                />
              </View>
            </View>
            {children}
          </Screen>
        </View>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'center' },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
