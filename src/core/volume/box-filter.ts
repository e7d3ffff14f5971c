import { d, std, tgpu } from "typegpu";
import { clampValue } from "@/core/geometry/scalar";
import { computeLength, scaleVector } from "@/core/geometry/vector";
import { convertVectorToVoxel, getGridAxes, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { isInsideVolume, sampleIntensity, volumeLayout } from "./volume-sampling";
import { createVoxelTransform, transformPoint } from "./voxel-transform";

const MAX_TAPS_PER_AXIS = 4;
/** A trilinear tap spans two voxels, so taps this many voxels apart leave no voxel out. */
const MAX_TAP_DISTANCE = 2.01;
const TAPS_PER_SUBMISSION = 2 ** 21;

export const BoxFilter = d.struct({ outputToVoxel: d.mat4x4f, tapCounts: d.vec3f });

interface BoxFilterPlan {
  readonly boxFilter: d.InferInput<typeof BoxFilter>;
  /** The number of output slices that makes a short submission. */
  readonly batchSize: number;
}

export function planBoxFilter(sourceGrid: VoxelGrid, outputGrid: VoxelGrid): BoxFilterPlan {
  const [x, y, z] = getGridAxes(outputGrid).map((axis, axisIndex) => {
    const stepMm = scaleVector(axis, outputGrid.spacingMm[axisIndex]);
    const stepLength = computeLength(convertVectorToVoxel(sourceGrid, stepMm));
    return clampValue(Math.ceil(stepLength / MAX_TAP_DISTANCE), 1, MAX_TAPS_PER_AXIS);
  });
  const [columnCount, rowCount, sliceCount] = outputGrid.dims;
  const tapsPerSlice = columnCount * rowCount * x * y * z;
  return {
    boxFilter: {
      outputToVoxel: createVoxelTransform(outputGrid, sourceGrid),
      tapCounts: [x, y, z],
    },
    batchSize: clampValue(Math.floor(TAPS_PER_SUBMISSION / tapsPerSlice), 1, sliceCount),
  };
}

/** Returns the volume's mean intensity over one output voxel. Outside the volume is air. */
export const averageOutputVoxel = tgpu.fn(
  [BoxFilter, d.vec3u],
  d.f32,
)((boxFilter, outputIndex) => {
  "use gpu";
  const tapCounts = boxFilter.tapCounts;
  let sum = d.f32(0);
  for (let z = d.f32(0.5); z < tapCounts.z; z += 1) {
    for (let y = d.f32(0.5); y < tapCounts.y; y += 1) {
      for (let x = d.f32(0.5); x < tapCounts.x; x += 1) {
        const tapIndex = d
          .vec3f(outputIndex)
          .add(d.vec3f(x, y, z).div(tapCounts))
          .sub(0.5);
        const voxelIndex = transformPoint(boxFilter.outputToVoxel, tapIndex);
        const airIntensity = volumeLayout.$.format.airIntensity;
        sum += std.select(airIntensity, sampleIntensity(voxelIndex), isInsideVolume(voxelIndex));
      }
    }
  }
  return sum / (tapCounts.x * tapCounts.y * tapCounts.z);
});
