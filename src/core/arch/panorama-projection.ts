/** A panorama's viewport is a flat plane whose x is arc position and whose y is depth below the arch. */
import type { SlicePlane } from "@/core/geometry/slice-plane";
import { translatePoint, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { interpolatePoints2 } from "@/core/geometry/vector2";
import {
  convertPatientToScreen,
  convertScreenToPatient,
  type Viewport,
} from "@/core/geometry/viewport";
import type { FocalTrough } from "@/core/study/records/arch";
import { convertPatientToArch, type ArchCurve, type ArchPosition } from "./arch-curve";
import { getTroughOffsetMm } from "./focal-trough";
import { getSectionPivotMm } from "./section";

export interface PanoramaProjection {
  readonly curve: ArchCurve;
  readonly viewport: Viewport;
  readonly trough?: FocalTrough;
  /** From the trough to the middle of the panorama's slab. */
  readonly buccalOffsetMm: number;
}

export function projectOnPanorama({ curve, viewport }: PanoramaProjection, pointMm: Vec3): Vec2 {
  const { arcPosMm, heightMm } = convertPatientToArch(curve, pointMm);
  return convertPatientToScreen(viewport, [arcPosMm, -heightMm, 0]);
}

/** Returns the position in the middle of the slab that appears at `positionPt`. */
export function convertPanoramaToArch(
  { viewport, trough, buccalOffsetMm }: PanoramaProjection,
  positionPt: Vec2,
): ArchPosition {
  const [arcPosMm, depthMm] = convertScreenToPatient(viewport, positionPt);
  const buccalMm = buccalOffsetMm + getTroughOffsetMm(trough, arcPosMm, -depthMm);
  return { arcPosMm, buccalMm, heightMm: -depthMm };
}

/** Returns the points of a section's line at each of the view's `rowsPt`. */
export function projectSectionLine(
  projection: PanoramaProjection,
  plane: SlicePlane,
  rowsPt: readonly number[],
): Vec2[] {
  const pivotMm = getSectionPivotMm(projection.curve, plane);
  const pivotPt = projectOnPanorama(projection, pivotMm);
  const belowPt = projectOnPanorama(projection, translatePoint(pivotMm, plane.downAxis, 1));
  return rowsPt.map((rowPt) =>
    interpolatePoints2(pivotPt, belowPt, (rowPt - pivotPt[1]) / (belowPt[1] - pivotPt[1])),
  );
}
