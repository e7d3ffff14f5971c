import { revealOnSection } from "@/core/arch/arch-view";
import { revealOnTooth } from "@/core/endo/tooth-view";
import {
  createOrthogonalPlane,
  type OrthogonalPlaneKind,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { computeCentroid } from "@/core/geometry/vector";
import { arePlanesParallel } from "@/core/measurement/annotation-plane";
import type { Annotation } from "@/core/study/records/annotation";
import type { ViewState } from "@/core/study/records/view-state";
import { keepCrosshairInView, moveCrosshair, setObliqueAxes } from "./crosshair";
import { alignPlanes, getCrosshairPlane } from "./plane-axes";
import type { Scene } from "./scene";

function findObliqueAxes(
  view: ViewState,
  kind: OrthogonalPlaneKind,
  plane: SlicePlane,
): ViewState["obliqueAxes"] {
  if (arePlanesParallel(plane, getCrosshairPlane(view, kind))) return view.obliqueAxes;
  if (arePlanesParallel(plane, createOrthogonalPlane(kind, plane.originMm))) return null;
  return alignPlanes(view, kind, plane);
}

function revealOnSlice(
  scene: Scene,
  kind: OrthogonalPlaneKind,
  { slicePlane, slab, pointsMm }: Annotation,
): ViewState {
  const view = setObliqueAxes(scene, findObliqueAxes(scene.view, kind, slicePlane));
  const movedView = moveCrosshair({ ...scene, view }, computeCentroid(pointsMm), kind);
  return {
    ...keepCrosshairInView({ ...scene, view: movedView }, kind),
    screen: "Slices",
    mode: "measure",
    activePane: kind,
    maximizedPaneId: view.maximizedPaneId === null ? null : kind,
    slab,
  };
}

export function showMeasurements(view: ViewState): ViewState {
  return { ...view, areOverlaysHidden: false, overlays: { ...view.overlays, measurements: true } };
}

/** Returns the view that shows `annotation` on the slice plane and slab on which it was made. */
export function revealAnnotation(currentScene: Scene, annotation: Annotation): ViewState {
  const scene = { ...currentScene, view: showMeasurements(currentScene.view) };
  switch (annotation.plane) {
    case "cross":
      return revealOnSection(scene, annotation);
    case "tooth":
      return revealOnTooth(scene, annotation);
    default:
      return revealOnSlice(scene, annotation.plane, annotation);
  }
}
