import { useState, type RefObject } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';

import { PointerTracker, type PointerListener } from '../../utils/drawing/PointerTracker';
import { useLatestRef } from '../useLatestRef';

export function useCanvasGesture(listener: PointerListener): PanGesture {
  const listenerRef = useLatestRef(listener);
  const [gesture] = useState(() => createCanvasGesture(listenerRef));
  return gesture;
}

// One recognizer sees every pointer, so that a palm can neither start a pinch nor shift the pen.
// Its position is the average of all pointers, so positions come from the touch events instead.
// It runs on the JavaScript thread because perfect-freehand is not a worklet.
function createCanvasGesture(listenerRef: RefObject<PointerListener>): PanGesture {
  const tracker = new PointerTracker();
  return Gesture.Pan()
    .withTestId('drawing-gesture')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ stylusData }) => tracker.setPressure(stylusData?.pressure))
    .onUpdate(({ stylusData }) => tracker.setPressure(stylusData?.pressure))
    .onTouchesDown(({ changedTouches, pointerType }) => {
      for (const touch of changedTouches) {
        tracker.handleDown(touch, pointerType === PointerType.STYLUS, listenerRef.current);
      }
    })
    .onTouchesMove(({ changedTouches }) => tracker.handleMove(changedTouches))
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach((touch) => tracker.handleUp(touch)))
    .onTouchesCancelled(() => tracker.handleCancel())
    .onFinalize(() => tracker.handleCancel());
}
