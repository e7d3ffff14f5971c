import { computeSignedDistanceMm, getPlaneNormal } from "@/core/geometry/slice-plane";
import { translatePoint, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { convertScreenToPatient, type Viewport } from "@/core/geometry/viewport";
import {
  computeGridExtentMm,
  convertPatientToVoxel,
  convertVectorToVoxel,
  getGridCenterMm,
} from "@/core/geometry/voxel-grid";
import { hasVoxel, type Mask } from "@/core/mask/mask";
import type { MaskLayer, MeshViewSpec } from "../view-spec";

/** Returns how far behind the view's plane the ray first enters `mask`, or Infinity. */
function traceMask(mask: Mask, { plane }: Viewport, rayOriginMm: Vec3): number {
  const { grid } = mask;
  const direction = getPlaneNormal(plane);
  const originIndex = convertPatientToVoxel(grid, rayOriginMm);
  const indexPerMm = convertVectorToVoxel(grid, direction);
  const centerDepthMm = computeSignedDistanceMm(plane, getGridCenterMm(grid));
  const halfExtentMm = computeGridExtentMm(grid, direction) / 2;
  const stepMm = Math.min(...grid.spacingMm);
  for (let offsetMm = stepMm / 2 - halfExtentMm; offsetMm < halfExtentMm; offsetMm += stepMm) {
    const depthMm = centerDepthMm + offsetMm;
    if (hasVoxel(mask, translatePoint(originIndex, indexPerMm, depthMm))) return depthMm;
  }
  return Infinity;
}

/**
 * Returns a point just inside the surface at `positionPt`, or null. An opaque surface takes
 * precedence over a translucent one in front of it, because the opaque one is what the user sees.
 */
export function pickMeshPoint({ viewport, masks }: MeshViewSpec, positionPt: Vec2): Vec3 | null {
  const rayOriginMm = convertScreenToPatient(viewport, positionPt);
  function pickLayers(layers: readonly MaskLayer[]): Vec3 | null {
    const depthMm = Math.min(...layers.map(({ mask }) => traceMask(mask, viewport, rayOriginMm)));
    return Number.isFinite(depthMm)
      ? translatePoint(rayOriginMm, getPlaneNormal(viewport.plane), depthMm)
      : null;
  }
  return (
    pickLayers(masks.filter(({ opacity }) => opacity === 1)) ??
    pickLayers(masks.filter(({ opacity }) => opacity > 0 && opacity < 1))
  );
}
