import { getBlockCounts, MASK_BLOCK_WORD_COUNT, type Mask, type MaskBlock } from "./mask";

const EMPTY_BLOCK: MaskBlock = new Uint32Array(MASK_BLOCK_WORD_COUNT);

export interface EditOptions {
  readonly operation: "paint" | "erase";
  /** When given, only its voxels change. It has the grid of the edited mask. */
  readonly limitMask?: Mask | null;
}

export interface MaskEditor {
  /** Edits voxels `startX` to `endX` (exclusive) of row (`y`, `z`), which are all in the grid. */
  readonly editSpan: (y: number, z: number, startX: number, endX: number) => void;
  /** Returns the result, which is the source mask itself when no voxel changed. Call it last. */
  getMask(): Mask;
}

/** Edits a copy of `source` a word at a time, and copies a block only when it changes. */
export function createMaskEditor(source: Mask, { operation, limitMask }: EditOptions): MaskEditor {
  const [blockCountX, blockCountY, blockCountZ] = getBlockCounts(source.grid);
  const isPainting = operation === "paint";
  const changedBlocks = new Map<number, MaskBlock>();
  // By key, filled on first use. Without a JIT, an array is several times faster than a Map.
  const currentBlocks = new Array<MaskBlock | undefined>(blockCountX * blockCountY * blockCountZ);
  const isCopied = new Uint8Array(currentBlocks.length);

  function copyBlock(blockKey: number, block: MaskBlock): MaskBlock {
    const copy = block.slice();
    changedBlocks.set(blockKey, copy);
    currentBlocks[blockKey] = copy;
    isCopied[blockKey] = 1;
    return copy;
  }

  // This runs for every row of a brush stroke, so it divides by the block size with shifts.
  function editSpan(y: number, z: number, startX: number, endX: number): void {
    const wordIndex = (y & 31) | ((z & 31) << 5);
    let blockKey = (startX >> 5) + blockCountX * ((y >> 5) + blockCountY * (z >> 5));
    for (let x = startX; x < endX; blockKey++) {
      // A shift uses only the low five bits of its count.
      let bits = -1 << x;
      x = (x | 31) + 1;
      if (endX < x) bits ^= -1 << endX;
      if (limitMask) bits &= limitMask.blocks.get(blockKey)?.[wordIndex] ?? 0;
      const block = (currentBlocks[blockKey] ??= source.blocks.get(blockKey) ?? EMPTY_BLOCK);
      const word = block[wordIndex];
      const flippedBits = bits & (isPainting ? ~word : word);
      if (flippedBits === 0) continue;
      const changedBlock = isCopied[blockKey] ? block : copyBlock(blockKey, block);
      changedBlock[wordIndex] = word ^ flippedBits;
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
