import {
  computeCentroid,
  computeDistance,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from "@/core/geometry/vector";
import type { Mask } from "@/core/mask/mask";
import { listRunMidpointsMm } from "./mask-points";

const POINT_SPACING_MM = 0.45;
/** About one canal diameter: the points this close to a tip surround the canal's axis. */
const END_RADIUS_MM = 2.5;
/** The length of canal from which the direction of an end is estimated. */
const DIRECTION_RADIUS_MM = 9;
/** Holds a mental foramen that the canal loops back to. */
const NEARBY_RADIUS_MM = 7;
/** A shorter piece is too round to have a direction. */
const MIN_FRAGMENT_LENGTH_MM = 3.5;

export interface FragmentEnd {
  readonly pointMm: Vec3;
  /** The unit vector along which the canal would continue. */
  readonly direction: Vec3;
  /** Points of the canal within `NEARBY_RADIUS_MM` of its tip. */
  readonly nearbyPointsMm: readonly Vec3[];
}

/** One connected piece of the voxels that the network called canal. */
export interface CanalFragment {
  readonly mask: Mask;
  readonly ends: readonly [FragmentEnd, FragmentEnd];
  /** The straight distance between its tips. */
  readonly lengthMm: number;
  readonly centroidMm: Vec3;
}

function findFarthestPoint(pointsMm: readonly Vec3[], originMm: Vec3): Vec3 {
  const distancesMm = pointsMm.map((pointMm) => computeDistance(pointMm, originMm));
  return pointsMm[distancesMm.indexOf(distancesMm.reduce((max, value) => Math.max(max, value)))];
}

function describeEnd(pointsMm: readonly Vec3[], tipMm: Vec3): FragmentEnd {
  const distancesMm = pointsMm.map((pointMm) => computeDistance(pointMm, tipMm));
  const selectPointsMm = (radiusMm: number): Vec3[] =>
    pointsMm.filter((_, index) => distancesMm[index] <= radiusMm);
  const pointMm = computeCentroid(selectPointsMm(END_RADIUS_MM));
  const innerPointMm = computeCentroid(selectPointsMm(DIRECTION_RADIUS_MM));
  return {
    pointMm,
    direction: normalizeVector(subtractVectors(pointMm, innerPointMm)),
    nearbyPointsMm: selectPointsMm(NEARBY_RADIUS_MM),
  };
}

/** Returns null for a connected `mask` that is too short to be part of a canal. */
export async function describeFragment(
  mask: Mask,
  signal?: AbortSignal,
): Promise<CanalFragment | null> {
  const pointsMm = await listRunMidpointsMm(mask, POINT_SPACING_MM, signal);
  if (pointsMm.length === 0) return null;
  const centroidMm = computeCentroid(pointsMm);
  const firstTipMm = findFarthestPoint(pointsMm, centroidMm);
  const secondTipMm = findFarthestPoint(pointsMm, firstTipMm);
  const lengthMm = computeDistance(firstTipMm, secondTipMm);
  if (lengthMm < MIN_FRAGMENT_LENGTH_MM) return null;
  const ends = [describeEnd(pointsMm, firstTipMm), describeEnd(pointsMm, secondTipMm)] as const;
  return { mask, ends, lengthMm, centroidMm };
}
