import { computeMean } from "@/core/geometry/mean";
import type { IntensityCount } from "./intensity-counts";
import { findShortestInterval } from "./shortest-interval";

/** Typical intensities in one scan, in ascending order. CBCT gray values have no fixed scale. */
export interface TissueLevels {
  readonly air: number;
  readonly softTissue: number;
  readonly bone: number;
  readonly enamel: number;
}

export type ThresholdPreset = "softTissue" | "bone" | "teeth";

const QUANTILE_COUNT = 1000;
const AIR_QUANTILE = 0.005;
/** Metal lies above this quantile and would pull every mean toward itself. */
const METAL_QUANTILE = 0.99;
/** The shares of the intensity range, from its low end, within which air and soft tissue lie. */
const AIR_RANGE_SHARE = 0.12;
const SOFT_TISSUE_RANGE_SHARE = 0.57;
const MODE_SAMPLE_SHARE = 0.4;
const THRESHOLD_ITERATION_COUNT = 12;
const ENAMEL_QUANTILE_OF_HARD_TISSUE = 0.97;
/** Enamel's contrast to soft tissue over bone's. Anything denser is a restoration. */
const MAX_ENAMEL_CONTRAST_RATIO = 1.8;
/** With fewer intensities a volume has no noise and no blur, so its padding is its only air. */
const MIN_ACQUIRED_INTENSITY_COUNT = 32;

/** Returns `QUANTILE_COUNT` ascending intensities, each standing for the same number of voxels. */
function computeQuantiles(counts: readonly IntensityCount[]): number[] {
  const totalCount = counts.reduce((sum, { count }) => sum + count, 0);
  const quantiles: number[] = [];
  let cumulativeCount = 0;
  for (const { intensity, count } of counts) {
    cumulativeCount += count;
    const length = Math.round((cumulativeCount / totalCount) * QUANTILE_COUNT);
    while (quantiles.length < length) quantiles.push(intensity);
  }
  return quantiles;
}

function getQuantile(sortedValues: readonly number[], fraction: number): number {
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}

/** Returns the mean of the shortest interval that holds `MODE_SAMPLE_SHARE` of the values. */
function findMode(sortedValues: readonly number[]): number {
  const [low, high] = findShortestInterval(sortedValues, MODE_SAMPLE_SHARE);
  return computeMean(sortedValues.filter((value) => value >= low && value <= high));
}

/** Splits the values into two clusters (Ridler and Calvard's method) and returns the upper one. */
function selectUpperCluster(sortedValues: readonly number[], maxValue: number): number[] {
  const values = sortedValues.map((value) => Math.min(value, maxValue));
  let threshold = (sortedValues[0] + maxValue) / 2;
  for (let iteration = 0; iteration < THRESHOLD_ITERATION_COUNT; iteration++) {
    const split = values.findIndex((value) => value >= threshold);
    if (split <= 0) break;
    const lowerMean = computeMean(values.slice(0, split));
    threshold = (lowerMean + computeMean(values.slice(split))) / 2;
  }
  return sortedValues.filter((value) => value >= threshold);
}

/** Soft tissue is the mode above air. Where that mode is bone, the scan has no air. */
function findSoftTissue(quantiles: readonly number[], air: number, highIntensity: number): number {
  const range = highIntensity - air;
  const mode = findMode(
    quantiles.filter((intensity) => intensity >= air + AIR_RANGE_SHARE * range),
  );
  if (mode <= air + SOFT_TISSUE_RANGE_SHARE * range) return mode;
  return findMode([air, ...quantiles.filter((intensity) => intensity < (air + mode) / 2)]);
}

/** `counts` is ascending, not empty, and excludes padding. */
export function estimateTissueLevels(
  counts: readonly IntensityCount[],
  paddingIntensity: number | null,
): TissueLevels {
  const quantiles = computeQuantiles(counts);
  const lowIntensity = getQuantile(quantiles, AIR_QUANTILE);
  const highIntensity = getQuantile(quantiles, METAL_QUANTILE);
  const isAcquired = counts.length >= MIN_ACQUIRED_INTENSITY_COUNT;
  const air = isAcquired ? lowIntensity : Math.min(lowIntensity, paddingIntensity ?? Infinity);

  const softTissue = findSoftTissue(quantiles, air, highIntensity);
  const denseQuantiles = quantiles.filter((intensity) => intensity >= softTissue);
  const hardTissue = selectUpperCluster(denseQuantiles, highIntensity);
  const bone = Math.max(getQuantile(hardTissue, 0.5), softTissue + 1);
  const enamel = Math.min(
    Math.max(getQuantile(hardTissue, ENAMEL_QUANTILE_OF_HARD_TISSUE), bone),
    softTissue + MAX_ENAMEL_CONTRAST_RATIO * (bone - softTissue),
  );
  return { air, softTissue, bone, enamel };
}

/** Returns the intensity that is `contrast` times as far above soft tissue as bone is. */
export function convertContrastToIntensity(levels: TissueLevels, contrast: number): number {
  return levels.softTissue + contrast * (levels.bone - levels.softTissue);
}

export function convertIntensityToContrast(levels: TissueLevels, intensity: number): number {
  return (intensity - levels.softTissue) / (levels.bone - levels.softTissue);
}

export function getPresetThreshold(levels: TissueLevels, preset: ThresholdPreset): number {
  switch (preset) {
    case "softTissue":
      return (levels.air + levels.softTissue) / 2;
    case "bone":
      return convertContrastToIntensity(levels, 0.52);
    case "teeth":
      return levels.bone + 0.3 * (levels.enamel - levels.bone);
  }
}
