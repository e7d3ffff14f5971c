import type { IntensityCount } from "./intensity-counts";

const MIN_CLIPPED_SAMPLE_COUNT = 12;
const MIN_RATIO_TO_NEXT_LOWER = 3;

/** Returns the highest intensity when denser voxels pile up at it, or null. `counts` ascends. */
export function detectClippingIntensity(counts: readonly IntensityCount[]): number | null {
  if (counts.length < 2) return null;
  const [nextLower, highest] = counts.slice(-2);
  const minCount = Math.max(MIN_CLIPPED_SAMPLE_COUNT, nextLower.count * MIN_RATIO_TO_NEXT_LOWER);
  return highest.count >= minCount ? highest.intensity : null;
}
