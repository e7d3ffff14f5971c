import type { Vec3 } from "@/core/geometry/vector";
import type { VoxelBox } from "@/core/rendering/view-spec";
import { MASK_BLOCK_SIZE } from "./mask";

/** Returns the index of each block that overlaps `box`, x fastest. */
export function listBlockIndices({ start, end }: VoxelBox): Vec3[] {
  const [startX, startY, startZ] = start.map((index) => Math.floor(index / MASK_BLOCK_SIZE));
  const [endX, endY, endZ] = end.map((index) => Math.ceil(index / MASK_BLOCK_SIZE));
  const blockIndices: Vec3[] = [];
  for (let z = startZ; z < endZ; z++) {
    for (let y = startY; y < endY; y++) {
      for (let x = startX; x < endX; x++) blockIndices.push([x, y, z]);
    }
  }
  return blockIndices;
}
