import { computeMean } from "@/core/geometry/mean";
import { resamplePolyline } from "@/core/geometry/spline";
import { JAW_DIRECTIONS } from "./crest-depths";
import type { DensityImage } from "./density-sampler";
import { sampleWall, type GuideCurve } from "./guide-curve";
import type { SearchContext } from "./search-context";
import type { JawTrace } from "./trace-jaw";

/** Index `NECK_INDEX + d` of a profile is `d` mm from the necks toward the apices. */
export const NECK_INDEX = 8;

const MAX_ROOT_DEPTH_MM = 11;
/** As wide as a molar. */
const THICKNESS_MM = 12;

/** A thin panorama of the crowns and roots. Its points, each with a profile, are 1 mm apart. */
export type NeckBand = GuideCurve & DensityImage;

export async function sampleNeckBand(context: SearchContext, trace: JawTrace): Promise<NeckBand> {
  const { plane, pointsMm, neckHeightMm, jaw } = trace;
  const lengthMm = resamplePolyline(pointsMm, 2).stepLength;
  const guide = { plane, pointsMm: resamplePolyline(pointsMm, Math.round(lengthMm) + 1).points };
  const image = await sampleWall(context, guide, {
    startHeightMm: neckHeightMm - JAW_DIRECTIONS[jaw] * NECK_INDEX,
    endHeightMm: neckHeightMm + JAW_DIRECTIONS[jaw] * MAX_ROOT_DEPTH_MM,
    thicknessMm: THICKNESS_MM,
  });
  return { ...guide, ...image };
}

/** Returns the mean density at each point, from `startDepthMm` up to but excluding `endDepthMm`. */
export function averageDepths(
  { means }: NeckBand,
  startDepthMm: number,
  endDepthMm: number,
): number[] {
  return means.map((profile) =>
    computeMean(profile.subarray(NECK_INDEX + startDepthMm, NECK_INDEX + endDepthMm)),
  );
}
