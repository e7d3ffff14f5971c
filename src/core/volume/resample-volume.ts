import { d, std, tgpu } from "typegpu";
import { clampValue } from "@/core/geometry/scalar";
import { computeLength, scaleVector } from "@/core/geometry/vector";
import {
  convertVectorToVoxel,
  countVoxels,
  getGridAxes,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { submitInBatches } from "@/core/gpu/submissions";
import type { JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "./gpu-volume";
import { isInsideVolume, sampleIntensity, volumeLayout } from "./volume-sampling";
import { createVoxelTransform, transformPoint } from "./voxel-transform";

/** Each output value is `clamp((intensity + offset) * scale, min, max)`. */
interface IntensityMapping {
  readonly offset: number;
  readonly scale: number;
  readonly min: number;
  readonly max: number;
}

interface ResampleOptions extends JobOptions {
  readonly mapping?: IntensityMapping;
}

const IDENTITY_MAPPING: IntensityMapping = { offset: 0, scale: 1, min: -65536, max: 65536 };
const MAX_TAPS_PER_AXIS = 4;
const TAPS_PER_BATCH = 2 ** 21;
const WORKGROUP_SIZE = 8;

const Resampling = d.struct({
  outputToVoxel: d.mat4x4f,
  tapCounts: d.vec3f,
  startSlice: d.u32,
  sliceDims: d.vec2u,
  mapping: d.vec4f,
});

const layout = tgpu.bindGroupLayout({
  resampling: { uniform: Resampling },
  values: { storage: d.arrayOf(d.f32), access: "mutable" },
});

const averageOutputVoxel = tgpu.fn(
  [d.vec3f],
  d.f32,
)((outputIndex) => {
  "use gpu";
  const tapCounts = layout.$.resampling.tapCounts;
  let sum = d.f32(0);
  for (let z = d.f32(0.5); z < tapCounts.z; z += 1) {
    for (let y = d.f32(0.5); y < tapCounts.y; y += 1) {
      for (let x = d.f32(0.5); x < tapCounts.x; x += 1) {
        const tapIndex = outputIndex.add(d.vec3f(x, y, z).div(tapCounts)).sub(0.5);
        const voxelIndex = transformPoint(layout.$.resampling.outputToVoxel, tapIndex);
        const airIntensity = volumeLayout.$.format.airIntensity;
        sum += std.select(airIntensity, sampleIntensity(voxelIndex), isInsideVolume(voxelIndex));
      }
    }
  }
  return sum / (tapCounts.x * tapCounts.y * tapCounts.z);
});

const resampleSlices = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE, WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const sliceDims = layout.$.resampling.sliceDims;
  if (id.x >= sliceDims.x || id.y >= sliceDims.y) {
    return;
  }
  const mapping = layout.$.resampling.mapping;
  const outputIndex = d.vec3f(id.add(d.vec3u(0, 0, layout.$.resampling.startSlice)));
  const value = (averageOutputVoxel(outputIndex) + mapping.x) * mapping.y;
  const valueIndex = id.x + sliceDims.x * (id.y + sliceDims.y * id.z);
  layout.$.values[valueIndex] = std.clamp(value, mapping.z, mapping.w);
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: resampleSlices }));

/** A trilinear tap spans two voxels, so taps up to 1.5 voxels apart leave no voxel out. */
function computeTapCounts(sourceGrid: VoxelGrid, grid: VoxelGrid): d.v3f {
  const [x, y, z] = getGridAxes(grid).map((axis, axisIndex) => {
    const step = convertVectorToVoxel(sourceGrid, scaleVector(axis, grid.spacingMm[axisIndex]));
    return clampValue(Math.ceil(computeLength(step) / 1.5), 1, MAX_TAPS_PER_AXIS);
  });
  return d.vec3f(x, y, z);
}

/**
 * Returns the volume's intensities on `grid`, columns fastest, box-filtered where `grid` is coarser
 * than the study. Padding and points outside the study read as air.
 */
export async function resampleVolume(
  volume: GpuVolume,
  grid: VoxelGrid,
  { mapping = IDENTITY_MAPPING, ...jobOptions }: ResampleOptions = {},
): Promise<Float32Array<ArrayBuffer>> {
  const { root, study } = volume;
  const [columnCount, rowCount, sliceCount] = grid.dims;
  const sliceLength = columnCount * rowCount;
  const tapCounts = computeTapCounts(study, grid);
  const tapsPerSlice = sliceLength * tapCounts.x * tapCounts.y * tapCounts.z;
  const batchSize = clampValue(Math.floor(TAPS_PER_BATCH / tapsPerSlice), 1, sliceCount);
  await getPipeline(root).initAsync();

  const result = new Float32Array(countVoxels(grid));
  const values = root.createBuffer(d.arrayOf(d.f32, sliceLength * batchSize)).$usage("storage");
  const resampling = root.createUniform(Resampling, {
    outputToVoxel: createVoxelTransform(grid, study),
    tapCounts,
    startSlice: 0,
    sliceDims: [columnCount, rowCount],
    mapping: [mapping.offset, mapping.scale, mapping.min, mapping.max],
  });
  const pipeline = getPipeline(root)
    .with(volume.bindGroup)
    .with(root.createBindGroup(layout, { resampling, values }));
  const resampleBatch = async (startSlice: number, count: number): Promise<void> => {
    resampling.patch({ startSlice });
    pipeline.dispatchWorkgroups(
      Math.ceil(columnCount / WORKGROUP_SIZE),
      Math.ceil(rowCount / WORKGROUP_SIZE),
      count,
    );
    const byteLength = sliceLength * count * Float32Array.BYTES_PER_ELEMENT;
    const bytes = await readBuffer(root, root.unwrap(values), byteLength);
    result.set(new Float32Array(bytes), startSlice * sliceLength);
  };
  try {
    await submitInBatches(root, { itemCount: sliceCount, batchSize }, resampleBatch, jobOptions);
    return result;
  } finally {
    values.destroy();
    resampling.buffer.destroy();
  }
}
