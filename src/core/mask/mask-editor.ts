import { getBlockCounts, MASK_BLOCK_WORD_COUNT, type Mask, type MaskBlock } from "./mask";

export interface EditOptions {
  readonly operation: "paint" | "erase";
  /** When given, only its voxels change. It has the grid of the edited mask. */
  readonly limitMask?: Mask | null;
}

export interface MaskEditor {
  /** Edits voxels `startX` to `endX` (exclusive) of row (`y`, `z`), which are all in the grid. */
  editSpan(y: number, z: number, startX: number, endX: number): void;
  /** Returns the result, which is the source mask itself when no voxel changed. Call it last. */
  getMask(): Mask;
}

/** Edits a copy of `source` a word at a time, and copies a block only when it changes. */
export function createMaskEditor(source: Mask, { operation, limitMask }: EditOptions): MaskEditor {
  const [blockCountX, blockCountY] = getBlockCounts(source.grid);
  const isPainting = operation === "paint";
  const changedBlocks = new Map<number, MaskBlock>();

  function editWord(blockKey: number, wordIndex: number, spanBits: number): void {
    const bits = limitMask
      ? spanBits & (limitMask.blocks.get(blockKey)?.[wordIndex] ?? 0)
      : spanBits;
    let changedBlock = changedBlocks.get(blockKey);
    const block = changedBlock ?? source.blocks.get(blockKey);
    const word = block ? block[wordIndex] | 0 : 0;
    const editedWord = isPainting ? word | bits : word & ~bits;
    if (editedWord === word) return;
    if (!changedBlock) {
      changedBlock = block ? block.slice() : new Uint32Array(MASK_BLOCK_WORD_COUNT);
      changedBlocks.set(blockKey, changedBlock);
    }
    changedBlock[wordIndex] = editedWord;
  }

  // This runs for every row of a brush stroke, so it divides by the block size with shifts.
  function editSpan(y: number, z: number, startX: number, endX: number): void {
    const rowKey = blockCountX * ((y >> 5) + blockCountY * (z >> 5));
    const wordIndex = (y & 31) | ((z & 31) << 5);
    for (let x = startX; x < endX; x = (x | 31) + 1) {
      const lastBit = endX > (x | 31) ? 31 : (endX - 1) & 31;
      editWord(rowKey + (x >> 5), wordIndex, (-1 << (x & 31)) & ~(-2 << lastBit));
    }
  }

  function getMask(): Mask {
    if (changedBlocks.size === 0) return source;
    const blocks = new Map(source.blocks);
    changedBlocks.forEach((block, blockKey) => {
      if (isPainting || block.some(Boolean)) blocks.set(blockKey, block);
      else blocks.delete(blockKey);
    });
    return { grid: source.grid, blocks };
  }

  return { editSpan, getMask };
}
