import type { Vec2 } from "@/core/geometry/vector";
import { addVectors2 } from "@/core/geometry/vector2";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import { isOverlayVisible, type Scene } from "@/core/scene/scene";
import type { Section } from "@/core/study/records/arch-view";
import type { Jaw } from "@/core/study/records/primitives";
import { projectSectionLine, type PanoramaProjection } from "./panorama-projection";
import { listSectionDrawings } from "./section-drawings";

export const MARKER_RADIUS_PT = 11;
const MARKER_INSET_PT = 17;
const PENCIL_OUTLINE_PT: readonly Vec2[] = [
  [-5, 5],
  [-4.2, 1.8],
  [2.8, -5.2],
  [5.2, -2.8],
  [-1.8, 4.2],
];
const GUIDE_STYLE = { strokeColor: OVERLAY_COLORS.measurement, strokeWidthPt: 1.2 };

/** Marks a section that has drawings. It carries no value, because a panorama is not to scale. */
export interface PanoramaGuide {
  readonly section: Section;
  readonly topPt: Vec2;
  readonly markerPt: Vec2;
}

export function layOutGuides(
  { document, view }: Scene,
  jaw: Jaw,
  projection: PanoramaProjection,
): PanoramaGuide[] {
  if (!isOverlayVisible(view, "guides")) return [];
  const rowsPt = [0, projection.viewport.size.heightPt - MARKER_INSET_PT];
  return listSectionDrawings(document.annotations)
    .filter(({ section }) => section.location.jaw === jaw)
    .map(({ section }) => {
      const [topPt, markerPt] = projectSectionLine(projection, section.plane, rowsPt);
      return { section, topPt, markerPt };
    });
}

export function buildGuideShapes({ topPt, markerPt }: PanoramaGuide): OverlayShape[] {
  const pencilPt = PENCIL_OUTLINE_PT.map((offsetPt) => addVectors2(markerPt, offsetPt));
  return [
    { kind: "path", pointsPt: [topPt, markerPt], isDashed: true, ...GUIDE_STYLE },
    {
      kind: "circle",
      centerPt: markerPt,
      radiusPt: MARKER_RADIUS_PT,
      fillColor: OVERLAY_COLORS.labelBackground,
      ...GUIDE_STYLE,
    },
    { kind: "path", pointsPt: pencilPt, isClosed: true, ...GUIDE_STYLE },
  ];
}
