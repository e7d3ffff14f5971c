import { convertPatientToPlane } from "@/core/geometry/slice-plane";
import type { Arch, FocalTrough } from "@/core/study/records/arch";
import { convertArchToPatient, getArchCurve } from "../arch-curve";
import { TROUGH_CENTER_INDEX, TROUGH_LEVEL_STEP_MM, TROUGH_STATION_STEP_MM } from "../focal-trough";
import { GUIDE_STEP_MM, type GuideCurve } from "./guide-curve";
import { blurProfile, listMultiples } from "./profiles";
import { MAX_OFFSET_MM, sampleRidgeContrasts } from "./ridge-contrast";
import { findRidgePath } from "./ridge-path";
import type { SearchContext } from "./search-context";

const BAND_THICKNESS_MM = 8;
const STEP_PENALTY = 0.2;
/** Per square millimeter from the offset of the level before. It holds where a level has no bone. */
const LEAN_PENALTY = 0.003;
const SMOOTHING_RADIUS = 5;

async function findLevelOffsetsMm(
  context: SearchContext,
  guide: GuideCurve,
  level: number,
  previousMm?: Float32Array,
): Promise<Float32Array> {
  const heightsMm = guide.pointsMm.map(() => level * TROUGH_LEVEL_STEP_MM);
  const contrastRows = await sampleRidgeContrasts(context, guide, {
    heightsMm,
    thicknessMm: BAND_THICKNESS_MM,
  });
  const scoreRows = contrastRows.map((contrasts, index) =>
    contrasts.map(
      (contrast, column) =>
        contrast - LEAN_PENALTY * (column - MAX_OFFSET_MM - (previousMm?.[index] ?? 0)) ** 2,
    ),
  );
  const offsetsMm = findRidgePath(scoreRows, STEP_PENALTY).map((column) => column - MAX_OFFSET_MM);
  return blurProfile(blurProfile(offsetsMm, SMOOTHING_RADIUS), SMOOTHING_RADIUS);
}

/** Follows the teeth and the bone up and down from the arch, one level at a time. */
export async function fitFocalTrough(context: SearchContext, arch: Arch): Promise<FocalTrough> {
  const curve = getArchCurve(arch);
  const positionsMm = listMultiples(GUIDE_STEP_MM, TROUGH_CENTER_INDEX * TROUGH_STATION_STEP_MM);
  const guide = {
    plane: curve.plane,
    pointsMm: positionsMm.map((arcPosMm) =>
      convertPatientToPlane(
        curve.plane,
        convertArchToPatient(curve, { arcPosMm, buccalMm: 0, heightMm: 0 }),
      ),
    ),
  };
  const belowMm = await findLevelOffsetsMm(context, guide, -1);
  const farBelowMm = await findLevelOffsetsMm(context, guide, -2, belowMm);
  const aboveMm = await findLevelOffsetsMm(context, guide, 1);
  // Two levels above the upper arch are the sinuses, which have no ridge to follow.
  const farAboveMm =
    arch.jaw === "upper" ? aboveMm : await findLevelOffsetsMm(context, guide, 2, aboveMm);
  return positionsMm
    .map(
      (_, index) => [farBelowMm[index], belowMm[index], aboveMm[index], farAboveMm[index]] as const,
    )
    .filter((_, index) => positionsMm[index] % TROUGH_STATION_STEP_MM === 0);
}
