import type { Jaw } from "@/core/study/records/primitives";
import { sampleWall, type GuideCurve } from "./guide-curve";
import type { SearchContext } from "./search-context";

/** From the bite toward each jaw, along the superior axis. */
export const JAW_DIRECTIONS = { upper: 1, lower: -1 } as const;

const MIN_CREST_DENSITY = 0.45;
/** Longer than the opposing cusps that cross the bite plane. */
const MIN_CREST_RUN_MM = 6;
/** From the bite plane, beyond the crest of a resorbed ridge. */
const SEARCH_DEPTH_MM = 36;

function findCrestDepthMm(maxima: Float32Array): number {
  let runMm = 0;
  for (let depthMm = 0; depthMm < maxima.length; depthMm++) {
    runMm = maxima[depthMm] >= MIN_CREST_DENSITY ? runMm + 1 : 0;
    if (runMm === MIN_CREST_RUN_MM) return depthMm + 1 - runMm;
  }
  return 0;
}

/**
 * Returns, at each point of a guide in the bite plane, the distance to the jaw's first hard tissue,
 * or 0 when there is none.
 */
export async function findCrestDepthsMm(
  context: SearchContext,
  guide: GuideCurve,
  jaw: Jaw,
): Promise<number[]> {
  const { maxima } = await sampleWall(context, guide, {
    startHeightMm: 0,
    endHeightMm: JAW_DIRECTIONS[jaw] * SEARCH_DEPTH_MM,
  });
  return maxima.map(findCrestDepthMm);
}
