import { clampValue, convertToRadians } from "@/core/geometry/scalar";
import { getPlaneNormal, type SlicePlane } from "@/core/geometry/slice-plane";
import { scaleVector, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { translatePoint2 } from "@/core/geometry/vector2";
import type { Viewport, ViewSize } from "@/core/geometry/viewport";
import { measureLabel } from "./label-metrics";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { LabelShape, OverlayShape } from "./overlay-shape";

/** The negative and the positive direction of each LPS axis. */
const AXIS_LETTERS = [
  ["R", "L"],
  ["A", "P"],
  ["I", "S"],
] as const;
/** Each axis has the color of the plane that it is normal to. */
const AXIS_COLORS = [OVERLAY_COLORS.sagittal, OVERLAY_COLORS.coronal, OVERLAY_COLORS.axial];
const MIN_NAMED_COMPONENT = Math.sin(convertToRadians(10));
const MIN_REGULAR_WIDTH_PT = 140;
const LABEL_STYLES = {
  regular: { fontSizePt: 11, insetPt: 5 },
  narrow: { fontSizePt: 9.5, insetPt: 2 },
} as const;
const HEADER_GAP_PT = 2;
/** Farther from the center, the top label would be read as belonging to the right edge. */
const MAX_TOP_LABEL_SHIFT_PT = 24;
/** Above the middle, where the crosshair starts out. */
export const SIDE_LABEL_HEIGHT_FRACTION = 0.38;
/** In fractions of the view's width and height. */
const EDGE_POSITIONS = {
  left: [0, SIDE_LABEL_HEIGHT_FRACTION],
  right: [1, SIDE_LABEL_HEIGHT_FRACTION],
  top: [0.5, 0],
  bottom: [0.5, 1],
} as const;

const MARKER_INSET_PT = 36;
const MARKER_AXIS_LENGTH_PT = 23;
const MARKER_FONT_SIZE_PT = 9;
/** A shorter axis points nearly at the viewer, and its letter would cover the others. */
const MIN_MARKER_FORESHORTENING = 0.4;

export type EdgeLabels = Readonly<Partial<Record<keyof typeof EDGE_POSITIONS, string>>>;

/** The title and the badges under it, measured from the view's top-left corner. */
export interface HeaderExtent {
  readonly titleRightPt: number;
  readonly bottomPt: number;
}

/** Returns "L" for the patient's left, or "LP" for left and, to a lesser degree, posterior. */
function formatDirection(direction: Vec3): string {
  return direction
    .map((component, axis) => ({
      letter: AXIS_LETTERS[axis][component > 0 ? 1 : 0],
      magnitude: Math.abs(component),
    }))
    .filter(({ magnitude }) => magnitude >= MIN_NAMED_COMPONENT)
    .sort((a, b) => b.magnitude - a.magnitude)
    .map(({ letter }) => letter)
    .join("");
}

export function getOrientationLabels({ rightAxis, downAxis }: SlicePlane): EdgeLabels {
  return {
    left: formatDirection(scaleVector(rightAxis, -1)),
    right: formatDirection(rightAxis),
    top: formatDirection(scaleVector(downAxis, -1)),
    bottom: formatDirection(downAxis),
  };
}

export function buildEdgeLabels(labels: EdgeLabels, size: ViewSize): LabelShape[] {
  const { fontSizePt, insetPt } =
    LABEL_STYLES[size.widthPt < MIN_REGULAR_WIDTH_PT ? "narrow" : "regular"];
  return (["left", "right", "top", "bottom"] as const).flatMap((edge) => {
    const text = labels[edge];
    if (text === undefined) return [];
    const content = { lines: [text], fontSizePt };
    const { widthPt, heightPt } = measureLabel(content);
    const [xFraction, yFraction] = EDGE_POSITIONS[edge];
    const [xInsetPt, yInsetPt] = [widthPt, heightPt].map((lengthPt) => lengthPt / 2 + insetPt);
    const centerPt: Vec2 = [
      clampValue(xFraction * size.widthPt, xInsetPt, size.widthPt - xInsetPt),
      clampValue(yFraction * size.heightPt, yInsetPt, size.heightPt - yInsetPt),
    ];
    return { kind: "label", edge, centerPt, color: OVERLAY_COLORS.text, ...content };
  });
}

export function isEdgeLabel(shape: OverlayShape): shape is LabelShape {
  return shape.kind === "label" && shape.edge !== undefined;
}

/** Slides an edge label along its edge until the view's title and badges no longer cover it. */
export function moveClearOfHeader(
  label: LabelShape,
  { titleRightPt, bottomPt }: HeaderExtent,
  size: ViewSize,
): LabelShape {
  const { widthPt, heightPt } = measureLabel(label);
  const [x, y] = label.centerPt;
  const besideTitlePt = Math.max(x, titleRightPt + HEADER_GAP_PT + widthPt / 2);
  if (label.edge === "top" && besideTitlePt - x <= MAX_TOP_LABEL_SHIFT_PT) {
    return { ...label, centerPt: [besideTitlePt, y] };
  }
  const belowHeaderPt = bottomPt + HEADER_GAP_PT + heightPt / 2;
  return { ...label, centerPt: [x, clampValue(belowHeaderPt, y, size.heightPt - heightPt / 2)] };
}

/** Draws, in a 3D view's corner, the superior axis and the nearer end of the other two. */
export function buildOrientationMarker({ plane, size }: Viewport): OverlayShape[] {
  const originPt: Vec2 = [MARKER_INSET_PT, size.heightPt - MARKER_INSET_PT];
  const normal = getPlaneNormal(plane);
  const signs = [normal[0] > 0 ? -1 : 1, normal[1] < 0 ? 1 : -1, 1];
  return signs.flatMap((sign, axis): OverlayShape[] => {
    const direction: Vec2 = [sign * plane.rightAxis[axis], sign * plane.downAxis[axis]];
    if (Math.hypot(...direction) < MIN_MARKER_FORESHORTENING) return [];
    const centerPt = translatePoint2(originPt, direction, MARKER_AXIS_LENGTH_PT);
    const color = AXIS_COLORS[axis];
    const lines = [AXIS_LETTERS[axis][sign > 0 ? 1 : 0]];
    return [
      { kind: "path", pointsPt: [originPt, centerPt], strokeColor: color, strokeWidthPt: 1.5 },
      { kind: "label", centerPt, lines, color, fontSizePt: MARKER_FONT_SIZE_PT },
    ];
  });
}
