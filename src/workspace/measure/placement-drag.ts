import type { Vec3 } from "@/core/geometry/vector";
import { computeDistance2 } from "@/core/geometry/vector2";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import { POINT_COUNTS, type Annotation } from "@/core/study/records/annotation";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import type { StudySession } from "@/workspace/session/study-session";
import { promptForText, saveAnnotation, setDraft } from "./measure-store";

/** A first touch that stays this close to where it landed adjusts one point under the loupe. */
const MAX_ADJUSTMENT_PT = 16;
const POLYGON_CLOSING_RADIUS_PT = 16;

function closesPolygon({ kind, pointsMm }: Annotation, pointer: PanePointer): boolean {
  if (kind !== "polygon" || pointsMm.length < POINT_COUNTS.polygon.min) return false;
  const firstPointPt = convertPatientToScreen(pointer.viewport, pointsMm[0]);
  return computeDistance2(firstPointPt, pointer.positionPt) <= POLYGON_CLOSING_RADIUS_PT;
}

/** Adds a point to `draft` where the finger lifts. Dragging on an empty draft adds two. */
export function startPlacementDrag(
  session: StudySession,
  draft: Annotation,
  start: PanePointer,
): PointerDrag {
  const previousDraft = session.store.getState().draftAnnotation;
  const canAddTwoPoints = draft.pointsMm.length === 0 && draft.kind !== "note";
  // A note's draft is complete while its dialog opens; a second tap then replaces its point.
  let fixedPointsMm: readonly Vec3[] = draft.pointsMm.slice(0, POINT_COUNTS[draft.kind].max - 1);

  const placePoint = ({ pointMm, positionPt }: PanePointer): Annotation => {
    if (canAddTwoPoints && computeDistance2(positionPt, start.positionPt) > MAX_ADJUSTMENT_PT) {
      fixedPointsMm = [start.pointMm];
    }
    const updatedDraft = { ...draft, pointsMm: [...fixedPointsMm, pointMm] };
    setDraft(session, updatedDraft);
    return updatedDraft;
  };

  const commitPoint = (pointer: PanePointer): void => {
    if (closesPolygon(draft, pointer)) {
      saveAnnotation(session, draft);
      return;
    }
    const annotation = placePoint(pointer);
    if (annotation.kind === "note") promptForText(session, annotation);
    else if (annotation.pointsMm.length === POINT_COUNTS[annotation.kind].max) {
      saveAnnotation(session, annotation);
    }
  };

  placePoint(start);
  return {
    hasLoupe: true,
    onMove: placePoint,
    onEnd: commitPoint,
    onCancel: () => setDraft(session, previousDraft),
  };
}
