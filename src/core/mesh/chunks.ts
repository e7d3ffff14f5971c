/**
 * A chunk is a cube of 32 samples a side, so that a row of samples is one word. Neighboring chunks
 * share a layer of samples, and the first chunk starts one sample before the grid, which closes the
 * surface at the edge of the scan.
 */
import type { Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { getBlockCounts, getBlockIndex, getBlockKey, MASK_BLOCK_SIZE } from "@/core/mask/mask";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { FILTER_RADIUS } from "./mask-crossing";

export const CHUNK_SAMPLE_COUNT = 32;
export const CHUNK_CELL_COUNT = CHUNK_SAMPLE_COUNT - 1;

/** More chunks than the longest side of a study has, so that a key needs no grid. */
const KEY_COUNTS: Vec3 = [128, 128, 128];

/** Returns the voxel index of the chunk's first sample. */
export function getChunkOrigin(chunkKey: number, stride: number): [number, number, number] {
  const [x, y, z] = getBlockIndex(KEY_COUNTS, chunkKey).map(
    (chunkIndex) => (chunkIndex * CHUNK_CELL_COUNT - 1) * stride,
  );
  return [x, y, z];
}

/** Returns the first and last chunk on one axis whose vertices read the block at `blockIndex`. */
function getChunkRange(blockIndex: number, stride: number): readonly [number, number] {
  const firstSample = (blockIndex * MASK_BLOCK_SIZE - FILTER_RADIUS) / stride + 1;
  const lastSample = ((blockIndex + 1) * MASK_BLOCK_SIZE - 1 + FILTER_RADIUS) / stride + 1;
  return [
    Math.max(Math.ceil(firstSample / CHUNK_CELL_COUNT) - 1, 0),
    Math.floor(lastSample / CHUNK_CELL_COUNT),
  ];
}

/** Returns the keys of the chunks whose triangles depend on the given mask blocks. */
export async function listDependentChunks(
  grid: VoxelGrid,
  blockKeys: Iterable<number>,
  stride: number,
): Promise<number[]> {
  const blockCounts = getBlockCounts(grid);
  const yieldIfDue = createTimeSlicer();
  const chunkKeys = new Set<number>();
  for (const blockKey of blockKeys) {
    const [rangeX, rangeY, rangeZ] = getBlockIndex(blockCounts, blockKey).map((blockIndex) =>
      getChunkRange(blockIndex, stride),
    );
    for (let z = rangeZ[0]; z <= rangeZ[1]; z++) {
      for (let y = rangeY[0]; y <= rangeY[1]; y++) {
        for (let x = rangeX[0]; x <= rangeX[1]; x++)
          chunkKeys.add(getBlockKey(KEY_COUNTS, [x, y, z]));
      }
    }
    await yieldIfDue();
  }
  return [...chunkKeys];
}
