import {
  convertArchToPatient,
  convertPatientToArch,
  getArchCurve,
  getArchPlane,
  orientArch,
} from "@/core/arch/arch-curve";
import { projectOnPlane, getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeDistance, translatePoint, type Vec3 } from "@/core/geometry/vector";
import { ARCH_POINT_COUNTS, type Arch } from "@/core/study/records/arch";
import type { ReviewDocument } from "@/core/study/review-document";
import { findInsertionIndex, insertItem } from "@/core/geometry/insertion-index";

/** Nearer control points would kink the spline. */
const MIN_POINT_DISTANCE_MM = 1;
const EXTENSION_MM = 10;

/** A jaw has one arch. */
export function saveArch(document: ReviewDocument, arch: Arch): ReviewDocument {
  return { ...document, arches: [...document.arches.filter(({ jaw }) => jaw !== arch.jaw), arch] };
}

export function projectOnArchPlane(arch: Arch, pointMm: Vec3): Vec3 {
  return projectOnPlane(getArchPlane(arch), pointMm);
}

export function isClearOfPoints(pointsMm: readonly Vec3[], pointMm: Vec3): boolean {
  return pointsMm.every((otherMm) => computeDistance(otherMm, pointMm) >= MIN_POINT_DISTANCE_MM);
}

export function canInsertPoint({ pointsMm }: Arch, pointMm: Vec3): boolean {
  return pointsMm.length < ARCH_POINT_COUNTS.max && isClearOfPoints(pointsMm, pointMm);
}

/** `activeMm` is the control point that was placed last. */
export function insertPoint(arch: Arch, pointMm: Vec3, activeMm: Vec3 | null = null): Arch {
  const index = findInsertionIndex(arch.pointsMm, pointMm, activeMm);
  return orientArch({ ...arch, pointsMm: insertItem(arch.pointsMm, index, pointMm) });
}

export function movePoint(arch: Arch, pointMm: Vec3, targetMm: Vec3): Arch {
  return orientArch({
    ...arch,
    pointsMm: arch.pointsMm.map((eachMm) => (eachMm === pointMm ? targetMm : eachMm)),
  });
}

export function removePoint(arch: Arch, pointMm: Vec3): Arch {
  return orientArch({ ...arch, pointsMm: arch.pointsMm.filter((eachMm) => eachMm !== pointMm) });
}

/** Returns the point halfway from control point `index` to its distal neighbor, or beyond the end. */
export function getDistalPointMm(arch: Arch, index: number): Vec3 {
  const curve = getArchCurve(arch);
  const positionsMm = arch.pointsMm.map((pointMm) => convertPatientToArch(curve, pointMm).arcPosMm);
  const step = index < positionsMm.length / 2 ? -1 : 1;
  const isEnd = index === 0 || index === positionsMm.length - 1;
  const arcPosMm = isEnd
    ? positionsMm[index] + step * EXTENSION_MM
    : (positionsMm[index] + positionsMm[index + step]) / 2;
  return convertArchToPatient(curve, { arcPosMm, buccalMm: 0, heightMm: 0 });
}

/** The focal trough is dropped, since it was fitted around the former height. */
export function raiseArch(arch: Arch, heightMm: number): Arch {
  const superior = getPlaneNormal(getArchPlane(arch));
  return {
    ...arch,
    trough: undefined,
    pointsMm: arch.pointsMm.map((pointMm) => translatePoint(pointMm, superior, heightMm)),
  };
}
