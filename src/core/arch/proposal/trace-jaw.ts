import { clampValue } from "@/core/geometry/scalar";
import { computeTangents, resamplePolyline } from "@/core/geometry/spline";
import type { Vec2 } from "@/core/geometry/vector";
import { interpolatePoints2, translatePoint2 } from "@/core/geometry/vector2";
import type { Jaw } from "@/core/study/records/primitives";
import { getBuccalDirection } from "../arch-curve";
import { MAX_HEIGHT_MM, sampleWall, type GuideCurve } from "./guide-curve";
import { blurProfile, computeMedian, findPeakIndex, findStrongestRun } from "./profiles";
import { MAX_OFFSET_MM, sampleRidgeContrasts } from "./ridge-contrast";
import { findRidgePath } from "./ridge-path";
import type { SearchContext } from "./search-context";

export const JAW_DIRECTIONS = { upper: 1, lower: -1 } as const;

const MIN_CREST_DENSITY = 0.45;
/** Of a resorbed ridge, from the bite plane. */
const MAX_CREST_DEPTH_MM = 26;
/** A gap of up to two teeth is bridged at the height of its neighbors. */
const CREST_MEDIAN_RADIUS = 11;
/** Longer than the opposing cusps that cross the bite plane. */
const MIN_CREST_RUN_MM = 6;
/** From the biting surfaces to the teeth's centroids, which are near their necks. */
const NECK_DEPTH_MM = 8;
/** From the bite plane, with the mouth slightly open. A jaw that starts deeper has no teeth there. */
const MAX_NECK_DEPTH_MM = 14;
const BAND_THICKNESS_MM = 12;
const STEP_PENALTY = 0.04;
const SMOOTHING_RADIUS = 3;
const MIN_JAW_CONTRAST = 0.12;
/** About three teeth. */
const MIN_POINT_COUNT = 12;
const END_POINT_COUNT = 3;

/** The middle of one jaw's teeth, or of its ridge where they are missing. */
export interface JawTrace extends GuideCurve {
  /** Of the teeth's necks, or of the bare crest, above the bite plane, at each point. */
  readonly heightsMm: readonly number[];
  /** How much denser each point is than the tissue to either side of it. */
  readonly contrasts: readonly number[];
}

/** Returns the distance from the bite plane to the jaw's first hard tissue, or 0 when there is none. */
function findCrestDepthMm(maxima: Float32Array, jaw: Jaw): number {
  let runMm = 0;
  for (let depthMm = 0; depthMm < MAX_CREST_DEPTH_MM + MIN_CREST_RUN_MM; depthMm++) {
    runMm =
      maxima[MAX_HEIGHT_MM + JAW_DIRECTIONS[jaw] * depthMm] >= MIN_CREST_DENSITY ? runMm + 1 : 0;
    if (runMm === MIN_CREST_RUN_MM) return depthMm + 1 - runMm;
  }
  return 0;
}

async function findNeckHeightsMm(
  context: SearchContext,
  guide: GuideCurve,
  jaw: Jaw,
): Promise<number[]> {
  const { maxima } = await sampleWall(context, guide);
  const depthsMm = maxima.map((profile) => findCrestDepthMm(profile, jaw));
  return depthsMm.map((_, index) => {
    const nearbyDepthsMm = depthsMm.slice(
      Math.max(index - CREST_MEDIAN_RADIUS, 0),
      index + CREST_MEDIAN_RADIUS + 1,
    );
    const crestMm = computeMedian(nearbyDepthsMm);
    return JAW_DIRECTIONS[jaw] * clampValue(MAX_NECK_DEPTH_MM, crestMm, crestMm + NECK_DEPTH_MM);
  });
}

/** Squaring keeps the faint bone in a gap from pulling the arch out of the line of its teeth. */
function scoreContrasts(contrastRows: readonly Float32Array[]): Float32Array[] {
  const typicalContrast = Math.max(
    computeMedian(contrastRows.map((row) => row[findPeakIndex(row)])),
    MIN_JAW_CONTRAST,
  );
  return contrastRows.map((row) =>
    row.map((contrast) => Math.max(contrast, 0) ** 2 / typicalContrast),
  );
}

/** Moves the guide sideways onto the jaw. */
async function refineGuide(
  context: SearchContext,
  guide: GuideCurve,
  jaw: Jaw,
): Promise<GuideCurve> {
  const band = {
    heightsMm: await findNeckHeightsMm(context, guide, jaw),
    thicknessMm: BAND_THICKNESS_MM,
  };
  const path = findRidgePath(
    scoreContrasts(await sampleRidgeContrasts(context, guide, band)),
    STEP_PENALTY,
  );
  const smoothPath = blurProfile(blurProfile(path, SMOOTHING_RADIUS), SMOOTHING_RADIUS);
  const movedPointsMm = computeTangents(guide.pointsMm).map((tangent, index) =>
    translatePoint2(
      guide.pointsMm[index],
      getBuccalDirection(tangent),
      smoothPath[index] - MAX_OFFSET_MM,
    ),
  );
  return {
    plane: guide.plane,
    pointsMm: resamplePolyline(movedPointsMm, movedPointsMm.length).points,
  };
}

/** Returns the part of the guide that lies on hard tissue, or null when that is too short. */
async function trimGuide(
  context: SearchContext,
  guide: GuideCurve,
  jaw: Jaw,
): Promise<JawTrace | null> {
  const heightsMm = await findNeckHeightsMm(context, guide, jaw);
  const contrastRows = await sampleRidgeContrasts(
    context,
    guide,
    { heightsMm, thicknessMm: BAND_THICKNESS_MM },
    0,
  );
  const contrasts = contrastRows.map((row) => row[MAX_OFFSET_MM]);
  const [start, end] = findStrongestRun(contrasts, MIN_JAW_CONTRAST);
  if (end - start < MIN_POINT_COUNT) return null;
  return {
    plane: guide.plane,
    pointsMm: guide.pointsMm.slice(start, end),
    heightsMm: heightsMm.slice(start, end),
    contrasts: contrasts.slice(start, end),
  };
}

/** Removes the template's bend from where the jaw leaves the scan. */
function straightenEnds({ plane, pointsMm }: GuideCurve): GuideCurve {
  const innerMm = pointsMm.slice(END_POINT_COUNT, -END_POINT_COUNT);
  const extendLine = ([previousMm, endMm]: readonly Vec2[]): Vec2[] =>
    Array.from({ length: END_POINT_COUNT }, (_, index) =>
      interpolatePoints2(previousMm, endMm, index + 2),
    );
  return {
    plane,
    pointsMm: [
      ...extendLine([innerMm[1], innerMm[0]]).reverse(),
      ...innerMm,
      ...extendLine(innerMm.slice(-2)),
    ],
  };
}

/** `templateGuide` lies in the bite plane. Returns null when the scan shows too little of the jaw. */
export async function traceJaw(
  context: SearchContext,
  templateGuide: GuideCurve,
  jaw: Jaw,
): Promise<JawTrace | null> {
  const coarseGuide = await refineGuide(context, templateGuide, jaw);
  const visiblePart = await trimGuide(context, await refineGuide(context, coarseGuide, jaw), jaw);
  return (
    visiblePart &&
    trimGuide(context, await refineGuide(context, straightenEnds(visiblePart), jaw), jaw)
  );
}
