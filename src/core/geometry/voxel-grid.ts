import {
  computeCross,
  computeDot,
  normalizeVector,
  subtractVectors,
  translatePoint,
  type Vec3,
} from "./vector";

/** The position of a volume's voxels in DICOM patient coordinates (LPS, mm). */
export interface VoxelGrid {
  /** Column, row and slice counts. Columns vary fastest in memory. */
  readonly dims: Vec3;
  /** The distance between neighboring columns, rows and slices. */
  readonly spacingMm: Vec3;
  /** The center of voxel (0, 0, 0). */
  readonly originMm: Vec3;
  /** ImageOrientationPatient. Slices ascend along the cross product of its two directions. */
  readonly orientation: readonly [number, number, number, number, number, number];
}

/** Returns the unit directions of increasing column, row and slice index. */
export function getGridAxes({
  orientation,
}: Pick<VoxelGrid, "orientation">): readonly [Vec3, Vec3, Vec3] {
  const columnAxis = normalizeVector([orientation[0], orientation[1], orientation[2]]);
  const rowAxis = normalizeVector([orientation[3], orientation[4], orientation[5]]);
  return [columnAxis, rowAxis, normalizeVector(computeCross(columnAxis, rowAxis))];
}

/** `voxelIndex` may be fractional; integers are voxel centers. */
export function convertVoxelToPatient(grid: VoxelGrid, voxelIndex: Vec3): Vec3 {
  return getGridAxes(grid).reduce(
    (pointMm, axis, axisIndex) =>
      translatePoint(pointMm, axis, voxelIndex[axisIndex] * grid.spacingMm[axisIndex]),
    grid.originMm,
  );
}

/** Returns the change in voxel index that a displacement of `vectorMm` causes. */
export function convertVectorToVoxel(grid: VoxelGrid, vectorMm: Vec3): Vec3 {
  const [columnAxis, rowAxis, sliceAxis] = getGridAxes(grid);
  return [
    computeDot(vectorMm, columnAxis) / grid.spacingMm[0],
    computeDot(vectorMm, rowAxis) / grid.spacingMm[1],
    computeDot(vectorMm, sliceAxis) / grid.spacingMm[2],
  ];
}

export function convertPatientToVoxel(grid: VoxelGrid, pointMm: Vec3): Vec3 {
  return convertVectorToVoxel(grid, subtractVectors(pointMm, grid.originMm));
}

export function isInsideGrid(grid: VoxelGrid, pointMm: Vec3): boolean {
  return convertPatientToVoxel(grid, pointMm).every(
    (index, axis) => index >= -0.5 && index <= grid.dims[axis] - 0.5,
  );
}

export function getGridCenterMm(grid: VoxelGrid): Vec3 {
  const [columnCount, rowCount, sliceCount] = grid.dims;
  return convertVoxelToPatient(grid, [
    (columnCount - 1) / 2,
    (rowCount - 1) / 2,
    (sliceCount - 1) / 2,
  ]);
}

/** Returns the grid's length along the unit vector `direction`, outer voxel faces included. */
export function computeGridExtentMm(grid: VoxelGrid, direction: Vec3): number {
  return getGridAxes(grid).reduce(
    (extentMm, axis, axisIndex) =>
      extentMm +
      Math.abs(computeDot(axis, direction)) * grid.dims[axisIndex] * grid.spacingMm[axisIndex],
    0,
  );
}

export function countVoxels({ dims }: Pick<VoxelGrid, "dims">): number {
  return dims[0] * dims[1] * dims[2];
}
