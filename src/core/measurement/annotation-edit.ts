import { addVectors, subtractVectors, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { computeDistance2, projectOnPolyline2 } from "@/core/geometry/vector2";
import type { AnnotationLayout } from "@/core/overlay/annotation-layout";
import { containsPoint, getLabelBox } from "@/core/overlay/label-placement";
import type { Annotation } from "@/core/study/records/annotation";

/** It is small until the annotation is selected, so that a new measurement can start beside it. */
const HANDLE_HIT_RADII_PT = { selected: 22, unselected: 12 } as const;
const OUTLINE_HIT_DISTANCE_PT = 12;
const LABEL_HIT_MARGIN_PT = 8;

type AnnotationPart =
  { readonly kind: "handle"; readonly pointIndex: number } | { readonly kind: "label" | "outline" };

export interface AnnotationHit {
  readonly annotation: Annotation;
  readonly part: AnnotationPart;
  /** The point of the part that follows the finger. */
  readonly anchorPt: Vec2;
}

function findHandleHit(
  layouts: readonly AnnotationLayout[],
  touchPt: Vec2,
  selectedId: string | null,
): AnnotationHit | null {
  let nearestHit: AnnotationHit | null = null;
  let nearestDistancePt = Infinity;
  for (const { annotation, handlesPt } of layouts) {
    const radiusPt = HANDLE_HIT_RADII_PT[annotation.id === selectedId ? "selected" : "unselected"];
    for (const [pointIndex, anchorPt] of handlesPt.entries()) {
      const distancePt = computeDistance2(anchorPt, touchPt);
      if (distancePt > Math.min(radiusPt, nearestDistancePt)) continue;
      nearestDistancePt = distancePt;
      nearestHit = { annotation, part: { kind: "handle", pointIndex }, anchorPt };
    }
  }
  return nearestHit;
}

function findLabelHit(layouts: readonly AnnotationLayout[], touchPt: Vec2): AnnotationHit | null {
  for (const { annotation, label } of layouts) {
    if (label && containsPoint(getLabelBox(label, LABEL_HIT_MARGIN_PT), touchPt)) {
      return { annotation, part: { kind: "label" }, anchorPt: label.centerPt };
    }
  }
  return null;
}

function findOutlineHit(layouts: readonly AnnotationLayout[], touchPt: Vec2): AnnotationHit | null {
  const layout = layouts.find(
    ({ outlinePt }) =>
      computeDistance2(touchPt, projectOnPolyline2(touchPt, outlinePt)) <= OUTLINE_HIT_DISTANCE_PT,
  );
  if (!layout) return null;
  return { annotation: layout.annotation, part: { kind: "outline" }, anchorPt: touchPt };
}

/** Handles take precedence over labels, and labels over outlines. */
export function findAnnotationHit(
  layouts: readonly AnnotationLayout[],
  touchPt: Vec2,
  selectedId: string | null,
): AnnotationHit | null {
  return (
    findHandleHit(layouts, touchPt, selectedId) ??
    findLabelHit(layouts, touchPt) ??
    findOutlineHit(layouts, touchPt)
  );
}

/** Returns the annotation after its hit part was dragged from `startMm` to `endMm`. */
export function dragAnnotationPart(
  { annotation, part }: AnnotationHit,
  startMm: Vec3,
  endMm: Vec3,
): Annotation {
  const { pointsMm, labelPositionMm } = annotation;
  switch (part.kind) {
    case "handle":
      return {
        ...annotation,
        pointsMm: pointsMm.map((pointMm, index) => (index === part.pointIndex ? endMm : pointMm)),
      };
    case "label":
      return { ...annotation, labelPositionMm: endMm };
    case "outline": {
      const offsetMm = subtractVectors(endMm, startMm);
      return {
        ...annotation,
        pointsMm: pointsMm.map((pointMm) => addVectors(pointMm, offsetMm)),
        labelPositionMm: labelPositionMm && addVectors(labelPositionMm, offsetMm),
      };
    }
  }
}
