import { d, std, tgpu, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { parseColor } from "@/core/gpu/color";
import {
  getBlockCounts,
  MASK_BLOCK_SIZE,
  MASK_BLOCK_WORD_COUNT,
  type Mask,
  type MaskBlock,
} from "@/core/mask/mask";
import { createVoxelTransform } from "@/core/volume/voxel-transform";
import type { MaskLayer } from "../view-spec";

/** A mask layer on the GPU: a pool of blocks, and a table from block key to pool slot. */
export interface GpuMask {
  /** Fills `maskLayout`. */
  readonly bindGroup: TgpuBindGroup;
  canHold(mask: Mask): boolean;
  /** Uploads only the blocks that differ from those of the previous call. */
  update(layer: MaskLayer): void;
  destroy(): void;
}

const BLOCK_BYTE_LENGTH = MASK_BLOCK_WORD_COUNT * Uint32Array.BYTES_PER_ELEMENT;
/** Slot 0 stays empty and stands for every absent block. */
const EMPTY_SLOT = 0;
/** Room for the blocks that brush strokes add before the pool is reallocated. */
const SPARE_SLOT_COUNT = 64;

const Layer = d.struct({
  studyToMask: d.mat4x4f,
  blockCounts: d.vec3u,
  isDashed: d.u32,
  color: d.vec3f,
  opacity: d.f32,
});

export const maskLayout = tgpu.bindGroupLayout({
  layer: { uniform: Layer },
  slots: { storage: d.arrayOf(d.u32), visibility: ["fragment"] },
  words: { storage: d.arrayOf(d.u32), visibility: ["fragment"] },
});

/** Returns 1 for a voxel in the mask and 0 for any other. */
export const loadMaskVoxel = tgpu.fn(
  [d.vec3i],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const counts = maskLayout.$.layer.blockCounts;
  // A negative index wraps to a large one, so one comparison tests both ends of the grid.
  const block = d.vec3u(voxelIndex).div(MASK_BLOCK_SIZE);
  if (std.any(std.ge(block, counts))) {
    return 0;
  }
  const local = d.vec3u(voxelIndex).sub(block.mul(MASK_BLOCK_SIZE));
  const slot = maskLayout.$.slots[block.x + counts.x * (block.y + counts.y * block.z)];
  const word =
    maskLayout.$.words[slot * MASK_BLOCK_WORD_COUNT + local.y + MASK_BLOCK_SIZE * local.z];
  return d.f32((word >>> local.x) & 1);
});

export function createGpuMask(root: TgpuRoot, study: VoxelGrid, initialMask: Mask): GpuMask {
  const { queue } = root.device;
  const countKeys = (mask: Mask): number => countVoxels({ dims: getBlockCounts(mask.grid) });
  const capacity = initialMask.blocks.size + SPARE_SLOT_COUNT;
  const slotByKey = new Uint32Array(countKeys(initialMask));
  const freeSlots = Array.from({ length: capacity }, (_, index) => index + 1);
  const layer = root.createUniform(Layer);
  const slots = root.createBuffer(d.arrayOf(d.u32, slotByKey.length)).$usage("storage");
  const wordCount = (capacity + 1) * MASK_BLOCK_WORD_COUNT;
  const words = root.createBuffer(d.arrayOf(d.u32, wordCount)).$usage("storage");
  let uploadedLayer: MaskLayer | undefined;

  function uploadChangedBlocks(blocks: ReadonlyMap<number, MaskBlock>): void {
    const uploadedBlocks = uploadedLayer?.mask.blocks;
    uploadedBlocks?.forEach((_, key) => {
      if (blocks.has(key)) return;
      freeSlots.push(slotByKey[key]);
      slotByKey[key] = EMPTY_SLOT;
    });
    blocks.forEach((block, key) => {
      if (uploadedBlocks?.get(key) === block) return;
      if (slotByKey[key] === EMPTY_SLOT) [slotByKey[key]] = freeSlots.splice(-1);
      queue.writeBuffer(root.unwrap(words), slotByKey[key] * BLOCK_BYTE_LENGTH, block);
    });
    queue.writeBuffer(root.unwrap(slots), 0, slotByKey);
  }

  return {
    bindGroup: root.createBindGroup(maskLayout, { layer, slots, words }),
    canHold: (mask) => mask.blocks.size <= capacity && countKeys(mask) <= slotByKey.length,
    update(maskLayer) {
      if (maskLayer === uploadedLayer) return;
      const { mask, color, opacity, isDashed = false } = maskLayer;
      if (mask !== uploadedLayer?.mask) uploadChangedBlocks(mask.blocks);
      layer.write({
        studyToMask: createVoxelTransform(study, mask.grid),
        blockCounts: getBlockCounts(mask.grid),
        isDashed: Number(isDashed),
        color: parseColor(color),
        opacity,
      });
      uploadedLayer = maskLayer;
    },
    destroy() {
      layer.buffer.destroy();
      slots.destroy();
      words.destroy();
    },
  };
}
