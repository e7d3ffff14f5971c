import { filterComponents } from "@/core/mask/connected-components";
import { computeThresholdMask } from "@/core/mask/threshold-mask";
import type { SurfaceSource } from "./surface-source";
import type { ThresholdRegion } from "@/core/rendering/view-spec";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";

/** Smaller than the enamel of the smallest tooth, and larger than most noise and metal streaks. */
export const SMALL_PART_VOLUME_MM3 = 30;
/** The share of the progress that thresholding takes when small parts are removed after it. */
const THRESHOLD_FRACTION = 0.3;

/** Selects the voxels of the General Surface. */
export async function computeSurfaceSource(
  volume: GpuVolume,
  { intensity, cropBox }: ThresholdRegion,
  removesSmallParts: boolean,
  options: JobOptions = {},
): Promise<SurfaceSource> {
  const threshold = { volume, intensity };
  const thresholdOptions = createStageOptions(
    options,
    0,
    removesSmallParts ? THRESHOLD_FRACTION : 1,
  );
  const mask = await computeThresholdMask(
    volume,
    { minIntensity: intensity, cropBox },
    thresholdOptions,
  );
  if (!removesSmallParts) return { mask, threshold };
  const filterOptions = createStageOptions(options, THRESHOLD_FRACTION, 1);
  return {
    mask: await filterComponents(mask, { minVolumeMm3: SMALL_PART_VOLUME_MM3 }, filterOptions),
    threshold,
  };
}
