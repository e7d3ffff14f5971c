import {
  computeCross,
  computeDot,
  subtractVectors,
  translatePoint,
  type Vec2,
  type Vec3,
} from "./vector";

/** An oriented plane in patient coordinates (LPS, mm). Its axes are orthonormal. */
export interface SlicePlane {
  readonly originMm: Vec3;
  /** The patient direction that points right on screen. */
  readonly rightAxis: Vec3;
  /** The patient direction that points down on screen. */
  readonly downAxis: Vec3;
}

export type OrthogonalPlaneKind = "axial" | "coronal" | "sagittal";

/** Radiological convention: patient right is on screen left; a sagittal view faces screen left. */
const ORTHOGONAL_AXES: Record<OrthogonalPlaneKind, Omit<SlicePlane, "originMm">> = {
  axial: { rightAxis: [1, 0, 0], downAxis: [0, 1, 0] },
  coronal: { rightAxis: [1, 0, 0], downAxis: [0, 0, -1] },
  sagittal: { rightAxis: [0, 1, 0], downAxis: [0, 0, -1] },
};

export function createOrthogonalPlane(kind: OrthogonalPlaneKind, originMm: Vec3): SlicePlane {
  return { originMm, ...ORTHOGONAL_AXES[kind] };
}

/** Returns the unit normal that points into the screen, away from the viewer. */
export function getPlaneNormal(plane: SlicePlane): Vec3 {
  return computeCross(plane.rightAxis, plane.downAxis);
}

/** `planePointMm` is measured from the plane's origin along its right and down axes. */
export function convertPlaneToPatient(plane: SlicePlane, planePointMm: Vec2): Vec3 {
  const alongRightMm = translatePoint(plane.originMm, plane.rightAxis, planePointMm[0]);
  return translatePoint(alongRightMm, plane.downAxis, planePointMm[1]);
}

/** Projects `pointMm` along the plane's normal. */
export function convertPatientToPlane(plane: SlicePlane, pointMm: Vec3): Vec2 {
  const offsetMm = subtractVectors(pointMm, plane.originMm);
  return [computeDot(offsetMm, plane.rightAxis), computeDot(offsetMm, plane.downAxis)];
}

export function projectOnPlane(plane: SlicePlane, pointMm: Vec3): Vec3 {
  return convertPlaneToPatient(plane, convertPatientToPlane(plane, pointMm));
}

/** Positive when `pointMm` is behind the plane, as the viewer sees it. */
export function computeSignedDistanceMm(plane: SlicePlane, pointMm: Vec3): number {
  return computeDot(subtractVectors(pointMm, plane.originMm), getPlaneNormal(plane));
}
