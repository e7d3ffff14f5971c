import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { detectClippingIntensity } from "./clipping";
import { createHistogram, type Histogram } from "./histogram";
import type { IntensityCount } from "./intensity-counts";
import { detectPaddingIntensity } from "./padding";
import { estimateTissueLevels, type TissueLevels } from "./tissue-levels";
import type { VoxelFormat } from "./upload-voxels";

export interface VolumeStatistics {
  readonly histogram: Histogram;
  readonly paddingIntensity: number | null;
  /** The intensity at which the scanner cut off denser material, if it did. */
  readonly clippingIntensity: number | null;
  readonly levels: TissueLevels;
}

export async function computeStatistics(
  counts: readonly IntensityCount[],
  { paddingValue, hasInvertedPolarity }: VoxelFormat,
): Promise<VolumeStatistics> {
  const yieldIfDue = createTimeSlicer();
  const paddingIntensity = detectPaddingIntensity(
    counts,
    hasInvertedPolarity && paddingValue !== null ? -paddingValue : paddingValue,
  );
  const tissueCounts = counts.filter(({ intensity }) => intensity !== paddingIntensity);
  await yieldIfDue();
  const levels = estimateTissueLevels(tissueCounts, paddingIntensity);
  await yieldIfDue();
  return {
    histogram: createHistogram(tissueCounts, levels),
    paddingIntensity,
    clippingIntensity: detectClippingIntensity(tissueCounts),
    levels,
  };
}
