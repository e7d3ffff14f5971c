import type { Vec2 } from "@/core/geometry/vector";
import { computeDistance2, interpolatePoints2 } from "@/core/geometry/vector2";
import type { Pinch } from "@/core/scene/pane-transform";

/** Keeps the scale finite when two touches coincide. */
const MIN_SPAN_PT = 1;

export type TouchState =
  | { readonly phase: "idle" }
  | { readonly phase: "single"; readonly positionPt: Vec2 }
  | { readonly phase: "pinch"; readonly startFocalPt: Vec2; readonly startSpanPt: number }
  /** Fingers that do nothing: three or more, or the one left over from a pinch. */
  | { readonly phase: "ignored" };

export type PaneTouchEvent =
  | { readonly type: "down" | "move" | "up"; readonly positionPt: Vec2 }
  | { readonly type: "cancel" | "pinchStart" }
  | { readonly type: "pinch"; readonly pinch: Pinch };

interface TouchTransition {
  readonly state: TouchState;
  readonly event: PaneTouchEvent;
}

function interpretTwoTouches(state: TouchState, firstPt: Vec2, secondPt: Vec2): TouchTransition {
  "worklet";
  const focalPt = interpolatePoints2(firstPt, secondPt, 0.5);
  const spanPt = Math.max(computeDistance2(firstPt, secondPt), MIN_SPAN_PT);
  if (state.phase !== "pinch") {
    return {
      state: { phase: "pinch", startFocalPt: focalPt, startSpanPt: spanPt },
      event: { type: "pinchStart" },
    };
  }
  const pinch = { startFocalPt: state.startFocalPt, focalPt, scale: spanPt / state.startSpanPt };
  return { state, event: { type: "pinch", pinch } };
}

/** `touchesPt` holds the position of every finger that is on the pane now. */
export function interpretTouches(state: TouchState, touchesPt: readonly Vec2[]): TouchTransition {
  "worklet";
  if (touchesPt.length === 0) {
    // The last position, not that of the lift, is the one that the user saw in the loupe.
    const event: PaneTouchEvent =
      state.phase === "single" ? { type: "up", positionPt: state.positionPt } : { type: "cancel" };
    return { state: { phase: "idle" }, event };
  }
  if (touchesPt.length === 1 && (state.phase === "idle" || state.phase === "single")) {
    const positionPt = touchesPt[0];
    return {
      state: { phase: "single", positionPt },
      event: { type: state.phase === "idle" ? "down" : "move", positionPt },
    };
  }
  if (touchesPt.length === 2) return interpretTwoTouches(state, touchesPt[0], touchesPt[1]);
  return { state: { phase: "ignored" }, event: { type: "cancel" } };
}
