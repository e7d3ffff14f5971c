import { d, tgpu } from "typegpu";
import { scaleVector, type Vec3 } from "@/core/geometry/vector";
import {
  convertPatientToVoxel,
  convertVectorToVoxel,
  getGridAxes,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";

/** The grid whose voxel indices are patient coordinates. */
export const PATIENT_GRID: VoxelGrid = {
  dims: [1, 1, 1],
  spacingMm: [1, 1, 1],
  originMm: [0, 0, 0],
  orientation: [1, 0, 0, 0, 1, 0],
};

/** Returns the column-major 4 × 4 matrix from `sourceGrid`'s voxel indices to `targetGrid`'s. */
export function createVoxelTransform(sourceGrid: VoxelGrid, targetGrid: VoxelGrid): Float32Array {
  const steps = getGridAxes(sourceGrid).map((axis, axisIndex): Vec3 =>
    convertVectorToVoxel(targetGrid, scaleVector(axis, sourceGrid.spacingMm[axisIndex])),
  );
  const origin = convertPatientToVoxel(targetGrid, sourceGrid.originMm);
  return Float32Array.of(...steps[0], 0, ...steps[1], 0, ...steps[2], 0, ...origin, 1);
}

export const transformPoint = tgpu.fn(
  [d.mat4x4f, d.vec3f],
  d.vec3f,
)((transform, point) => {
  "use gpu";
  return transform.mul(d.vec4f(point, 1)).xyz;
});

export const transformVector = tgpu.fn(
  [d.mat4x4f, d.vec3f],
  d.vec3f,
)((transform, vector) => {
  "use gpu";
  return transform.mul(d.vec4f(vector, 0)).xyz;
});
