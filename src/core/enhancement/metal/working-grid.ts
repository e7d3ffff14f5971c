import { scaleVector, subtractVectors } from "@/core/geometry/vector";
import {
  computeGridExtentMm,
  getGridAxes,
  getGridCenterMm,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import { reduceGrid } from "@/core/volume/reduce-grid";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";

/** Streaks are wider than this. */
const MIN_SPACING_MM = 0.3;
const MAX_SIDE_LENGTH = 448;
const MIN_AXIAL_COSINE = 0.9;

/** Returns the grid on which metal is corrected. Streaks lie in axial planes, so its slices do. */
export function planWorkingGrid(study: VoxelGrid): VoxelGrid {
  const longestSideMm = Math.max(
    ...study.dims.map((length, axis) => length * study.spacingMm[axis]),
  );
  const spacingMm = Math.max(MIN_SPACING_MM, longestSideMm / MAX_SIDE_LENGTH);
  const [, , sliceAxis] = getGridAxes(study);
  if (Math.abs(sliceAxis[2]) >= MIN_AXIAL_COSINE) return reduceGrid(study, spacingMm);

  const [x, y, z] = getGridAxes(PATIENT_GRID).map((axis) =>
    Math.ceil(computeGridExtentMm(study, axis) / spacingMm),
  );
  const grid: VoxelGrid = {
    ...PATIENT_GRID,
    dims: [x, y, z],
    spacingMm: scaleVector([1, 1, 1], spacingMm),
  };
  return { ...grid, originMm: subtractVectors(getGridCenterMm(study), getGridCenterMm(grid)) };
}
