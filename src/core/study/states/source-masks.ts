/**
 * Resampling to a reduced-resolution study drops detail. A resampled mask is therefore saved as the
 * mask that it came from, with only the edited regions replaced.
 */
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { dilateMask } from "@/core/mask/dilate-mask";
import type { Mask } from "@/core/mask/mask";
import { intersectMasks, subtractMasks, uniteMasks } from "@/core/mask/mask-operations";
import { resampleMask } from "@/core/mask/resample-mask";

interface Resampling {
  readonly sourceMask: Mask;
  readonly resampledMask: Mask;
}

/** Each resampled mask has a `grid` object of its own, which its edited copies share. */
const resamplingByGrid = new WeakMap<VoxelGrid, Resampling>();
const storedMaskCache = new WeakMap<Mask, Mask>();

export async function resampleSourceMask(sourceMask: Mask, grid: VoxelGrid): Promise<Mask> {
  const resampledMask = await resampleMask(sourceMask, grid);
  if (resampledMask !== sourceMask) storedMaskCache.set(resampledMask, sourceMask);
  if (countVoxels(sourceMask.grid) > countVoxels(grid)) {
    resamplingByGrid.set(resampledMask.grid, { sourceMask, resampledMask });
  }
  return resampledMask;
}

async function applyEdits(
  { sourceMask, resampledMask }: Resampling,
  editedMask: Mask,
): Promise<Mask> {
  const changedVoxels = await uniteMasks(
    await subtractMasks(editedMask, resampledMask),
    await subtractMasks(resampledMask, editedMask),
  );
  // Without the margin, erasing a part would leave the rim that `resampledMask` did not show.
  const editedRegion = await dilateMask(changedVoxels);
  const replacementVoxels = await intersectMasks(editedMask, editedRegion);
  return uniteMasks(
    await subtractMasks(sourceMask, await resampleMask(editedRegion, sourceMask.grid)),
    await resampleMask(replacementVoxels, sourceMask.grid),
  );
}

/** Returns what a state stores for `mask`. */
export async function computeStoredMask(mask: Mask): Promise<Mask> {
  const resampling = resamplingByGrid.get(mask.grid);
  if (resampling && !storedMaskCache.has(mask)) {
    storedMaskCache.set(mask, await applyEdits(resampling, mask));
  }
  return storedMaskCache.get(mask) ?? mask;
}
