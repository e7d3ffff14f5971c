import { randomUUID } from "node:crypto";
import {
  convertPlaneToPatient,
  createOrthogonalPlane,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import type { Vec2 } from "@/core/geometry/vector";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import { createScene, type Scene } from "@/core/scene/scene";
import type { Annotation, AnnotationKind } from "@/core/study/records/annotation";
import type { ViewState } from "@/core/study/records/view-state";
import type { ReviewDocument } from "@/core/study/review-document";
import { createPhantomStudy } from "./phantom-volume";

/** Through the patient origin, and parallel to none of the patient's axes. */
export const OBLIQUE_PLANE: SlicePlane = {
  originMm: [0, 0, 0],
  rightAxis: [6 / 7, 2 / 7, 3 / 7],
  downAxis: [-3 / 7, 6 / 7, 2 / 7],
};

/** A 40 × 60 × 50 mm study with anisotropic voxels, centered on the patient origin. */
export function createPhantomScene(records: Partial<ReviewDocument> = {}): Scene {
  const study = createPhantomStudy({ dims: [200, 200, 100], spacingMm: [0.2, 0.3, 0.5] });
  const scene = createScene(study, { center: 500, width: 1000, isInverted: false }, 1);
  return { ...scene, document: { ...scene.document, ...records } };
}

export function changeView(scene: Scene, change: Partial<ViewState>): Scene {
  return { ...scene, view: { ...scene.view, ...change } };
}

/** `planePointsMm` are on its slice plane, which is by default the axial one through the origin. */
export function createAnnotation(
  kind: AnnotationKind,
  planePointsMm: readonly Vec2[],
  overrides: Partial<Annotation> = {},
): Annotation {
  const slicePlane = overrides.slicePlane ?? createOrthogonalPlane("axial", [0, 0, 0]);
  return {
    id: randomUUID(),
    kind,
    plane: "axial",
    slicePlane,
    slab: { thicknessMm: 0, mode: "average" },
    pointsMm: planePointsMm.map((pointMm) => convertPlaneToPatient(slicePlane, pointMm)),
    labelPositionMm: null,
    text: "",
    ...overrides,
  };
}

export function listLabelTexts(shapes: readonly OverlayShape[]): string[] {
  return shapes.flatMap((shape) => (shape.kind === "label" ? shape.lines.join(" ") : []));
}
