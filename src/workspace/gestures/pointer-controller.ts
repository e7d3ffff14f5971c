import type { Vec2 } from "@/core/geometry/vector";
import { addVectors2, computeDistance2, subtractVectors2 } from "@/core/geometry/vector2";
import { convertScreenToPatient, type Viewport } from "@/core/geometry/viewport";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { PanePointer, PointerDrag } from "./pointer-tool";

const MAX_TAP_DISTANCE_PT = 8;
const MAX_DOUBLE_TAP_DISTANCE_PT = 24;
const MAX_DOUBLE_TAP_INTERVAL_MS = 300;

/** What a pane shows while a finger is down. */
export interface PointerFeedback {
  readonly shapes: readonly OverlayShape[];
  /** The point that the loupe magnifies. */
  readonly loupeTargetPt: Vec2 | null;
}

interface PointerListeners {
  readonly onFeedback: (feedback: PointerFeedback | null) => void;
  readonly onDoubleTap: () => void;
}

interface ActiveTouch {
  readonly drag: PointerDrag;
  readonly startPt: Vec2;
  isTap: boolean;
}

function createPointer(positionPt: Vec2, viewport: Viewport, isTap: boolean): PanePointer {
  return { positionPt, pointMm: convertScreenToPatient(viewport, positionPt), viewport, isTap };
}

/** Runs the `PointerDrag` of one touch at a time. */
export class PointerController {
  private readonly listeners: PointerListeners;
  private touch: ActiveTouch | null = null;
  private previousTap: { readonly positionPt: Vec2; readonly timeMs: number } | null = null;

  constructor(listeners: PointerListeners) {
    this.listeners = listeners;
  }

  startTouch(
    fingerPt: Vec2,
    viewport: Viewport,
    startDrag: (pointer: PanePointer) => PointerDrag | null,
  ): void {
    const drag = startDrag(createPointer(fingerPt, viewport, true));
    this.touch = drag && { drag, startPt: fingerPt, isTap: true };
    if (this.touch) this.trackFinger(this.touch, fingerPt, viewport);
  }

  moveTouch(fingerPt: Vec2, viewport: Viewport): void {
    if (!this.touch) return;
    const pointer = this.trackFinger(this.touch, fingerPt, viewport);
    this.touch.drag.onMove?.(pointer);
  }

  endTouch(fingerPt: Vec2, viewport: Viewport): void {
    if (!this.touch) return;
    const { drag } = this.touch;
    const pointer = this.trackFinger(this.touch, fingerPt, viewport);
    this.clearTouch();
    if (pointer.isTap && drag.maximizesOnDoubleTap && this.detectDoubleTap(fingerPt)) {
      drag.onCancel?.();
      this.listeners.onDoubleTap();
    } else {
      drag.onEnd?.(pointer);
    }
  }

  hasTouch(): boolean {
    return this.touch !== null;
  }

  cancelTouch(): void {
    if (!this.touch) return;
    const { drag } = this.touch;
    this.clearTouch();
    drag.onCancel?.();
  }

  private clearTouch(): void {
    this.touch = null;
    this.listeners.onFeedback(null);
  }

  private trackFinger(touch: ActiveTouch, fingerPt: Vec2, viewport: Viewport): PanePointer {
    const { drag, startPt } = touch;
    touch.isTap &&= computeDistance2(fingerPt, startPt) <= MAX_TAP_DISTANCE_PT;
    const positionPt = addVectors2(drag.handlePt ?? startPt, subtractVectors2(fingerPt, startPt));
    const pointer = createPointer(positionPt, viewport, touch.isTap);
    this.listeners.onFeedback({
      shapes: drag.buildShapes?.(pointer) ?? [],
      loupeTargetPt: drag.hasLoupe ? positionPt : null,
    });
    return pointer;
  }

  private detectDoubleTap(positionPt: Vec2): boolean {
    const timeMs = Date.now();
    const isDoubleTap =
      this.previousTap !== null &&
      timeMs - this.previousTap.timeMs <= MAX_DOUBLE_TAP_INTERVAL_MS &&
      computeDistance2(positionPt, this.previousTap.positionPt) <= MAX_DOUBLE_TAP_DISTANCE_PT;
    this.previousTap = isDoubleTap ? null : { positionPt, timeMs };
    return isDoubleTap;
  }
}
