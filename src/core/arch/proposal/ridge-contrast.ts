import { sampleBand, type Band, type GuideCurve } from "./guide-curve";
import { blurProfile } from "./profiles";
import type { SearchContext } from "./search-context";

export const MAX_OFFSET_MM = 11;

/** From the middle of a jaw to the cheek or the tongue. */
const FLANK_DISTANCE_MM = 11;
const FLANK_RADIUS_MM = 2;
/** As wide as a molar, so that the contrast peaks at its middle and not at either wall. */
const MOLAR_RADIUS_MM = 4;

/**
 * Returns, for each point of the guide and each buccal offset from `-MAX_OFFSET_MM` to
 * `MAX_OFFSET_MM`, how much denser the band is within `radiusMm` than to either side.
 */
export async function sampleRidgeContrasts(
  context: SearchContext,
  guide: GuideCurve,
  band: Band,
  radiusMm = MOLAR_RADIUS_MM,
): Promise<Float32Array[]> {
  const profiles = await sampleBand(context, guide, band, MAX_OFFSET_MM + FLANK_DISTANCE_MM);
  return profiles.map((densities) => {
    const flanks = blurProfile(densities, FLANK_RADIUS_MM);
    const centers = blurProfile(flanks, radiusMm).subarray(FLANK_DISTANCE_MM, -FLANK_DISTANCE_MM);
    return centers.map(
      (center, index) => center - (flanks[index] + flanks[index + 2 * FLANK_DISTANCE_MM]) / 2,
    );
  });
}
