import { convertPatientToPlane, convertPlaneToPatient, type SlicePlane } from "./slice-plane";
import type { Vec2, Vec3 } from "./vector";

/** In layout points ("Pt"). A render target may have any number of pixels per point. */
export interface ViewSize {
  readonly widthPt: number;
  readonly heightPt: number;
}

/**
 * An orthographic mapping between patient space and a view. It frames a slice, and it is the camera
 * of a 3D view. The plane's origin is at the center of the view.
 */
export interface Viewport {
  readonly plane: SlicePlane;
  readonly size: ViewSize;
  readonly mmPerPt: number;
}

/** `positionPt` is measured from the view's top-left corner. */
export function convertScreenToPatient({ plane, size, mmPerPt }: Viewport, positionPt: Vec2): Vec3 {
  return convertPlaneToPatient(plane, [
    (positionPt[0] - size.widthPt / 2) * mmPerPt,
    (positionPt[1] - size.heightPt / 2) * mmPerPt,
  ]);
}

export function convertPatientToScreen({ plane, size, mmPerPt }: Viewport, pointMm: Vec3): Vec2 {
  const [rightMm, downMm] = convertPatientToPlane(plane, pointMm);
  return [size.widthPt / 2 + rightMm / mmPerPt, size.heightPt / 2 + downMm / mmPerPt];
}
