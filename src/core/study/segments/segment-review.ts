/** The transitions between a segment's statuses: proposed, edited and accepted. */
import { createEmptyMask, isMaskEmpty, type Mask } from "@/core/mask/mask";
import type { Segment, SegmentRecord } from "@/core/study/records/segment";

export function createProposedSegment(
  record: SegmentRecord,
  mask: Mask,
  bridgedMask: Mask | null = null,
): Segment {
  return {
    ...record,
    status: "proposed",
    mask,
    acceptedMask: null,
    proposedMask: mask,
    bridgedMask,
  };
}

/** Returns `segment` itself when `mask` is already its mask. */
export function editSegment(segment: Segment, mask: Mask): Segment {
  return mask === segment.mask ? segment : { ...segment, status: "edited", mask };
}

export function acceptSegment(segment: Segment): Segment {
  return {
    ...segment,
    status: "accepted",
    acceptedMask: segment.mask,
    proposedMask: null,
    bridgedMask: null,
    bridges: undefined,
    openEnds: undefined,
  };
}

/** Returns to the accepted mask, or else to the proposed one, or else to an empty one. */
export function discardEdits(segment: Segment): Segment {
  if (segment.acceptedMask) return { ...segment, status: "accepted", mask: segment.acceptedMask };
  if (segment.proposedMask) return { ...segment, status: "proposed", mask: segment.proposedMask };
  return { ...segment, mask: createEmptyMask(segment.mask.grid) };
}

export function canAcceptSegment({ status, mask }: Segment): boolean {
  return status !== "accepted" && !isMaskEmpty(mask);
}
