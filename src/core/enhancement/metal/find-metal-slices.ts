import { d, std, tgpu } from "typegpu";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { defineGridKernel, dispatchGrid } from "@/core/gpu/passes";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { submitInBatches } from "@/core/gpu/submissions";
import type { JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { createVoxelTransform, transformPoint } from "@/core/volume/voxel-transform";
import { getMetalCriteria, isMetalCore, MetalCriteria } from "./metal-criteria";

/** Less than this, such as a thin root filling or one noisy voxel, casts no visible streaks. */
const MIN_CORE_AREA_MM2 = 0.7;
const SLICES_PER_BATCH = 32;

const Search = d.struct({
  gridToVoxel: d.mat4x4f,
  criteria: MetalCriteria,
  sliceDims: d.vec2u,
  startSlice: d.u32,
});

const layout = tgpu.bindGroupLayout({
  search: { uniform: Search },
  coreCounts: { storage: d.arrayOf(d.atomic(d.u32)), access: "mutable" },
});

const countMetalCores = defineGridKernel(({ id }) => {
  "use gpu";
  const search = layout.$.search;
  const gridIndex = d.vec3u(id.xy, id.z + search.startSlice);
  const voxelIndex = transformPoint(search.gridToVoxel, d.vec3f(gridIndex));
  if (std.all(std.lt(id.xy, search.sliceDims)) && isMetalCore(search.criteria, voxelIndex)) {
    std.atomicAdd(layout.$.coreCounts[gridIndex.z], 1);
  }
});

const getPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: countMetalCores }),
);

/** Returns the ascending indices of the slices of `grid` that contain metal. */
export async function findMetalSlices(
  volume: GpuVolume,
  grid: VoxelGrid,
  options: JobOptions,
): Promise<number[]> {
  const { root, study } = volume;
  const [columnCount, rowCount, sliceCount] = grid.dims;
  await compilePipelines([getPipeline(root)]);
  const search = root.createUniform(Search, {
    gridToVoxel: createVoxelTransform(grid, study),
    criteria: getMetalCriteria(volume),
    sliceDims: [columnCount, rowCount],
    startSlice: 0,
  });
  const coreCounts = root.createMutable(d.arrayOf(d.atomic(d.u32), sliceCount));
  const bindGroups = [volume.bindGroup, root.createBindGroup(layout, { search, coreCounts })];
  const searchSlices = (startSlice: number, count: number): void => {
    search.patch({ startSlice });
    const encoder = root.createCommandEncoder();
    dispatchGrid(encoder, getPipeline(root), bindGroups, [columnCount, rowCount, count]);
    encoder.submit();
  };
  try {
    const batching = { itemCount: sliceCount, batchSize: SLICES_PER_BATCH };
    await submitInBatches(root, batching, searchSlices, options);
    const minCount = MIN_CORE_AREA_MM2 / (grid.spacingMm[0] * grid.spacingMm[1]);
    return (await coreCounts.read()).flatMap((count, slice) => (count >= minCount ? [slice] : []));
  } finally {
    search.buffer.destroy();
    coreCounts.buffer.destroy();
  }
}
