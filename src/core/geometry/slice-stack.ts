import { clampValue } from "./scalar";
import { computeDot, computeLength, subtractVectors, translatePoint, type Vec3 } from "./vector";
import {
  computeGridExtentMm,
  convertVectorToVoxel,
  getGridCenterMm,
  type VoxelGrid,
} from "./voxel-grid";

/** Keeps rounding noise from choosing between two slices that are equally near. */
const TIE_BREAK = 1e-6;

/** Parallel slices, one voxel apart, that cover a grid. Along a grid axis they hit voxel centers. */
export interface SliceStack {
  readonly normal: Vec3;
  readonly stepMm: number;
  readonly sliceCount: number;
  /** The grid's center, projected on slice 0. */
  readonly firstOriginMm: Vec3;
}

/** Returns the length of one voxel along the unit vector `direction`. */
export function computeVoxelStepMm(grid: VoxelGrid, direction: Vec3): number {
  return 1 / computeLength(convertVectorToVoxel(grid, direction));
}

export function createSliceStack(grid: VoxelGrid, normal: Vec3): SliceStack {
  const stepMm = computeVoxelStepMm(grid, normal);
  const sliceCount = Math.round(computeGridExtentMm(grid, normal) / stepMm);
  const halfDepthMm = (stepMm * (sliceCount - 1)) / 2;
  const firstOriginMm = translatePoint(getGridCenterMm(grid), normal, -halfDepthMm);
  return { normal, stepMm, sliceCount, firstOriginMm };
}

export function findNearestSliceIndex(stack: SliceStack, pointMm: Vec3): number {
  const depthMm = computeDot(subtractVectors(pointMm, stack.firstOriginMm), stack.normal);
  return clampValue(Math.round(depthMm / stack.stepMm + TIE_BREAK), 0, stack.sliceCount - 1);
}

/** `sliceIndex` is clamped to the stack. */
export function getSliceOriginMm(stack: SliceStack, sliceIndex: number): Vec3 {
  const depthMm = clampValue(sliceIndex, 0, stack.sliceCount - 1) * stack.stepMm;
  return translatePoint(stack.firstOriginMm, stack.normal, depthMm);
}
