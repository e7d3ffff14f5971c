import type { Jaw } from "@/core/study/records/primitives";
import { GUIDE_STEP_MM, MAX_HEIGHT_MM, sampleWall } from "./guide-curve";
import { blurProfile, computeMedian } from "./profiles";
import type { SearchContext } from "./search-context";
import { JAW_DIRECTIONS, type JawTrace } from "./trace-jaw";
import { computeWallTexture } from "./wall-texture";

/** From the necks into the roots. A scan that ends before it shows only the other jaw's opposing cusps. */
const ROOT_DEPTH_MM = 3;
const MIN_ROOT_DENSITY = 0.4;
/** No other bone makes a free-standing ridge this long and this distinct. */
const WHOLE_JAW = { minLengthMm: 90, minContrast: 0.15 };
/** A ramus is smoother, and the wall of a sinus is fainter. */
const TOOTH_ROW = { minTexture: 0.12, minContrast: 0.4 };
const NECK_RADIUS_MM = 5;

/** True when the trace is a whole jaw, or a part of one that has teeth. */
export async function verifyJaw(
  context: SearchContext,
  trace: JawTrace,
  jaw: Jaw,
): Promise<boolean> {
  const { pointsMm, heightsMm, contrasts } = trace;
  const { means, maxima } = await sampleWall(context, trace);
  const getMedianAt = (profiles: readonly Float32Array[], depthMm: number): number =>
    computeMedian(
      profiles.map(
        (profile, index) =>
          profile[MAX_HEIGHT_MM + heightsMm[index] + JAW_DIRECTIONS[jaw] * depthMm],
      ),
    );
  if (getMedianAt(maxima, ROOT_DEPTH_MM) < MIN_ROOT_DENSITY) return false;

  const contrast = computeMedian(contrasts);
  if (pointsMm.length * GUIDE_STEP_MM >= WHOLE_JAW.minLengthMm)
    return contrast >= WHOLE_JAW.minContrast;
  const [texture, density] = [computeWallTexture(means), means].map((profiles) =>
    getMedianAt(
      profiles.map((profile) => blurProfile(profile, NECK_RADIUS_MM)),
      -ROOT_DEPTH_MM,
    ),
  );
  return contrast >= TOOTH_ROW.minContrast && texture / density >= TOOTH_ROW.minTexture;
}
