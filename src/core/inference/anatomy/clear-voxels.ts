import { d, std, tgpu } from "typegpu";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { defineGridKernel, dispatchGrid } from "@/core/gpu/passes";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { submitInBatches } from "@/core/gpu/submissions";
import type { ProbabilityMap } from "@/core/inference/probability-map";
import {
  getBlockCounts,
  getBlockIndex,
  MASK_BLOCK_SIZE,
  MASK_BLOCK_WORD_COUNT,
  type Mask,
} from "@/core/mask/mask";

const BLOCKS_PER_BATCH = 64;

const BlockIndices = d.arrayOf(d.vec4u, BLOCKS_PER_BATCH);
const BlockWords = d.arrayOf(d.u32, BLOCKS_PER_BATCH * MASK_BLOCK_WORD_COUNT);

const layout = tgpu.bindGroupLayout({
  blockIndices: { storage: BlockIndices },
  words: { storage: BlockWords },
  map: { storageTexture: d.textureStorage3d("rgba8unorm") },
});

/** `id` is a row's y and z within its block, then the block's index in the batch. */
const clearRows = defineGridKernel(({ id }) => {
  "use gpu";
  const blockStart = layout.$.blockIndices[id.z].xyz.mul(MASK_BLOCK_SIZE);
  const word = layout.$.words[id.x + MASK_BLOCK_SIZE * id.y + MASK_BLOCK_WORD_COUNT * id.z];
  for (let bits = word; bits !== 0; bits &= bits - 1) {
    const offset = d.vec3u(std.firstTrailingBit(bits), id.xy);
    std.textureStore(layout.$.map, blockStart.add(offset), d.vec4f());
  }
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: clearRows }));

/** Sets every probability to 0 at the voxels of `mask`, which is on the map's grid. */
export async function clearVoxels({ root, view }: ProbabilityMap, mask: Mask): Promise<void> {
  await compilePipelines([getPipeline(root)]);
  const blocks = [...mask.blocks];
  const blockIndices = root.createBuffer(BlockIndices).$usage("storage");
  const words = root.createBuffer(BlockWords).$usage("storage");
  const bindGroup = root.createBindGroup(layout, { blockIndices, words, map: view });

  function clearBatch(startIndex: number, count: number): void {
    const batchIndices = new Uint32Array(4 * count);
    const batchWords = new Uint32Array(MASK_BLOCK_WORD_COUNT * count);
    blocks.slice(startIndex, startIndex + count).forEach(([blockKey, block], index) => {
      batchIndices.set(getBlockIndex(getBlockCounts(mask.grid), blockKey), 4 * index);
      batchWords.set(block, MASK_BLOCK_WORD_COUNT * index);
    });
    root.device.queue.writeBuffer(root.unwrap(blockIndices), 0, batchIndices);
    root.device.queue.writeBuffer(root.unwrap(words), 0, batchWords);
    const encoder = root.createCommandEncoder();
    dispatchGrid(
      encoder,
      getPipeline(root),
      [bindGroup],
      [MASK_BLOCK_SIZE, MASK_BLOCK_SIZE, count],
    );
    encoder.submit();
  }

  try {
    await submitInBatches(
      root,
      { itemCount: blocks.length, batchSize: BLOCKS_PER_BATCH },
      clearBatch,
    );
  } finally {
    blockIndices.destroy();
    words.destroy();
  }
}
