import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, radius, spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Portal } from './Portal';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

type SheetProps = {
  title: string;
  /** A request to close. The sheet stays open until its parent stops rendering it. */
  onClose: () => void;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a list that scrolls by itself. */
  isScrollable?: boolean;
  testID?: string;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Portal>
      <Backdrop onClose={props.onClose} />
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  testID,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  // An entering layout animation would keep the frame from mount if content loads while it runs.
  useEffect(() => {
    offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offsetY.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.md }]}
    >
      <Animated.View exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)} style={styles.frame}>
        <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            testID={testID}
            style={styles.dialog}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <Text ref={titleRef} role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    color="textSecondary"
                    onPress={() => onClose()}
                    testID="sheet-close"
                  />
                </View>
              </View>
            </GestureDetector>
            {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : children}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, isHighContrast }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: isHighContrast ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1 },
  handle: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1, alignSelf: 'center', paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
