import { clampValue } from "@/core/geometry/scalar";
import type { IntensityCount } from "./intensity-counts";
import { convertContrastToIntensity, type TissueLevels } from "./tissue-levels";

/** Bin `i` starts at `minIntensity + i * binWidth`. The end bins include all outliers. */
export interface Histogram {
  readonly minIntensity: number;
  readonly binWidth: number;
  readonly counts: readonly number[];
}

const MAX_BIN_COUNT = 256;
/** Limits of the range as contrasts, so that metal does not squeeze the tissues into a few bins. */
const MIN_CONTRAST = -2;
const MAX_CONTRAST = 3.5;
/** A gap between occupied intensities of up to this many bins is quantization. */
const MAX_QUANTIZATION_BIN_COUNT = 8;

/** `counts` is ascending, not empty, and excludes padding. */
export function createHistogram(
  counts: readonly IntensityCount[],
  levels: TissueLevels,
): Histogram {
  const lowerLimit = Math.min(levels.air, convertContrastToIntensity(levels, MIN_CONTRAST));
  const upperLimit = convertContrastToIntensity(levels, MAX_CONTRAST);
  const minIntensity = Math.max(counts[0].intensity, Math.floor(lowerLimit));
  const range = Math.min(counts[counts.length - 1].intensity, upperLimit) + 1 - minIntensity;
  const binWidth = Math.ceil(range / MAX_BIN_COUNT);
  const binCounts = new Array<number>(Math.ceil(range / binWidth)).fill(0);

  // A coarsely quantized scan would draw as a comb, so each count spreads up to the next intensity.
  counts.forEach(({ intensity, count }, index) => {
    const gap = (counts.at(index + 1)?.intensity ?? Infinity) - intensity;
    const spread = gap <= MAX_QUANTIZATION_BIN_COUNT * binWidth ? gap : 1;
    for (let offset = 0; offset < spread; offset++) {
      const bin = Math.floor((intensity + offset - minIntensity) / binWidth);
      binCounts[clampValue(bin, 0, binCounts.length - 1)] += count / spread;
    }
  });
  return { minIntensity, binWidth, counts: binCounts };
}

/** Returns the end of the last bin. */
export function getMaxIntensity({ minIntensity, binWidth, counts }: Histogram): number {
  return minIntensity + binWidth * counts.length;
}

/** Returns the intensity below which `fraction` (0 to 1) of the voxels lie. */
export function computePercentile(histogram: Histogram, fraction: number): number {
  const { minIntensity, binWidth, counts } = histogram;
  let remainingCount = fraction * counts.reduce((sum, count) => sum + count, 0);
  for (const [bin, count] of counts.entries()) {
    if (count > 0 && remainingCount <= count) {
      return minIntensity + (bin + remainingCount / count) * binWidth;
    }
    remainingCount -= count;
  }
  return getMaxIntensity(histogram);
}
