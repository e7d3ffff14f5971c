/** Tells a jaw from the other ridges of bone that a trace can follow. */
import { computeMean } from "@/core/geometry/mean";
import { GUIDE_STEP_MM } from "./guide-curve";
import { averageDepths, NECK_INDEX, type NeckBand } from "./neck-band";
import { blurProfile, computeMedian, computeTexture } from "./profiles";
import type { JawTrace } from "./trace-jaw";

/** A scan that ends before this depth below the necks shows only the cusps of that jaw. */
const ROOT_DEPTH_MM = 3;
const MIN_ROOT_DENSITY = 0.4;
/** About half the width of a tooth. */
const TEXTURE_LAG_MM = 3;
const WINDOW_RADIUS_MM = 5;
/** The edge of the field is as sharp as that of a tooth. */
const END_MARGIN_MM = 4;
/** A ramus is smoother, a vertebra varies as much from top to bottom, and a sinus wall is fainter. */
const TOOTH = { minTextureToDensity: 0.13, minTextureToVertical: 0.5, minContrast: 0.55 };
/** About two teeth and one tooth. */
const MIN_TOOTH_LENGTHS_MM = { certain: 18, plausible: 8 };
const MIN_WHOLE_JAW_LENGTH_MM = 90;
/** No other bone makes a free-standing ridge that is as long as a jaw and as distinct. */
const MIN_WHOLE_JAW_CONTRASTS = { certain: 0.52, plausible: 0.15 };
/** Half of the gums' thickness between two toothless jaws that touch. */
const MIN_BARE_CREST_DEPTH_MM = 3;
const MIN_BARE_CREST_LENGTH_MM = 64;
/** That of a crest that stands about 2 mm above the bone to either side of it. */
const MIN_BARE_CREST_CONTRAST = 0.5;

/** A plausible jaw counts only opposite a certain one. */
export type JawConfidence = "certain" | "plausible";

/** Returns the length of the band that has the vertical stripes of teeth. */
function measureToothLengthMm({ contrasts }: JawTrace, band: NeckBand): number {
  const densities = averageDepths(band, -WINDOW_RADIUS_MM, WINDOW_RADIUS_MM + 1);
  const verticalTextures = band.means.map((profile) =>
    computeMean(
      computeTexture(profile, TEXTURE_LAG_MM).subarray(
        NECK_INDEX - WINDOW_RADIUS_MM,
        NECK_INDEX + WINDOW_RADIUS_MM + 1,
      ),
    ),
  );
  const [density, texture, verticalTexture, contrast] = [
    densities,
    computeTexture(densities, TEXTURE_LAG_MM),
    verticalTextures,
    densities.map(
      (_, index) => contrasts[Math.floor((index / densities.length) * contrasts.length)],
    ),
  ].map((values) => blurProfile(values, WINDOW_RADIUS_MM).subarray(END_MARGIN_MM, -END_MARGIN_MM));
  return texture.filter(
    (value, index) =>
      value > TOOTH.minTextureToDensity * density[index] &&
      value > TOOTH.minTextureToVertical * verticalTexture[index] &&
      contrast[index] > TOOTH.minContrast,
  ).length;
}

/** Returns null when the trace is not a jaw with teeth or restorations. */
export function rateToothedJaw(trace: JawTrace, band: NeckBand): JawConfidence | null {
  const rootDensities = band.maxima.map((profile) => profile[NECK_INDEX + ROOT_DEPTH_MM]);
  if (computeMedian(rootDensities) < MIN_ROOT_DENSITY) return null;
  const toothLengthMm = measureToothLengthMm(trace, band);
  const isWhole = band.pointsMm.length >= MIN_WHOLE_JAW_LENGTH_MM;
  const contrast = computeMedian(trace.contrasts);
  const confidence = (["certain", "plausible"] as const).find(
    (level) =>
      toothLengthMm >= MIN_TOOTH_LENGTHS_MM[level] ||
      (isWhole && contrast >= MIN_WHOLE_JAW_CONTRASTS[level]),
  );
  return confidence ?? null;
}

/** True when a long crest faces the empty space that its teeth left. */
export function isToothlessJaw({ crestDepthsMm }: JawTrace): boolean {
  const barePointCount = crestDepthsMm.filter((depth) => depth >= MIN_BARE_CREST_DEPTH_MM).length;
  return barePointCount * GUIDE_STEP_MM >= MIN_BARE_CREST_LENGTH_MM;
}

/** False for a toothless jaw that has resorbed until it is flat, and has no ridge to follow. */
export function hasDistinctCrest({ contrasts }: JawTrace): boolean {
  return computeMedian(contrasts) >= MIN_BARE_CREST_CONTRAST;
}
