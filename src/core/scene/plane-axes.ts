/** The orientations of the three linked slices, which stay perpendicular to each other. */
import {
  createOrthogonalPlane,
  getPlaneNormal,
  type OrthogonalPlaneKind,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { computeDot, rotateVector, translatePoint, type Vec3 } from "@/core/geometry/vector";
import type { PlaneAxes, ViewState } from "@/core/study/records/view-state";

type ObliqueAxes = Record<OrthogonalPlaneKind, PlaneAxes>;

export const PLANE_KINDS = ["axial", "coronal", "sagittal"] as const;

export const PLANE_TITLES = { axial: "Axial", coronal: "Coronal", sagittal: "Sagittal" } as const;

/** The planes that cross each plane: first horizontally, then vertically. */
export const CROSSING_PLANES = {
  axial: ["coronal", "sagittal"],
  coronal: ["axial", "sagittal"],
  sagittal: ["axial", "coronal"],
} as const;

/** Returns the plane of `kind` that has the crosshair as its origin. */
export function getCrosshairPlane(view: ViewState, kind: OrthogonalPlaneKind): SlicePlane {
  return { ...createOrthogonalPlane(kind, view.crosshairMm), ...view.obliqueAxes?.[kind] };
}

/** Returns the clockwise rotation of the crosshair in the pane of `kind`. */
export function getCrosshairAngleRad(view: ViewState, kind: OrthogonalPlaneKind): number {
  const { rightAxis, downAxis } = getCrosshairPlane(view, kind);
  const verticalKind = CROSSING_PLANES[kind][1];
  // The horizontal line runs along the vertical plane's normal. The sagittal normal points left.
  const normal = getPlaneNormal(getCrosshairPlane(view, verticalKind));
  const sign = verticalKind === "sagittal" ? -1 : 1;
  return Math.atan2(sign * computeDot(normal, downAxis), sign * computeDot(normal, rightAxis));
}

function transformAxes(
  view: ViewState,
  transformAxis: (axis: Vec3, kind: OrthogonalPlaneKind) => Vec3,
): ObliqueAxes {
  const [axial, coronal, sagittal] = PLANE_KINDS.map((kind) => {
    const { rightAxis, downAxis } = getCrosshairPlane(view, kind);
    return { rightAxis: transformAxis(rightAxis, kind), downAxis: transformAxis(downAxis, kind) };
  });
  return { axial, coronal, sagittal };
}

/** Turns the other two planes clockwise, as seen in the pane of `fixedKind`. */
export function rotateCrossingPlanes(
  view: ViewState,
  fixedKind: OrthogonalPlaneKind,
  angleRad: number,
): ObliqueAxes {
  const normal = getPlaneNormal(getCrosshairPlane(view, fixedKind));
  return transformAxes(view, (axis, kind) =>
    kind === fixedKind ? axis : rotateVector(axis, normal, angleRad),
  );
}

/** Turns the patient's three planes together, until that of `kind` has the axes of `target`. */
export function alignPlanes(
  view: ViewState,
  kind: OrthogonalPlaneKind,
  target: SlicePlane,
): ObliqueAxes {
  const [sourceBasis, targetBasis] = [createOrthogonalPlane(kind, target.originMm), target].map(
    (plane) => [plane.rightAxis, plane.downAxis, getPlaneNormal(plane)],
  );
  return transformAxes({ ...view, obliqueAxes: null }, (axis) =>
    targetBasis.reduce(
      (sum, targetAxis, index) =>
        translatePoint(sum, targetAxis, computeDot(axis, sourceBasis[index])),
      [0, 0, 0],
    ),
  );
}
