/**
 * Resampling to a reduced-resolution study drops detail. A resampled mask that the user has not
 * edited is therefore saved as the mask that it came from.
 */
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Mask } from "@/core/mask/mask";
import { resampleMask } from "@/core/mask/resample-mask";

const sourceMasks = new WeakMap<Mask, Mask>();

export async function resampleSourceMask(sourceMask: Mask, grid: VoxelGrid): Promise<Mask> {
  const mask = await resampleMask(sourceMask, grid);
  if (mask !== sourceMask) sourceMasks.set(mask, sourceMask);
  return mask;
}

export function getSourceMask(mask: Mask): Mask {
  return sourceMasks.get(mask) ?? mask;
}
