import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import {
  computeSignedAngleRad,
  findNearestPointIndex,
  subtractVectors2,
} from "@/core/geometry/vector2";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import { buildRotationHandles } from "@/core/overlay/crosshair-shapes";
import { moveCrosshair, moveToSlice, setCrosshairAngle } from "@/core/scene/crosshair";
import { getSliceIndex } from "@/core/scene/orthogonal-slice";
import { getCrosshairAngleRad } from "@/core/scene/plane-axes";
import { isOverlayVisible } from "@/core/scene/scene";
import type { StudySession } from "@/workspace/session/study-session";
import type { PanePointer, PointerDrag } from "./pointer-tool";
import { startScrollDrag } from "./scroll-drag";

const GRAB_RADIUS_PT = 22;

interface NavigateTarget {
  readonly kind: OrthogonalPlaneKind;
  readonly hasRotationHandles: boolean;
}

/**
 * A tap moves the crosshair, a drag from its center or a handle moves or rotates it, and any other
 * drag scrolls through the slices.
 */
export function startNavigateDrag(
  { store, updateView }: StudySession,
  { kind, hasRotationHandles }: NavigateTarget,
  start: PanePointer,
): PointerDrag {
  const startScene = store.getState();
  const { view } = startScene;
  const centerPt = convertPatientToScreen(start.viewport, view.crosshairMm);

  const { crosshairMm, obliqueAxes, paneTransforms } = view;
  const onCancel = (): void => updateView({ crosshairMm, obliqueAxes, paneTransforms });
  const moveCenter = ({ pointMm }: PanePointer): void =>
    updateView((scene) => moveCrosshair(scene, pointMm, kind));
  const scrollSlices = (stepCount: number): void =>
    updateView((scene) => moveToSlice(scene, kind, getSliceIndex(scene, kind) + stepCount));
  const rotateLines = ({ positionPt, isTap }: PanePointer): void => {
    if (isTap) return;
    const startRay = subtractVectors2(start.positionPt, centerPt);
    const changeRad = computeSignedAngleRad(startRay, subtractVectors2(positionPt, centerPt));
    updateView(setCrosshairAngle(startScene, kind, getCrosshairAngleRad(view, kind) + changeRad));
  };
  const onEnd = ({ isTap }: PanePointer): void => {
    if (isTap) moveCenter(start);
  };

  const handles = hasRotationHandles ? buildRotationHandles(view, kind, start.viewport) : [];
  const grabPointsPt = isOverlayVisible(view, "crosshair")
    ? [centerPt, ...handles.map((handle) => handle.centerPt)]
    : [];
  const grabIndex = findNearestPointIndex(grabPointsPt, start.positionPt, GRAB_RADIUS_PT);
  const drag = { onEnd, onCancel, maximizesOnDoubleTap: true };
  if (grabIndex === 0) return { ...drag, onMove: moveCenter, handlePt: centerPt };
  if (grabIndex > 0) return { ...drag, onMove: rotateLines };
  return { ...startScrollDrag(start, scrollSlices), ...drag };
}
