/** The midline is the point about which both the curve and the pattern of its teeth are symmetric. */
import { computeMean } from "@/core/geometry/mean";
import { convertToRadians } from "@/core/geometry/scalar";
import type { Vec2 } from "@/core/geometry/vector";
import {
  addVectors2,
  computeDot2,
  interpolatePoints2,
  subtractVectors2,
} from "@/core/geometry/vector2";
import { locateArcOrigin } from "../arch-orientation";
import { averageDepths, type NeckBand } from "./neck-band";
import { blurProfile, listMultiples } from "./profiles";

/** From the necks: the crowns and two levels of the roots. */
const LEVEL_START_DEPTHS_MM = [-6, 0, 6];
const LEVEL_THICKNESS_MM = 6;
/** Removes what varies more slowly than teeth do. */
const BACKGROUND_RADIUS_MM = 3;
/** On each side of a candidate: the least, and as much as is compared. */
const REACHES_MM = { min: 8, teeth: 28, curve: 44 };
const CURVE_STEP_MM = 4;
/** From the front of the curve, which moves along it as the head turns. */
const SEARCH_RADIUS_MM = 15;
/** A straight row of back teeth is symmetric too, but it faces sideways. */
const MAX_YAW_RAD = convertToRadians(30);
/** Per square radian of yaw, and per square millimeter of the curve's asymmetry. */
const YAW_PENALTY = 0.5;
const ASYMMETRY_PENALTY = 0.1;
const MAX_OFFSET_BETWEEN_JAWS_MM = 5;

interface MidlineCandidate {
  readonly pointMm: Vec2;
  /** Normal to the plane of symmetry. */
  readonly leftAxis: Vec2;
  readonly score: number;
}

/** The indices of the nearest points to either side of a candidate, and the number of such pairs. */
interface Mirror {
  readonly rightIndex: number;
  readonly leftIndex: number;
  readonly pairCount: number;
}

/** Returns 1 for a whole row of teeth that equals its mirror image, and about 0 by chance. */
function correlateTeeth(levels: readonly Float32Array[], mirror: Mirror): number {
  const pairCount = Math.min(mirror.pairCount, REACHES_MM.teeth);
  let productSum = 0;
  let squareSum = Number.EPSILON;
  for (const details of levels) {
    for (let offset = 0; offset < pairCount; offset++) {
      const right = details[mirror.rightIndex - offset];
      const left = details[mirror.leftIndex + offset];
      productSum += 2 * right * left;
      squareSum += right * right + left * left;
    }
  }
  return (productSum / squareSum) * Math.sqrt(pairCount / REACHES_MM.teeth);
}

function scoreMirror(
  pointsMm: readonly Vec2[],
  levels: readonly Float32Array[],
  mirror: Mirror,
): MidlineCandidate {
  const chords: [Vec2, Vec2][] = [];
  const pairCount = Math.min(mirror.pairCount, REACHES_MM.curve);
  for (let offset = 0; offset < pairCount; offset += CURVE_STEP_MM) {
    chords.push([pointsMm[mirror.rightIndex - offset], pointsMm[mirror.leftIndex + offset]]);
  }
  const [x, y] = chords.map(([right, left]) => subtractVectors2(left, right)).reduce(addVectors2);
  const yawRad = Math.atan2(y, x);
  const leftAxis: Vec2 = [Math.cos(yawRad), Math.sin(yawRad)];
  const centersMm = chords.map(([right, left]) => interpolatePoints2(right, left, 0.5));
  const [pointMm] = centersMm;
  const asymmetryMm2 = computeMean(
    centersMm.map((centerMm) => computeDot2(subtractVectors2(centerMm, pointMm), leftAxis) ** 2),
  );
  const score =
    correlateTeeth(levels, mirror) - ASYMMETRY_PENALTY * asymmetryMm2 - YAW_PENALTY * yawRad ** 2;
  return { pointMm, leftAxis, score };
}

/** Scores each half millimeter near the front of the band. A band of one side has no candidates. */
export function listMidlineCandidates(band: NeckBand): MidlineCandidate[] {
  const { pointsMm } = band;
  const front = locateArcOrigin(pointsMm, pointsMm);
  if (front.arcOrigin !== "midline") return [];
  const levels = LEVEL_START_DEPTHS_MM.map((depthMm) => {
    const densities = averageDepths(band, depthMm, depthMm + LEVEL_THICKNESS_MM);
    const backgrounds = blurProfile(densities, BACKGROUND_RADIUS_MM);
    return backgrounds.map((background, index) => densities[index] - background);
  });
  return listMultiples(0.5, SEARCH_RADIUS_MM)
    .map((offsetMm): Mirror => {
      const index = Math.round(front.index) + offsetMm;
      const [rightIndex, leftIndex] = [Math.ceil(index - 1), Math.floor(index + 1)];
      const pairCount = Math.min(rightIndex + 1, pointsMm.length - leftIndex);
      return { rightIndex, leftIndex, pairCount };
    })
    .filter(({ pairCount }) => pairCount >= REACHES_MM.min)
    .map((mirror) => scoreMirror(pointsMm, levels, mirror))
    .filter(({ leftAxis }) => leftAxis[0] >= Math.cos(MAX_YAW_RAD));
}

function findBestCandidate(candidates: readonly MidlineCandidate[]): MidlineCandidate | undefined {
  return [...candidates].sort((first, second) => second.score - first.score).at(0);
}

/** Returns each jaw's midline in the bite plane. The best of them limits the other. */
export function selectMidlinesMm(
  candidatesByJaw: readonly (readonly MidlineCandidate[])[],
): (Vec2 | undefined)[] {
  const bestCandidate = findBestCandidate(candidatesByJaw.flat());
  const isAligned = ({ pointMm }: MidlineCandidate): boolean =>
    bestCandidate !== undefined &&
    Math.abs(
      computeDot2(subtractVectors2(pointMm, bestCandidate.pointMm), bestCandidate.leftAxis),
    ) <= MAX_OFFSET_BETWEEN_JAWS_MM;
  return candidatesByJaw.map(
    (candidates) => findBestCandidate(candidates.filter(isAligned))?.pointMm,
  );
}
