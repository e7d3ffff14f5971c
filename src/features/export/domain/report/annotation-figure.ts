import { getAnnotationSection } from "@/core/arch/section-drawings";
import { getSectionEdgeLabels } from "@/core/arch/section-text";
import { getToothEdgeLabels } from "@/core/endo/tooth-directions";
import { convertPlaneToPatient } from "@/core/geometry/slice-plane";
import { getPlanePointsMm } from "@/core/measurement/annotation-value";
import type { EdgeLabels } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { Framing } from "@/core/scene/pane-transform";
import { showMeasurements } from "@/core/scene/reveal-annotation";
import type { Scene } from "@/core/scene/scene";
import { buildSliceContent } from "@/core/scene/slice-content";
import type { Annotation } from "@/core/study/records/annotation";
import { labelFigure } from "../figure-labels";
import type { Figure } from "../page";

const MIN_FIELD_MM = 44;
/** The field over the annotation's longer side. */
const FIELD_FACTOR = 1.5;

function frameAnnotation(annotation: Annotation): Framing {
  const pointsMm = getPlanePointsMm(annotation);
  const [x, y] = [0, 1].map((axis) => {
    const coordinatesMm = pointsMm.map((pointMm) => pointMm[axis]);
    const [minMm, maxMm] = [Math.min(...coordinatesMm), Math.max(...coordinatesMm)];
    return { centerMm: (minMm + maxMm) / 2, extentMm: maxMm - minMm };
  });
  const sideMm = Math.max(MIN_FIELD_MM, FIELD_FACTOR * x.extentMm, FIELD_FACTOR * y.extentMm);
  const { id, slicePlane } = annotation;
  const originMm = convertPlaneToPatient(slicePlane, [x.centerMm, y.centerMm]);
  return { paneId: id, plane: { ...slicePlane, originMm }, fieldMm: [sideMm, sideMm] };
}

/** Returns undefined where the patient directions apply. */
function findEdgeLabels({ document }: Scene, annotation: Annotation): EdgeLabels | undefined {
  const section = getAnnotationSection(annotation);
  if (section) return getSectionEdgeLabels(section);
  const tooth = document.teeth.find(({ id }) => id === annotation.toothId);
  return tooth?.frame && getToothEdgeLabels(tooth, tooth.frame, annotation.slicePlane);
}

/** A close-up of `annotation` alone, on the plane and slab on which it was made. */
export function createAnnotationFigure(scene: Scene, annotation: Annotation): Figure {
  const buildContent: Figure = (size) => {
    // The caption has a measurement's name, and a label that the user moved may lie outside the close-up.
    const text = annotation.kind === "note" ? annotation.text : "";
    const annotations = [{ ...annotation, text, labelPositionMm: null }];
    const slice = {
      ...frameAnnotation(annotation),
      slab: annotation.slab,
      title: "",
      color: OVERLAY_COLORS.text,
      source: annotation,
      edgeLabels: findEdgeLabels(scene, annotation),
    };
    const view = showMeasurements(scene.view);
    return buildSliceContent(
      { ...scene, view, document: { ...scene.document, annotations } },
      slice,
      size,
    );
  };
  return labelFigure(scene, buildContent, { title: null });
}
