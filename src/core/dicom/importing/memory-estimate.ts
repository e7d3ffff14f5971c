import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { downsampleGrid } from "../pixels/downsample";

const BYTES_PER_VOXEL = 2;
const MEMORY_OVERHEAD = 1.5;
/** WebGPU's default `maxTextureDimension3D`. */
export const MAX_TEXTURE_DIMENSION = 2048;
const DOWNSAMPLE_FACTORS = [1, 2, 3, 4, 5, 6, 7, 8];

export function estimateMemoryBytes(grid: Pick<VoxelGrid, "dims">): number {
  return countVoxels(grid) * BYTES_PER_VOXEL * MEMORY_OVERHEAD;
}

/** Returns the smallest factor at which `grid` fits: 1 for full resolution, null when none does. */
export function findDownsampleFactor(grid: VoxelGrid, memoryBudgetBytes: number): number | null {
  const factor = DOWNSAMPLE_FACTORS.find((candidate) => {
    const { dims } = downsampleGrid(grid, candidate);
    return (
      estimateMemoryBytes({ dims }) <= memoryBudgetBytes &&
      Math.max(...dims) <= MAX_TEXTURE_DIMENSION
    );
  });
  return factor ?? null;
}
