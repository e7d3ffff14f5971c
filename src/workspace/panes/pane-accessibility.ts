import type { Vec2 } from "@/core/geometry/vector";
import { addVectors2 } from "@/core/geometry/vector2";
import type { ViewSize } from "@/core/geometry/viewport";
import type { PaneTouchEvent } from "@/workspace/gestures/touch-interpreter";

const ZOOM_FACTOR = 1.5;
const PAN_DISTANCE_PT = 40;

const PINCH_ACTIONS: readonly { name: string; label: string; scale: number; offsetPt: Vec2 }[] = [
  { name: "zoomIn", label: "Zoom in", scale: ZOOM_FACTOR, offsetPt: [0, 0] },
  { name: "zoomOut", label: "Zoom out", scale: 1 / ZOOM_FACTOR, offsetPt: [0, 0] },
  { name: "panLeft", label: "Move image left", scale: 1, offsetPt: [-PAN_DISTANCE_PT, 0] },
  { name: "panRight", label: "Move image right", scale: 1, offsetPt: [PAN_DISTANCE_PT, 0] },
  { name: "panUp", label: "Move image up", scale: 1, offsetPt: [0, -PAN_DISTANCE_PT] },
  { name: "panDown", label: "Move image down", scale: 1, offsetPt: [0, PAN_DISTANCE_PT] },
];

/** Together, these reach any point of a pane with any tool, without a gesture. */
export const PANE_ACCESSIBILITY_ACTIONS = [
  { name: "activate", label: "Tap the center" },
  ...PINCH_ACTIONS.map(({ name, label }) => ({ name, label })),
];

/** Returns the touches that an accessibility action stands for. */
export function convertActionToTouches(actionName: string, size: ViewSize): PaneTouchEvent[] {
  const centerPt: Vec2 = [size.widthPt / 2, size.heightPt / 2];
  const action = PINCH_ACTIONS.find(({ name }) => name === actionName);
  if (!action) {
    return [
      { type: "down", positionPt: centerPt },
      { type: "up", positionPt: centerPt },
    ];
  }
  const focalPt = addVectors2(centerPt, action.offsetPt);
  return [
    { type: "pinchStart" },
    { type: "pinch", pinch: { startFocalPt: centerPt, focalPt, scale: action.scale } },
  ];
}
