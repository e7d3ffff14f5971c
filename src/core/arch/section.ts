import { clampValue, convertToRadians } from "@/core/geometry/scalar";
import {
  computeSignedDistanceMm,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import {
  computeDot,
  rotateVector,
  scaleVector,
  subtractVectors,
  translatePoint,
  type Vec2,
  type Vec3,
} from "@/core/geometry/vector";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView, Section } from "@/core/study/records/arch-view";
import {
  convertArchToPatient,
  convertPatientToArch,
  getArchCurve,
  type ArchCurve,
} from "./arch-curve";

/** The sections of a series, in intervals from the current one. */
export const SERIES_OFFSETS = [-2, -1, 0, 1, 2] as const;

/** An arch runs through the necks of the teeth. The middle of its jaw is this far below it. */
const JAW_CENTER_DEPTHS_MM = { upper: -6, lower: 7 } as const;

/** Returns the section at `arcPosMm`, with the thickness and the tilt of `archView`. */
export function createSection(archView: ArchView, arch: Arch, arcPosMm: number): Section {
  const curve = getArchCurve(arch);
  const pivotMm = convertArchToPatient(curve, { arcPosMm, buccalMm: 0, heightMm: 0 });
  const lingualMm = convertArchToPatient(curve, { arcPosMm, buccalMm: -1, heightMm: 0 });
  const rightAxis = subtractVectors(lingualMm, pivotMm);
  const inferior = scaleVector(getPlaneNormal(curve.plane), -1);
  const downAxis = rotateVector(inferior, rightAxis, convertToRadians(archView.sectionTiltDeg));
  const originMm = translatePoint(pivotMm, downAxis, JAW_CENTER_DEPTHS_MM[arch.jaw]);
  return {
    plane: { originMm, rightAxis, downAxis },
    slab: { thicknessMm: archView.sectionThicknessMm, mode: "average" },
    location: { jaw: arch.jaw, arcPosMm, arcOrigin: curve.arcOrigin },
  };
}

/** Returns the first and the last multiple of `intervalMm` on the arch. */
export function getSectionRangeMm(arch: Arch, intervalMm: number): Vec2 {
  const { startMm, endMm } = getArchCurve(arch);
  return [
    Math.ceil(startMm / intervalMm) * intervalMm,
    Math.floor(endMm / intervalMm) * intervalMm,
  ];
}

export function snapToInterval(arch: Arch, intervalMm: number, arcPosMm: number): number {
  return clampValue(
    Math.round(arcPosMm / intervalMm) * intervalMm,
    ...getSectionRangeMm(arch, intervalMm),
  );
}

/** An edit can shorten the arch past the stored position. */
export function getCurrentArcPosMm({ arcPosMm, intervalMm }: ArchView, arch: Arch): number {
  const { startMm, endMm } = getArchCurve(arch);
  return arcPosMm >= startMm && arcPosMm <= endMm
    ? arcPosMm
    : snapToInterval(arch, intervalMm, arcPosMm);
}

/** `seriesOffset` is one of `SERIES_OFFSETS`. */
export function getCurrentSection(archView: ArchView, arch: Arch, seriesOffset = 0): Section {
  const { pinnedSection, intervalMm } = archView;
  if (seriesOffset === 0 && pinnedSection?.location.jaw === arch.jaw) return pinnedSection;
  return createSection(
    archView,
    arch,
    getCurrentArcPosMm(archView, arch) + seriesOffset * intervalMm,
  );
}

/** Returns the point at which the vertical center line of `sectionPlane` meets the arch's plane. */
export function getSectionPivotMm({ plane }: ArchCurve, { originMm, downAxis }: SlicePlane): Vec3 {
  const distanceMm =
    -computeSignedDistanceMm(plane, originMm) / computeDot(downAxis, getPlaneNormal(plane));
  return translatePoint(originMm, downAxis, distanceMm);
}

/** Returns the arc position on `curve` of a section that may have been made on another arch. */
export function locateSectionMm(curve: ArchCurve, sectionPlane: SlicePlane): number {
  return convertPatientToArch(curve, getSectionPivotMm(curve, sectionPlane)).arcPosMm;
}
