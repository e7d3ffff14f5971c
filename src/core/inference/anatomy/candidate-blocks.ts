import { d, std, tgpu } from "typegpu";
import type { Vec3 } from "@/core/geometry/vector";
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { defineGridKernel, dispatchGrid } from "@/core/gpu/passes";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { processInBatches } from "@/core/gpu/submissions";
import type { ProbabilityMap } from "@/core/inference/probability-map";
import { getBlockCounts, getBlockKey, MASK_BLOCK_SIZE } from "@/core/mask/mask";
import { createVoxelTransform, transformPoint } from "@/core/volume/voxel-transform";

interface BlockSearch {
  readonly grid: VoxelGrid;
  readonly channelIndex: number;
  readonly minProbability: number;
}

const Search = d.struct({
  mapToVoxel: d.mat4x4f,
  blockCounts: d.vec3i,
  channelIndex: d.u32,
  minProbability: d.f32,
});

const layout = tgpu.bindGroupLayout({
  search: { uniform: Search },
  probabilities: { texture: d.texture3d(d.f32) },
  blockFlags: { storage: d.arrayOf(d.atomic(d.u32)), access: "mutable" },
});

/** Interpolation spreads a texel as far as its neighbors, so it flags every block in that reach. */
const flagBlocks = defineGridKernel(({ id }) => {
  "use gpu";
  const search = layout.$.search;
  if (std.any(std.ge(id, std.textureDimensions(layout.$.probabilities)))) {
    return;
  }
  const probabilities = std.textureLoad(layout.$.probabilities, id, 0);
  if (probabilities[search.channelIndex] < search.minProbability) {
    return;
  }
  const center = transformPoint(search.mapToVoxel, d.vec3f(id));
  const reach = std
    .abs(search.mapToVoxel.columns[0])
    .add(std.abs(search.mapToVoxel.columns[1]))
    .add(std.abs(search.mapToVoxel.columns[2])).xyz;
  const counts = search.blockCounts;
  const first = std.max(d.vec3i(center.sub(reach).div(MASK_BLOCK_SIZE)), d.vec3i());
  const last = std.min(d.vec3i(center.add(reach).div(MASK_BLOCK_SIZE)), counts.sub(1));
  for (let z = first.z; z <= last.z; z++) {
    for (let y = first.y; y <= last.y; y++) {
      for (let x = first.x; x <= last.x; x++) {
        std.atomicStore(layout.$.blockFlags[x + counts.x * (y + counts.y * z)], 1);
      }
    }
  }
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: flagBlocks }));

/**
 * Returns a predicate on the mask blocks of `grid`. Where it is false, the channel's interpolated
 * probability is below `minProbability` throughout the block.
 */
export async function findCandidateBlocks(
  map: ProbabilityMap,
  { grid, channelIndex, minProbability }: BlockSearch,
): Promise<(blockIndex: Vec3) => boolean> {
  const { root } = map;
  await compilePipelines([getPipeline(root)]);
  const blockCounts = getBlockCounts(grid);
  const flags = new Uint32Array(countVoxels({ dims: blockCounts }));
  const mapToVoxel = createVoxelTransform(map.grid, grid);
  const search = root.createUniform(Search, {
    mapToVoxel,
    blockCounts,
    channelIndex,
    minProbability,
  });
  const blockFlags = root.createBuffer(d.arrayOf(d.atomic(d.u32), flags.length)).$usage("storage");
  const bindGroup = root.createBindGroup(layout, { search, probabilities: map.view, blockFlags });
  const readFlags = async (): Promise<void> => {
    const encoder = root.createCommandEncoder();
    dispatchGrid(encoder, getPipeline(root), [bindGroup], map.grid.dims);
    encoder.submit();
    flags.set(new Uint32Array(await readBuffer(root, root.unwrap(blockFlags), flags.byteLength)));
  };
  try {
    // As a batch, the kernel waits while the app is in the background.
    await processInBatches(root, { itemCount: 1, batchSize: 1 }, readFlags);
  } finally {
    search.buffer.destroy();
    blockFlags.destroy();
  }
  return (blockIndex) => flags[getBlockKey(blockCounts, blockIndex)] === 1;
}
