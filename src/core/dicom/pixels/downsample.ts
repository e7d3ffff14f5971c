import { scaleVector } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";

/**
 * Returns the grid of every `factor`th voxel. Voxels are selected, not averaged, so each keeps its
 * position and stored value, and padding stays detectable.
 */
export function downsampleGrid(grid: VoxelGrid, factor: number): VoxelGrid {
  const [columnCount, rowCount, sliceCount] = grid.dims.map((count) => Math.ceil(count / factor));
  return {
    ...grid,
    dims: [columnCount, rowCount, sliceCount],
    spacingMm: scaleVector(grid.spacingMm, factor),
  };
}
