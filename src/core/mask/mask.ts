import type { Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";

/** The edge length of a mask block, in voxels. One row of a block is one 32-bit word. */
export const MASK_BLOCK_SIZE = 32;
export const MASK_BLOCK_WORD_COUNT = MASK_BLOCK_SIZE * MASK_BLOCK_SIZE;

export type MaskBlock = Uint32Array<ArrayBuffer>;

/**
 * A sparse, bit-packed, immutable set of voxels. An edit copies only the blocks that it changes, so
 * undo steps share the rest, and a renderer finds changed blocks by identity.
 */
export interface Mask {
  readonly grid: VoxelGrid;
  /**
   * Non-empty blocks, keyed by `blockX + blockCountX * (blockY + blockCountY * blockZ)`. Voxel
   * (x, y, z) of a block is bit `x` of word `y + 32 * z`.
   */
  readonly blocks: ReadonlyMap<number, MaskBlock>;
}

export function createEmptyMask({ dims, spacingMm, originMm, orientation }: VoxelGrid): Mask {
  return { grid: { dims, spacingMm, originMm, orientation }, blocks: new Map() };
}

export function isMaskEmpty(mask: Mask): boolean {
  return mask.blocks.size === 0;
}

export function getBlockCounts({ dims }: VoxelGrid): Vec3 {
  const [countX, countY, countZ] = dims.map((size) => Math.ceil(size / MASK_BLOCK_SIZE));
  return [countX, countY, countZ];
}

export function getBlockKey(blockCounts: Vec3, [blockX, blockY, blockZ]: Vec3): number {
  return blockX + blockCounts[0] * (blockY + blockCounts[1] * blockZ);
}

export function getBlockIndex([countX, countY]: Vec3, blockKey: number): Vec3 {
  return [
    blockKey % countX,
    Math.floor(blockKey / countX) % countY,
    Math.floor(blockKey / (countX * countY)),
  ];
}

/** Returns the index, within its block, of the word that holds row (`y`, `z`) of the grid. */
function getWordIndex(y: number, z: number): number {
  return (y % MASK_BLOCK_SIZE) + MASK_BLOCK_SIZE * (z % MASK_BLOCK_SIZE);
}

/** A fractional `voxelIndex` is rounded; one outside the grid returns false. */
export function hasVoxel({ grid, blocks }: Mask, voxelIndex: Vec3): boolean {
  const [x, y, z] = voxelIndex.map(Math.round);
  if (![x, y, z].every((index, axis) => index >= 0 && index < grid.dims[axis])) return false;
  const [blockX, blockY, blockZ] = [x, y, z].map((index) => Math.floor(index / MASK_BLOCK_SIZE));
  const block = blocks.get(getBlockKey(getBlockCounts(grid), [blockX, blockY, blockZ]));
  return block !== undefined && ((block[getWordIndex(y, z)] >>> (x % MASK_BLOCK_SIZE)) & 1) === 1;
}
