import type { VoxelBox } from "@/core/rendering/view-spec";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { getBlockSummary } from "./block-summary";
import { getBlockCounts, getBlockIndex, isMaskEmpty, MASK_BLOCK_SIZE, type Mask } from "./mask";

/** Summarizes every block in time slices, after which the functions below return at once. */
export async function cacheMaskStatistics(mask: Mask, signal?: AbortSignal): Promise<Mask> {
  const yieldIfDue = createTimeSlicer(signal);
  for (const block of mask.blocks.values()) {
    getBlockSummary(block);
    await yieldIfDue();
  }
  return mask;
}

export function countMaskVoxels(mask: Mask): number {
  let voxelCount = 0;
  for (const block of mask.blocks.values()) voxelCount += getBlockSummary(block).voxelCount;
  return voxelCount;
}

export function computeMaskVolumeMm3(mask: Mask): number {
  const { spacingMm } = mask.grid;
  return countMaskVoxels(mask) * spacingMm[0] * spacingMm[1] * spacingMm[2];
}

/** Returns the smallest box that contains every voxel of `mask`, or null when it is empty. */
export function computeMaskBounds(mask: Mask): VoxelBox | null {
  if (isMaskEmpty(mask)) return null;
  const blockCounts = getBlockCounts(mask.grid);
  const start: [number, number, number] = [Infinity, Infinity, Infinity];
  const end: [number, number, number] = [0, 0, 0];
  mask.blocks.forEach((block, blockKey) => {
    const blockIndex = getBlockIndex(blockCounts, blockKey);
    const summary = getBlockSummary(block);
    for (let axis = 0; axis < 3; axis++) {
      const blockOrigin = blockIndex[axis] * MASK_BLOCK_SIZE;
      start[axis] = Math.min(start[axis], blockOrigin + summary.start[axis]);
      end[axis] = Math.max(end[axis], blockOrigin + summary.end[axis]);
    }
  });
  return { start, end };
}
