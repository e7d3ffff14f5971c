/** The two views of the Segments screen, which show masks whether or not they are accepted. */
import type { ViewSize } from "@/core/geometry/viewport";
import { computeGridExtentMm } from "@/core/geometry/voxel-grid";
import type { MeshViewSpec } from "@/core/rendering/view-spec";
import type { Segment } from "@/core/study/records/segment";
import type { ReviewDocument } from "@/core/study/review-document";
import { createSegmentLayers } from "@/core/study/segments/segment-layers";
import { createCameraViewport, type CameraFraming } from "./camera";
import { getOrthogonalSlice } from "./orthogonal-slice";
import type { Scene, ViewContent } from "./scene";
import type { SliceDefinition } from "./slice-content";
import { createOrbitContent, getStudyFraming } from "./volume-content";

export const SEGMENT_SURFACES_PANE_ID = "segment-surfaces";
/** The 3D pane is low and wide on a phone, so it fits the study's height, not its depth. */
const HEIGHT_MARGIN_FACTOR = 1.15;

/** Returns every segment but the teeth and pulps, which Endo shows. */
export function listAnatomySegments({ segments }: ReviewDocument): Segment[] {
  return segments.filter(({ toothId }) => toothId === undefined);
}

export function getSegmentsSlice(scene: Scene): SliceDefinition {
  return {
    ...getOrthogonalSlice(scene, scene.view.segmentsPlane),
    // An outline can be judged only against the one slice that it is cut from.
    slab: { thicknessMm: 0, mode: "average" },
    masks: createSegmentLayers(listAnatomySegments(scene.document)),
    buildShapes: undefined,
  };
}

export function buildSegmentSurfaces(scene: Scene, size: ViewSize): ViewContent<MeshViewSpec> {
  const studyFraming = getStudyFraming(scene.study, SEGMENT_SURFACES_PANE_ID);
  const heightMm = computeGridExtentMm(scene.study, [0, 0, 1]) * HEIGHT_MARGIN_FACTOR;
  const framing: CameraFraming = { ...studyFraming, fieldMm: [studyFraming.fieldMm[0], heightMm] };
  return createOrbitContent(scene, {
    kind: "mesh",
    viewport: createCameraViewport(scene.view, framing, size),
    masks: createSegmentLayers(listAnatomySegments(scene.document)),
  });
}
