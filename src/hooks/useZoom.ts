import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../types/image';
import { clamp, clampTranslation, getAnchoredTranslation, MAX_ZOOM, MIN_ZOOM } from '../utils/zoom';

const DOUBLE_TAP_ZOOM = 2.5;
const PAN_STEP_VIEWPORT_FRACTION = 0.5;

export type Zoom = {
  /** The content scales about the viewport's centre, and then translates. */
  scale: SharedValue<number>;
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
  animatedStyle: AnimatedStyle<ViewStyle>;
  /** Attach the gestures to the viewport, not to the transformed content. */
  pinchGesture: PinchGesture;
  panGesture: PanGesture;
  doubleTapGesture: TapGesture;
  /** The scale after the last gesture or `setLevel`. */
  level: number;
  setLevel: (level: number) => void;
  /** Reveals the content in a direction, as the button alternative to dragging. */
  panByStep: (directionX: number, directionY: number) => void;
};

/** Zoom and bounded pan of content that is centred in a viewport. `content` is its size at 1×. */
export function useZoom(content: Size, viewport: Size): Zoom {
  const scale = useSharedValue(MIN_ZOOM);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const [level, storeLevel] = useState(MIN_ZOOM);

  function applyTransform(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const nextX = clampTranslation(x, content.width * nextScale, viewport.width);
    const nextY = clampTranslation(y, content.height * nextScale, viewport.height);
    scale.set(isAnimated ? withTiming(nextScale) : nextScale);
    translateX.set(isAnimated ? withTiming(nextX) : nextX);
    translateY.set(isAnimated ? withTiming(nextY) : nextY);
  }

  function zoomAt(requestedScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const nextScale = clamp(requestedScale, MIN_ZOOM, MAX_ZOOM);
    const ratio = nextScale / scale.get();
    applyTransform(
      nextScale,
      getAnchoredTranslation(translateX.get(), x - viewport.width / 2, ratio),
      getAnchoredTranslation(translateY.get(), y - viewport.height / 2, ratio),
      isAnimated,
    );
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoomAt(scale.get() * scaleChange, focalX, focalY, false);
    })
    .onEnd(() => {
      scheduleOnRN(storeLevel, Math.round(scale.get() * 10) / 10);
    });

  const panGesture = Gesture.Pan()
    .withTestId('zoom-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      applyTransform(scale.get(), translateX.get() + changeX, translateY.get() + changeY, false);
    });

  const doubleTapGesture = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM;
      zoomAt(nextScale, x, y, true);
      scheduleOnRN(storeLevel, nextScale);
    });

  // The bounds change when the device rotates, so they also apply here.
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: clampTranslation(translateX.get(), content.width * scale.get(), viewport.width),
      },
      {
        translateY: clampTranslation(
          translateY.get(),
          content.height * scale.get(),
          viewport.height,
        ),
      },
      { scale: scale.get() },
    ],
  }));

  return {
    scale,
    translateX,
    translateY,
    animatedStyle,
    pinchGesture,
    panGesture,
    doubleTapGesture,
    level,
    setLevel(nextLevel) {
      zoomAt(nextLevel, viewport.width / 2, viewport.height / 2, true);
      storeLevel(nextLevel);
    },
    panByStep(directionX, directionY) {
      applyTransform(
        level,
        translateX.get() - directionX * viewport.width * PAN_STEP_VIEWPORT_FRACTION,
        translateY.get() - directionY * viewport.height * PAN_STEP_VIEWPORT_FRACTION,
        true,
      );
    },
  };
}
