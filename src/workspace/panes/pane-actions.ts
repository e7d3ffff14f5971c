/** The gestures of a pane as named actions, for screen readers and for the view controls. */
import type { Vec2 } from "@/core/geometry/vector";
import { translatePoint2 } from "@/core/geometry/vector2";
import type { ViewSize } from "@/core/geometry/viewport";
import type { PaneTouchEvent } from "@/workspace/gestures/touch-interpreter";

const ZOOM_FACTOR = 1.5;
const PAN_DISTANCE_PT = 40;
/** Just over the length of a tap, so that a point moves in small steps. */
const DRAG_DISTANCE_PT = 10;

interface PaneAction {
  readonly label: string;
  readonly listTouches: (centerPt: Vec2) => PaneTouchEvent[];
}

function createPinchAction(label: string, scale: number, direction: Vec2 = [0, 0]): PaneAction {
  const listTouches = (startFocalPt: Vec2): PaneTouchEvent[] => {
    const focalPt = translatePoint2(startFocalPt, direction, PAN_DISTANCE_PT);
    return [{ type: "pinchStart" }, { type: "pinch", pinch: { startFocalPt, focalPt, scale } }];
  };
  return { label, listTouches };
}

function createDragAction(label: string, direction: Vec2): PaneAction {
  const listTouches = (startPt: Vec2): PaneTouchEvent[] => {
    const endPt = translatePoint2(startPt, direction, DRAG_DISTANCE_PT);
    return [
      { type: "down", positionPt: startPt },
      { type: "move", positionPt: endPt },
      { type: "up", positionPt: endPt },
    ];
  };
  return { label, listTouches };
}

/** Together, these place and move a point anywhere in a pane, with any tool. */
export const PANE_ACTIONS = {
  activate: createDragAction("Tap the center", [0, 0]),
  zoomIn: createPinchAction("Zoom in", ZOOM_FACTOR),
  zoomOut: createPinchAction("Zoom out", 1 / ZOOM_FACTOR),
  panLeft: createPinchAction("Move image left", 1, [-1, 0]),
  panRight: createPinchAction("Move image right", 1, [1, 0]),
  panUp: createPinchAction("Move image up", 1, [0, -1]),
  panDown: createPinchAction("Move image down", 1, [0, 1]),
  dragLeft: createDragAction("Drag left from the center", [-1, 0]),
  dragRight: createDragAction("Drag right from the center", [1, 0]),
  dragUp: createDragAction("Drag up from the center", [0, -1]),
  dragDown: createDragAction("Drag down from the center", [0, 1]),
} as const;

export type PaneActionName = keyof typeof PANE_ACTIONS;

export const PANE_ACCESSIBILITY_ACTIONS = Object.entries(PANE_ACTIONS).map(([name, { label }]) => ({
  name,
  label,
}));

export function convertActionToTouches(name: PaneActionName, size: ViewSize): PaneTouchEvent[] {
  return PANE_ACTIONS[name].listTouches([size.widthPt / 2, size.heightPt / 2]);
}
