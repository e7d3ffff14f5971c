/** Set operations. Both operands have the same grid, and results share unchanged blocks. */
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { getBlockSummary } from "./block-summary";
import type { Mask, MaskBlock } from "./mask";

/** Replaces, in `initialBlocks`, each block that both masks have with their combination. */
async function combineSharedBlocks(
  [first, second]: readonly [Mask, Mask],
  initialBlocks: Iterable<readonly [number, MaskBlock]>,
  combineWords: (firstWord: number, secondWord: number) => number,
): Promise<Mask> {
  const yieldIfDue = createTimeSlicer();
  const blocks = new Map(initialBlocks);
  for (const [blockKey, firstBlock] of first.blocks) {
    const secondBlock = second.blocks.get(blockKey);
    if (!secondBlock) continue;
    const block = firstBlock.map((word, wordIndex) => combineWords(word, secondBlock[wordIndex]));
    if (getBlockSummary(block).voxelCount > 0) blocks.set(blockKey, block);
    else blocks.delete(blockKey);
    await yieldIfDue();
  }
  return { grid: first.grid, blocks };
}

export function uniteMasks(first: Mask, second: Mask): Promise<Mask> {
  return combineSharedBlocks([first, second], [...first.blocks, ...second.blocks], (a, b) => a | b);
}

export function intersectMasks(first: Mask, second: Mask): Promise<Mask> {
  return combineSharedBlocks([first, second], [], (a, b) => a & b);
}

/** Returns the voxels of `first` that are not in `second`. */
export function subtractMasks(first: Mask, second: Mask): Promise<Mask> {
  return combineSharedBlocks([first, second], first.blocks, (a, b) => a & ~b);
}
