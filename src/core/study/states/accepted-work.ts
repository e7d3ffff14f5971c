import type { ReviewDocument } from "@/core/study/review-document";
import { acceptSegment, canAcceptSegment } from "@/core/study/segments/segment-review";

export function countUnacceptedSegments({ segments }: ReviewDocument): number {
  return segments.filter(({ status }) => status !== "accepted").length;
}

/** Accepting a canal removes these warnings. */
export function hasCanalWarnings({ segments }: ReviewDocument): boolean {
  return segments.some(({ openEnds = [], bridges = [] }) => openEnds.length + bridges.length > 0);
}

export function acceptAllSegments(document: ReviewDocument): ReviewDocument {
  const segments = document.segments.map((segment) =>
    canAcceptSegment(segment) ? acceptSegment(segment) : segment,
  );
  return { ...document, segments };
}

/**
 * Returns what an explicit save stores: each segment as it was last accepted, and none that never
 * was. Returns `document` itself when all of it is accepted.
 */
export function selectAcceptedWork(document: ReviewDocument): ReviewDocument {
  if (countUnacceptedSegments(document) === 0) return document;
  const segments = document.segments.flatMap((segment) =>
    segment.acceptedMask ? [acceptSegment({ ...segment, mask: segment.acceptedMask })] : [],
  );
  return { ...document, segments };
}
