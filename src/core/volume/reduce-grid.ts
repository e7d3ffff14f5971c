import type { Vec3 } from "@/core/geometry/vector";
import { convertVoxelToPatient, type VoxelGrid } from "@/core/geometry/voxel-grid";

/** Returns the grid that has `dims` voxels and covers the same box as `grid`. */
export function resizeGrid(grid: VoxelGrid, dims: Vec3): VoxelGrid {
  const [x, y, z] = dims.map((length, axis) => grid.dims[axis] / length);
  const { spacingMm, orientation } = grid;
  return {
    dims,
    spacingMm: [spacingMm[0] * x, spacingMm[1] * y, spacingMm[2] * z],
    originMm: convertVoxelToPatient(grid, [(x - 1) / 2, (y - 1) / 2, (z - 1) / 2]),
    orientation,
  };
}

export function getVoxelVolumeMm3({ spacingMm }: VoxelGrid): number {
  return spacingMm[0] * spacingMm[1] * spacingMm[2];
}

/** Coarsens each axis whose spacing is under `minSpacingMm`. */
export function reduceGrid(grid: VoxelGrid, minSpacingMm: number): VoxelGrid {
  const [x, y, z] = grid.dims.map((length, axis) =>
    Math.min(length, Math.ceil((length * grid.spacingMm[axis]) / minSpacingMm)),
  );
  return resizeGrid(grid, [x, y, z]);
}
