import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressTestId } from './notebookNavigation';

/** With the 56 dp strip of zoom buttons below, a 3:4 page fills 360 x 480 dp from the origin. */
export const CANVAS_SIZE = { width: 360, height: 536 };

export type ScreenPoint = [x: number, y: number];

// The values of gesture-handler's TouchEventType, which it does not export.
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

type PointerOptions = { id?: number; isStylus?: boolean };

/** Emits the event that the native gesture handler sends for one pointer. */
export function emitPointer(
  type: keyof typeof TOUCH_EVENT_TYPES,
  [x, y]: ScreenPoint,
  { id = 0, isStylus = false }: PointerOptions = {},
) {
  emitGestureEvent({
    eventType: TOUCH_EVENT_TYPES[type],
    pointerType: isStylus ? PointerType.STYLUS : PointerType.TOUCH,
    changedTouches: [{ id, x, y }],
  });
}

export function emitStylusPressure(pressure: number) {
  emitGestureEvent({ stylusData: { pressure } });
}

function emitGestureEvent(payload: object) {
  const { handlerTag } = getByGestureTestId('drawing-gesture');
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag,
      state: State.ACTIVE,
      ...payload,
    });
  });
}

export function dragOnCanvas(from: ScreenPoint, to: ScreenPoint, options: PointerOptions = {}) {
  const stepCount = 10;
  emitPointer('down', from, options);
  for (let step = 1; step <= stepCount; step++) {
    const ratio = step / stepCount;
    const x = from[0] + (to[0] - from[0]) * ratio;
    emitPointer('move', [x, from[1] + (to[1] - from[1]) * ratio], options);
  }
  emitPointer('up', to, options);
}

export function tapCanvas(point: ScreenPoint) {
  emitPointer('down', point);
  emitPointer('up', point);
}

/** Waits for the editor and gives its canvas a size, since Jest performs no layout. */
export async function layOutCanvas(layout = CANVAS_SIZE) {
  fireEvent(await screen.findByTestId('drawing-canvas'), 'layout', { nativeEvent: { layout } });
}

export async function typeTextAt(point: ScreenPoint, text: string) {
  tapCanvas(point);
  fireEvent.changeText(await screen.findByLabelText('Your text'), text);
  await pressTestId('drawing-text-done');
}

export async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByTestId('drawing-editor')).toBeNull());
}

export async function saveDrawing() {
  await fireEventAsync.press(screen.getByTestId('drawing-save'));
  await waitForEditorToClose();
}

export async function writeOverFirstBlock() {
  fireEvent.press((await screen.findAllByTestId('class-block-menu'))[0]!);
  await pressTestId('block-menu-write-over');
  await layOutCanvas();
}
