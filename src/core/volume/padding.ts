import type { IntensityCount } from "./intensity-counts";

const MIN_DETECTED_EDGE_SHARE = 0.25;
const MIN_DECLARED_EDGE_SHARE = 0.02;
/** Noise makes neighboring intensities about equally frequent; padding has no such rival. */
const MIN_RATIO_TO_RUNNER_UP = 2.5;

/**
 * Returns the intensity that fills the volume outside the scanner's field of view, or null.
 * A field of view is round, so padding covers the edges of the volume's box. It need not be the
 * lowest intensity, and `declaredIntensity` counts only when it occurs on those edges.
 */
export function detectPaddingIntensity(
  counts: readonly IntensityCount[],
  declaredIntensity: number | null,
): number | null {
  const edgeBins = counts
    .filter(({ edgeCount }) => edgeCount > 0)
    .sort((a, b) => b.edgeCount - a.edgeCount);
  if (counts.length < 2 || edgeBins.length === 0) return null;

  const totalEdgeCount = edgeBins.reduce((sum, { edgeCount }) => sum + edgeCount, 0);
  const minDetectedCount = Math.max(
    totalEdgeCount * MIN_DETECTED_EDGE_SHARE,
    (edgeBins.at(1)?.edgeCount ?? 0) * MIN_RATIO_TO_RUNNER_UP,
  );
  if (edgeBins[0].edgeCount >= minDetectedCount) return edgeBins[0].intensity;

  const declaredBin = edgeBins.find(({ intensity }) => intensity === declaredIntensity);
  const declaredShare = (declaredBin?.edgeCount ?? 0) / totalEdgeCount;
  return declaredShare >= MIN_DECLARED_EDGE_SHARE ? declaredIntensity : null;
}
