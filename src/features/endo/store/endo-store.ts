import { getToothCenterMm, listToothTraces } from "@/core/endo/tooth-records";
import { subtractVectors, type Vec3 } from "@/core/geometry/vector";
import type { CanalTrace, EndoTooth } from "@/core/study/records/endo";
import type { EndoView } from "@/core/study/records/endo-view";
import { upsertRecord } from "@/core/study/review-document";
import { defineBrushStore } from "@/workspace/brush/brush-store";
import { defineSessionStore, type StudySession } from "@/workspace/session/study-session";
import type { ToothLayerLabel } from "../domain/mask-review";
import { createTrace } from "../domain/trace-edits";

type EndoSheet =
  { readonly kind: "teeth" } | { readonly kind: "details"; readonly toothOrTraceId: string };

/** About the width of a root canal. */
const BRUSH_RADIUS_MM = 0.5;

interface EndoState {
  readonly sheet: EndoSheet | null;
  readonly brushLabel: ToothLayerLabel;
  /** After an undo, these may name a trace or a point that no longer exists. */
  readonly selectedTraceId: string | null;
  readonly selectedPointIndex: number;
}

export const getEndoStore = defineSessionStore<EndoState>(() => ({
  sheet: null,
  brushLabel: "pulp",
  selectedTraceId: null,
  selectedPointIndex: 0,
}));

export const getToothBrushStore = defineBrushStore("paint", BRUSH_RADIUS_MM);

export function showSheet(session: StudySession, sheet: EndoSheet | null): void {
  getEndoStore(session).setState({ sheet });
}

export function showDetails(session: StudySession, { id }: EndoTooth | CanalTrace): void {
  showSheet(session, { kind: "details", toothOrTraceId: id });
}

export function updateEndoView(session: StudySession, change: Partial<EndoView>): void {
  session.updateView(({ view }) => ({ endo: { ...view.endo, ...change } }));
}

/** Moves the tooth's three planes through `pointMm`. */
export function moveFocus(session: StudySession, tooth: EndoTooth, pointMm: Vec3): void {
  updateEndoView(session, { focusOffsetMm: subtractVectors(pointMm, getToothCenterMm(tooth)) });
}

export interface TraceSelection {
  readonly trace: CanalTrace;
  /** -1 when the trace has no points. */
  readonly pointIndex: number;
}

/** Falls back to the last trace and point, so that a tooth with traces always has a selection. */
export function getTraceSelection(
  state: EndoState,
  traces: readonly CanalTrace[],
): TraceSelection | undefined {
  const trace = traces.find(({ id }) => id === state.selectedTraceId) ?? traces.at(-1);
  return (
    trace && { trace, pointIndex: Math.min(state.selectedPointIndex, trace.pointsMm.length - 1) }
  );
}

/** Selects a point and shows it in every pane. */
export function selectTracePoint(
  session: StudySession,
  tooth: EndoTooth,
  { trace, pointIndex }: TraceSelection,
): void {
  getEndoStore(session).setState({ selectedTraceId: trace.id, selectedPointIndex: pointIndex });
  const pointMm = trace.pointsMm.at(pointIndex);
  if (pointMm) moveFocus(session, tooth, pointMm);
}

export function saveTrace(session: StudySession, trace: CanalTrace): void {
  session.editDocument((document) => upsertRecord(document, "canalTraces", trace));
}

/**
 * Adds and selects an empty trace. The planes return to the start of the last trace, because a
 * tooth's canals start at about the same depth.
 */
export function addTrace(session: StudySession, tooth: EndoTooth, name?: string): CanalTrace {
  const siblings = listToothTraces(session.store.getState().document, tooth);
  const trace = createTrace(tooth.id, siblings, name);
  saveTrace(session, trace);
  selectTracePoint(session, tooth, { trace, pointIndex: 0 });
  const startMm = siblings.at(-1)?.pointsMm.at(0);
  if (startMm) moveFocus(session, tooth, startMm);
  return trace;
}
