import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../config/icons';
import { spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { PaperIllustration } from './PaperIllustration';
import { Text } from './Text';

/** The window height, divided by the font scale, below which the actions need the room. */
const MIN_ILLUSTRATED_HEIGHT = 400;

type StatusViewProps = {
  icon: IconName;
  title: string;
  message?: string;
  testID?: string;
  /** Buttons. */
  children?: ReactNode;
};

/** An illustrated empty, error or permission state that fills its parent. */
export function StatusView({ icon, title, message, testID, children }: StatusViewProps): ReactNode {
  const { fontScale, isLargeText } = useAppTheme();
  const isIllustrated = useWindowDimensions().height / fontScale >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isIllustrated && <PaperIllustration icon={icon} size={isLargeText ? 104 : 170} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={isLargeText ? 'caption' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 400, gap: spacing.sm },
  actions: { minWidth: 180, maxWidth: '100%', gap: spacing.sm },
});
