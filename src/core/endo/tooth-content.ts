/** The views of one tooth, for the Endo screen and for exports. */
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import type { Vec2 } from "@/core/geometry/vector";
import { convertPatientToScreen, type ViewSize } from "@/core/geometry/viewport";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { PathShape } from "@/core/overlay/overlay-shape";
import type { MeshViewSpec, Tube } from "@/core/rendering/view-spec";
import { computeCameraAngles, createCameraViewport, type CameraFraming } from "@/core/scene/camera";
import { PLANE_TITLES } from "@/core/scene/plane-axes";
import { isOverlayVisible, type Scene, type ViewContent } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import { createOrbitContent } from "@/core/scene/volume-content";
import type { EndoTooth } from "@/core/study/records/endo";
import { createSegmentLayers } from "@/core/study/segments/segment-layers";
import { getToothEdgeLabels } from "./tooth-directions";
import { createAlignedPlane, getAlignedFrame, getToothPlane } from "./tooth-planes";
import { getToothCenterMm, listToothSegments, listToothTraces } from "./tooth-records";
import { buildTraceShapes, getTraceColor } from "./trace-shapes";

export const TOOTH_PANE_IDS = {
  axial: "tooth-axial",
  coronal: "tooth-coronal",
  sagittal: "tooth-sagittal",
  surface: "tooth-surface",
} as const;

const TOOTH_FIELD_WIDTH_MM = 19;
const TOOTH_FIELD_MARGIN_MM = 4;
/** Holds the whole tooth wherever on it the target is. */
const TARGET_FIELD_MM: Vec2 = [32, 46];
/** The 3D view is upright in the patient, so a tilted tooth is wider there than on its planes. */
const SURFACE_WIDTH_FACTOR = 1.25;
const TRACE_DIAMETER_MM = 0.4;

function getFieldMm({ frame }: EndoTooth): Vec2 {
  return frame
    ? [TOOTH_FIELD_WIDTH_MM, frame.lengthMm + 2 * TOOTH_FIELD_MARGIN_MM]
    : TARGET_FIELD_MM;
}

/** Past 45° of rotation, each long plane is nearer to the other's direction and takes its name. */
function getAlignedTitle(kind: OrthogonalPlaneKind, rotationDeg: number): string {
  if (kind === "axial") return "Across root";
  const mesiodistalKind = Math.abs(rotationDeg) > 45 ? "coronal" : "sagittal";
  return kind === mesiodistalKind ? "Mesiodistal" : "Buccolingual";
}

function getTraceTubes({ view, document }: Scene, tooth: EndoTooth): Tube[] {
  if (!isOverlayVisible(view, "traces")) return [];
  return listToothTraces(document, tooth).map(({ pointsMm }, traceIndex) => ({
    pointsMm,
    diameterMm: TRACE_DIAMETER_MM,
    color: getTraceColor(traceIndex),
  }));
}

export function getToothSlice(
  scene: Scene,
  tooth: EndoTooth,
  kind: OrthogonalPlaneKind,
): SliceDefinition {
  const { endo } = scene.view;
  const frame = getAlignedFrame(tooth, endo);
  const plane = getToothPlane(scene.study, tooth, endo, kind);
  const [widthMm, heightMm] = getFieldMm(tooth);
  return {
    paneId: TOOTH_PANE_IDS[kind],
    plane,
    fieldMm: [widthMm, kind === "axial" ? widthMm : heightMm],
    slab: { thicknessMm: 0, mode: "average" },
    title: frame ? getAlignedTitle(kind, endo.rotationDeg) : PLANE_TITLES[kind],
    color: OVERLAY_COLORS[kind],
    source: frame ? { plane: "tooth", toothId: tooth.id } : { plane: kind },
    edgeLabels: frame && getToothEdgeLabels(tooth, frame, plane),
    masks: endo.areMasksVisible
      ? createSegmentLayers(listToothSegments(scene.document, tooth))
      : [],
    buildShapes: (viewport) =>
      getTraceTubes(scene, tooth).flatMap(({ pointsMm, color }) =>
        buildTraceShapes(pointsMm, color, viewport),
      ),
  };
}

/** A translucent tooth around its pulp and traces, first seen from the buccal side. */
export function buildToothSurface(
  scene: Scene,
  tooth: EndoTooth,
  size: ViewSize,
): ViewContent<MeshViewSpec> {
  const [widthMm, heightMm] = getFieldMm(tooth);
  const framing: CameraFraming = {
    paneId: TOOTH_PANE_IDS.surface,
    centerMm: getToothCenterMm(tooth),
    fieldMm: [widthMm * SURFACE_WIDTH_FACTOR, heightMm],
    defaultAngles:
      tooth.frame && computeCameraAngles(createAlignedPlane(tooth.frame, "sagittal", 0)),
  };
  const viewport = createCameraViewport(scene.view, framing, size);
  const masks = createSegmentLayers(listToothSegments(scene.document, tooth));
  const tubes = getTraceTubes(scene, tooth);
  // A trace runs inside the solid pulp, which would hide its tube, so its line is drawn on top.
  const lines = tubes.map(({ pointsMm, color }): PathShape => ({
    kind: "path",
    pointsPt: pointsMm.map((pointMm) => convertPatientToScreen(viewport, pointMm)),
    strokeColor: color,
    strokeWidthPt: 1.5,
  }));
  return createOrbitContent(scene, { kind: "mesh", viewport, masks, tubes }, lines);
}
