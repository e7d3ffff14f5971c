import { translatePoint, type Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { createInputMapping } from "@/core/inference/gray-levels";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { resampleVolume } from "@/core/volume/resample-volume";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";

export interface CropSize {
  readonly dims: Vec3;
  readonly spacingMm: number;
}

/** A box of the study on the patient's axes, in which soft tissue is 0 and dense bone is 1. */
export interface Crop {
  readonly grid: VoxelGrid;
  readonly values: Float32Array<ArrayBuffer>;
}

export async function readCrop(
  volume: GpuVolume,
  centerMm: Vec3,
  { dims, spacingMm }: CropSize,
  signal: AbortSignal,
): Promise<Crop> {
  const grid: VoxelGrid = {
    dims,
    spacingMm: [spacingMm, spacingMm, spacingMm],
    originMm: translatePoint(centerMm, [dims[0] - 1, dims[1] - 1, dims[2] - 1], -spacingMm / 2),
    orientation: PATIENT_GRID.orientation,
  };
  const mapping = createInputMapping(volume.histogram);
  return { grid, values: await resampleVolume(volume, grid, { mapping, signal }) };
}
