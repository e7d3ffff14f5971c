import { computeSignedDistanceMm, type SlicePlane } from "@/core/geometry/slice-plane";
import type { Vec3 } from "@/core/geometry/vector";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";

const TRACE_COLORS = ["#22D3EE", "#A3E635", "#C4B5FD", "#FDBA74", "#5EEAD4", "#93C5FD"];
const MAX_ON_PLANE_DISTANCE_MM = 0.35;
const OFF_PLANE_ALPHA = "99";
const HANDLE_RADIUS_PT = 3.5;
const OFF_PLANE_RADIUS_PT = 1.75;

/** `traceIndex` is the trace's position among those of its tooth. */
export function getTraceColor(traceIndex: number): string {
  return TRACE_COLORS[traceIndex % TRACE_COLORS.length];
}

export function isPointOnPlane(plane: SlicePlane, pointMm: Vec3): boolean {
  return Math.abs(computeSignedDistanceMm(plane, pointMm)) <= MAX_ON_PLANE_DISTANCE_MM;
}

/** Projects a trace onto a slice: solid where it lies in the slice, dashed and faint elsewhere. */
export function buildTraceShapes(
  pointsMm: readonly Vec3[],
  color: string,
  viewport: Viewport,
): OverlayShape[] {
  const faintColor = `${color}${OFF_PLANE_ALPHA}`;
  const points = pointsMm.map((pointMm) => ({
    centerPt: convertPatientToScreen(viewport, pointMm),
    isOnPlane: isPointOnPlane(viewport.plane, pointMm),
  }));
  const lines = points.slice(1).flatMap((end, index): OverlayShape[] => {
    const start = points[index];
    const path = { kind: "path", pointsPt: [start.centerPt, end.centerPt] } as const;
    const isDashed = !start.isOnPlane || !end.isOnPlane;
    return [
      { ...path, isDashed, strokeColor: OVERLAY_COLORS.outline, strokeWidthPt: isDashed ? 2 : 3.5 },
      { ...path, isDashed, strokeColor: color, strokeWidthPt: isDashed ? 1 : 2 },
    ];
  });
  const handles = points.map(({ centerPt, isOnPlane }): OverlayShape => ({
    kind: "circle",
    centerPt,
    ...(isOnPlane
      ? {
          radiusPt: HANDLE_RADIUS_PT,
          fillColor: OVERLAY_COLORS.labelBackground,
          strokeColor: color,
          strokeWidthPt: 1.5,
        }
      : { radiusPt: OFF_PLANE_RADIUS_PT, fillColor: faintColor }),
  }));
  return [...lines, ...handles];
}
