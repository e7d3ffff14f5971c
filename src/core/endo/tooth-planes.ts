/**
 * The three planes through a tooth. When aligned to its long axis, "sagittal" is the mesiodistal
 * plane, "coronal" the buccolingual plane and "axial" the plane across the root.
 */
import { clampValue, convertToRadians } from "@/core/geometry/scalar";
import {
  computeSignedDistanceMm,
  createOrthogonalPlane,
  getPlaneNormal,
  type OrthogonalPlaneKind,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import {
  createSliceStack,
  findNearestSliceIndex,
  getSliceOriginMm,
} from "@/core/geometry/slice-stack";
import {
  addVectors,
  computeCross,
  computeDot,
  rotateVector,
  scaleVector,
  translatePoint,
  type Vec3,
} from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { EndoTooth, ToothFrame } from "@/core/study/records/endo";
import type { EndoView } from "@/core/study/records/endo-view";
import type { ViewState } from "@/core/study/records/view-state";
import { getToothCenterMm } from "./tooth-records";

/** How far the plane across the root can move past the crown and the apex. */
export const DEPTH_MARGIN_MM = 4;

/** Returns the frame to which the planes are aligned, or undefined for the acquired slices. */
export function getAlignedFrame(tooth: EndoTooth, view: EndoView): ToothFrame | undefined {
  return view.isAligned ? tooth.frame : undefined;
}

export function getFocusMm(tooth: EndoTooth, view: EndoView): Vec3 {
  return addVectors(getToothCenterMm(tooth), view.focusOffsetMm);
}

/** Returns `view` with an unrotated crosshair at the focus, for the functions that take a crosshair. */
export function getFocusView(view: ViewState, tooth: EndoTooth): ViewState {
  return { ...view, crosshairMm: getFocusMm(tooth, view.endo), obliqueAxes: null };
}

/** Superior is up in both long planes; the mesiodistal plane is seen from the buccal side. */
export function createAlignedPlane(
  { centerMm, apicalAxis, archAxis }: ToothFrame,
  kind: OrthogonalPlaneKind,
  rotationDeg: number,
): SlicePlane {
  const inferiorAxis = scaleVector(apicalAxis, apicalAxis[2] > 0 ? -1 : 1);
  const alongAxis = rotateVector(archAxis, inferiorAxis, convertToRadians(rotationDeg));
  const lingualAxis = computeCross(alongAxis, inferiorAxis);
  return {
    originMm: centerMm,
    rightAxis: kind === "sagittal" ? alongAxis : lingualAxis,
    downAxis: kind === "axial" ? scaleVector(alongAxis, -1) : inferiorAxis,
  };
}

function movePlaneThrough(plane: SlicePlane, pointMm: Vec3): SlicePlane {
  const distanceMm = computeSignedDistanceMm(plane, pointMm);
  return { ...plane, originMm: translatePoint(plane.originMm, getPlaneNormal(plane), distanceMm) };
}

/** Returns the plane through the focus, centered on the tooth. An acquired slice is not blended. */
export function getToothPlane(
  grid: VoxelGrid,
  tooth: EndoTooth,
  view: EndoView,
  kind: OrthogonalPlaneKind,
): SlicePlane {
  const frame = getAlignedFrame(tooth, view);
  const focusMm = getFocusMm(tooth, view);
  if (frame) return movePlaneThrough(createAlignedPlane(frame, kind, view.rotationDeg), focusMm);
  const plane = createOrthogonalPlane(kind, getToothCenterMm(tooth));
  const stack = createSliceStack(grid, getPlaneNormal(plane));
  return movePlaneThrough(plane, getSliceOriginMm(stack, findNearestSliceIndex(stack, focusMm)));
}

/** Returns the distance of the focus from the tip of the crown, along the long axis. */
export function getFocusDepthMm(frame: ToothFrame, focusOffsetMm: Vec3): number {
  return frame.lengthMm / 2 + computeDot(focusOffsetMm, frame.apicalAxis);
}

/** Returns the focus offset that has `depthMm` and the same position across the tooth. */
export function moveFocusToDepth(frame: ToothFrame, focusOffsetMm: Vec3, depthMm: number): Vec3 {
  const clampedMm = clampValue(depthMm, -DEPTH_MARGIN_MM, frame.lengthMm + DEPTH_MARGIN_MM);
  const changeMm = clampedMm - getFocusDepthMm(frame, focusOffsetMm);
  return translatePoint(focusOffsetMm, frame.apicalAxis, changeMm);
}
