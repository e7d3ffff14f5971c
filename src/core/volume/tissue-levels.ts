import type { IntensityCount } from "./intensity-counts";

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
/** The share of the intensity range, from its low end, that air and its noise occupy. */
const AIR_RANGE_SHARE = 0.12;
const MODE_SAMPLE_SHARE = 0.4;
const THRESHOLD_ITERATION_COUNT = 12;
const ENAMEL_QUANTILE_OF_HARD_TISSUE = 0.97;
/** Enamel's contrast to soft tissue over bone's. Anything denser is a restoration. */
const MAX_ENAMEL_CONTRAST_RATIO = 2.1;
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

/** Returns the middle of the shortest interval that holds `MODE_SAMPLE_SHARE` of the values. */
function findMode(sortedValues: readonly number[]): number {
  const span = Math.floor(sortedValues.length * MODE_SAMPLE_SHARE);
  const widths = sortedValues.slice(span).map((value, index) => value - sortedValues[index]);
  const start = widths.indexOf(Math.min(...widths));
  return (sortedValues[start] + sortedValues[start + span]) / 2;
}

/** Splits the values into two clusters (Ridler and Calvard's method) and returns the upper one. */
function selectUpperCluster(sortedValues: readonly number[], maxValue: number): number[] {
  const computeMean = (values: readonly number[]): number =>
    values.reduce((sum, value) => sum + Math.min(value, maxValue), 0) / values.length;
  let threshold = (sortedValues[0] + maxValue) / 2;
  for (let iteration = 0; iteration < THRESHOLD_ITERATION_COUNT; iteration++) {
    const split = sortedValues.findIndex((value) => value >= threshold);
    if (split <= 0) break;
    const lowerMean = computeMean(sortedValues.slice(0, split));
    threshold = (lowerMean + computeMean(sortedValues.slice(split))) / 2;
  }
  return sortedValues.filter((value) => value >= threshold);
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

  const maxAirIntensity = air + AIR_RANGE_SHARE * (highIntensity - air);
  const mode = findMode(quantiles.filter((intensity) => intensity >= maxAirIntensity));
  // Where nothing is denser than the mode, the volume has one material, and that is its bone.
  const softTissue = mode < highIntensity ? mode : air;
  const denseQuantiles = quantiles.filter((intensity) => intensity >= mode);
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

export function getPresetThreshold(levels: TissueLevels, preset: ThresholdPreset): number {
  switch (preset) {
    case "softTissue":
      return (levels.air + levels.softTissue) / 2;
    case "bone":
      return convertContrastToIntensity(levels, 0.42);
    case "teeth":
      return levels.bone + 0.3 * (levels.enamel - levels.bone);
  }
}
