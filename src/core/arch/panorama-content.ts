import { clipLineToGrid } from "@/core/geometry/clip-line";
import { createOrthogonalPlane, getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeCentroid } from "@/core/geometry/vector";
import { addVectors2 } from "@/core/geometry/vector2";
import type { ViewSize } from "@/core/geometry/viewport";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { buildEdgeLabels } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { PanoramaViewSpec } from "@/core/rendering/view-spec";
import { getImageAppearance } from "@/core/scene/appearance";
import { createViewport, type Framing } from "@/core/scene/pane-transform";
import { isOverlayVisible, type Scene, type ViewContent } from "@/core/scene/scene";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView } from "@/core/study/records/arch-view";
import { getArchCurve } from "./arch-curve";
import { buildGuideShapes, layOutGuides, type PanoramaGuide } from "./panorama-guides";
import { buildPanoramaNerves } from "./panorama-nerves";
import { projectSectionLine, type PanoramaProjection } from "./panorama-projection";
import { getCurrentSection, SERIES_OFFSETS } from "./section";
import { getPanoramaEdgeLabels } from "./section-text";

export const PANORAMA_PANE_ID = "panorama";

/** From the arch to below the chin, and to above the condyles. */
const HEIGHT_RANGES_MM = { upper: [-58, 48], lower: [-42, 64] } as const;
const SERIES_TICK_LENGTH_PT = 14;

export interface PanoramaContent extends ViewContent<PanoramaViewSpec> {
  readonly guides: readonly PanoramaGuide[];
}

export function getPanoramaThicknessMm({ mode, nerveThicknessMm }: ArchView, arch: Arch): number {
  return mode === "nerve" && arch.jaw === "lower" ? nerveThicknessMm : arch.thicknessMm;
}

export function getPanoramaFraming(study: VoxelGrid, arch: Arch): Framing {
  const { plane, startMm, endMm } = getArchCurve(arch);
  const studyRangeMm = clipLineToGrid(study, computeCentroid(arch.pointsMm), getPlaneNormal(plane));
  const bottomMm = Math.max(studyRangeMm[0], HEIGHT_RANGES_MM[arch.jaw][0]);
  const topMm = Math.min(studyRangeMm[1], HEIGHT_RANGES_MM[arch.jaw][1]);
  return {
    paneId: PANORAMA_PANE_ID,
    plane: createOrthogonalPlane("axial", [(startMm + endMm) / 2, -(bottomMm + topMm) / 2, 0]),
    fieldMm: [endMm - startMm, topMm - bottomMm],
  };
}

/** A line for the current section, and a tick for each section of the series. */
function buildSectionLines(
  archView: ArchView,
  arch: Arch,
  projection: PanoramaProjection,
): OverlayShape[] {
  const { size, mmPerPt } = projection.viewport;
  const rowsPt = [0, size.heightPt - SERIES_TICK_LENGTH_PT, size.heightPt];
  const pointsPt = projectSectionLine(projection, getCurrentSection(archView, arch).plane, rowsPt);
  const line = {
    kind: "path",
    pointsPt,
    strokeColor: OVERLAY_COLORS.arch,
    strokeWidthPt: 1.5,
  } as const;
  const ticks = SERIES_OFFSETS.map((offset) => ({
    ...line,
    pointsPt: pointsPt
      .slice(1)
      .map((pointPt) => addVectors2(pointPt, [(offset * archView.intervalMm) / mmPerPt, 0])),
    strokeWidthPt: 1,
  }));
  return archView.isSeriesShown ? [line, ...ticks] : [line];
}

export function buildPanoramaContent(
  scene: Scene,
  arch: Arch,
  size: ViewSize,
  framing: Framing = getPanoramaFraming(scene.study, arch),
): PanoramaContent {
  const { view, document } = scene;
  const curve = getArchCurve(arch);
  // Projected through the slab, the masks of jaws and teeth would cover the whole image.
  const segments = document.segments.filter(({ label }) => label === "canal");
  const { window, ...appearance } = getImageAppearance({
    ...scene,
    document: { ...document, segments },
  });
  const spec: PanoramaViewSpec = {
    ...appearance,
    kind: "panorama",
    viewport: createViewport(view, framing, size),
    curve,
    trough: arch.trough,
    buccalOffsetMm: view.arch.buccalOffsetMm,
    slab: { thicknessMm: getPanoramaThicknessMm(view.arch, arch), mode: view.arch.panoramaMode },
    isInverted: window.isInverted,
  };
  const guides = layOutGuides(scene, arch.jaw, spec);
  const shapes = [
    ...(isOverlayVisible(view, "crosshair") ? buildSectionLines(view.arch, arch, spec) : []),
    ...(isOverlayVisible(view, "traces") ? buildPanoramaNerves(document.nerveTraces, spec) : []),
    ...guides.flatMap(buildGuideShapes),
    ...(isOverlayVisible(view, "scaleAndOrientation")
      ? buildEdgeLabels(getPanoramaEdgeLabels(curve), size)
      : []),
  ];
  return { spec, shapes, guides, title: "Panorama", color: OVERLAY_COLORS.text };
}
