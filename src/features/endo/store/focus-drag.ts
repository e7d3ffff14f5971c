import { getFocusMm } from "@/core/endo/tooth-planes";
import { getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeVoxelStepMm } from "@/core/geometry/slice-stack";
import { translatePoint } from "@/core/geometry/vector";
import { computeDistance2 } from "@/core/geometry/vector2";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import type { EndoTooth } from "@/core/study/records/endo";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import { startScrollDrag } from "@/workspace/gestures/scroll-drag";
import type { StudySession } from "@/workspace/session/study-session";
import { moveFocus } from "./endo-store";

const GRAB_RADIUS_PT = 22;

/** A tap moves the focus, a drag from the focus carries it, and any other drag scrolls. */
export function startFocusDrag(
  session: StudySession,
  tooth: EndoTooth,
  start: PanePointer,
): PointerDrag {
  const startFocusMm = getFocusMm(tooth, session.store.getState().view.endo);
  const focusPt = convertPatientToScreen(start.viewport, startFocusMm);
  const drag: PointerDrag = {
    maximizesOnDoubleTap: true,
    onEnd: ({ isTap }) => {
      if (isTap) moveFocus(session, tooth, start.pointMm);
    },
    onCancel: () => moveFocus(session, tooth, startFocusMm),
  };
  if (computeDistance2(focusPt, start.positionPt) <= GRAB_RADIUS_PT) {
    return {
      ...drag,
      handlePt: focusPt,
      onMove: ({ pointMm }) => moveFocus(session, tooth, pointMm),
    };
  }

  const normal = getPlaneNormal(start.viewport.plane);
  const scrollPlane = (stepCount: number): void => {
    const focusMm = getFocusMm(tooth, session.store.getState().view.endo);
    moveFocus(
      session,
      tooth,
      translatePoint(focusMm, normal, stepCount * computeVoxelStepMm(session.study, normal)),
    );
  };
  return { ...startScrollDrag(start, scrollPlane), ...drag };
}
