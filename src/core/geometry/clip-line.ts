import type { Vec2, Vec3 } from "./vector";
import { convertPatientToVoxel, convertVectorToVoxel, type VoxelGrid } from "./voxel-grid";

/**
 * Returns the ascending distances from `pointMm`, along the unit vector `direction`, to the two
 * faces of `grid` that are most nearly perpendicular to it.
 */
export function clipLineToGrid(grid: VoxelGrid, pointMm: Vec3, direction: Vec3): Vec2 {
  const steps = convertVectorToVoxel(grid, direction);
  const cosines = steps.map((step, axis) => Math.abs(step) * grid.spacingMm[axis]);
  const axis = cosines.indexOf(Math.max(...cosines));
  const index = convertPatientToVoxel(grid, pointMm)[axis];
  const distancesMm = [-0.5, grid.dims[axis] - 0.5].map((face) => (face - index) / steps[axis]);
  return [Math.min(...distancesMm), Math.max(...distancesMm)];
}
