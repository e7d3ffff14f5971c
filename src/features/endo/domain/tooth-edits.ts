import { v4 as createUuid } from "uuid";
import { getToothCenterMm, listToothSegments } from "@/core/endo/tooth-records";
import { computeDistance, scaleVector, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToVoxel } from "@/core/geometry/voxel-grid";
import type { ToothProposal } from "@/core/inference/tooth/tooth-runner";
import { hasVoxel } from "@/core/mask/mask";
import type { SegmentColorPresetName } from "@/core/settings/segment-colors";
import type { EndoTooth } from "@/core/study/records/endo";
import { removeRecord, upsertRecord, type ReviewDocument } from "@/core/study/review-document";
import { removeToothMasks, setProposedMasks } from "./mask-review";

/** Less than half the distance between the closest teeth, the lower central incisors. */
const SAME_TOOTH_DISTANCE_MM = 2;

export function createTooth(targetMm: Vec3): EndoTooth {
  return { id: createUuid(), targetMm, toothNumber: "", note: "" };
}

/** Returns the listed tooth that `proposal` outlines, so that a tooth is never listed twice. */
export function findProposedTooth(
  { teeth }: ReviewDocument,
  { masks, position }: ToothProposal,
): EndoTooth | undefined {
  return teeth.find((tooth) =>
    tooth.frame
      ? computeDistance(getToothCenterMm(tooth), position.frame.centerMm) < SAME_TOOTH_DISTANCE_MM
      : hasVoxel(masks.tooth, convertPatientToVoxel(masks.tooth.grid, tooth.targetMm)),
  );
}

/** Adds or replaces `tooth`, with its apex pointing into its jaw when the jaw is known. */
export function saveTooth(document: ReviewDocument, tooth: EndoTooth): ReviewDocument {
  const { frame, jaw } = tooth;
  const isReversed = frame && jaw && frame.apicalAxis[2] > 0 !== (jaw === "upper");
  return upsertRecord(
    document,
    "teeth",
    isReversed
      ? { ...tooth, frame: { ...frame, apicalAxis: scaleVector(frame.apicalAxis, -1) } }
      : tooth,
  );
}

/**
 * Masks that the user has edited or accepted are never replaced. An existing frame is kept, since
 * measurements lie on its planes.
 */
export function applyToothProposal(
  document: ReviewDocument,
  tooth: EndoTooth,
  { masks, position }: ToothProposal,
  presetName: SegmentColorPresetName,
): ReviewDocument {
  if (listToothSegments(document, tooth).some(({ status }) => status !== "proposed"))
    return document;
  const { frame = position.frame, jaw = position.jaw, side = position.side } = tooth;
  return setProposedMasks(
    saveTooth(document, { ...tooth, frame, jaw, side }),
    tooth,
    masks,
    presetName,
  );
}

/** Also removes its masks, its traces and the measurements made on its aligned planes. */
export function removeTooth(document: ReviewDocument, tooth: EndoTooth): ReviewDocument {
  return {
    ...removeRecord(removeToothMasks(document, tooth), "teeth", tooth.id),
    canalTraces: document.canalTraces.filter(({ toothId }) => toothId !== tooth.id),
    annotations: document.annotations.filter(({ toothId }) => toothId !== tooth.id),
  };
}
