import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { useBackHandler } from '../hooks/useBackHandler';
import { PortalVisibilityContext } from './Portal';

/** The scrim behind a sheet or dialog. A tap on it, or Android's back button, calls `onClose`. */
export function Backdrop({ onClose }: { onClose: () => void }): ReactNode {
  const { colors } = useAppTheme();
  useBackHandler(onClose, useContext(PortalVisibilityContext));

  // This runs before a later sibling's autoFocus, so it closes only the keyboard of the layer below.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
