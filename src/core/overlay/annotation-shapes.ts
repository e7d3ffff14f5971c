import type { Vec2 } from "@/core/geometry/vector";
import {
  computeDistance2,
  computeSignedAngleRad,
  projectOnPolyline2,
  subtractVectors2,
  translatePoint2,
} from "@/core/geometry/vector2";
import type { Viewport } from "@/core/geometry/viewport";
import type { Scene } from "@/core/scene/scene";
import { layOutAnnotations, type AnnotationLayout } from "./annotation-layout";
import { clampToBox, getLabelBox } from "./label-placement";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { OverlayShape } from "./overlay-shape";

const LINE_WIDTH_PT = 1.5;
const OUTLINE_WIDTH_PT = 3.5;
const POINT_RADIUS_PT = 3;
const HANDLE_RADIUS_PT = 11;
const MAX_ARC_RADIUS_PT = 22;
const ARC_SEGMENT_COUNT = 12;

function buildAngleArc({ annotation, handlesPt, color }: AnnotationLayout): OverlayShape[] {
  if (annotation.kind !== "angle" || handlesPt.length < 3) return [];
  const [startPt, vertexPt, endPt] = handlesPt;
  const legs = [subtractVectors2(startPt, vertexPt), subtractVectors2(endPt, vertexPt)];
  const radiusPt = Math.min(MAX_ARC_RADIUS_PT, ...legs.map((leg) => Math.hypot(...leg) / 2));
  const startRad = Math.atan2(legs[0][1], legs[0][0]);
  const sweepRad = computeSignedAngleRad(legs[0], legs[1]);
  const pointsPt = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index): Vec2 => {
    const angleRad = startRad + (sweepRad * index) / ARC_SEGMENT_COUNT;
    return translatePoint2(vertexPt, [Math.cos(angleRad), Math.sin(angleRad)], radiusPt);
  });
  return [{ kind: "path", pointsPt, strokeColor: color, strokeWidthPt: 1 }];
}

/** Ties a label to its shape, so that a value is never read as its neighbor's. */
function buildLeaderLine({ outlinePt, label, color }: AnnotationLayout): OverlayShape[] {
  if (!label) return [];
  const startPt = projectOnPolyline2(label.centerPt, outlinePt);
  const endPt = clampToBox(startPt, getLabelBox(label, 0));
  if (computeDistance2(startPt, endPt) < POINT_RADIUS_PT) return [];
  const pointsPt = [startPt, endPt];
  return [{ kind: "path", pointsPt, strokeColor: color, strokeWidthPt: 1, isDashed: true }];
}

function buildPointMarkers(
  { handlesPt, color }: AnnotationLayout,
  isSelected: boolean,
): OverlayShape[] {
  const dot = { radiusPt: POINT_RADIUS_PT, fillColor: color, strokeColor: OVERLAY_COLORS.outline };
  const ring = { radiusPt: HANDLE_RADIUS_PT, strokeColor: color };
  const styles = isSelected ? [dot, ring] : [dot];
  return handlesPt.flatMap((centerPt) =>
    styles.map((style) => ({ kind: "circle", centerPt, strokeWidthPt: 1, ...style })),
  );
}

function buildOutline({ outlinePt: pointsPt, color }: AnnotationLayout): OverlayShape[] {
  return [
    { strokeColor: OVERLAY_COLORS.outline, strokeWidthPt: OUTLINE_WIDTH_PT },
    { strokeColor: color, strokeWidthPt: LINE_WIDTH_PT },
  ].map((style) => ({ kind: "path", pointsPt, ...style }));
}

export function buildAnnotationShapes(scene: Scene, viewport: Viewport): OverlayShape[] {
  const layouts = layOutAnnotations(scene, viewport);
  const activeId = scene.draftAnnotation?.id ?? scene.selectedAnnotationId;
  return [
    ...layouts.flatMap((layout) => [
      ...buildLeaderLine(layout),
      ...buildOutline(layout),
      ...buildAngleArc(layout),
      ...buildPointMarkers(layout, layout.annotation.id === activeId),
    ]),
    ...layouts.flatMap(({ label }) => label ?? []),
  ];
}
