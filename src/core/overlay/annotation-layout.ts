import { convertPlaneToPatient } from "@/core/geometry/slice-plane";
import type { Vec2, Vec3 } from "@/core/geometry/vector";
import { interpolatePoints2, subtractVectors2 } from "@/core/geometry/vector2";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import { filterAnnotationsOnPlane } from "@/core/measurement/annotation-plane";
import { describeValue, type ValueText } from "@/core/measurement/annotation-text";
import { getPlanePointsMm } from "@/core/measurement/annotation-value";
import { isOverlayVisible, type Scene } from "@/core/scene/scene";
import type { Annotation } from "@/core/study/records/annotation";
import { measureLabel } from "./label-metrics";
import {
  computeOverlapArea,
  createCenteredBox,
  findLabelCenter,
  getBoundingBox,
  getLabelBox,
  LABEL_GAP_PT,
  type Box,
} from "./label-placement";
import { buildNerveRings } from "./nerve-rings";
import { SIDE_LABEL_HEIGHT_FRACTION } from "./orientation-labels";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { LabelShape } from "./overlay-shape";

const ELLIPSE_SEGMENT_COUNT = 64;
const LABEL_MARGIN_PT = 2;
const FONT_SIZES_PT = { large: 13, small: 11 } as const;
/** In a narrower view, a large label does not fit beside a line through the center. */
const MIN_LARGE_LABEL_VIEW_WIDTH_PT = 190;
/** Centered on the left and right edges, this covers their orientation labels. */
const EDGE_LABEL_AREA = { widthPt: 72, heightPt: 24 };
/** Bounds the cost of placing a label on a slice that has hundreds of annotations. */
const MAX_OBSTACLE_COUNT = 24;
const MAX_TEXT_LINE_COUNT = 3;
/** Up to 22 characters that end at a word boundary, or 22 characters of a longer word. */
const TEXT_LINE_PATTERN = /\S.{0,21}(?=\s|$)|\S{22}/gu;

/** An annotation in view points. Drawing and hit testing share it. */
export interface AnnotationLayout {
  readonly annotation: Annotation;
  readonly handlesPt: readonly Vec2[];
  /** A closed shape repeats its first point. */
  readonly outlinePt: readonly Vec2[];
  readonly color: string;
  readonly label: LabelShape | null;
}

function getEllipseOutlineMm(ellipse: Annotation): Vec3[] {
  const [firstCornerMm, secondCornerMm] = getPlanePointsMm(ellipse);
  const centerMm = interpolatePoints2(firstCornerMm, secondCornerMm, 0.5);
  const radiiMm = subtractVectors2(secondCornerMm, centerMm);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return convertPlaneToPatient(ellipse.slicePlane, [
      centerMm[0] + radiiMm[0] * Math.cos(angleRad),
      centerMm[1] + radiiMm[1] * Math.sin(angleRad),
    ]);
  });
}

function getOutlineMm(annotation: Annotation, isDraft: boolean): readonly Vec3[] {
  const { kind, pointsMm } = annotation;
  if (kind === "ellipse" && pointsMm.length > 1) return getEllipseOutlineMm(annotation);
  return kind === "polygon" && !isDraft ? [...pointsMm, pointsMm[0]] : pointsMm;
}

function wrapText(text: string): string[] {
  const lines = text.match(TEXT_LINE_PATTERN) ?? [];
  if (lines.length <= MAX_TEXT_LINE_COUNT) return lines;
  return [...lines.slice(0, MAX_TEXT_LINE_COUNT - 1), `${lines[MAX_TEXT_LINE_COUNT - 1]}…`];
}

function getLabelLines({ kind, text }: Annotation, { value, details }: ValueText): string[] {
  if (value === "") return [];
  return [...wrapText(text), ...(kind === "note" ? [] : [value]), ...details];
}

function layOutAnnotation(
  scene: Scene,
  annotation: Annotation,
  viewport: Viewport,
  obstacles: readonly Box[],
): AnnotationLayout {
  const { size } = viewport;
  const project = (pointMm: Vec3): Vec2 => convertPatientToScreen(viewport, pointMm);
  const isDraft = annotation === scene.draftAnnotation;
  const valueText = describeValue(scene, annotation);
  const isOpenPolygon = isDraft && annotation.kind === "polygon";
  const isInvalid = !valueText.isValid && !isDraft;
  const color = isInvalid ? OVERLAY_COLORS.invalidMeasurement : OVERLAY_COLORS.measurement;
  const outlinePt = getOutlineMm(annotation, isDraft).map(project);
  const layout = { annotation, handlesPt: annotation.pointsMm.map(project), outlinePt, color };

  const lines = isOpenPolygon ? [] : getLabelLines(annotation, valueText);
  const shapeBox = getBoundingBox(outlinePt, LABEL_GAP_PT);
  const viewBox = { leftPt: 0, topPt: 0, rightPt: size.widthPt, bottomPt: size.heightPt };
  if (lines.length === 0 || computeOverlapArea(shapeBox, viewBox) === 0) {
    return { ...layout, label: null };
  }
  const isLarge = lines.length === 1 && size.widthPt >= MIN_LARGE_LABEL_VIEW_WIDTH_PT;
  const fontSizePt = FONT_SIZES_PT[isLarge ? "large" : "small"];
  const centerPt = annotation.labelPositionMm
    ? project(annotation.labelPositionMm)
    : findLabelCenter(measureLabel({ lines, fontSizePt }), outlinePt, obstacles, size);
  return { ...layout, label: { kind: "label", centerPt, lines, color, fontSizePt } };
}

/** The orientation labels, and the nerve rings, at which a ridge height ends. */
function listFixedObstacles({ document }: Scene, viewport: Viewport): Box[] {
  const { widthPt, heightPt } = viewport.size;
  const edgeLabelBoxes = [0, widthPt].map((x) =>
    createCenteredBox([x, heightPt * SIDE_LABEL_HEIGHT_FRACTION], EDGE_LABEL_AREA),
  );
  const ringBoxes = buildNerveRings(document.nerveTraces, viewport).map(({ centerPt, radiusPt }) =>
    getBoundingBox([centerPt], radiusPt + LABEL_MARGIN_PT),
  );
  return [...edgeLabelBoxes, ...ringBoxes];
}

/** Lays out the visible annotations of the viewport's plane, the draft included. */
export function layOutAnnotations(scene: Scene, viewport: Viewport): AnnotationLayout[] {
  const { view, document, draftAnnotation, study } = scene;
  if (!isOverlayVisible(view, "measurements")) return [];
  const annotations = document.annotations.concat(draftAnnotation ?? []);
  const obstacles = listFixedObstacles(scene, viewport);
  return filterAnnotationsOnPlane(annotations, viewport.plane, study).map((annotation) => {
    const recentObstacles = obstacles.slice(-MAX_OBSTACLE_COUNT);
    const layout = layOutAnnotation(scene, annotation, viewport, recentObstacles);
    obstacles.push(getBoundingBox(layout.outlinePt, LABEL_MARGIN_PT));
    if (layout.label) obstacles.push(getLabelBox(layout.label, LABEL_MARGIN_PT));
    return layout;
  });
}
