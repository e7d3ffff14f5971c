import { clampValue } from "@/core/geometry/scalar";
import {
  computeSignedDistanceMm,
  convertPatientToPlane,
  convertPlaneToPatient,
  createOrthogonalPlane,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { computeTangents, resamplePolyline, sampleSpline } from "@/core/geometry/spline";
import { translatePoint, type Vec2, type Vec3 } from "@/core/geometry/vector";
import {
  computeCross2,
  computeDot2,
  findNearestPointIndex,
  interpolatePoints2,
  subtractVectors2,
  translatePoint2,
} from "@/core/geometry/vector2";
import { cachePerKey } from "@/core/gpu/root-cache";
import type { Arch, ArcOrigin } from "@/core/study/records/arch";
import { computeWinding, locateArcOrigin } from "./arch-orientation";

export const ARCH_SAMPLE_COUNT = 128;

/** An arch's spline, sampled at equal arc lengths from the patient's right to the patient's left. */
export interface ArchCurve {
  /** Its normal points superiorly. */
  readonly plane: SlicePlane;
  /** Both are in the coordinates of `plane`. */
  readonly pointsMm: readonly Vec2[];
  readonly tangents: readonly Vec2[];
  readonly stepMm: number;
  /** The arc positions of the first and the last sample. */
  readonly startMm: number;
  readonly endMm: number;
  readonly arcOrigin: ArcOrigin;
}

/** A position along an arch, outward from it, and above its plane. */
export interface ArchPosition {
  readonly arcPosMm: number;
  readonly buccalMm: number;
  readonly heightMm: number;
}

export function getArchPlane({ pointsMm, axes }: Arch): SlicePlane {
  return { ...createOrthogonalPlane("axial", pointsMm[0]), ...axes };
}

function getControlPointsMm(arch: Arch): Vec2[] {
  const plane = getArchPlane(arch);
  return arch.pointsMm.map((pointMm) => convertPatientToPlane(plane, pointMm));
}

/** Reverses the control points when they run from the patient's left to the patient's right. */
export function orientArch(arch: Arch): Arch {
  const isReversed = computeWinding(getControlPointsMm(arch)) < 0;
  return isReversed ? { ...arch, pointsMm: [...arch.pointsMm].reverse() } : arch;
}

export const getArchCurve = cachePerKey((arch: Arch): ArchCurve => {
  const controlPointsMm = getControlPointsMm(arch);
  const { points, stepLength } = resamplePolyline(sampleSpline(controlPointsMm), ARCH_SAMPLE_COUNT);
  const { arcOrigin, index } = locateArcOrigin(controlPointsMm, points);
  const curve = {
    plane: getArchPlane(arch),
    pointsMm: points,
    tangents: computeTangents(points),
    stepMm: stepLength,
    startMm: -index * stepLength,
    endMm: (ARCH_SAMPLE_COUNT - 1 - index) * stepLength,
    arcOrigin,
  };
  return arch.midlineMm ? moveOriginToMidline(curve, arch.midlineMm) : curve;
});

/** Returns `curve` itself when it stops short of the midline. */
function moveOriginToMidline(curve: ArchCurve, midlineMm: Vec3): ArchCurve {
  const shiftMm = convertPatientToArch(curve, midlineMm).arcPosMm;
  const [startMm, endMm] = [curve.startMm - shiftMm, curve.endMm - shiftMm];
  return startMm < 0 && endMm > 0 ? { ...curve, startMm, endMm, arcOrigin: "midline" } : curve;
}

/** Beyond its ends the curve continues in a straight line. */
function evaluateCurve(curve: ArchCurve, arcPosMm: number): { pointMm: Vec2; tangent: Vec2 } {
  const { pointsMm, tangents, startMm, stepMm } = curve;
  const position = stepMm === 0 ? 0 : (arcPosMm - startMm) / stepMm;
  const index = clampValue(Math.floor(position), 0, ARCH_SAMPLE_COUNT - 2);
  const [x, y] = interpolatePoints2(
    tangents[index],
    tangents[index + 1],
    clampValue(position - index, 0, 1),
  );
  const length = Math.hypot(x, y);
  return {
    pointMm: interpolatePoints2(pointsMm[index], pointsMm[index + 1], position - index),
    tangent: [x / length, y / length],
  };
}

export function getBuccalDirection(tangent: Vec2): Vec2 {
  return [tangent[1], -tangent[0]];
}

export function convertArchToPatient(
  curve: ArchCurve,
  { arcPosMm, buccalMm, heightMm }: ArchPosition,
): Vec3 {
  const { pointMm, tangent } = evaluateCurve(curve, arcPosMm);
  const planePointMm = translatePoint2(pointMm, getBuccalDirection(tangent), buccalMm);
  return translatePoint(
    convertPlaneToPatient(curve.plane, planePointMm),
    getPlaneNormal(curve.plane),
    heightMm,
  );
}

/** Returns the nearest arc position whose normal passes through `planePointMm`. */
function findArcPositionMm(
  { pointsMm, tangents, startMm, stepMm }: ArchCurve,
  planePointMm: Vec2,
): number {
  const getLeadMm = (index: number): number =>
    computeDot2(subtractVectors2(planePointMm, pointsMm[index]), tangents[index]);
  const index = findNearestPointIndex(pointsMm, planePointMm, Infinity);
  const leadMm = getLeadMm(index);
  const neighborLeadMm = getLeadMm(clampValue(index + Math.sign(leadMm), 0, ARCH_SAMPLE_COUNT - 1));
  const isBetweenNormals = leadMm * neighborLeadMm < 0;
  const scale = isBetweenNormals ? stepMm / Math.abs(leadMm - neighborLeadMm) : 1;
  return startMm + index * stepMm + leadMm * scale;
}

export function convertPatientToArch(curve: ArchCurve, patientPointMm: Vec3): ArchPosition {
  const planePointMm = convertPatientToPlane(curve.plane, patientPointMm);
  const arcPosMm = findArcPositionMm(curve, planePointMm);
  const { pointMm, tangent } = evaluateCurve(curve, arcPosMm);
  return {
    arcPosMm,
    buccalMm: computeCross2(subtractVectors2(planePointMm, pointMm), tangent),
    heightMm: computeSignedDistanceMm(curve.plane, patientPointMm),
  };
}
