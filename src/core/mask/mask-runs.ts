import { findLowestBit } from "./bits";
import { getBlockCounts, MASK_BLOCK_SIZE, type Mask, type MaskBlock } from "./mask";

/** Consecutive blocks along x, from the first one that has voxels to the last. */
interface BlockRow {
  readonly startX: number;
  readonly blocks: readonly (MaskBlock | undefined)[];
}

function collectBlockRow(mask: Mask, rowIndex: number): BlockRow {
  const [blockCountX] = getBlockCounts(mask.grid);
  const blocks = Array.from({ length: blockCountX }, (_, blockX) =>
    mask.blocks.get(rowIndex * blockCountX + blockX),
  );
  const occupiedFlags = blocks.map(Boolean);
  const startIndex = occupiedFlags.indexOf(true);
  return {
    startX: startIndex * MASK_BLOCK_SIZE,
    blocks: blocks.slice(startIndex, occupiedFlags.lastIndexOf(true) + 1),
  };
}

/**
 * Returns a function that lists the runs of row (`y`, `z`) as ascending pairs of x indices: each
 * run's inclusive start, then its exclusive end.
 */
export function createRunReader(mask: Mask): (y: number, z: number) => number[] {
  const [, blockCountY, blockCountZ] = getBlockCounts(mask.grid);
  const blockRows = new Array<BlockRow | undefined>(blockCountY * blockCountZ);
  // This runs for every row of a mask, so it divides by the block size with shifts.
  return (y, z) => {
    const rowIndex = (y >> 5) + blockCountY * (z >> 5);
    const { startX, blocks } = (blockRows[rowIndex] ??= collectBlockRow(mask, rowIndex));
    const wordIndex = (y & 31) | ((z & 31) << 5);
    const runBounds: number[] = [];
    let previousBit = 0;
    for (let index = 0; index < blocks.length; index++) {
      const word = blocks[index]?.[wordIndex] ?? 0;
      // A set bit marks a voxel that differs from the voxel before it.
      let transitions = word ^ ((word << 1) | previousBit);
      previousBit = word >>> 31;
      while (transitions !== 0) {
        runBounds.push(startX + index * MASK_BLOCK_SIZE + findLowestBit(transitions));
        transitions &= transitions - 1;
      }
    }
    if (previousBit === 1) runBounds.push(startX + blocks.length * MASK_BLOCK_SIZE);
    return runBounds;
  };
}
