import { convertToRadians } from "@/core/geometry/scalar";
import { getPlaneNormal, type SlicePlane } from "@/core/geometry/slice-plane";
import { computeVoxelStepMm } from "@/core/geometry/slice-stack";
import { computeDot } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Slab } from "@/core/rendering/view-spec";
import type { Annotation } from "@/core/study/records/annotation";

const MIN_PARALLEL_COSINE = Math.cos(convertToRadians(0.05));
/** Sections and tooth views can be less than a voxel apart. */
const FREE_PLANE_TOLERANCE_MM = 0.02;
/** Just over half, so that a slice of a reduced-resolution preview finds its source slices. */
const STACK_TOLERANCE_VOXELS = 0.501;
const MAX_IN_PLANE_SLAB_MM = 1;

/** True when points that appear side by side on `slab` can lie at clearly different depths. */
export function isProjection(slab: Slab): boolean {
  return slab.thicknessMm > MAX_IN_PLANE_SLAB_MM;
}

export function arePlanesParallel(a: SlicePlane, b: SlicePlane): boolean {
  return Math.abs(computeDot(getPlaneNormal(a), getPlaneNormal(b))) >= MIN_PARALLEL_COSINE;
}

/** Returns the annotations that were made on `plane`. */
export function filterAnnotationsOnPlane(
  annotations: readonly Annotation[],
  plane: SlicePlane,
  grid: VoxelGrid,
): Annotation[] {
  const normal = getPlaneNormal(plane);
  const depthMm = computeDot(plane.originMm, normal);
  const stackToleranceMm = STACK_TOLERANCE_VOXELS * computeVoxelStepMm(grid, normal);
  return annotations.filter(({ plane: planeKind, slicePlane }) => {
    const isFreePlane = planeKind === "cross" || planeKind === "tooth";
    const toleranceMm = isFreePlane ? FREE_PLANE_TOLERANCE_MM : stackToleranceMm;
    const distanceMm = Math.abs(computeDot(slicePlane.originMm, normal) - depthMm);
    return distanceMm <= toleranceMm && arePlanesParallel(plane, slicePlane);
  });
}
