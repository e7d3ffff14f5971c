import { clampValue } from "@/core/geometry/scalar";
import type { Vec2 } from "@/core/geometry/vector";
import { subtractVectors2, translatePoint2 } from "@/core/geometry/vector2";
import { convertScreenToPatient, type ViewSize } from "@/core/geometry/viewport";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { ViewContent } from "./scene";

const MAGNIFICATION = 2.5;
const MAX_RADIUS_PT = 58;
/** Of the pane's shorter side. */
const MAX_RADIUS_FRACTION = 0.25;
const FINGER_CLEARANCE_PT = 40;
const EDGE_INSET_PT = 4;

interface LoupePlacement {
  readonly centerPt: Vec2;
  readonly radiusPt: number;
}

/** Above the finger or, near the top of the pane, beside it. */
export function placeLoupe([x, y]: Vec2, { widthPt, heightPt }: ViewSize): LoupePlacement {
  const radiusPt = Math.min(MAX_RADIUS_PT, Math.min(widthPt, heightPt) * MAX_RADIUS_FRACTION);
  const distancePt = radiusPt + FINGER_CLEARANCE_PT;
  const insetPt = radiusPt + EDGE_INSET_PT;
  const fitsAbove = y - distancePt >= insetPt;
  const sideOffsetPt = x < widthPt / 2 ? distancePt : -distancePt;
  const centerPt: Vec2 = [
    clampValue(fitsAbove ? x : x + sideOffsetPt, insetPt, widthPt - insetPt),
    clampValue(y - distancePt, insetPt, heightPt - insetPt),
  ];
  return { centerPt, radiusPt };
}

/** Magnifies `content` about `targetPt`. Labels are left out, and filled markers keep their size. */
export function buildLoupeContent(
  content: ViewContent,
  targetPt: Vec2,
  radiusPt: number,
): ViewContent {
  const { viewport } = content.spec;
  const magnifyPoint = (pointPt: Vec2): Vec2 =>
    translatePoint2([radiusPt, radiusPt], subtractVectors2(pointPt, targetPt), MAGNIFICATION);
  const magnifyShape = (shape: OverlayShape): OverlayShape[] => {
    if (shape.kind === "label") return [];
    if (shape.kind === "path") return [{ ...shape, pointsPt: shape.pointsPt.map(magnifyPoint) }];
    const scale = shape.fillColor ? 1 : MAGNIFICATION;
    return [{ ...shape, centerPt: magnifyPoint(shape.centerPt), radiusPt: shape.radiusPt * scale }];
  };
  const loupeViewport = {
    plane: { ...viewport.plane, originMm: convertScreenToPatient(viewport, targetPt) },
    size: { widthPt: 2 * radiusPt, heightPt: 2 * radiusPt },
    mmPerPt: viewport.mmPerPt / MAGNIFICATION,
  };
  return {
    ...content,
    spec: { ...content.spec, viewport: loupeViewport },
    shapes: content.shapes.flatMap(magnifyShape),
  };
}
