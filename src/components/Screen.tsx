import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';

type ScreenProps = {
  header?: ReactNode;
  /** Spans the full width and supplies its own bottom inset. See `BottomBar`. */
  footer?: ReactNode;
  /** Pads and scrolls the content, and keeps the focused field and footer above the keyboard. */
  isScrollable?: boolean;
  isFullWidth?: boolean;
  testID?: string;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
  testID,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar || footer ? 0 : insets.bottom;
  const widthStyle = !isFullWidth && styles.readableWidth;

  return (
    <View testID={testID} style={styles.screen}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header && <View style={widthStyle}>{header}</View>}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              widthStyle,
              { paddingBottom: bottomInset + spacing.xl },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, widthStyle, { marginBottom: bottomInset }]}>{children}</View>
        )}
      </View>
      {footer && isScrollable ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : (
        footer
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  readableWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
}));
