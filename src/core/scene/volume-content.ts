import { buildUnconfirmedNotice } from "@/core/arch/panorama-nerves";
import { getPlaneNormal, type SlicePlane } from "@/core/geometry/slice-plane";
import { computeDot, scaleVector } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import { computeGridExtentMm, getGridCenterMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { buildCrosshairMarker } from "@/core/overlay/crosshair-shapes";
import { buildOrientationMarker } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { MeshViewSpec, Tube, VolumeViewSpec } from "@/core/rendering/view-spec";
import type { ViewState } from "@/core/study/records/view-state";
import { createCameraViewport, type CameraFraming } from "./camera";
import { getCrosshairPlane, PLANE_KINDS } from "./plane-axes";
import { isOverlayVisible, type Scene, type ViewContent } from "./scene";

/** Leaves room for the rami, which reach past the study's width in a three-quarter view. */
const WIDTH_MARGIN_FACTOR = 1.12;

/** Frames the whole of `grid`. */
export function getStudyFraming(grid: VoxelGrid, paneId: string): CameraFraming {
  const widthMm = Math.max(
    computeGridExtentMm(grid, [1, 0, 0]),
    computeGridExtentMm(grid, [0, 1, 0]),
  );
  const heightMm = Math.max(widthMm, computeGridExtentMm(grid, [0, 0, 1]));
  return {
    paneId,
    centerMm: getGridCenterMm(grid),
    fieldMm: [widthMm * WIDTH_MARGIN_FACTOR, heightMm],
  };
}

function getNerveTubes({ view, document }: Scene): Tube[] {
  if (!isOverlayVisible(view, "traces")) return [];
  return document.nerveTraces.map(({ points, diameterMm }) => ({
    pointsMm: points.map(({ positionMm }) => positionMm),
    diameterMm,
    color: points.every(({ isConfirmed }) => isConfirmed)
      ? OVERLAY_COLORS.nerve
      : OVERLAY_COLORS.invalidMeasurement,
  }));
}

/** Returns the crosshair's plane that faces the camera most, with its front toward the camera. */
function getCutPlane(view: ViewState, camera: SlicePlane): SlicePlane {
  const planes = PLANE_KINDS.map((kind) => getCrosshairPlane(view, kind));
  const cosines = planes.map((plane) => computeDot(getPlaneNormal(plane), getPlaneNormal(camera)));
  const magnitudes = cosines.map(Math.abs);
  const index = magnitudes.indexOf(Math.max(...magnitudes));
  const rightAxis = scaleVector(planes[index].rightAxis, Math.sign(cosines[index]));
  return { ...planes[index], rightAxis };
}

/** Adds the title and the orientation marker of a 3D view. */
export function createOrbitContent<Spec extends VolumeViewSpec | MeshViewSpec>(
  { view }: Scene,
  spec: Spec,
  shapes: readonly OverlayShape[] = [],
): ViewContent<Spec> {
  const hasMarker = isOverlayVisible(view, "scaleAndOrientation");
  return {
    spec,
    shapes: hasMarker ? [...shapes, ...buildOrientationMarker(spec.viewport)] : shapes,
    title: "3D",
    color: OVERLAY_COLORS.text,
  };
}

/** The 3D view of the Slices screen. */
export function buildVolumeContent(
  scene: Scene,
  size: ViewSize,
  framing: CameraFraming = getStudyFraming(scene.study, "volume"),
): ViewContent<VolumeViewSpec> {
  const { view } = scene;
  const viewport = createCameraViewport(view, framing, size);
  const spec: VolumeViewSpec = {
    kind: "volume",
    viewport,
    preset: view.volumePreset,
    cutPlane: view.isCutAway ? getCutPlane(view, viewport.plane) : undefined,
    tubes: getNerveTubes(scene),
  };
  const traces = isOverlayVisible(view, "traces") ? scene.document.nerveTraces : [];
  return createOrbitContent(scene, spec, [
    ...buildCrosshairMarker(view, viewport),
    ...buildUnconfirmedNotice(traces, size),
  ]);
}
