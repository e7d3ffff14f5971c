import { getToothCenterMm } from "@/core/endo/tooth-records";
import { subtractVectors, type Vec3 } from "@/core/geometry/vector";
import type { CanalTrace, EndoTooth } from "@/core/study/records/endo";
import type { EndoView } from "@/core/study/records/endo-view";
import { upsertRecord } from "@/core/study/review-document";
import type { BrushMode } from "@/workspace/brush/brush-store";
import { defineSessionStore, type StudySession } from "@/workspace/session/study-session";
import type { ToothLayerLabel } from "../domain/mask-review";

interface EndoState {
  readonly brushLabel: ToothLayerLabel;
  readonly brushMode: BrushMode;
  /** After an undo, these may name a trace or a point that no longer exists. */
  readonly selectedTraceId: string | null;
  readonly selectedPointIndex: number;
}

export const getEndoStore = defineSessionStore<EndoState>(() => ({
  brushLabel: "pulp",
  brushMode: "paint",
  selectedTraceId: null,
  selectedPointIndex: 0,
}));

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
