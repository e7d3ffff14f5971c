import {
  computeCross,
  normalizeVector,
  rotateVector,
  subtractVectors,
  type Vec3,
} from "@/core/geometry/vector";
import { getGridCenterMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { createInputMapping } from "@/core/inference/gray-levels";
import type { Crop } from "@/core/inference/model-session";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { resampleVolume } from "@/core/volume/resample-volume";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";

export interface CropSize {
  readonly dims: Vec3;
  readonly spacingMm: number;
}

export interface CropPose {
  readonly centerMm: Vec3;
  /** The patient's axes by default. */
  readonly orientation?: VoxelGrid["orientation"];
}

/** Returns the patient's axes, turned the shortest way until z is `sliceAxis`, which is not vertical. */
export function createRotatedOrientation(sliceAxis: Vec3): VoxelGrid["orientation"] {
  const rotationAxis = normalizeVector(computeCross([0, 0, 1], sliceAxis));
  const angleRad = Math.acos(sliceAxis[2]);
  return [
    ...rotateVector([1, 0, 0], rotationAxis, angleRad),
    ...rotateVector([0, 1, 0], rotationAxis, angleRad),
  ];
}

export async function readCrop(
  volume: GpuVolume,
  { centerMm, orientation = PATIENT_GRID.orientation }: CropPose,
  { dims, spacingMm }: CropSize,
  signal: AbortSignal,
): Promise<Crop> {
  const gridAtOrigin: VoxelGrid = {
    dims,
    spacingMm: [spacingMm, spacingMm, spacingMm],
    originMm: [0, 0, 0],
    orientation,
  };
  const originMm = subtractVectors(centerMm, getGridCenterMm(gridAtOrigin));
  const grid = { ...gridAtOrigin, originMm };
  const mapping = createInputMapping(volume.histogram);
  return { grid, values: await resampleVolume(volume, grid, { mapping, signal }) };
}
