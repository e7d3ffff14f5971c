import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import type { Vec2 } from "@/core/geometry/vector";
import { translatePoint2 } from "@/core/geometry/vector2";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import { CROSSING_PLANES, getCrosshairAngleRad } from "@/core/scene/plane-axes";
import { isOverlayVisible } from "@/core/scene/scene";
import type { ViewState } from "@/core/study/records/view-state";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { CircleShape, OverlayShape } from "./overlay-shape";

const CENTER_GAP_PT = 13;
const HANDLE_RADIUS_PT = 5;
/** Of the view's shorter side. */
const HANDLE_DISTANCE_FRACTION = 0.31;
const MARKER_RADIUS_PT = 5;

function getRayPoint(centerPt: Vec2, angleRad: number, distancePt: number): Vec2 {
  return translatePoint2(centerPt, [Math.cos(angleRad), Math.sin(angleRad)], distancePt);
}

/** Draws the lines along which the other two slices cross the slice of `kind`. */
export function buildCrosshairLines(
  view: ViewState,
  kind: OrthogonalPlaneKind,
  viewport: Viewport,
): OverlayShape[] {
  if (!isOverlayVisible(view, "crosshair")) return [];
  const { widthPt, heightPt } = viewport.size;
  const centerPt = convertPatientToScreen(viewport, view.crosshairMm);
  const rayLengthPt = Math.hypot(...centerPt) + Math.hypot(widthPt, heightPt);
  const firstAngleRad = getCrosshairAngleRad(view, kind);
  return [0, 1, 2, 3].map((quadrant) => ({
    kind: "path",
    pointsPt: [CENTER_GAP_PT, rayLengthPt].map((distancePt) =>
      getRayPoint(centerPt, firstAngleRad + (quadrant * Math.PI) / 2, distancePt),
    ),
    strokeColor: `${OVERLAY_COLORS[CROSSING_PLANES[kind][quadrant % 2]]}CC`,
    strokeWidthPt: 1,
  }));
}

export function buildRotationHandles(
  view: ViewState,
  kind: OrthogonalPlaneKind,
  viewport: Viewport,
): CircleShape[] {
  if (!isOverlayVisible(view, "crosshair")) return [];
  const { widthPt, heightPt } = viewport.size;
  const centerPt = convertPatientToScreen(viewport, view.crosshairMm);
  const distancePt = Math.min(widthPt, heightPt) * HANDLE_DISTANCE_FRACTION;
  return [distancePt, -distancePt].map((offsetPt) => ({
    kind: "circle",
    centerPt: getRayPoint(centerPt, getCrosshairAngleRad(view, kind), offsetPt),
    radiusPt: HANDLE_RADIUS_PT,
    fillColor: OVERLAY_COLORS.labelBackground,
    strokeColor: OVERLAY_COLORS[CROSSING_PLANES[kind][0]],
    strokeWidthPt: 1.5,
  }));
}

/** Marks the crosshair in a 3D view. */
export function buildCrosshairMarker(view: ViewState, viewport: Viewport): CircleShape[] {
  if (!isOverlayVisible(view, "crosshair")) return [];
  const centerPt = convertPatientToScreen(viewport, view.crosshairMm);
  return [
    { strokeColor: OVERLAY_COLORS.outline, strokeWidthPt: 4 },
    { strokeColor: OVERLAY_COLORS.arch, strokeWidthPt: 2 },
  ].map((style) => ({ kind: "circle", centerPt, radiusPt: MARKER_RADIUS_PT, ...style }));
}
