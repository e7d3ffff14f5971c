/** Gray-value normalization. Keep in step with training/common/normalization.py. */
import { computePercentile, type Histogram } from "@/core/volume/histogram";
import type { IntensityMapping } from "@/core/volume/resample-volume";

const MIN_INPUT_VALUE = -0.45;
const MAX_INPUT_VALUE = 3;
const OUTLIER_FRACTION = 0.01;
/** The share of the intensity range, from its low end, that counts as air. */
const AIR_RANGE_SHARE = 0.2;
const SOFT_TISSUE_FRACTION = 0.3;
const DENSE_BONE_FRACTION = 0.97;

/** Returns the mapping that takes this scan's soft tissue to 0 and its dense bone to 1. */
export function createInputMapping(histogram: Histogram): IntensityMapping {
  const low = computePercentile(histogram, OUTLIER_FRACTION);
  const high = computePercentile(histogram, 1 - OUTLIER_FRACTION);
  const maxAirIntensity = low + AIR_RANGE_SHARE * (high - low);
  const firstTissueBin = (maxAirIntensity - histogram.minIntensity) / histogram.binWidth;
  const counts = histogram.counts.map((count, bin) => (bin < firstTissueBin ? 0 : count));
  const softTissue = computePercentile({ ...histogram, counts }, SOFT_TISSUE_FRACTION);
  const denseBone = computePercentile({ ...histogram, counts }, DENSE_BONE_FRACTION);
  return {
    offset: -softTissue,
    scale: 1 / Math.max(denseBone - softTissue, histogram.binWidth),
    min: MIN_INPUT_VALUE,
    max: MAX_INPUT_VALUE,
  };
}
