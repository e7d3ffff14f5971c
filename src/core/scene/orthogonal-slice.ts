import {
  createOrthogonalPlane,
  getPlaneNormal,
  type OrthogonalPlaneKind,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import {
  createSliceStack,
  findNearestSliceIndex,
  getSliceOriginMm,
  type SliceStack,
} from "@/core/geometry/slice-stack";
import type { Vec2 } from "@/core/geometry/vector";
import { computeGridExtentMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { arePlanesParallel } from "@/core/measurement/annotation-plane";
import { buildCrosshairLines } from "@/core/overlay/crosshair-shapes";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { Annotation } from "@/core/study/records/annotation";
import { cropFieldToJaws } from "./pane-transform";
import { getCrosshairPlane, PLANE_TITLES } from "./plane-axes";
import type { Scene } from "./scene";
import type { SliceDefinition } from "./slice-content";

export function getSliceStack({ study, view }: Scene, kind: OrthogonalPlaneKind): SliceStack {
  return createSliceStack(study, getPlaneNormal(getCrosshairPlane(view, kind)));
}

export function getSliceIndex(scene: Scene, kind: OrthogonalPlaneKind): number {
  return findNearestSliceIndex(getSliceStack(scene, kind), scene.view.crosshairMm);
}

/** Returns the annotated slices of the stack that is parallel to `plane`. */
export function getAnnotatedSliceIndices(
  annotations: readonly Annotation[],
  plane: SlicePlane,
  grid: VoxelGrid,
): number[] {
  const stack = createSliceStack(grid, getPlaneNormal(plane));
  const sliceIndices = annotations
    .filter((annotation) => arePlanesParallel(annotation.slicePlane, plane))
    .map((annotation) => findNearestSliceIndex(stack, annotation.slicePlane.originMm));
  return [...new Set(sliceIndices)];
}

/**
 * Returns the slice of the stack that is nearest to the crosshair. Snapping shows acquired voxels
 * unblended, and lets the slider return to the exact plane of an annotation.
 */
export function getOrthogonalSlice(scene: Scene, kind: OrthogonalPlaneKind): SliceDefinition {
  const { study, view } = scene;
  const stack = getSliceStack(scene, kind);
  const originMm = getSliceOriginMm(stack, findNearestSliceIndex(stack, view.crosshairMm));
  // The field ignores the rotation, so that the image keeps its scale while it turns.
  const { rightAxis, downAxis } = createOrthogonalPlane(kind, originMm);
  return {
    paneId: kind,
    plane: { ...getCrosshairPlane(view, kind), originMm },
    fieldMm: [computeGridExtentMm(study, rightAxis), computeGridExtentMm(study, downAxis)],
    slab: view.slab,
    title: PLANE_TITLES[kind],
    color: OVERLAY_COLORS[kind],
    source: { plane: kind },
    buildShapes: (viewport) => buildCrosshairLines(view, kind, viewport),
  };
}

/** Returns the least that a tiled pane shows. A cropped sagittal slice would lose the incisors. */
export function getTiledFieldMm({ source, fieldMm }: SliceDefinition): Vec2 {
  return source.plane === "sagittal" ? fieldMm : cropFieldToJaws(fieldMm);
}
