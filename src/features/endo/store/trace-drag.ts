import { listToothTraces } from "@/core/endo/tooth-records";
import { isPointOnPlane } from "@/core/endo/trace-shapes";
import { findInsertionIndex } from "@/core/geometry/insertion-index";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { addVectors, subtractVectors } from "@/core/geometry/vector";
import { findNearestPointIndex } from "@/core/geometry/vector2";
import { convertPatientToScreen, convertScreenToPatient } from "@/core/geometry/viewport";
import type { CanalTrace, EndoTooth } from "@/core/study/records/endo";
import { upsertRecord } from "@/core/study/review-document";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import type { StudySession } from "@/workspace/session/study-session";
import { createTrace, insertPoint, movePoint } from "../domain/trace-edits";
import {
  getEndoStore,
  getTraceSelection,
  selectTracePoint,
  type TraceSelection,
} from "./endo-store";

/** Small, so that points can be placed close together. Buttons also select each point. */
const GRAB_RADIUS_PT = 13;

/** Across the root all points project to one spot, so there only a point in the slice is grabbed. */
function findGrabbedPoint(
  trace: CanalTrace,
  kind: OrthogonalPlaneKind,
  { viewport, positionPt }: PanePointer,
): TraceSelection | undefined {
  const candidatesMm = trace.pointsMm.filter(
    (pointMm) => kind !== "axial" || isPointOnPlane(viewport.plane, pointMm),
  );
  const candidatesPt = candidatesMm.map((pointMm) => convertPatientToScreen(viewport, pointMm));
  const nearestIndex = findNearestPointIndex(candidatesPt, positionPt, GRAB_RADIUS_PT);
  if (nearestIndex < 0) return undefined;
  return { trace, pointIndex: trace.pointsMm.indexOf(candidatesMm[nearestIndex]) };
}

function addPoint(trace: CanalTrace, { pointMm }: PanePointer): TraceSelection {
  const pointIndex = findInsertionIndex(trace.pointsMm, pointMm);
  return { trace: insertPoint(trace, pointIndex, pointMm), pointIndex };
}

/**
 * Grabs the selected trace's point under the finger, or adds one. The point moves parallel to the
 * pane, keeping its depth, and commits on lift.
 */
export function startTraceDrag(
  session: StudySession,
  tooth: EndoTooth,
  kind: OrthogonalPlaneKind,
  start: PanePointer,
): PointerDrag {
  const traces = listToothTraces(session.store.getState().document, tooth);
  const selection = getTraceSelection(getEndoStore(session).getState(), traces);
  const selectedTrace = selection?.trace ?? createTrace(tooth.id, traces);
  const grabbedPoint = findGrabbedPoint(selectedTrace, kind, start);
  const { trace: startTrace, pointIndex } = grabbedPoint ?? addPoint(selectedTrace, start);
  const startMm = startTrace.pointsMm[pointIndex];
  const handlePt = convertPatientToScreen(start.viewport, startMm);
  const depthOffsetMm = subtractVectors(startMm, convertScreenToPatient(start.viewport, handlePt));

  let trace = startTrace;
  const previewTrace = (): void =>
    session.previewDocument((document) => upsertRecord(document, "canalTraces", trace));
  if (!grabbedPoint) previewTrace();
  return {
    hasLoupe: true,
    handlePt,
    onMove: ({ pointMm, isTap }) => {
      if (isTap) return;
      trace = movePoint(trace, pointIndex, addVectors(pointMm, depthOffsetMm));
      previewTrace();
    },
    onEnd: () => {
      session.commitPreview();
      selectTracePoint(session, tooth, { trace, pointIndex });
    },
    onCancel: session.cancelPreview,
  };
}
