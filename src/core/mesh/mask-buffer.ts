/** A read-only copy of a mask from which kernels load many voxels of a row at once. */
import { d, std, tgpu, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import { countVoxels } from "@/core/geometry/voxel-grid";
import {
  getBlockCounts,
  MASK_BLOCK_SIZE,
  MASK_BLOCK_WORD_COUNT,
  type Mask,
} from "@/core/mask/mask";
import { createTimeSlicer } from "@/core/tasks/time-slicer";

interface MaskBuffer {
  readonly bindGroup: TgpuBindGroup;
  destroy(): void;
}

const BLOCKS_PER_UPLOAD = 256;
/** Slot 0 stays empty and stands for every absent block. */
const FIRST_SLOT = 1;

const layout = tgpu.bindGroupLayout({
  blockCounts: { uniform: d.vec3u },
  slots: { storage: d.arrayOf(d.u32) },
  words: { storage: d.arrayOf(d.u32) },
});

const loadWord = tgpu.fn(
  [d.vec3u],
  d.u32,
)((voxelIndex) => {
  "use gpu";
  const counts = layout.$.blockCounts;
  const block = voxelIndex.div(MASK_BLOCK_SIZE);
  if (std.any(std.ge(block, counts))) {
    return 0;
  }
  const slot = layout.$.slots[block.x + counts.x * (block.y + counts.y * block.z)];
  const row = voxelIndex.yz.mod(MASK_BLOCK_SIZE);
  return layout.$.words[slot * MASK_BLOCK_WORD_COUNT + row.x + MASK_BLOCK_SIZE * row.y];
});

/** Returns `bitCount` (1 to 32) voxels of a row, from `startVoxel` on. Outside the grid they are 0. */
export const loadMaskBits = tgpu.fn(
  [d.vec3i, d.u32],
  d.u32,
)((startVoxel, bitCount) => {
  "use gpu";
  // A negative index wraps to a large one, which is outside the grid too.
  const start = d.vec3u(startVoxel);
  const shift = start.x % MASK_BLOCK_SIZE;
  let bits = loadWord(start) >>> shift;
  if (shift + bitCount > MASK_BLOCK_SIZE) {
    bits |= loadWord(start.add(d.vec3u(MASK_BLOCK_SIZE, 0, 0))) << (MASK_BLOCK_SIZE - shift);
  }
  return bits & (~d.u32(0) >>> (MASK_BLOCK_SIZE - bitCount));
});

export async function uploadMask(root: TgpuRoot, mask: Mask): Promise<MaskBuffer> {
  const entries = [...mask.blocks];
  const slotByKey = new Uint32Array(countVoxels({ dims: getBlockCounts(mask.grid) }));
  const wordCount = (FIRST_SLOT + entries.length) * MASK_BLOCK_WORD_COUNT;
  const words = root.createBuffer(d.arrayOf(d.u32, wordCount)).$usage("storage");
  const yieldIfDue = createTimeSlicer();
  for (let startIndex = 0; startIndex < entries.length; startIndex += BLOCKS_PER_UPLOAD) {
    const batch = entries.slice(startIndex, startIndex + BLOCKS_PER_UPLOAD);
    const batchWords = new Uint32Array(batch.length * MASK_BLOCK_WORD_COUNT);
    batch.forEach(([blockKey, block], index) => {
      slotByKey[blockKey] = FIRST_SLOT + startIndex + index;
      batchWords.set(block, index * MASK_BLOCK_WORD_COUNT);
    });
    const wordOffset = (FIRST_SLOT + startIndex) * MASK_BLOCK_WORD_COUNT;
    const byteOffset = wordOffset * Uint32Array.BYTES_PER_ELEMENT;
    root.device.queue.writeBuffer(root.unwrap(words), byteOffset, batchWords);
    await yieldIfDue();
  }
  const blockCounts = root.createBuffer(d.vec3u, getBlockCounts(mask.grid)).$usage("uniform");
  const slots = root.createBuffer(d.arrayOf(d.u32, slotByKey.length), slotByKey).$usage("storage");
  return {
    bindGroup: root.createBindGroup(layout, { blockCounts, slots, words }),
    destroy: () => [blockCounts, slots, words].forEach((buffer) => buffer.destroy()),
  };
}
