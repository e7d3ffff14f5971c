import { clampValue } from "@/core/geometry/scalar";
import { computeTangents, resamplePolyline } from "@/core/geometry/spline";
import type { Vec2 } from "@/core/geometry/vector";
import { interpolatePoints2, translatePoint2 } from "@/core/geometry/vector2";
import type { Jaw } from "@/core/study/records/primitives";
import { getBuccalDirection } from "../arch-curve";
import { findCrestDepthsMm, JAW_DIRECTIONS } from "./crest-depths";
import type { Band, GuideCurve } from "./guide-curve";
import { blurProfile, computeMedian, findPeakIndex, findStrongestRun } from "./profiles";
import { MAX_OFFSET_MM, sampleRidgeContrasts } from "./ridge-contrast";
import { findRidgePath } from "./ridge-path";
import type { SearchContext } from "./search-context";

/** A gap of up to two teeth is bridged at the height of its neighbors. */
const CREST_MEDIAN_RADIUS = 11;
/** From the bite plane, with the mouth slightly open. A jaw that starts deeper has no teeth there. */
const MAX_NECK_DEPTH_MM = 14;
/**
 * The band that is followed, with the range of its middle's depth under the first hard tissue. The
 * teeth's centroids are near their necks. Under a toothless crest, the gain saturates spongy bone,
 * or the trace would follow the denser cortex or the palate.
 */
const RIDGE_BANDS = {
  teeth: { minDepthMm: 0, maxDepthMm: 8, thicknessMm: 12, gain: 1, minContrast: 0.12 },
  bone: { minDepthMm: 1, maxDepthMm: 1, thicknessMm: 8, gain: 5, minContrast: 0.25 },
} as const;
const STEP_PENALTY = 0.04;
const SMOOTHING_RADIUS = 3;
/** About three teeth. */
const MIN_POINT_COUNT = 12;
/** From first molar to first molar. */
const DENTAL_POINT_COUNT = 44;
const END_POINT_COUNT = 3;

interface TraceTarget {
  readonly jaw: Jaw;
  readonly ridge: keyof typeof RIDGE_BANDS;
}

/** The middle of one jaw's teeth, or of its ridge where they are missing. */
export interface JawTrace extends GuideCurve {
  readonly jaw: Jaw;
  /** Of the teeth's necks, or of the bare crest, above the bite plane. */
  readonly neckHeightMm: number;
  /** From the bite plane to the first hard tissue, at each point. */
  readonly crestDepthsMm: readonly number[];
  /** How much denser each point is than the tissue to either side of it. */
  readonly contrasts: readonly number[];
}

function createBand(crestDepthsMm: readonly number[], { jaw, ridge }: TraceTarget): Band {
  const { minDepthMm, maxDepthMm, thicknessMm, gain } = RIDGE_BANDS[ridge];
  const heightsMm = crestDepthsMm.map((_, index) => {
    const crestMm = computeMedian(
      crestDepthsMm.slice(
        Math.max(index - CREST_MEDIAN_RADIUS, 0),
        index + CREST_MEDIAN_RADIUS + 1,
      ),
    );
    const depthMm = clampValue(MAX_NECK_DEPTH_MM, crestMm + minDepthMm, crestMm + maxDepthMm);
    return JAW_DIRECTIONS[jaw] * depthMm;
  });
  return { heightsMm, thicknessMm, gain };
}

/** Squaring keeps the faint bone in a gap from pulling the arch out of the line of its teeth. */
function scoreContrasts(contrastRows: readonly Float32Array[]): Float32Array[] {
  const typicalContrast = Math.max(
    computeMedian(contrastRows.map((row) => row[findPeakIndex(row)])),
    RIDGE_BANDS.teeth.minContrast,
  );
  return contrastRows.map((row) =>
    row.map((contrast) => Math.max(contrast, 0) ** 2 / typicalContrast),
  );
}

/** Moves the guide sideways onto the jaw. */
async function refineGuide(
  context: SearchContext,
  guide: GuideCurve,
  target: TraceTarget,
): Promise<GuideCurve> {
  const band = createBand(await findCrestDepthsMm(context, guide, target.jaw), target);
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

/** Takes the front of the trace only, because the rami rise through the bite plane. */
function computeNeckHeightMm(pointsMm: readonly Vec2[], heightsMm: readonly number[]): number {
  const frontIndices = [...pointsMm.keys()]
    .sort((first, second) => pointsMm[first][1] - pointsMm[second][1])
    .slice(0, DENTAL_POINT_COUNT);
  return computeMedian(frontIndices.map((index) => heightsMm[index]));
}

/** Returns the part of the guide that lies on hard tissue, or null when that is too short. */
async function trimGuide(
  context: SearchContext,
  guide: GuideCurve,
  target: TraceTarget,
): Promise<JawTrace | null> {
  const crestDepthsMm = await findCrestDepthsMm(context, guide, target.jaw);
  const band = createBand(crestDepthsMm, target);
  const contrastRows = await sampleRidgeContrasts(context, guide, band, 0);
  const contrasts = contrastRows.map((row) => row[MAX_OFFSET_MM]);
  const [start, end] = findStrongestRun(contrasts, RIDGE_BANDS[target.ridge].minContrast);
  if (end - start < MIN_POINT_COUNT) return null;
  const pointsMm = guide.pointsMm.slice(start, end);
  return {
    plane: guide.plane,
    pointsMm,
    jaw: target.jaw,
    neckHeightMm: computeNeckHeightMm(pointsMm, band.heightsMm.slice(start, end)),
    crestDepthsMm: crestDepthsMm.slice(start, end),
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
  target: TraceTarget,
): Promise<JawTrace | null> {
  const coarseGuide = await refineGuide(context, templateGuide, target);
  const visiblePart = await trimGuide(
    context,
    await refineGuide(context, coarseGuide, target),
    target,
  );
  return (
    visiblePart &&
    trimGuide(context, await refineGuide(context, straightenEnds(visiblePart), target), target)
  );
}
