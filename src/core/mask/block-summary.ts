import type { VoxelBox } from "@/core/rendering/view-spec";
import { countSetBits, findHighestBit, findLowestBit } from "./bits";
import { MASK_BLOCK_SIZE, type MaskBlock } from "./mask";

/** The box is relative to the block, and meaningless when `voxelCount` is 0. */
interface BlockSummary extends VoxelBox {
  readonly voxelCount: number;
}

const summaryCache = new WeakMap<MaskBlock, BlockSummary>();

function computeBlockSummary(block: MaskBlock): BlockSummary {
  let voxelCount = 0;
  let occupiedX = 0;
  let occupiedY = 0;
  let occupiedZ = 0;
  for (let z = 0, wordIndex = 0; z < MASK_BLOCK_SIZE; z++) {
    for (let y = 0; y < MASK_BLOCK_SIZE; y++, wordIndex++) {
      const word = block[wordIndex] | 0;
      if (word === 0) continue;
      voxelCount += word === -1 ? MASK_BLOCK_SIZE : countSetBits(word);
      occupiedX |= word;
      occupiedY |= 1 << y;
      occupiedZ |= 1 << z;
    }
  }
  return {
    voxelCount,
    start: [findLowestBit(occupiedX), findLowestBit(occupiedY), findLowestBit(occupiedZ)],
    end: [
      findHighestBit(occupiedX) + 1,
      findHighestBit(occupiedY) + 1,
      findHighestBit(occupiedZ) + 1,
    ],
  };
}

/**
 * Cached for as long as `block` lives. Jobs that produce a whole mask call this between time slices,
 * so that measuring their result, or an edit of it, takes no long task.
 */
export function getBlockSummary(block: MaskBlock): BlockSummary {
  let summary = summaryCache.get(block);
  if (!summary) {
    summary = computeBlockSummary(block);
    summaryCache.set(block, summary);
  }
  return summary;
}
