import type { Vec3 } from "@/core/geometry/vector";
import type { Scene } from "@/core/scene/scene";
import type { CanalTrace, EndoTooth } from "@/core/study/records/endo";
import type { Segment } from "@/core/study/records/segment";
import type { ReviewDocument } from "@/core/study/review-document";

export function findOpenTooth({ document, view }: Scene): EndoTooth | undefined {
  return document.teeth.find(({ id }) => id === view.endo.toothId);
}

export function listToothSegments({ segments }: ReviewDocument, tooth: EndoTooth): Segment[] {
  return segments.filter(({ toothId }) => toothId === tooth.id);
}

export function listToothTraces({ canalTraces }: ReviewDocument, tooth: EndoTooth): CanalTrace[] {
  return canalTraces.filter(({ toothId }) => toothId === tooth.id);
}

export function getToothCenterMm(tooth: EndoTooth): Vec3 {
  return tooth.frame?.centerMm ?? tooth.targetMm;
}
