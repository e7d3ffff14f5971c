import { findLowestBit } from "./bits";
import { getBlockCounts, getWordIndex, MASK_BLOCK_SIZE, type Mask } from "./mask";

/**
 * Returns a function that lists the runs of row (`y`, `z`) as ascending pairs of x indices: each
 * run's inclusive start, then its exclusive end.
 */
export function createRunReader(mask: Mask): (y: number, z: number) => number[] {
  const [blockCountX, blockCountY] = getBlockCounts(mask.grid);
  return (y, z) => {
    const rowKey =
      blockCountX *
      (Math.floor(y / MASK_BLOCK_SIZE) + blockCountY * Math.floor(z / MASK_BLOCK_SIZE));
    const wordIndex = getWordIndex(y, z);
    const runBounds: number[] = [];
    let previousBit = 0;
    for (let blockX = 0; blockX < blockCountX; blockX++) {
      const word = mask.blocks.get(rowKey + blockX)?.[wordIndex] ?? 0;
      // A set bit marks a voxel that differs from the voxel before it.
      let transitions = word ^ ((word << 1) | previousBit);
      previousBit = word >>> 31;
      while (transitions !== 0) {
        runBounds.push(blockX * MASK_BLOCK_SIZE + findLowestBit(transitions));
        transitions &= transitions - 1;
      }
    }
    if (previousBit === 1) runBounds.push(blockCountX * MASK_BLOCK_SIZE);
    return runBounds;
  };
}
