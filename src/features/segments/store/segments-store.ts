import type { AnatomyRunner } from "@/core/inference/anatomy/anatomy-runner";
import { listAnatomySegments } from "@/core/scene/segments-content";
import type { Segment } from "@/core/study/records/segment";
import { upsertRecord } from "@/core/study/review-document";
import type { JobOptions } from "@/core/tasks/job-options";
import { defineBrushStore } from "@/workspace/brush/brush-store";
import { defineSessionStore, type StudySession } from "@/workspace/session/study-session";
import { revealSegment } from "../domain/reveal-segment";
import { applyProposal, type ProposalOptions } from "../domain/segment-edits";
import { listMissingNames } from "../domain/segment-text";

type SegmentsSheet =
  { readonly kind: "add" | "colors" } | { readonly kind: "options"; readonly segmentId: string };

interface SegmentsState {
  readonly sheet: SegmentsSheet | null;
  readonly selectedSegmentId: string | null;
  /** The structures that the last run did not find. */
  readonly missingNames: readonly string[];
}

export const getSegmentsStore = defineSessionStore<SegmentsState>(() => ({
  sheet: null,
  selectedSegmentId: null,
  missingNames: [],
}));

export const getSegmentBrushStore = defineBrushStore("navigate");

export function showSheet(session: StudySession, sheet: SegmentsSheet | null): void {
  getSegmentsStore(session).setState({ sheet });
}

export function selectSegment(session: StudySession, segment: Segment): void {
  getSegmentsStore(session).setState({ selectedSegmentId: segment.id });
  session.updateView((scene) => revealSegment(scene, segment));
}

/** Adds or replaces `segment` as one undo step. */
export function saveSegment(session: StudySession, segment: Segment): void {
  session.editDocument((document) => upsertRecord(document, "segments", segment));
}

/** Changes the document in one undo step, and only when the whole run succeeds. */
export async function proposeSegments(
  session: StudySession,
  runner: AnatomyRunner,
  options: ProposalOptions,
  { signal, onProgress }: Required<JobOptions>,
): Promise<void> {
  signal.addEventListener("abort", () => runner.cancel());
  const priorSegments = session.store.getState().document.segments;
  const proposal = await runner.run(session.store.getState().renderer.volume, onProgress);
  session.editDocument((document) => {
    // Consent covers the segments that the user saw, not those of a state restored during the run.
    const isReplacingReviewed = options.isReplacingReviewed && document.segments === priorSegments;
    return applyProposal(document, proposal, { ...options, isReplacingReviewed });
  });
  getSegmentsStore(session).setState({ missingNames: listMissingNames(proposal) });
  const topSegment = listAnatomySegments(session.store.getState().document).at(-1);
  if (topSegment) selectSegment(session, topSegment);
}
