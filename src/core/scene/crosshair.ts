import { clampValue } from "@/core/geometry/scalar";
import { convertPatientToPlane, type OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { getSliceOriginMm } from "@/core/geometry/slice-stack";
import {
  computeDot,
  subtractVectors,
  translatePoint,
  type Vec2,
  type Vec3,
} from "@/core/geometry/vector";
import { addVectors2, subtractVectors2 } from "@/core/geometry/vector2";
import {
  convertPatientToVoxel,
  convertVoxelToPatient,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import type { ViewState } from "@/core/study/records/view-state";
import { getOrthogonalSlice, getSliceStack, getTiledFieldMm } from "./orthogonal-slice";
import { getPaneTransform, setPaneTransform } from "./pane-transform";
import {
  CROSSING_PLANES,
  getCrosshairAngleRad,
  PLANE_KINDS,
  rotateCrossingPlanes,
} from "./plane-axes";
import type { Scene } from "./scene";

function clampToGrid(grid: VoxelGrid, pointMm: Vec3): Vec3 {
  const [column, row, slice] = convertPatientToVoxel(grid, pointMm).map((index, axis) =>
    clampValue(index, 0, grid.dims[axis] - 1),
  );
  return convertVoxelToPatient(grid, [column, row, slice]);
}

/** Moves `pointMm` along `normal` to the depth of `targetMm`. */
function matchDepth(pointMm: Vec3, targetMm: Vec3, normal: Vec3): Vec3 {
  return translatePoint(pointMm, normal, computeDot(subtractVectors(targetMm, pointMm), normal));
}

/** Returns the crosshair's position relative to the center of the pane of `kind`. */
function getCrosshairOffsetMm(scene: Scene, kind: OrthogonalPlaneKind): Vec2 {
  const { view } = scene;
  const positionMm = convertPatientToPlane(getOrthogonalSlice(scene, kind).plane, view.crosshairMm);
  return subtractVectors2(positionMm, getPaneTransform(view, kind).panMm);
}

function panPane(view: ViewState, kind: OrthogonalPlaneKind, offsetMm: Vec2): ViewState {
  const panMm = addVectors2(getPaneTransform(view, kind).panMm, offsetMm);
  return setPaneTransform(view, kind, { panMm });
}

/**
 * Centers the pane of `kind` on the crosshair when its zoom or pan leaves the crosshair outside,
 * stopping at the edge of the study.
 */
export function keepCrosshairInView(scene: Scene, kind: OrthogonalPlaneKind): ViewState {
  const { view } = scene;
  const slice = getOrthogonalSlice(scene, kind);
  const { zoom } = getPaneTransform(view, kind);
  const halfViewMm = getTiledFieldMm(slice).map((lengthMm) => lengthMm / zoom / 2);
  const offsetMm = getCrosshairOffsetMm(scene, kind);
  if (offsetMm.every((offset, axis) => Math.abs(offset) <= halfViewMm[axis])) return view;
  const [rightMm, downMm] = convertPatientToPlane(slice.plane, view.crosshairMm).map(
    (positionMm, axis) => {
      const edgeMm = Math.max(slice.fieldMm[axis] / 2, Math.abs(positionMm));
      const maxPanMm = Math.max(edgeMm - halfViewMm[axis], 0);
      return clampValue(positionMm, -maxPanMm, maxPanMm);
    },
  );
  return setPaneTransform(view, kind, { panMm: [rightMm, downMm] });
}

/** Moves the crosshair, within the study. The pane of `fixedKind` keeps its slice and its pan. */
export function moveCrosshair(
  scene: Scene,
  pointMm: Vec3,
  fixedKind?: OrthogonalPlaneKind,
): ViewState {
  const clampedMm = clampToGrid(scene.study, pointMm);
  const crosshairMm = fixedKind
    ? matchDepth(clampedMm, pointMm, getSliceStack(scene, fixedKind).normal)
    : clampedMm;
  const followingKinds = fixedKind ? CROSSING_PLANES[fixedKind] : PLANE_KINDS;
  return followingKinds.reduce<ViewState>(
    (view, kind) => keepCrosshairInView({ ...scene, view }, kind),
    { ...scene.view, crosshairMm },
  );
}

export function moveToSlice(scene: Scene, kind: OrthogonalPlaneKind, index: number): ViewState {
  const { view } = scene;
  const stack = getSliceStack(scene, kind);
  const crosshairMm = matchDepth(view.crosshairMm, getSliceOriginMm(stack, index), stack.normal);
  return { ...view, crosshairMm };
}

/** Reorients the slices, keeping the crosshair where it is on screen in every pane. */
export function setObliqueAxes(scene: Scene, obliqueAxes: ViewState["obliqueAxes"]): ViewState {
  const reoriented = { ...scene, view: { ...scene.view, obliqueAxes } };
  return PLANE_KINDS.reduce<ViewState>((view, kind) => {
    const [beforeMm, afterMm] = [scene, reoriented].map((each) => getCrosshairOffsetMm(each, kind));
    return panPane(view, kind, subtractVectors2(afterMm, beforeMm));
  }, reoriented.view);
}

/** Sets the clockwise rotation of the crosshair in the pane of `kind`, whose image stays still. */
export function setCrosshairAngle(
  scene: Scene,
  kind: OrthogonalPlaneKind,
  angleRad: number,
): ViewState {
  const changeRad = angleRad - getCrosshairAngleRad(scene.view, kind);
  return setObliqueAxes(scene, rotateCrossingPlanes(scene.view, kind, changeRad));
}

/** Zooms the pane of `kind`, keeping the crosshair where it is on screen. */
export function zoomAboutCrosshair(
  scene: Scene,
  kind: OrthogonalPlaneKind,
  zoom: number,
): ViewState {
  const fraction = 1 - getPaneTransform(scene.view, kind).zoom / zoom;
  const [rightMm, downMm] = getCrosshairOffsetMm(scene, kind);
  const pannedView = panPane(scene.view, kind, [rightMm * fraction, downMm * fraction]);
  return setPaneTransform(pannedView, kind, { zoom });
}
