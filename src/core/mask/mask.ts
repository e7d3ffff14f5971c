import type { VoxelGrid } from "@/core/geometry/voxel-grid";

/** The edge length of a mask block, in voxels. One row of a block is one 32-bit word. */
export const MASK_BLOCK_SIZE = 32;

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
  readonly blocks: ReadonlyMap<number, Uint32Array<ArrayBuffer>>;
}
