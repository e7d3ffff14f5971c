import { clampValue, convertToDegrees, convertToRadians } from "@/core/geometry/scalar";
import {
  createOrthogonalPlane,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { rotateVector, type Vec3 } from "@/core/geometry/vector";
import type { Viewport, ViewSize } from "@/core/geometry/viewport";
import type { CameraAngles, ViewState } from "@/core/study/records/view-state";
import { createViewport, type Framing } from "./pane-transform";

const SUPERIOR_AXIS: Vec3 = [0, 0, 1];

/** A three-quarter view from the patient's right. */
const DEFAULT_ANGLES: CameraAngles = { azimuthDeg: -30, elevationDeg: 5 };

export const STANDARD_VIEWS: readonly { name: string; angles: CameraAngles }[] = [
  { name: "Front", angles: { azimuthDeg: 0, elevationDeg: 0 } },
  { name: "Back", angles: { azimuthDeg: 180, elevationDeg: 0 } },
  { name: "Patient right", angles: { azimuthDeg: -90, elevationDeg: 0 } },
  { name: "Patient left", angles: { azimuthDeg: 90, elevationDeg: 0 } },
  { name: "Top", angles: { azimuthDeg: 0, elevationDeg: 90 } },
  { name: "Bottom", angles: { azimuthDeg: 0, elevationDeg: -90 } },
];

/** What a 3D pane shows before the user orbits, zooms or pans it. */
export interface CameraFraming extends Omit<Framing, "plane"> {
  /** The point that the camera orbits. */
  readonly centerMm: Vec3;
  readonly defaultAngles?: CameraAngles;
}

export function getCameraAngles(
  view: ViewState,
  paneId: string,
  defaultAngles = DEFAULT_ANGLES,
): CameraAngles {
  return view.cameras[paneId] ?? defaultAngles;
}

/** Wraps the azimuth to ±180° and clamps the elevation to ±90°. */
export function setCameraAngles(view: ViewState, paneId: string, angles: CameraAngles): ViewState {
  const turnCount = Math.abs(angles.azimuthDeg) > 180 ? Math.round(angles.azimuthDeg / 360) : 0;
  const azimuthDeg = angles.azimuthDeg - 360 * turnCount;
  const elevationDeg = clampValue(angles.elevationDeg, -90, 90);
  return { ...view, cameras: { ...view.cameras, [paneId]: { azimuthDeg, elevationDeg } } };
}

function createCameraPlane(originMm: Vec3, angles: CameraAngles): SlicePlane {
  const front = createOrthogonalPlane("coronal", originMm);
  const azimuthRad = convertToRadians(angles.azimuthDeg);
  const rightAxis = rotateVector(front.rightAxis, SUPERIOR_AXIS, azimuthRad);
  const downAxis = rotateVector(front.downAxis, rightAxis, -convertToRadians(angles.elevationDeg));
  return { originMm, rightAxis, downAxis };
}

/** The inverse of `createCameraPlane`. */
export function computeCameraAngles(plane: SlicePlane): CameraAngles {
  const { rightAxis, downAxis } = plane;
  return {
    azimuthDeg: convertToDegrees(Math.atan2(rightAxis[1], rightAxis[0])),
    elevationDeg: convertToDegrees(Math.atan2(-getPlaneNormal(plane)[2], -downAxis[2])),
  };
}

export function createCameraViewport(
  view: ViewState,
  { centerMm, defaultAngles, ...framing }: CameraFraming,
  size: ViewSize,
): Viewport {
  const plane = createCameraPlane(centerMm, getCameraAngles(view, framing.paneId, defaultAngles));
  return createViewport(view, { ...framing, plane }, size);
}
