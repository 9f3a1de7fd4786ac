import type { Position } from '../../types/drawing';
import { getDistance } from './geometry';
import type { PositionPair } from './viewport';

export type Pointer = Position & { id: number };

/** `pressure` is null for a finger, and until a stylus has reported one. */
export type PointerSample = Position & { pressure: number | null };

/** A drag in progress. Exactly one of `end` and `cancel` is called. */
export type Drag<Input = PointerSample> = {
  move(input: Input): void;
  end(): void;
  cancel(): void;
};

export type PointerListener = {
  /** Returns null to ignore the pointer. */
  startDrag(position: Position, isStylus: boolean): Drag | null;
  startPinch(positions: PositionPair): Drag<PositionPair>;
};

/** A second finger discards a drag shorter than this, in dp, as the first half of a pinch. */
const MAX_PINCH_LEAD_DISTANCE = 32;

type ActiveDrag = { id: number; drag: Drag; isStylus: boolean; last: Position; distance: number };

/** Turns raw pointers into one drag or one pinch at a time. A stylus overrides every finger. */
export class PointerTracker {
  /** Fingers that are down. A palm that touches while the stylus is down is not among them. */
  private readonly fingers = new Map<number, Position>();
  private activeDrag: ActiveDrag | null = null;
  private activePinch: Drag<PositionPair> | null = null;
  private pressure: number | null = null;

  /** Android reports -1 and iOS reports 0 or NaN for a stylus without a pressure sensor. */
  setPressure(pressure: number | undefined): void {
    this.pressure = pressure !== undefined && pressure > 0 ? pressure : null;
  }

  handleDown({ id, x, y }: Pointer, isStylus: boolean, listener: PointerListener): void {
    if (this.activeDrag?.isStylus) {
      return;
    }
    const position = { x, y };
    if (isStylus) {
      this.handleCancel();
    } else {
      this.fingers.set(id, position);
    }

    const pair = this.getFingerPair();
    if (!pair) {
      const drag = listener.startDrag(position, isStylus);
      this.activeDrag = drag && { id, drag, isStylus, last: position, distance: 0 };
    } else if (!this.activePinch) {
      if (this.activeDrag && this.activeDrag.distance > MAX_PINCH_LEAD_DISTANCE) {
        this.activeDrag.drag.end();
      } else {
        this.activeDrag?.drag.cancel();
      }
      this.activeDrag = null;
      this.activePinch = listener.startPinch(pair);
    }
  }

  handleMove(pointers: readonly Pointer[]): void {
    for (const { id, x, y } of pointers) {
      const position = { x, y };
      if (this.fingers.has(id)) {
        this.fingers.set(id, position);
      }
      if (this.activeDrag?.id === id) {
        this.activeDrag.distance += getDistance(this.activeDrag.last, position);
        this.activeDrag.last = position;
        const pressure = this.activeDrag.isStylus ? this.pressure : null;
        this.activeDrag.drag.move({ ...position, pressure });
      }
    }
    const pair = this.getFingerPair();
    if (pair) {
      this.activePinch?.move(pair);
    }
  }

  handleUp(pointer: Pointer): void {
    this.handleMove([pointer]);
    if (this.activeDrag?.id === pointer.id) {
      this.activeDrag.drag.end();
      this.activeDrag = null;
    }
    if (this.fingers.delete(pointer.id)) {
      this.activePinch?.end();
      this.activePinch = null;
    }
  }

  /** Both systems cancel a touch that they recognize as a palm, so its ink is discarded. */
  handleCancel(): void {
    this.activeDrag?.drag.cancel();
    this.activePinch?.cancel();
    this.activeDrag = null;
    this.activePinch = null;
    this.fingers.clear();
  }

  private getFingerPair(): PositionPair | null {
    const [first, second] = this.fingers.values();
    return first && second ? [first, second] : null;
  }
}
