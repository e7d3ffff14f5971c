import {
  ANATOMY_LABELS,
  type AnatomyLabel,
  type AnatomyProposal,
} from "@/core/inference/anatomy/anatomy-proposal";
import { isMaskEmpty, type Mask } from "@/core/mask/mask";
import { listAnatomySegments } from "@/core/scene/segments-content";
import type { SegmentColorPresetName } from "@/core/settings/segment-colors";
import type { Segment, SegmentRecord } from "@/core/study/records/segment";
import { removeRecord, upsertRecord, type ReviewDocument } from "@/core/study/review-document";
import {
  acceptSegment,
  canAcceptSegment,
  createProposedSegment,
  discardEdits,
  editSegment,
} from "@/core/study/segments/segment-review";
import { createSegmentRecord } from "./create-segment";
import { ANATOMY_NAMES } from "./segment-text";

export interface ProposalOptions {
  readonly presetName: SegmentColorPresetName;
  /** Whether the user agreed to replace edited and accepted masks too. */
  readonly isReplacingReviewed: boolean;
}

function listModelSegments(document: ReviewDocument): Segment[] {
  return listAnatomySegments(document).filter(
    ({ label, nerveTraceId }) => label !== "custom" && nerveTraceId === undefined,
  );
}

export function hasModelSegments(document: ReviewDocument): boolean {
  return listModelSegments(document).length > 0;
}

/** Returns the model's segments that the user has edited or accepted. */
export function listReviewedSegments(document: ReviewDocument): Segment[] {
  return listModelSegments(document).filter(({ status }) => status !== "proposed");
}

function createModelSegment(
  record: SegmentRecord,
  label: AnatomyLabel,
  { masks, bridges, bridgedMask, openEnds }: AnatomyProposal,
): Segment {
  if (label !== "canal") return createProposedSegment(record, masks[label]);
  const canalRecord = { ...record, bridges, openEnds };
  return createProposedSegment(canalRecord, masks.canal, bridges.length > 0 ? bridgedMask : null);
}

/** A replaced segment keeps its name and look. Custom, traced and Endo segments never change. */
export function applyProposal(
  document: ReviewDocument,
  proposal: AnatomyProposal,
  { presetName, isReplacingReviewed }: ProposalOptions,
): ReviewDocument {
  const foundLabels = ANATOMY_LABELS.filter((label) => !isMaskEmpty(proposal.masks[label]));
  const { segments } = foundLabels.reduce((result, label) => {
    const previous = listModelSegments(document).find((segment) => segment.label === label);
    if (previous && previous.status !== "proposed" && !isReplacingReviewed) return result;
    const record = previous ?? createSegmentRecord(label, ANATOMY_NAMES[label], presetName);
    return upsertRecord(result, "segments", createModelSegment(record, label, proposal));
  }, document);
  if (segments === document.segments) return document;
  // Canals are drawn last, or the outline of the jaw around them would hide their own.
  const canals = segments.filter(({ label }) => label === "canal");
  return {
    ...document,
    segments: [...segments.filter(({ label }) => label !== "canal"), ...canals],
  };
}

/** Reverts an edited segment. A proposal, or a segment with nothing to revert to, is removed. */
export function discardSegment(document: ReviewDocument, segment: Segment): ReviewDocument {
  const hasBaseline = segment.acceptedMask !== null || segment.proposedMask !== null;
  return segment.status === "proposed" || !hasBaseline
    ? removeRecord(document, "segments", segment.id)
    : upsertRecord(document, "segments", discardEdits(segment));
}

export function replaceMask(
  document: ReviewDocument,
  segmentId: string,
  mask: Mask,
): ReviewDocument {
  const segment = document.segments.find(({ id }) => id === segmentId);
  return segment ? upsertRecord(document, "segments", editSegment(segment, mask)) : document;
}

/** Applies `update` to every segment of the Segments screen. */
export function updateAnatomySegments(
  document: ReviewDocument,
  update: (segment: Segment) => Segment,
): ReviewDocument {
  return listAnatomySegments(document).reduce(
    (result, segment) => upsertRecord(result, "segments", update(segment)),
    document,
  );
}

export function acceptAnatomySegments(document: ReviewDocument): ReviewDocument {
  return updateAnatomySegments(document, (segment) =>
    canAcceptSegment(segment) ? acceptSegment(segment) : segment,
  );
}
