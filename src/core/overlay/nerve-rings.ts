import { computeSignedDistanceMm, type SlicePlane } from "@/core/geometry/slice-plane";
import { interpolatePoints } from "@/core/geometry/vector";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { CircleShape } from "./overlay-shape";

const ON_PLANE_TOLERANCE_MM = 0.05;

/** A crossing is confirmed only when the points on both of its sides are. */
function findCrossings({ points }: NerveTrace, plane: SlicePlane): NerveTrace["points"] {
  const depthsMm = points.map(({ positionMm }) => {
    const depthMm = computeSignedDistanceMm(plane, positionMm);
    return Math.abs(depthMm) <= ON_PLANE_TOLERANCE_MM ? 0 : depthMm;
  });
  return points.flatMap((point, index) => {
    if (depthsMm[index] === 0) return point;
    const nextPoint = points.at(index + 1);
    if (!nextPoint || depthsMm[index] * depthsMm[index + 1] >= 0) return [];
    const fraction = depthsMm[index] / (depthsMm[index] - depthsMm[index + 1]);
    return {
      positionMm: interpolatePoints(point.positionMm, nextPoint.positionMm, fraction),
      isConfirmed: point.isConfirmed && nextPoint.isConfirmed,
    };
  });
}

/** Draws a ring wherever a trace crosses the plane; a dashed one where its depth is unconfirmed. */
export function buildNerveRings(traces: readonly NerveTrace[], viewport: Viewport): CircleShape[] {
  return traces.flatMap((trace) =>
    findCrossings(trace, viewport.plane).map(({ positionMm, isConfirmed }) => ({
      kind: "circle",
      centerPt: convertPatientToScreen(viewport, positionMm),
      radiusPt: trace.diameterMm / 2 / viewport.mmPerPt,
      strokeColor: OVERLAY_COLORS.nerve,
      strokeWidthPt: 1.5,
      isDashed: !isConfirmed,
    })),
  );
}
