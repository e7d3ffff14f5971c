import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { convertPatientToVoxel, countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { submitInBatches } from "@/core/gpu/submissions";
import {
  runWithMapBinding,
  sampleProbabilities,
  type ProbabilityMap,
} from "@/core/inference/probability-map";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { TILE_MARGIN } from "./tiling";

/** Below this probability in the prior, a prediction is scaled down in proportion. */
const FULL_SUPPORT_PROBABILITY = 0.2;
const WORKGROUP_SIZE = 8;
const VALUES_PER_UPLOAD = 2 ** 19;

interface TilePrediction {
  readonly tile: VoxelGrid;
  /** Four values for each voxel of `tile`. */
  readonly probabilities: Float32Array;
}

const TilePosition = d.struct({ start: d.vec3i, dims: d.vec3u });

const layout = tgpu.bindGroupLayout({
  position: { uniform: TilePosition },
  values: { storage: d.arrayOf(d.vec4f) },
  map: { storageTexture: d.textureStorage3d("rgba8unorm") },
});

const storeCore = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE, WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const tileIndex = id.add(TILE_MARGIN);
  const mapIndex = d.vec3u(d.vec3i(tileIndex).add(layout.$.position.start));
  if (std.any(std.ge(mapIndex, std.textureDimensions(layout.$.map)))) {
    return;
  }
  const dims = layout.$.position.dims;
  const value = layout.$.values[tileIndex.x + dims.x * (tileIndex.y + dims.y * tileIndex.z)];
  const prior = sampleProbabilities(d.vec3f(tileIndex));
  const support = std.saturate(prior.div(FULL_SUPPORT_PROBABILITY));
  std.textureStore(layout.$.map, mapIndex, value.mul(support));
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: storeCore }));

/** `writeBuffer` copies synchronously, so a whole tile at once would be a long task. */
async function uploadValues(
  root: TgpuRoot,
  buffer: GPUBuffer,
  values: Float32Array,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (let startIndex = 0; startIndex < values.length; startIndex += VALUES_PER_UPLOAD) {
    const part = values.subarray(startIndex, startIndex + VALUES_PER_UPLOAD);
    root.device.queue.writeBuffer(buffer, startIndex * values.BYTES_PER_ELEMENT, part);
    await yieldIfDue();
  }
}

/** Writes the core of a tile to `map`, suppressing each channel where `prior` rules it out. */
export async function storeTile(
  map: ProbabilityMap,
  prior: ProbabilityMap,
  { tile, probabilities }: TilePrediction,
): Promise<void> {
  const { root } = map;
  await getPipeline(root).initAsync();
  const [x, y, z] = convertPatientToVoxel(map.grid, tile.originMm).map(Math.round);
  const [coreWidth, coreHeight, coreDepth] = tile.dims.map((size) => size - 2 * TILE_MARGIN);
  const position = root.createUniform(TilePosition, { start: [x, y, z], dims: [...tile.dims] });
  const values = root.createBuffer(d.arrayOf(d.vec4f, countVoxels(tile))).$usage("storage");
  const pipeline = getPipeline(root).with(
    root.createBindGroup(layout, { position, values, map: map.texture.createView() }),
  );
  try {
    await uploadValues(root, root.unwrap(values), probabilities);
    await runWithMapBinding(prior, tile, (priorBindGroup) =>
      submitInBatches(root, { itemCount: 1, batchSize: 1 }, () => {
        pipeline
          .with(priorBindGroup)
          .dispatchWorkgroups(coreWidth / WORKGROUP_SIZE, coreHeight / WORKGROUP_SIZE, coreDepth);
      }),
    );
  } finally {
    position.buffer.destroy();
    values.destroy();
  }
}
