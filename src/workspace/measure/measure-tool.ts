import { v4 as createUuid } from "uuid";
import { projectOnPlane } from "@/core/geometry/slice-plane";
import {
  dragAnnotationPart,
  findAnnotationHit,
  type AnnotationHit,
} from "@/core/measurement/annotation-edit";
import { filterAnnotationsOnPlane } from "@/core/measurement/annotation-plane";
import { layOutAnnotations } from "@/core/overlay/annotation-layout";
import type { Slab } from "@/core/rendering/view-spec";
import { showMeasurements } from "@/core/scene/reveal-annotation";
import type { SliceContent, SliceDefinition } from "@/core/scene/slice-content";
import type { Annotation } from "@/core/study/records/annotation";
import { upsertRecord } from "@/core/study/review-document";
import type { PanePointer, PointerDrag, PointerTool } from "@/workspace/gestures/pointer-tool";
import type { StudySession } from "@/workspace/session/study-session";
import { getMeasureStore, selectAnnotation } from "./measure-store";
import { startPlacementDrag } from "./placement-drag";

/** A point that is placed or moved on a thicker slab makes the whole annotation a projection. */
function applyThickerSlab(annotation: Annotation, slab: Slab): Annotation {
  return slab.thicknessMm > annotation.slab.thicknessMm ? { ...annotation, slab } : annotation;
}

/** A tap selects the annotation, and a drag moves the part that was hit. */
function startEditDrag(
  session: StudySession,
  hit: AnnotationHit,
  start: PanePointer,
  slab: Slab,
): PointerDrag {
  const { id, slicePlane } = hit.annotation;
  const startMm = projectOnPlane(slicePlane, start.pointMm);
  return {
    hasLoupe: hit.part.kind === "handle",
    handlePt: hit.anchorPt,
    onMove: ({ pointMm, isTap }) => {
      if (isTap) return;
      const moved = dragAnnotationPart(hit, startMm, projectOnPlane(slicePlane, pointMm));
      const annotation = hit.part.kind === "label" ? moved : applyThickerSlab(moved, slab);
      session.previewDocument((document) => upsertRecord(document, "annotations", annotation));
    },
    onEnd: ({ isTap }) => (isTap ? selectAnnotation(session, id) : session.commitPreview()),
    onCancel: session.cancelPreview,
  };
}

function startNewAnnotation(
  session: StudySession,
  { source, plane, slab }: SliceDefinition,
  pointer: PanePointer,
): PointerDrag {
  const draft: Annotation = {
    id: createUuid(),
    kind: getMeasureStore(session).getState().toolKind,
    ...source,
    slicePlane: plane,
    slab,
    pointsMm: [],
    labelPositionMm: null,
    text: "",
  };
  session.updateView(({ view }) => showMeasurements(view));
  return startPlacementDrag(session, draft, pointer);
}

/** Makes a tap change the selection instead of placing a point. */
function selectOnTap(
  session: StudySession,
  placement: PointerDrag,
  annotationId: string | null,
): PointerDrag {
  return {
    ...placement,
    onEnd: (pointer) => {
      if (pointer.isTap) placement.onCancel?.();
      else placement.onEnd?.(pointer);
      selectAnnotation(session, pointer.isTap ? annotationId : null);
    },
  };
}

/** Places, selects and edits annotations on any slice plane. */
export function createMeasureTool(session: StudySession): PointerTool<SliceContent> {
  return (pointer, { slice }) => {
    const scene = session.store.getState();
    const { draftAnnotation: draft, selectedAnnotationId, study } = scene;
    if (draft && filterAnnotationsOnPlane([draft], slice.plane, study).length > 0) {
      return startPlacementDrag(session, applyThickerSlab(draft, slice.slab), pointer);
    }
    const layouts = layOutAnnotations(scene, pointer.viewport);
    const hit = findAnnotationHit(layouts, pointer.positionPt, selectedAnnotationId);
    // Only a selected shape moves as a whole, so that a new measurement can start on an old one.
    if (hit && (hit.part.kind !== "outline" || hit.annotation.id === selectedAnnotationId)) {
      return startEditDrag(session, hit, pointer, slice.slab);
    }
    const placement = startNewAnnotation(session, slice, pointer);
    const hasSelection = scene.document.annotations.some(({ id }) => id === selectedAnnotationId);
    if (!hit && !hasSelection) return placement;
    return selectOnTap(session, placement, hit?.annotation.id ?? null);
  };
}
