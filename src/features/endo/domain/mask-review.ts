/** A tooth's two masks are proposed, accepted and discarded together. */
import { v4 as createUuid } from "uuid";
import { listToothSegments } from "@/core/endo/tooth-records";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { createEmptyMask, isMaskEmpty, type Mask } from "@/core/mask/mask";
import { SEGMENT_COLOR_PRESETS, type SegmentColorPresetName } from "@/core/settings/segment-colors";
import type { EndoTooth } from "@/core/study/records/endo";
import type { Segment } from "@/core/study/records/segment";
import type { ReviewDocument } from "@/core/study/review-document";
import {
  acceptSegment,
  createProposedSegment,
  discardEdits,
} from "@/core/study/segments/segment-review";

export const TOOTH_LAYERS = [
  { label: "tooth", name: "Tooth", opacity: 0.3 },
  { label: "pulp", name: "Pulp", opacity: 1 },
] as const;

export type ToothLayerLabel = (typeof TOOTH_LAYERS)[number]["label"];

function updateToothSegments(
  document: ReviewDocument,
  tooth: EndoTooth,
  update: (segment: Segment) => Segment,
): ReviewDocument {
  const segments = document.segments.map((segment) =>
    segment.toothId === tooth.id ? update(segment) : segment,
  );
  return { ...document, segments };
}

/** Returns the status of the mask that most needs review, or undefined without masks. */
export function getMaskStatus(
  document: ReviewDocument,
  tooth: EndoTooth,
): Segment["status"] | undefined {
  const statuses = listToothSegments(document, tooth).map(({ status }) => status);
  return (["edited", "proposed", "accepted"] as const).find((status) => statuses.includes(status));
}

export function areToothMasksEmpty(document: ReviewDocument, tooth: EndoTooth): boolean {
  return listToothSegments(document, tooth).every(({ mask }) => isMaskEmpty(mask));
}

export function removeToothMasks(document: ReviewDocument, tooth: EndoTooth): ReviewDocument {
  return { ...document, segments: document.segments.filter(({ toothId }) => toothId !== tooth.id) };
}

export function setProposedMasks(
  document: ReviewDocument,
  tooth: EndoTooth,
  masks: Readonly<Record<ToothLayerLabel, Mask>>,
  presetName: SegmentColorPresetName,
): ReviewDocument {
  const { colors } = SEGMENT_COLOR_PRESETS[presetName];
  const segments = TOOTH_LAYERS.map((layer) =>
    createProposedSegment(
      {
        ...layer,
        id: createUuid(),
        toothId: tooth.id,
        color: colors[layer.label],
        isVisible: true,
      },
      masks[layer.label],
    ),
  );
  return { ...document, segments: [...removeToothMasks(document, tooth).segments, ...segments] };
}

/** Adds empty masks for the user to paint. */
export function addEmptyMasks(
  document: ReviewDocument,
  tooth: EndoTooth,
  grid: VoxelGrid,
  presetName: SegmentColorPresetName,
): ReviewDocument {
  const masks = { tooth: createEmptyMask(grid), pulp: createEmptyMask(grid) };
  return updateToothSegments(
    setProposedMasks(document, tooth, masks, presetName),
    tooth,
    (segment) => ({ ...segment, status: "edited", proposedMask: null }),
  );
}

export function acceptToothMasks(document: ReviewDocument, tooth: EndoTooth): ReviewDocument {
  return updateToothSegments(document, tooth, acceptSegment);
}

/** Reverts edits. An unedited proposal, or masks with nothing to revert to, are removed. */
export function discardToothMasks(document: ReviewDocument, tooth: EndoTooth): ReviewDocument {
  const hasBaseline = listToothSegments(document, tooth).some(
    ({ acceptedMask, proposedMask }) => acceptedMask !== null || proposedMask !== null,
  );
  return hasBaseline && getMaskStatus(document, tooth) !== "proposed"
    ? updateToothSegments(document, tooth, discardEdits)
    : removeToothMasks(document, tooth);
}
