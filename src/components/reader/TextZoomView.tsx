import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type NativeGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, MAX_ZOOM, MIN_ZOOM } from '../../utils/zoom';

const DOUBLE_TAP_ZOOM = 2;
const MAX_TAP_DISTANCE = 16;

type TextZoomViewProps = {
  zoom: number;
  /** `focalY` is the distance of the gesture from the top of this view. */
  onZoomChange: (zoom: number, focalY: number) => void;
  /** The gesture of the scroll view inside. On Android it would otherwise cancel a pinch. */
  scrollGesture: NativeGesture;
  children: ReactNode;
};

/** Scales its content during a pinch. On release, the parent lays the text out at the new size. */
export function TextZoomView({
  zoom,
  onZoomChange,
  scrollGesture,
  children,
}: TextZoomViewProps): ReactNode {
  const pinchScale = useSharedValue(1);
  const pinchFocalY = useSharedValue(0);

  useLayoutEffect(() => pinchScale.set(1), [pinchScale, zoom]);

  const pinchGesture = Gesture.Pinch()
    .withTestId('reader-pinch')
    .simultaneousWithExternalGesture(scrollGesture)
    .onStart(({ focalY }) => pinchFocalY.set(focalY))
    .onUpdate(({ scale }) => pinchScale.set(clamp(zoom * scale, MIN_ZOOM, MAX_ZOOM) / zoom))
    .onEnd(() => {
      const nextZoom = Math.round(zoom * pinchScale.get() * 10) / 10;
      if (nextZoom === zoom) {
        pinchScale.set(1);
      } else {
        scheduleOnRN(onZoomChange, nextZoom, pinchFocalY.get());
      }
    });

  const doubleTapGesture = Gesture.Tap()
    .withTestId('reader-double-tap')
    .simultaneousWithExternalGesture(scrollGesture)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ y }) => {
      scheduleOnRN(onZoomChange, zoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM, y);
    });

  const pinchStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: pinchFocalY.get() * (1 - pinchScale.get()) },
      { scale: pinchScale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pinchGesture, doubleTapGesture)} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport} testID="reader-text">
        <Animated.View style={[styles.content, pinchStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});
