import { clampValue } from "@/core/geometry/scalar";
import type { SlicePlane } from "@/core/geometry/slice-plane";
import type { Vec2 } from "@/core/geometry/vector";
import { computeDot2, subtractVectors2 } from "@/core/geometry/vector2";
import { sampleWall, type GuideCurve } from "./guide-curve";
import { createFittedPlane, getTiltPrior, listSlopePairs, type PlaneFit } from "./plane-voting";
import { blurProfile, computeMedian, findPeakIndex, listMultiples } from "./profiles";
import type { SearchContext } from "./search-context";

/** How far above and below the guide the bite is sought. */
const MAX_HEIGHT_MM = 56;
/** Over the density of the jaws' cortical bone. */
const ENAMEL_RATIOS = { min: 1.1, max: 1.4 };
const TOOTH_TEXTURE = 0.05;
const CROWN_HEIGHT_MM = 7;
/** Anything this dense is hard tissue, and bounds a gap as well as a tooth does. */
const WALL_DENSITY = 0.6;
const GAP_WEIGHT = 0.35;
const SMOOTHING_RADIUS_MM = 4;
const SLOPE_PAIRS = listSlopePairs(listMultiples(0.04, 0.16), listMultiples(0.05, 0.35));

/**
 * Returns how much each vertical profile differs from the mean of its two neighbors. That is large
 * along a row of teeth, and small along bone however dense it is.
 */
function computeWallTexture(profiles: readonly Float32Array[]): Float32Array[] {
  return profiles.map((profile, row) => {
    const previous = profiles[Math.max(row - 1, 0)];
    const next = profiles[Math.min(row + 1, profiles.length - 1)];
    return profile.map((density, index) => Math.abs(density - (previous[index] + next[index]) / 2));
  });
}

/** Returns how empty each height is between hard tissue above it and below it. */
function measureGaps(maxima: Float32Array): Float32Array {
  const getRunningMaxima = (densities: Float32Array): Float32Array => {
    let maximum = 0;
    return densities.map((density) => (maximum = Math.max(maximum, density)));
  };
  const below = getRunningMaxima(maxima);
  const above = getRunningMaxima(maxima.slice().reverse()).reverse();
  return maxima.map((density, index) =>
    Math.max(Math.min(above[index], below[index], WALL_DENSITY) - density, 0),
  );
}

/** The bite is amid the crowns, or in the gap that missing ones leave. Smooth bone is no crown. */
function scoreBiteHeights(
  maxima: Float32Array,
  textures: Float32Array,
  cortexDensity: number,
): Float32Array {
  const nearbyTextures = blurProfile(textures, CROWN_HEIGHT_MM);
  const scores = measureGaps(maxima).map((gap, index) => {
    const enamel =
      clampValue(maxima[index] / cortexDensity, ENAMEL_RATIOS.min, ENAMEL_RATIOS.max) -
      ENAMEL_RATIOS.min;
    return Math.max(enamel * Math.min(nearbyTextures[index] / TOOTH_TEXTURE, 1), GAP_WEIGHT * gap);
  });
  return blurProfile(blurProfile(scores, CROWN_HEIGHT_MM), SMOOTHING_RADIUS_MM);
}

/** Sums the profiles, each shifted down by its rise. */
function sumProfiles(profiles: readonly Float32Array[], risesMm: readonly number[]): Float32Array {
  const sums = new Float32Array(profiles[0].length);
  profiles.forEach((profile, row) => {
    const shift = Math.round(risesMm[row]);
    const endIndex = sums.length - Math.max(shift, 0);
    for (let index = Math.max(-shift, 0); index < endIndex; index++)
      sums[index] += profile[index + shift];
  });
  return sums;
}

function selectEvenItems<Item>(items: readonly Item[]): Item[] {
  return items.filter((_, index) => index % 2 === 0);
}

/** Returns the plane between the jaws, given a guide that runs along them at any height. */
export async function findBitePlane(
  context: SearchContext,
  guide: GuideCurve,
): Promise<SlicePlane> {
  const { means, maxima } = await sampleWall(context, guide, {
    startHeightMm: -MAX_HEIGHT_MM,
    endHeightMm: MAX_HEIGHT_MM,
  });
  const wallDensities = selectEvenItems(maxima).flatMap((profile) => [
    ...profile.filter((density) => density >= WALL_DENSITY),
  ]);
  const cortexDensity = computeMedian([WALL_DENSITY, ...wallDensities]);
  const textures = selectEvenItems(computeWallTexture(means));
  await context.yieldIfDue();
  const profiles = selectEvenItems(maxima).map((profile, row) =>
    scoreBiteHeights(profile, textures[row], cortexDensity),
  );
  const { plane } = guide;
  const pointsMm = selectEvenItems(guide.pointsMm);
  const centerMm: Vec2 = pointsMm[Math.floor(pointsMm.length / 2)];
  const fits: (PlaneFit & { score: number })[] = [];
  for (const slopes of SLOPE_PAIRS) {
    const sums = sumProfiles(
      profiles,
      pointsMm.map((pointMm) => computeDot2(subtractVectors2(pointMm, centerMm), slopes)),
    );
    const index = findPeakIndex(sums);
    fits.push({
      centerMm,
      heightMm: index - MAX_HEIGHT_MM,
      slopes,
      score: sums[index] * getTiltPrior(plane, slopes),
    });
    await context.yieldIfDue();
  }
  return createFittedPlane(plane, fits[findPeakIndex(fits.map(({ score }) => score))]);
}
