import { d, std, tgpu, type TgpuBindGroup } from "typegpu";
import { convertPatientToVoxel } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { defineGridKernel, dispatchGrid } from "@/core/gpu/passes";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { waitUntilResumed } from "@/core/gpu/submissions";
import type { Prediction } from "@/core/inference/model-session";
import {
  runWithMapBinding,
  sampleProbabilities,
  type ProbabilityMap,
} from "@/core/inference/probability-map";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { TILE_MARGIN } from "./tiling";

/** Below this probability in the prior, a prediction is scaled down in proportion. */
const FULL_SUPPORT_PROBABILITY = 0.2;
/** Divides the depth of every core. `writeBuffer` copies at once, so a whole tile is a long task. */
const SLAB_DEPTH = 8;

const Slab = d.struct({ start: d.vec3i, sliceDims: d.vec2u });

const layout = tgpu.bindGroupLayout({
  slab: { uniform: Slab },
  values: { storage: d.arrayOf(d.vec4f) },
  map: { storageTexture: d.textureStorage3d("rgba8unorm") },
});

const storeCore = defineGridKernel(({ id }) => {
  "use gpu";
  const slabIndex = id.add(d.vec3u(TILE_MARGIN, TILE_MARGIN, 0));
  const mapIndex = d.vec3u(d.vec3i(slabIndex).add(layout.$.slab.start));
  if (std.any(std.ge(mapIndex, std.textureDimensions(layout.$.map)))) {
    return;
  }
  const dims = layout.$.slab.sliceDims;
  const value = layout.$.values[slabIndex.x + dims.x * (slabIndex.y + dims.y * slabIndex.z)];
  const prior = sampleProbabilities(d.vec3f(mapIndex));
  const support = std.saturate(prior.div(FULL_SUPPORT_PROBABILITY));
  std.textureStore(layout.$.map, mapIndex, value.mul(support));
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: storeCore }));

/** Writes the core of a tile to `map`, suppressing each channel where `prior` rules it out. */
export async function storeTile(
  map: ProbabilityMap,
  prior: ProbabilityMap,
  { grid: tile, probabilities }: Prediction,
): Promise<void> {
  const { root } = map;
  await compilePipelines([getPipeline(root)]);
  const [width, height, depth] = tile.dims;
  const [x, y, z] = convertPatientToVoxel(map.grid, tile.originMm).map(Math.round);
  const sliceLength = 4 * width * height;
  const slabCounts = [width - 2 * TILE_MARGIN, height - 2 * TILE_MARGIN, SLAB_DEPTH];
  const slab = root.createUniform(Slab);
  const values = root
    .createBuffer(d.arrayOf(d.vec4f, width * height * SLAB_DEPTH))
    .$usage("storage");
  const bindGroup = root.createBindGroup(layout, { slab, values, map: map.view });
  const yieldIfDue = createTimeSlicer();

  async function storeSlabs(priorBindGroup: TgpuBindGroup): Promise<void> {
    for (let slice = TILE_MARGIN; slice < depth - TILE_MARGIN; slice += SLAB_DEPTH) {
      await yieldIfDue();
      await waitUntilResumed(root);
      slab.write({ start: [x, y, z + slice], sliceDims: [width, height] });
      const slabValues = probabilities.subarray(
        slice * sliceLength,
        (slice + SLAB_DEPTH) * sliceLength,
      );
      root.device.queue.writeBuffer(root.unwrap(values), 0, slabValues);
      const encoder = root.createCommandEncoder();
      dispatchGrid(encoder, getPipeline(root), [bindGroup, priorBindGroup], slabCounts);
      encoder.submit();
    }
  }

  try {
    await runWithMapBinding(prior, map.grid, storeSlabs);
  } finally {
    slab.buffer.destroy();
    values.destroy();
  }
}
