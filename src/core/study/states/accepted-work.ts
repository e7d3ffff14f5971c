import type { ReviewDocument } from "@/core/study/review-document";
import { acceptSegment } from "@/core/study/segments/segment-review";

export function countUnacceptedSegments({ segments }: ReviewDocument): number {
  return segments.filter(({ status }) => status !== "accepted").length;
}

export function acceptAllSegments(document: ReviewDocument): ReviewDocument {
  return { ...document, segments: document.segments.map((segment) => acceptSegment(segment)) };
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
