import { d, std, tgpu } from "typegpu";
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { processInBatches } from "@/core/gpu/submissions";
import type { JobOptions } from "@/core/tasks/job-options";
import { averageOutputVoxel, BoxFilter, planBoxFilter } from "./box-filter";
import type { GpuVolume } from "./gpu-volume";

/** Each output value is `clamp((intensity + offset) * scale, min, max)`. */
export interface IntensityMapping {
  readonly offset: number;
  readonly scale: number;
  readonly min: number;
  readonly max: number;
}

interface ResampleOptions extends JobOptions {
  readonly mapping?: IntensityMapping;
}

const IDENTITY_MAPPING: IntensityMapping = { offset: 0, scale: 1, min: -65536, max: 65536 };
const WORKGROUP_SIZE = 8;

const Resampling = d.struct({
  boxFilter: BoxFilter,
  startSlice: d.u32,
  sliceDims: d.vec2u,
  mapping: d.vec4f,
});

const layout = tgpu.bindGroupLayout({
  resampling: { uniform: Resampling },
  values: { storage: d.arrayOf(d.f32), access: "mutable" },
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
  const outputIndex = id.add(d.vec3u(0, 0, layout.$.resampling.startSlice));
  const intensity = averageOutputVoxel(layout.$.resampling.boxFilter, outputIndex);
  const value = (intensity + mapping.x) * mapping.y;
  const valueIndex = id.x + sliceDims.x * (id.y + sliceDims.y * id.z);
  layout.$.values[valueIndex] = std.clamp(value, mapping.z, mapping.w);
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: resampleSlices }));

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
  const { boxFilter, batchSize } = planBoxFilter(study, grid);
  await getPipeline(root).initAsync();

  const result = new Float32Array(countVoxels(grid));
  const values = root.createBuffer(d.arrayOf(d.f32, sliceLength * batchSize)).$usage("storage");
  const resampling = root.createUniform(Resampling, {
    boxFilter,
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
    await processInBatches(root, { itemCount: sliceCount, batchSize }, resampleBatch, jobOptions);
    return result;
  } finally {
    values.destroy();
    resampling.buffer.destroy();
  }
}
