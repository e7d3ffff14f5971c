/** Tells right from left on an arch. Points are in an axial plane: x is left and y is posterior. */
import { getPolygonEdges } from "@/core/geometry/polygon";
import type { Vec2 } from "@/core/geometry/vector";
import { computeCross2, computeDistance2 } from "@/core/geometry/vector2";
import type { ArcOrigin } from "@/core/study/records/arch";

/** A straight run within about 9° of the sagittal plane could belong to either side. */
const MIN_CERTAIN_WINDING = 0.15;
/** Less than 1, because a lower arch turns outward where it enters the ramus. */
const TURN_WEIGHT = 0.5;
/** Both ends of an arch that crosses the midline lie at least this far behind its front. */
const MIN_FRONT_DEPTH_MM = 0.2;
/** From the incisors to about the first premolars. */
const MAX_FRONT_DEPTH_MM = 12;
/** The ends of an arch of one side differ in depth by at least this fraction of their distance. */
const MIN_ONE_SIDED_SLOPE = 0.35;

/**
 * Positive when `pointsMm` run from the patient's right to the patient's left. It adds two cues: the
 * leftward share of their chord, and their turn in radians, since an arch curves around the tongue.
 */
export function computeWinding(pointsMm: readonly Vec2[], turnWeight = TURN_WEIGHT): number {
  const first = pointsMm[0];
  const last = pointsMm[pointsMm.length - 1];
  const chordMm = computeDistance2(first, last);
  if (chordMm === 0) return 0;
  const areaMm2 =
    getPolygonEdges(pointsMm).reduce((sum, edge) => sum + computeCross2(edge[0], edge[1]), 0) / 2;
  const turnRad = (12 * areaMm2) / chordMm ** 2;
  return (last[0] - first[0]) / chordMm + turnWeight * turnRad;
}

/** The turn counts in full where the chord agrees with it, which it does not at the ramus. */
function isSideCertain(pointsMm: readonly Vec2[]): boolean {
  if (computeWinding(pointsMm) >= MIN_CERTAIN_WINDING) return true;
  return computeWinding(pointsMm, 0) >= 0 && computeWinding(pointsMm, 1) >= MIN_CERTAIN_WINDING;
}

/** Returns the middle of the points that lie in front of `limitMm`, as a fractional index. */
function findFrontCenterIndex(pointsMm: readonly Vec2[], limitMm: number): number {
  let weightSum = 0;
  let indexSum = 0;
  pointsMm.forEach((pointMm, index) => {
    const weight = Math.max(limitMm - pointMm[1], 0);
    weightSum += weight;
    indexSum += weight * index;
  });
  return indexSum / weightSum;
}

/** Returns the point from which arc length is measured, as a fractional index into `samplesMm`. */
export function locateArcOrigin(
  controlPointsMm: readonly Vec2[],
  samplesMm: readonly Vec2[],
): { arcOrigin: ArcOrigin; index: number } {
  const lastIndex = samplesMm.length - 1;
  const [first, last] = [samplesMm[0], samplesMm[lastIndex]];
  const frontMm = Math.min(...samplesMm.map((sampleMm) => sampleMm[1]));
  const depthMm = Math.min(first[1] - frontMm, last[1] - frontMm, MAX_FRONT_DEPTH_MM);
  if (depthMm >= MIN_FRONT_DEPTH_MM) {
    return { arcOrigin: "midline", index: findFrontCenterIndex(samplesMm, frontMm + depthMm) };
  }
  const isOneSided =
    Math.abs(first[1] - last[1]) >= MIN_ONE_SIDED_SLOPE * computeDistance2(first, last);
  return isOneSided && isSideCertain(controlPointsMm)
    ? { arcOrigin: "mesialEnd", index: first[1] < last[1] ? 0 : lastIndex }
    : { arcOrigin: "firstPoint", index: 0 };
}
